import { useMutation } from '@tanstack/react-query';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { applyAllRead, notificationQueryKeys } from '../services/notificationCache';
import { listNotifications, markAllNotificationsRead } from '../services/notificationsApi';

export function useNotificationList() {
  return usePagedQuery({
    queryKey: notificationQueryKeys.list,
    fetchPage: listNotifications,
    isPersisted: true,
  });
}

/** Show everything as read while the mutation is pending: the cache changes only on success. */
export function useMarkAllRead() {
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: applyAllRead,
    onError: showErrorToast,
  });
}
