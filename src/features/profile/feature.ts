import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature, SharedParamList } from '../../shared/navigation/types';

export interface ProfileParamList {
  UserProfile: SharedParamList['UserProfile'];
}

export const profileFeature: Feature<ProfileParamList> = {
  routes: {
    UserProfile: { component: UnavailableScreen, path: 'users/:userId' },
  },
};
