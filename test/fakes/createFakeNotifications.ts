import { createBufferedEmitter } from '../../src/platform/createBufferedEmitter';
import type { LocalNotification, NotificationTap } from '../../src/platform/notifications';

export function createFakeNotifications() {
  const displayed = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & { date: Date }>();
  const taps = createBufferedEmitter<NotificationTap>();

  return {
    displayed,
    scheduled,
    emitTap: taps.emit,
    requestPermission: jest.fn(async () => true),
    hasPermission: jest.fn(async () => true),
    async display(notification: LocalNotification) {
      displayed.set(notification.id, notification);
    },
    async schedule(notification: LocalNotification, date: Date) {
      scheduled.set(notification.id, { ...notification, date });
    },
    async cancel(id: string) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
    subscribeToTaps: taps.subscribe,
  };
}
