import type { Feature } from '../../shared/navigation/types';
import { CommunityRulesScreen } from './screens/CommunityRulesScreen';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SuspensionScreen } from './screens/SuspensionScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';
import type { CodeRequest } from './services/authApi';

export interface AuthParamList {
  SignIn: undefined;
  VerifyCode: CodeRequest;
  /** A suspension without `suspendedUntil` is permanent. */
  Suspension: { phone: string; suspendedUntil?: string };
  ProfileSetup: undefined;
  CommunityRules: undefined;
}

export const authFeature: Feature<AuthParamList> = {
  routes: {
    SignIn: { component: SignInScreen, access: 'signedOut' },
    VerifyCode: { component: VerifyCodeScreen, access: 'signedOut' },
    Suspension: { component: SuspensionScreen, access: 'signedOut' },
    ProfileSetup: { component: ProfileSetupScreen, access: 'profileSetup' },
    CommunityRules: { component: CommunityRulesScreen, path: 'rules', access: 'always' },
  },
};
