import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface ModerationParamList {
  ModerationQueue: undefined;
}

export const moderationFeature: Feature<ModerationParamList> = {
  routes: {
    ModerationQueue: { component: UnavailableScreen },
  },
};
