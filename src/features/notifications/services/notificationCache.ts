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

export const notificationKeys = {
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
    void queryClient.invalidateQueries({ queryKey: notificationKeys.unreadCount });
  }, countRefreshDelayMs);
}

export function applyReceivedEvent({ notification }: Schema<'NotificationReceivedEvent'>): void {
  prependPagedItem(notificationKeys.list, notification);
  refreshUnreadCount();
}

export function applyChangedEvent(event: Schema<'NotificationChangedEvent'>): void {
  const { notificationId, notification } = event;
  if (notification) {
    updatePagedItem(notificationKeys.list, notificationId, () => notification);
  } else {
    removePagedItem(notificationKeys.list, notificationId);
  }
  refreshUnreadCount();
}

export function applyRead(notificationId: string): void {
  updatePagedItem<Notification>(notificationKeys.list, notificationId, (notification) => ({
    ...notification,
    read: true,
  }));
}

export function applyAllRead(): void {
  updatePagedItems<Notification>(notificationKeys.list, (notifications) =>
    notifications.map((notification) => ({ ...notification, read: true })),
  );
  updateCachedData<Schema<'UnreadCount'>>(notificationKeys.unreadCount, () => ({ count: 0 }));
}
