import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { UserRow } from '../../../shared/components/users/UserRow';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { useAccountId } from '../../../shared/session/sessionStore';
import { useFriends } from '../../friends/hooks/useFriends';
import { useChallenge } from '../hooks/useGameCommands';
import type { GameType } from '../services/gamesApi';
import { openGame } from '../services/openGame';

export function FriendPickerSheet({ type }: { type: GameType }) {
  const { t } = useTranslation('games');
  const friends = useFriends(useAccountId());
  const challenge = useChallenge(openGame);
  const pendingId = challenge.isPending ? challenge.variables.opponentId : undefined;

  return (
    <Sheet isTall title={t('friends.title')} subtitle={t(`names.${type}`)}>
      <PagedList
        query={friends}
        items={friends.data}
        extraData={pendingId}
        keyExtractor={(friend) => friend.id}
        renderItem={({ item: friend }) => (
          <UserRow
            user={friend}
            subtitle={`@${friend.username}`}
            avatarSize={44}
            trailing={
              <Button
                variant="secondary"
                size="small"
                label={t('lobby.challenge')}
                accessibilityLabel={t('friends.challengeTitle', { name: friend.displayName })}
                isBusy={friend.id === pendingId}
                isDisabled={challenge.isPending && friend.id !== pendingId}
                onPress={() => challenge.mutate({ type, opponentId: friend.id })}
              />
            }
          />
        )}
        skeleton={<UserListSkeleton />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('friends.emptyTitle')}
            message={t('friends.emptyMessage')}
            action={{
              label: t('friends.find'),
              onPress: () => navigationRef.navigate('FindFriends'),
            }}
          />
        }
      />
    </Sheet>
  );
}
