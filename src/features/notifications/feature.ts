import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { dismissAlert, displayAlert, subscribeToAlertTaps } from './services/alerts';
import { applyChangedEvent, applyReceivedEvent } from './services/notificationCache';

export interface NotificationsParamList {
  Notifications: undefined;
  NotificationSettings: undefined;
}

export const notificationsFeature: Feature<NotificationsParamList> = {
  routes: {
    Notifications: { component: NotificationsScreen, path: 'notifications' },
    NotificationSettings: { component: NotificationSettingsScreen },
  },
  start: () => [
    onUserEvent('notification.received', applyReceivedEvent),
    onUserEvent('notification.received', displayAlert),
    onUserEvent('notification.changed', applyChangedEvent),
    onUserEvent('notification.changed', dismissAlert),
    subscribeToAlertTaps(),
  ],
};
