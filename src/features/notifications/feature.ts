import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface NotificationsParamList {
  Notifications: undefined;
}

export const notificationsFeature: Feature<NotificationsParamList> = {
  routes: {
    Notifications: { component: UnavailableScreen, path: 'notifications' },
  },
};
