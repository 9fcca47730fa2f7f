import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useBlockList, useUnblockConfirmation } from '../hooks/useBlockList';

/** The row opens no profile, since a block hides it from both users. */
function BlockedUserRow({ user }: { user: Schema<'UserSummary'> }) {
  const { t } = useTranslation('safety');
  const { confirmUnblock, isPending } = useUnblockConfirmation(user);
  return (
    <UserRow
      user={user}
      avatarSize={44}
      subtitle={`@${user.username}`}
      onPress={null}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('unblock.confirm')}
          accessibilityLabel={t('unblock.label', { name: user.displayName })}
          isBusy={isPending}
          onPress={() => void confirmUnblock()}
        />
      }
    />
  );
}

export function BlockListScreen() {
  const { t } = useTranslation('safety');
  const query = useBlockList();

  return (
    <Screen header={<DetailHeader title={t('blockedUsers.title')} />}>
      <PagedList
        query={query}
        items={query.data}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <BlockedUserRow key={item.user.id} user={item.user} />}
        ListHeaderComponent={
          query.data?.length ? (
            <Text variant="bodySmall" color="textSecondary" className="mb-4">
              {t('blockedUsers.introduction')}
            </Text>
          ) : null
        }
        skeleton={<UserListSkeleton count={4} />}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title={t('blockedUsers.emptyTitle')}
            message={t('blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
