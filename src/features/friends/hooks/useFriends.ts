import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { listFriends } from '../services/friendsApi';
import { friendKeys } from '../services/friendsCache';

/** The friends of any user, latest first. */
export function useFriends(userId: string, isEnabled = true) {
  return usePagedQuery({
    queryKey: [...friendKeys.lists, userId],
    fetchPage: (cursor, signal) => listFriends(userId, cursor, signal),
    enabled: isEnabled,
  });
}
