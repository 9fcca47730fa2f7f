import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { useUserSearch } from '../../../shared/api/useUserSearch';
import { QueryList } from '../../../shared/components/lists/QueryList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { UserRow } from '../../../shared/components/users/UserRow';

interface UserSearchResultsProps {
  /** The search text as typed. It must not be blank. */
  text: string;
  /** Replaces the default action, which opens the profile. */
  onSelect?: (user: Schema<'UserSummary'>) => void;
}

export function UserSearchResults({ text, onSelect }: UserSearchResultsProps) {
  const { t } = useTranslation('messages');
  const query = useUserSearch(text);

  return (
    <QueryList
      query={query}
      items={query.data}
      keyExtractor={(user) => user.id}
      renderItem={({ item: user }) => (
        <UserRow
          user={user}
          subtitle={`@${user.username}`}
          avatarSize={44}
          onPress={onSelect && (() => onSelect(user))}
        />
      )}
      onRefresh={null}
      skeleton={<UserListSkeleton />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      }
    />
  );
}
