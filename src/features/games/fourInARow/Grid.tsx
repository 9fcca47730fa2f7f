import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getPlatform } from '../../../platform/platform';
import { Glow } from '../../../shared/components/Glow';
import { Icon } from '../../../shared/components/Icon';
import type { Size } from '../components/GameTable';
import { GridDisc } from './GridDisc';
import { GridBack, GridFront } from './GridFrame';
import { columns, createGridGeometry, type Disc } from './gridGeometry';

interface GridProps {
  availableSize: Size;
  discs: Disc[];
  legalColumns: number[];
  onDrop: (column: number) => void;
}

export function Grid({ availableSize, discs, legalColumns, onDrop }: GridProps) {
  const { t } = useTranslation('games');
  const [initialDiscCount] = useState(discs.length);
  const geometry = createGridGeometry(availableSize);
  const { width, height, cellSize, frameTop, frameHeight } = geometry;
  const hasWinningLine = discs.some((disc) => disc.isWinning);

  function describeDisc(disc: Disc): string {
    const owner = t(disc.isOwn ? 'fourInARow.ownDisc' : 'fourInARow.opposingDisc');
    if (disc.isWinning) {
      return t('fourInARow.winningDisc', { disc: owner });
    }
    return disc === discs.at(-1) ? t('fourInARow.lastDisc', { disc: owner }) : owner;
  }

  function describeColumn(column: number): string {
    const stack = discs.filter((disc) => disc.column === column).map(describeDisc);
    return t('fourInARow.column', {
      column: column + 1,
      discs: stack.join(', ') || t('fourInARow.empty'),
    });
  }

  function handlePress(column: number): void {
    getPlatform().haptics.playEffect('light');
    onDrop(column);
  }

  return (
    <View className="items-center justify-center" style={{ width, height }}>
      <Glow size={Math.min(availableSize.height, width * 1.6)} />
      <GridBack geometry={geometry} />
      {discs.map((disc, index) => (
        <GridDisc
          key={`${disc.column}/${disc.row}`}
          geometry={geometry}
          disc={disc}
          isNew={index >= initialDiscCount}
          isLast={index === discs.length - 1}
          isDimmed={hasWinningLine && !disc.isWinning}
        />
      ))}
      <GridFront geometry={geometry} discs={discs} />
      {columns.map((column) => (
        <Pressable
          key={column}
          role="button"
          aria-label={describeColumn(column)}
          disabled={!legalColumns.includes(column)}
          onPress={() => handlePress(column)}
          className="absolute top-0 items-center rounded-full active:bg-primary/20"
          style={{
            left: geometry.getCenter({ column, row: 0 }).x - cellSize / 2,
            width: cellSize,
            height: frameTop + frameHeight,
            paddingTop: frameTop - 28,
          }}
        >
          {legalColumns.includes(column) && <Icon name="caret-down" size={20} color="primary" />}
        </Pressable>
      ))}
    </View>
  );
}
