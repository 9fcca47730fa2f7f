import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export type FeedItem = Schema<'FeedItem'>;
export type Comment = Schema<'Comment'>;

export function listFeed(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/feed', { query: { cursor }, signal });
}

export function listTimeline(userId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/users/{userId}/timeline', { path: { userId }, query: { cursor }, signal });
}

export function getPost(feedItemId: string, signal: AbortSignal) {
  return api.get('/posts/{feedItemId}', { path: { feedItemId }, signal });
}

export function createPost(body: Schema<'CreatePhotoPostRequest'>) {
  return api.post('/posts', { body });
}

export function deletePost(feedItemId: string) {
  return api.delete('/posts/{feedItemId}', { path: { feedItemId } });
}

export function setLike(feedItemId: string, isLiked: boolean) {
  const options = { path: { feedItemId } };
  return isLiked
    ? api.put('/posts/{feedItemId}/like', options)
    : api.delete('/posts/{feedItemId}/like', options);
}

export function listComments(feedItemId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/posts/{feedItemId}/comments', {
    path: { feedItemId },
    query: { cursor },
    signal,
  });
}

export function createComment(feedItemId: string, body: Schema<'CreateCommentRequest'>) {
  return api.post('/posts/{feedItemId}/comments', { path: { feedItemId }, body });
}

export function deleteComment(feedItemId: string, commentId: string) {
  return api.delete('/posts/{feedItemId}/comments/{commentId}', {
    path: { feedItemId, commentId },
  });
}
