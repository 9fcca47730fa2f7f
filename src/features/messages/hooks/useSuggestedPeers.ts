import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useAccountId } from '../../../shared/session/sessionStore';
import { listFriends } from '../../friends/services/friendsApi';
import { friendKeys } from '../../friends/services/friendsCache';

/** The user's friends, who are offered as recipients before anything is typed. */
export function useSuggestedPeers() {
  const accountId = useAccountId();
  return usePagedQuery({
    // The prefix makes a changed friendship invalidate this list too.
    queryKey: [...friendKeys.lists, 'suggestedPeers'],
    fetchPage: (cursor, signal) => listFriends(accountId, cursor, signal),
    isPersisted: true,
  });
}
