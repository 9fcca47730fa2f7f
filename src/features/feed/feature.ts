import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import { CreatePostScreen } from './screens/CreatePostScreen';
import { PostScreen } from './screens/PostScreen';
import { invalidateFeed, invalidateNotifiedPost } from './services/feedCache';
import { commentWrite, likeWrite, photoPostWrite } from './services/feedWrites';

export interface FeedParamList {
  Post: { feedItemId: string };
  CreatePost: undefined;
}

export const feedFeature: Feature<FeedParamList> = {
  routes: {
    Post: { component: PostScreen, path: 'posts/:feedItemId' },
    CreatePost: { component: CreatePostScreen },
  },
  writeTypes: [photoPostWrite, commentWrite, likeWrite],
  start: () => [
    onUserEvent('friendship.changed', invalidateFeed),
    onUserEvent('notification.received', (event) => invalidateNotifiedPost(event.notification)),
  ],
};
