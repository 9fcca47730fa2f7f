import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface FeedParamList {
  Post: { feedItemId: string };
}

export const feedFeature: Feature<FeedParamList> = {
  routes: {
    Post: { component: UnavailableScreen, path: 'posts/:feedItemId' },
  },
};
