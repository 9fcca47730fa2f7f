import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Tag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { getFirstName } from '../../../shared/format/users';
import { GameTable } from '../components/GameTable';
import { useMove } from '../hooks/useGameCommands';
import type { Game } from '../services/gamesApi';
import { GoalTargets } from './GoalTargets';
import { KeeperAndBall } from './KeeperAndBall';
import { OutcomeBanner } from './OutcomeBanner';
import { createSceneGeometry } from './sceneGeometry';
import { ScoreStrip } from './ScoreStrip';
import { Stadium } from './Stadium';
import { useKickReplay } from './useKickReplay';

export function ShootoutGame({ game, board }: { game: Game; board: Schema<'ShootoutBoard'> }) {
  const { t } = useTranslation('games');
  const move = useMove(game);
  const { isReplaying, hasLanded, landedKicks } = useKickReplay(board.kicks);
  const isActive = game.state === 'active';
  // The deciding kick stays in the scene.
  const shownKick =
    isReplaying || game.result?.reason === 'completed' ? board.kicks.at(-1) : undefined;
  const kickIndex = board.kicks.length - (shownKick ? 1 : 0);
  const isViewerShooter = (shownKick ?? board).isViewerShooter;
  const choice = board.viewerChoice ?? (move.isPending ? move.variables.direction : undefined);
  const opponentName = getFirstName(game.opponent.user);
  const choicePrompt = t(isViewerShooter ? 'shootout.shootPrompt' : 'shootout.divePrompt');

  function describePlayer({ isToMove }: Schema<'GamePlayer'>, isShooter: boolean, isOwn: boolean) {
    return {
      status: isActive ? t(isToMove ? 'shootout.choosing' : 'shootout.ready') : undefined,
      badge: (
        <Tag
          icon={isShooter ? 'football' : 'hand-left'}
          label={t(isShooter ? 'shootout.shooter' : 'shootout.keeper')}
          color={isOwn ? 'primary' : 'accentCoral'}
        />
      ),
    };
  }

  return (
    <GameTable
      game={game}
      viewer={describePlayer(game.viewer, isViewerShooter, true)}
      opponent={describePlayer(game.opponent, !isViewerShooter, false)}
      isResultDeferred={isReplaying}
    >
      {(size) => {
        const geometry = createSceneGeometry(size);
        return (
          <View
            className="overflow-hidden rounded-card"
            style={{ width: size.width, height: size.height }}
          >
            <Stadium geometry={geometry} />
            <KeeperAndBall
              key={kickIndex}
              geometry={geometry}
              kick={shownKick}
              isViewerKeeper={!isViewerShooter}
            />
            <ScoreStrip
              kicks={landedKicks}
              kickIndex={kickIndex}
              regulationKickCount={board.regulationKickCount}
              opponentName={opponentName}
            />
            {isActive && !shownKick && (
              <>
                <GoalTargets
                  geometry={geometry}
                  isShooter={isViewerShooter}
                  choice={choice}
                  onChoose={(direction) => move.mutate({ direction })}
                />
                <View className="absolute bottom-2.5 max-w-[90%] self-center rounded-full bg-backgroundInset/85 px-5 py-1.5">
                  <Text variant="rowTitle" numberOfLines={1}>
                    {choice ? t('shootout.waitingPrompt', { name: opponentName }) : choicePrompt}
                  </Text>
                </View>
              </>
            )}
            {shownKick && hasLanded && <OutcomeBanner kick={shownKick} />}
          </View>
        );
      }}
    </GameTable>
  );
}
