import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { QueryView } from '../../../shared/components/states/QueryView';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { getFirstName } from '../../../shared/format/users';
import { useChallenge } from '../hooks/useGameCommands';
import { useOpponent } from '../hooks/useGameQueries';
import { useReplaceWithGame } from '../hooks/useReplaceWithGame';
import { gameTypes } from '../services/gamesApi';
import { GameTypeCard, GameTypeSkeleton } from './GameTypeCard';

/** The choice of game for a challenge that began on a friend's profile or thread. */
export function FriendChallenge({ opponentId }: { opponentId: string }) {
  const { t } = useTranslation('games');
  const replaceWithGame = useReplaceWithGame();
  const query = useOpponent(opponentId);
  const challenge = useChallenge(replaceWithGame);

  return (
    <QueryView query={query} skeleton={<GameTypeSkeleton />}>
      {(opponent) => {
        const name = getFirstName(opponent);
        const title = t('friends.challengeTitle', { name });
        return (
          <ScrollContent className="gap-3">
            <View className="flex-row items-center gap-3.5 py-3">
              <UserProfileLink user={opponent}>
                <Avatar user={opponent} size={56} />
              </UserProfileLink>
              <View className="flex-1">
                <Text role="heading" variant="title" numberOfLines={1}>
                  {title}
                </Text>
                <Text variant="meta">{t('friends.pickGame')}</Text>
              </View>
            </View>
            {gameTypes.map((type) => (
              <GameTypeCard key={type} type={type}>
                <Button
                  size="small"
                  label={title}
                  accessibilityLabel={t('friends.challengeLabel', {
                    name,
                    game: t(`names.${type}`),
                  })}
                  isBusy={challenge.isPending && challenge.variables.type === type}
                  isDisabled={challenge.isPending && challenge.variables.type !== type}
                  className="flex-1"
                  onPress={() => challenge.mutate({ type, opponentId })}
                />
              </GameTypeCard>
            ))}
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
