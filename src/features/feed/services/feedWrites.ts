import { prependPagedItem } from '../../../shared/api/cacheUpdates';
import type { Schema } from '../../../shared/api/schema';
import type { WriteType } from '../../../shared/offline/writeType';
import { createComment, createPost, type FeedItem, setLike } from './feedApi';
import { addListedPost, feedKeys, removePostIfNotFound, updatePost } from './feedCache';

export interface PhotoPostPayload {
  caption: string;
}

export interface CommentPayload {
  feedItemId: string;
  text: string;
}

interface LikePayload {
  feedItemId: string;
  isLiked: boolean;
}

export const photoPostWrite: WriteType<PhotoPostPayload, FeedItem> = {
  name: 'photoPost',
  send: ({ id, payload, photos }) =>
    createPost({ id, caption: payload.caption, imageIds: photos.map((photo) => photo.id) }),
  onSuccess: addListedPost,
};

export const commentWrite: WriteType<CommentPayload, Schema<'CreatedComment'>> = {
  name: 'comment',
  send: ({ id, payload: { feedItemId, text } }) =>
    removePostIfNotFound(feedItemId, createComment(feedItemId, { id, text })),
  onSuccess({ comment, commentCount }, { payload }) {
    prependPagedItem(feedKeys.comments(payload.feedItemId), comment);
    updatePost(payload.feedItemId, { commentCount });
  },
};

export const likeWrite: WriteType<LikePayload, Schema<'LikeState'>> = {
  name: 'like',
  getStateKey: (payload) => payload.feedItemId,
  send: ({ payload: { feedItemId, isLiked } }) =>
    removePostIfNotFound(feedItemId, setLike(feedItemId, isLiked)),
  onSuccess: (likeState, { payload }) => updatePost(payload.feedItemId, likeState),
};
