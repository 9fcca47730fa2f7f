import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewStyle } from 'react-native';
import { getPlatform } from '../../../platform/platform';
import type { BoardLayerProps } from './BoardMarkers';
import { type Area, widenTarget } from './geometry';
import { barIndex, getCount, getNetChange, mirrorPoint, offIndex, points } from './position';

const indexes = [barIndex, ...points, offIndex];

function getAreaStyle({ left, top, width, height }: Area): ViewStyle {
  return { position: 'absolute', left, top, width, height };
}

/** A labelled element for every point, the bar and the tray. Those that can be played are buttons. */
export function BoardTargets({ geometry, turn, opponentMoves }: BoardLayerProps) {
  const { t } = useTranslation('games');
  const playableIndexes = [...turn.sources, ...turn.destinations];
  const playableAreas = playableIndexes.map((index) => geometry.getArea(index));

  function describeIndex(index: number): string {
    const name = { [barIndex]: t('backgammon.bar'), [offIndex]: t('backgammon.tray') }[index];
    const opposingIndex = name ? index : mirrorPoint(index);
    const ownCount = getCount(turn.position.own, index);
    const opposingCount = getCount(turn.position.opposing, opposingIndex);
    return [
      name ?? t('backgammon.point', { point: index }),
      ownCount > 0 && t('backgammon.ownCheckers', { count: ownCount }),
      opposingCount > 0 && t('backgammon.opposingCheckers', { count: opposingCount }),
      ownCount + opposingCount === 0 && t('backgammon.empty'),
      getNetChange(opponentMoves, opposingIndex) > 0 && t('backgammon.lastMove'),
      index === turn.selectedIndex && t('backgammon.selected'),
      turn.destinations.includes(index) && t('backgammon.moveHere'),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function handlePress(index: number): void {
    getPlatform().haptics.playEffect('selection');
    turn.pressIndex(index);
  }

  return indexes.map((index) => {
    const area = geometry.getArea(index);
    return playableIndexes.includes(index) ? (
      <Pressable
        key={index}
        role="button"
        aria-label={describeIndex(index)}
        onPress={() => handlePress(index)}
        className="rounded-tag active:bg-primary/15"
        style={getAreaStyle(widenTarget(area, playableAreas, geometry.width))}
      />
    ) : (
      <View
        key={index}
        accessible
        role="img"
        aria-label={describeIndex(index)}
        className="pointer-events-none"
        style={getAreaStyle(area)}
      />
    );
  });
}
