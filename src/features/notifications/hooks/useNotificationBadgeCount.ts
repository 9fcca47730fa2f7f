import { useQuery } from '@tanstack/react-query';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { notificationQueryKeys } from '../services/notificationCache';
import { getUnreadNotificationCount } from '../services/notificationsApi';

export function useNotificationBadgeCount(): number {
  const { data } = useQuery({
    ...persistedQuery,
    queryKey: notificationQueryKeys.unreadCount,
    queryFn: getUnreadNotificationCount,
  });
  return data?.count ?? 0;
}
