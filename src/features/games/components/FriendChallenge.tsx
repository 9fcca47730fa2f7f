import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { QueryView } from '../../../shared/components/states/QueryView';
import { Text } from '../../../shared/components/Text';
import { Avatar } from '../../../shared/components/users/Avatar';
import { UserProfileLink } from '../../../shared/components/users/UserProfileLink';
import { getFirstName } from '../../../shared/format/users';
import { useOpenProfile } from '../../../shared/navigation/useOpenProfile';
import { useChallenge } from '../hooks/useGameCommands';
import { useOpponentProfile } from '../hooks/useGameQueries';
import { useReplaceWithGame } from '../hooks/useReplaceWithGame';
import { gameTypes } from '../services/gamesApi';
import { GameTypeCard, GameTypeSkeleton } from './GameTypeCard';

interface OpponentProps {
  opponent: Schema<'UserSummary'>;
}

function GameChoice({ opponent }: OpponentProps) {
  const { t } = useTranslation('games');
  const replaceWithGame = useReplaceWithGame();
  const challenge = useChallenge(replaceWithGame);
  const name = getFirstName(opponent);

  return (
    <ScrollContent className="gap-3">
      <View className="flex-row items-center gap-3.5 py-3">
        <UserProfileLink user={opponent}>
          <Avatar user={opponent} size={56} />
        </UserProfileLink>
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {t('friends.challengeTitle', { name })}
          </Text>
          <Text variant="meta">{t('friends.pickGame')}</Text>
        </View>
      </View>
      {gameTypes.map((type) => (
        <GameTypeCard key={type} type={type}>
          <Button
            size="small"
            label={t('lobby.challenge')}
            accessibilityLabel={t('friends.challengeLabel', { name, game: t(`names.${type}`) })}
            isBusy={challenge.isPending && challenge.variables.type === type}
            isDisabled={challenge.isPending && challenge.variables.type !== type}
            className="flex-1"
            onPress={() => challenge.mutate({ type, opponentId: opponent.id })}
          />
        </GameTypeCard>
      ))}
    </ScrollContent>
  );
}

function FriendshipRequiredState({ opponent }: OpponentProps) {
  const { t } = useTranslation('games');
  const openProfile = useOpenProfile();
  return (
    <ScrollContent>
      <EmptyState
        icon="person-add-outline"
        title={t('friends.requiredTitle')}
        message={t('friends.requiredMessage', { name: getFirstName(opponent) })}
        action={{ label: t('friends.viewProfile'), onPress: () => openProfile(opponent.id) }}
      />
    </ScrollContent>
  );
}

/** A challenge that began on a profile or in a thread, whose user need not be a friend. */
export function FriendChallenge({ opponentId }: { opponentId: string }) {
  const query = useOpponentProfile(opponentId);
  return (
    <QueryView query={query} skeleton={<GameTypeSkeleton />}>
      {({ user, isFriend }) =>
        isFriend ? <GameChoice opponent={user} /> : <FriendshipRequiredState opponent={user} />
      }
    </QueryView>
  );
}
