import clsx from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../../shared/components/layout/bottomInset';
import type { Game } from '../services/gamesApi';
import { PlayerBar, type PlayerDetails } from './PlayerBar';
import { ResultPanel } from './ResultPanel';

export interface Size {
  width: number;
  height: number;
}

interface GameTableProps {
  game: Game;
  viewer: PlayerDetails;
  opponent: PlayerDetails;
  controls?: ReactElement;
  /** Keeps the result back while the deciding move is animated. */
  isResultDeferred?: boolean;
  /** Draws the board within the space that is left. */
  children: (availableSize: Size) => ReactNode;
}

const unmeasuredSize = { width: 344, height: 344 };

/** The layout of every game: opponent, board, and then the viewer's controls or the result. */
export function GameTable({
  game,
  viewer,
  opponent,
  controls,
  isResultDeferred = false,
  children,
}: GameTableProps) {
  const [size, setSize] = useState<Size>();
  const paddingBottom = useBottomInset();

  return (
    <View className="flex-1">
      <PlayerBar game={game} player={game.opponent} {...opponent} />
      <View
        className={clsx('mx-2 flex-1 items-center justify-center', !size && 'opacity-0')}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      >
        {children(size ?? unmeasuredSize)}
      </View>
      {game.result && !isResultDeferred ? (
        <ResultPanel game={game} result={game.result} />
      ) : (
        <>
          <PlayerBar game={game} player={game.viewer} {...viewer} />
          <View
            className={clsx('flex-row gap-2.5 px-gutter', controls && 'pt-1.5')}
            style={{ paddingBottom }}
          >
            {controls}
          </View>
        </>
      )}
    </View>
  );
}
