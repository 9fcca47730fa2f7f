import type { Feature } from '../../shared/navigation/types';
import { EditTopicScreen } from './screens/EditTopicScreen';
import { HighlightsScreen } from './screens/HighlightsScreen';
import { NewTopicScreen } from './screens/NewTopicScreen';
import { TopicListScreen } from './screens/TopicListScreen';
import { TopicScreen } from './screens/TopicScreen';
import { replyWrite, topicWrite, upvoteWrite, voteWrite } from './services/forumWrites';

export interface ForumParamList {
  TopicList: { categoryId: string };
  NewTopic: { categoryId: string };
  /** `reply` is the sequence number of the reply to open at. */
  Topic: { topicId: string; reply?: number };
  EditTopic: { topicId: string };
  Highlights: { topicId: string };
}

function parseSequence(value: string): number | undefined {
  return /^\d{1,9}$/.test(value) ? Number(value) : undefined;
}

export const forumFeature: Feature<ForumParamList> = {
  routes: {
    TopicList: { component: TopicListScreen, path: 'categories/:categoryId' },
    NewTopic: { component: NewTopicScreen },
    Topic: { component: TopicScreen, path: 'topics/:topicId', parse: { reply: parseSequence } },
    EditTopic: { component: EditTopicScreen },
    Highlights: { component: HighlightsScreen },
  },
  writeTypes: [topicWrite, replyWrite, upvoteWrite, voteWrite],
};
