import {
  prependPagedItem,
  removePagedItem,
  updateCachedData,
  updatePagedItem,
  updatePagedItems,
} from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';

type Notification = Schema<'Notification'>;

export const notificationQueryKeys = {
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unreadCount'],
  settings: ['notificationSettings'],
};

const countRefreshDelayMs = 200;
let countRefreshTimer: ReturnType<typeof setTimeout> | undefined;

/** A burst of events, as after a reconnect or Mark all as read, costs one request. */
function refreshUnreadCount(): void {
  countRefreshTimer ??= setTimeout(() => {
    countRefreshTimer = undefined;
    void queryClient.invalidateQueries({ queryKey: notificationQueryKeys.unreadCount });
  }, countRefreshDelayMs);
}

export function applyReceivedEvent({ notification }: Schema<'NotificationReceivedEvent'>): void {
  prependPagedItem(notificationQueryKeys.list, notification);
  refreshUnreadCount();
}

export function applyChangedEvent(event: Schema<'NotificationChangedEvent'>): void {
  const { notificationId, notification } = event;
  if (notification) {
    updatePagedItem(notificationQueryKeys.list, notificationId, () => notification);
  } else {
    removePagedItem(notificationQueryKeys.list, notificationId);
  }
  refreshUnreadCount();
}

export function applyRead(notificationId: string): void {
  updatePagedItem<Notification>(notificationQueryKeys.list, notificationId, (notification) => ({
    ...notification,
    read: true,
  }));
}

export function applyAllRead(): void {
  updatePagedItems<Notification>(notificationQueryKeys.list, (notifications) =>
    notifications.map((notification) => ({ ...notification, read: true })),
  );
  updateCachedData<Schema<'UnreadCount'>>(notificationQueryKeys.unreadCount, () => ({ count: 0 }));
}
