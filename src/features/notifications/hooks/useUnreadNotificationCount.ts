import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { notificationKeys } from '../services/notificationCache';
import { getUnreadNotificationCount } from '../services/notificationsApi';

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    ...persistedQuery,
    queryKey: notificationKeys.unreadCount,
    queryFn: getUnreadNotificationCount,
  });
  return data?.count ?? 0;
}
