import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface AuthParamList {
  CommunityRules: undefined;
  SignIn: undefined;
  ProfileSetup: undefined;
}

export const authFeature: Feature<AuthParamList> = {
  routes: {
    CommunityRules: { component: UnavailableScreen, path: 'rules', access: 'always' },
    SignIn: { component: UnavailableScreen, access: 'signedOut' },
    ProfileSetup: { component: UnavailableScreen, access: 'profileSetup' },
  },
};
