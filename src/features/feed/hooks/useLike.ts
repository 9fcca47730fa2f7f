import { useQueuedState } from '../../../shared/offline/useQueuedWrites';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import type { FeedItem } from '../services/feedApi';
import { likeWrite } from '../services/feedWrites';

/** The like state of a post, with an unsent like or unlike applied. */
export function useLike(post: FeedItem) {
  const isLiked = useQueuedState(likeWrite, post.id)?.isLiked ?? post.isLiked;
  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    toggleLike: () => enqueueWrite(likeWrite, { feedItemId: post.id, isLiked: !isLiked }),
  };
}
