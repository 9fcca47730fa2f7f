import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface RanksParamList {
  Ranks: undefined;
  Trophies: { userId?: string } | undefined;
}

export const ranksFeature: Feature<RanksParamList> = {
  routes: {
    Ranks: { component: UnavailableScreen },
    Trophies: { component: UnavailableScreen, path: 'trophies' },
  },
};
