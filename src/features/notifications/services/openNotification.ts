import { noop } from '@tanstack/react-query';
import type { NotificationTap } from '../../../platform/notifications';
import { openRoute } from '../../../shared/navigation/openRoute';
import { applyRead } from './notificationCache';
import { markNotificationRead } from './notificationsApi';

/** Marks a notification read. If the request fails, it stays unread. */
export function readNotification(id: string): void {
  markNotificationRead(id).then(() => applyRead(id), noop);
}

/** Pushes the notification's target above the current screen. */
export function openNotification({ id, targetRoute }: NotificationTap): void {
  openRoute(targetRoute);
  readNotification(id);
}
