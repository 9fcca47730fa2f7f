import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { GameTable } from '../components/GameTable';
import { Piece } from '../components/PieceShape';
import { useMove } from '../hooks/useGameCommands';
import type { Game } from '../services/gamesApi';
import { Grid } from './Grid';

export function FourInARowGame({ game, board }: { game: Game; board: Schema<'FourInARowBoard'> }) {
  const { t } = useTranslation('games');
  const move = useMove(game);
  // The disc drops at once, before the server confirms it.
  const pendingDiscs = board.legalDrops.filter(
    ({ column }) => move.isPending && column === move.variables.column,
  );

  return (
    <GameTable
      game={game}
      viewer={{
        status: game.viewer.isToMove ? t('fourInARow.prompt') : t('game.waiting'),
        badge: <Piece isOwn size={22} />,
      }}
      opponent={{
        status: game.result
          ? undefined
          : t(game.opponent.isToMove ? 'game.thinking' : 'game.waiting'),
        badge: <Piece isOwn={false} size={22} />,
      }}
    >
      {(size) => (
        <Grid
          availableSize={size}
          discs={[...board.discs, ...pendingDiscs]}
          legalColumns={move.isPending ? [] : board.legalDrops.map(({ column }) => column)}
          onDrop={(column) => move.mutate({ column })}
        />
      )}
    </GameTable>
  );
}
