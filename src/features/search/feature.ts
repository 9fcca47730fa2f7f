import type { Feature } from '../../shared/navigation/types';
import { SearchScreen } from './screens/SearchScreen';

export interface SearchParamList {
  Search: undefined;
}

export const searchFeature: Feature<SearchParamList> = {
  routes: {
    Search: { component: SearchScreen, path: 'search' },
  },
};
