import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface SettingsParamList {
  Settings: undefined;
}

export const settingsFeature: Feature<SettingsParamList> = {
  routes: {
    Settings: { component: UnavailableScreen },
  },
};
