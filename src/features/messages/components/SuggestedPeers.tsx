import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useSuggestedPeers } from '../hooks/useSuggestedPeers';

export function SuggestedPeers({ onSelect }: { onSelect: (user: Schema<'UserSummary'>) => void }) {
  const { t } = useTranslation('messages');
  const query = useSuggestedPeers();

  return (
    <PagedList
      query={query}
      items={query.data}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          subtitle={`@${user.username}`}
          avatarSize={44}
          onPress={() => onSelect(user)}
        />
      )}
      ListHeaderComponent={
        query.data?.length ? (
          <Text role="heading" variant="sectionLabel" className="pb-3">
            {t('search.friends')}
          </Text>
        ) : null
      }
      skeleton={<UserListSkeleton />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      }
    />
  );
}
