import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Tag } from '../../../shared/components/Tag';
import { getFirstName } from '../../../shared/format/users';
import { GameTable } from '../components/GameTable';
import type { PlayerDetails } from '../components/PlayerBar';
import { useMove } from '../hooks/useGameCommands';
import type { Game } from '../services/gamesApi';
import { BoardMarkers } from './BoardMarkers';
import { BoardSurface } from './BoardSurface';
import { BoardTargets } from './BoardTargets';
import { Checkers } from './Checkers';
import { Dice } from './Dice';
import { createGeometry } from './geometry';
import { PassBanner } from './PassBanner';
import { barIndex, countPips, getCount, offIndex, type Side } from './position';
import { useTurn } from './useTurn';

export function BackgammonGame({ game, board }: { game: Game; board: Schema<'BackgammonBoard'> }) {
  const { t } = useTranslation('games');
  const turn = useTurn(board, game.version);
  const move = useMove(game);
  const { position, moves } = turn;
  const opponentMoves = board.isViewerOnRoll && moves.length === 0 ? board.lastMoves : [];

  function describeSide(side: Side): PlayerDetails {
    const counts = { barCount: getCount(side, barIndex), offCount: getCount(side, offIndex) };
    return {
      status: t('backgammon.sideStatus', counts),
      badge: <Tag label={t('backgammon.pips', { count: countPips(side) })} />,
    };
  }

  const viewer = describeSide(position.own);
  if (game.viewer.isToMove) {
    const [first = 0, second = 0] = board.dice;
    viewer.status = turn.isComplete
      ? t('backgammon.confirmPrompt')
      : t('backgammon.yourMove', { first, second });
  }

  const controls = (
    <>
      <Button
        variant="secondary"
        label={t('backgammon.undo')}
        isDisabled={moves.length === 0 || move.isPending}
        className="flex-1"
        onPress={turn.undoMove}
      />
      <Button
        label={t('backgammon.confirm')}
        isDisabled={!turn.isComplete}
        isBusy={move.isPending && turn.isComplete}
        className="flex-1"
        onPress={() => move.mutate({ moves: moves.map(({ from, die }) => ({ from, die })) })}
      />
    </>
  );

  return (
    <GameTable
      game={game}
      viewer={viewer}
      opponent={describeSide(position.opposing)}
      controls={controls}
    >
      {(size) => {
        const geometry = createGeometry(size);
        const layerProps = { geometry, turn, opponentMoves };
        return (
          // The key makes a resize jump: only a move slides the checkers.
          <View key={geometry.height} style={{ width: geometry.width, height: geometry.height }}>
            <BoardSurface geometry={geometry} turn={turn} />
            <Checkers geometry={geometry} side={position.opposing} isOwn={false} />
            <Checkers geometry={geometry} side={position.own} isOwn />
            <BoardMarkers {...layerProps} />
            <BoardTargets {...layerProps} />
            <Dice
              key={game.version}
              geometry={geometry}
              dice={board.dice}
              moves={moves}
              isOwn={board.isViewerOnRoll}
            />
            {board.isForcedPass && (
              <PassBanner
                isOwn={board.isViewerOnRoll}
                opponentName={getFirstName(game.opponent.user)}
              />
            )}
          </View>
        );
      }}
    </GameTable>
  );
}
