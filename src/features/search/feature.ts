import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface SearchParamList {
  Search: undefined;
}

export const searchFeature: Feature<SearchParamList> = {
  routes: {
    Search: { component: UnavailableScreen, path: 'search' },
  },
};
