import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useAccountId } from '../../../shared/session/sessionStore';
import { listFriends } from '../services/messagesApi';

/** The user's friends, who are offered as recipients before anything is typed. */
export function useSuggestedPeers() {
  const accountId = useAccountId();
  return usePagedQuery({
    queryKey: ['suggestedPeers'],
    fetchPage: (cursor, signal) => listFriends(accountId, cursor, signal),
    isPersisted: true,
  });
}
