import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useAccountId } from '../../../shared/session/sessionStore';
import { FriendLinks } from '../components/FriendLinks';
import { useFriends } from './useFriends';

type FriendRow = Schema<'UserSummary'> | 'links';

function renderRow({ item }: { item: FriendRow }) {
  return item === 'links' ? (
    <FriendLinks />
  ) : (
    <UserRow user={item} subtitle={`@${item.username}`} avatarSize={44} />
  );
}

/** The `PagedList` props of a profile's Friends tab. */
export function useFriendList(userId: string, isEnabled: boolean) {
  const { t } = useTranslation('friends');
  const isOwn = useAccountId() === userId;
  const query = useFriends(userId, isEnabled);
  const items: FriendRow[] | undefined =
    isOwn && query.data?.length ? ['links', ...query.data] : query.data;

  return {
    query,
    items,
    renderItem: renderRow,
    keyExtractor: (row: FriendRow) => (row === 'links' ? row : row.id),
    getItemType: (row: FriendRow) => (row === 'links' ? 'friendLinks' : 'friend'),
    skeleton: <UserListSkeleton count={4} />,
    empty: (
      <>
        {isOwn && <FriendLinks />}
        <EmptyState
          isCompact
          icon="people-outline"
          title={t('list.emptyTitle')}
          message={t(isOwn ? 'list.ownEmptyMessage' : 'list.emptyMessage')}
        />
      </>
    ),
  };
}
