import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';
import { purgeCache } from '../../shared/offline/queryPersistence';
import { onUserEvent } from '../../shared/realtime/listeners';

export interface SafetyParamList {
  BlockedUsers: undefined;
  DeleteAccount: { phone: string };
}

export const safetyFeature: Feature<SafetyParamList> = {
  routes: {
    BlockedUsers: { component: UnavailableScreen },
    DeleteAccount: { component: UnavailableScreen, access: 'always' },
  },
  start: () => [onUserEvent('block.changed', () => void purgeCache())],
};
