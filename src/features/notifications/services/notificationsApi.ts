import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export function listNotifications(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/notifications', { query: { cursor }, signal });
}

export function getUnreadNotificationCount() {
  return api.get('/notifications/unread-count');
}

export function markNotificationRead(notificationId: string) {
  return api.put('/notifications/{notificationId}/read', { path: { notificationId } });
}

export function markAllNotificationsRead() {
  return api.put('/notifications/read');
}

export function getNotificationSettings() {
  return api.get('/me/notification-settings');
}

export function updateNotificationSettings(body: Schema<'NotificationSettings'>) {
  return api.put('/me/notification-settings', { body });
}
