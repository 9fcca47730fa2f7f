import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface ForumParamList {
  Topic: { topicId: string; reply?: number };
}

export const forumFeature: Feature<ForumParamList> = {
  routes: {
    Topic: { component: UnavailableScreen, path: 'topics/:topicId', parse: { reply: Number } },
  },
};
