import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { AlertSettingsScreen } from './screens/AlertSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { dismissAlert, displayAlert, subscribeToAlertTaps } from './services/alerts';
import { applyChangedEvent, applyReceivedEvent } from './services/notificationCache';

export interface NotificationsParamList {
  Notifications: undefined;
  AlertSettings: undefined;
}

export const notificationsFeature: Feature<NotificationsParamList> = {
  routes: {
    Notifications: { component: NotificationsScreen, path: 'notifications' },
    AlertSettings: { component: AlertSettingsScreen },
  },
  start: () => [
    onUserEvent('notification.received', applyReceivedEvent),
    onUserEvent('notification.received', displayAlert),
    onUserEvent('notification.changed', applyChangedEvent),
    onUserEvent('notification.changed', dismissAlert),
    subscribeToAlertTaps(),
  ],
};
