import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { messageKeys } from '../services/messageCache';
import { getUnreadMessageCount } from '../services/messagesApi';

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    ...persistedQuery,
    queryKey: messageKeys.unreadCount,
    queryFn: getUnreadMessageCount,
  });
  return data?.count ?? 0;
}
