import type { Feature } from '../../shared/navigation/types';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export interface SettingsParamList {
  Settings: undefined;
  Privacy: undefined;
}

export const settingsFeature: Feature<SettingsParamList> = {
  routes: {
    Settings: { component: SettingsScreen, path: 'settings' },
    Privacy: { component: PrivacyScreen, path: 'privacy', access: 'always' },
  },
};
