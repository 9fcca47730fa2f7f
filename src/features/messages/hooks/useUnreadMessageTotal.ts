import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { messageCacheKeys } from '../services/messageCache';
import { getUnreadMessageCount } from '../services/messagesApi';

export function useUnreadMessageTotal(): number {
  const { data } = useQuery({
    ...persistedQuery,
    queryKey: messageCacheKeys.unreadCount,
    queryFn: getUnreadMessageCount,
  });
  return data?.count ?? 0;
}
