import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { createBufferedEmitter } from '../createBufferedEmitter';
import type { LocalNotifications, NotificationTap } from '../notifications';
import { prepareNotification } from './prepareNotification';

const activityChannel: AndroidChannel = {
  id: 'activity',
  name: 'Messages and activity',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** notifee can report one tap through two of its three sources, this many ms apart at most. */
const duplicateTapIntervalMs = 3000;

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function listenForTaps(emitTap: (tap: NotificationTap) => void): void {
  let lastTap = { id: '', time: 0 };

  function handleTap({ id, data }: Notification = {}): void {
    const isDuplicate = id === lastTap.id && Date.now() - lastTap.time < duplicateTapIntervalMs;
    if (id && typeof data?.targetRoute === 'string' && !isDuplicate) {
      lastTap = { id, time: Date.now() };
      emitTap({ id, targetRoute: data.targetRoute });
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(event).then(handleEvent));
  void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
}

export function createNotifications(): LocalNotifications {
  const taps = createBufferedEmitter<NotificationTap>();
  listenForTaps(taps.emit);

  return {
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification, activityChannel));
    },
    async schedule(notification, date) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification, activityChannel),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: date.getTime(),
          // An inexact alarm needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps: taps.subscribe,
  };
}
