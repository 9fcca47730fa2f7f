import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../shared/components/layout/Screen';
import { OfflineState } from '../../../shared/components/states/OfflineState';
import { QueryView } from '../../../shared/components/states/QueryView';
import {
  AuthorSkeleton,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components/states/Skeleton';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useIsOnline } from '../../../shared/offline/useIsOnline';
import { BackgammonGame } from '../backgammon/BackgammonGame';
import { ChallengeView } from '../components/ChallengeView';
import { GameHeader } from '../components/GameHeader';
import { FourInARowGame } from '../fourInARow/FourInARowGame';
import { useGame } from '../hooks/useGameQueries';
import type { Game } from '../services/gamesApi';
import { ShootoutGame } from '../shootout/ShootoutGame';

function GameSkeleton() {
  return (
    <SkeletonGroup className="pt-2.5">
      <AuthorSkeleton />
      <Skeleton className="aspect-square rounded-card" />
      <AuthorSkeleton />
    </SkeletonGroup>
  );
}

function GameContent({ game }: { game: Game }) {
  const { backgammon, penaltyShootout, fourInARow } = game.board ?? {};
  if (backgammon) {
    return <BackgammonGame game={game} board={backgammon} />;
  }
  if (penaltyShootout) {
    return <ShootoutGame game={game} board={penaltyShootout} />;
  }
  if (fourInARow) {
    return <FourInARowGame game={game} board={fourInARow} />;
  }
  return <ChallengeView game={game} />;
}

export function GameScreen({ route }: ScreenProps<'Game'>) {
  const { t } = useTranslation('games');
  const query = useGame(route.params.gameId);
  const isOnline = useIsOnline();
  const isActive = query.data?.state === 'active';

  return (
    <Screen header={<GameHeader game={query.data} />}>
      {!isOnline && <OfflineState message={t(isActive ? 'offlineInGame' : 'offline')} />}
      {/* The board stays mounted, so that a short dropout keeps unconfirmed moves. */}
      <View className="flex-1" style={{ display: isOnline ? 'flex' : 'none' }}>
        <QueryView
          query={query}
          skeleton={<GameSkeleton />}
          unavailable={<UnavailableState message={t('game.unavailable')} />}
        >
          {(game) => <GameContent key={game.id} game={game} />}
        </QueryView>
      </View>
    </Screen>
  );
}
