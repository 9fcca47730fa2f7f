import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export interface ReplyPageQuery {
  after?: number;
  before?: number;
  limit?: number;
}

/** Names a topic's opening post, or with `replyId` one of its replies. */
export interface PostReference {
  topicId: string;
  replyId?: string;
}

export function listTopics(categoryId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/categories/{categoryId}/topics', {
    path: { categoryId },
    query: { cursor },
    signal,
  });
}

export function getTopic(topicId: string, signal: AbortSignal) {
  return api.get('/topics/{topicId}', { path: { topicId }, signal });
}

export function createTopic(body: Schema<'CreateTopicRequest'>) {
  return api.post('/topics', { body });
}

export function editTopic(topicId: string, body: Schema<'UpdateTopicRequest'>) {
  return api.put('/topics/{topicId}', { path: { topicId }, body });
}

export function deleteTopic(topicId: string) {
  return api.delete('/topics/{topicId}', { path: { topicId } });
}

export function setTopicMuted(topicId: string, isMuted: boolean) {
  const options = { path: { topicId } };
  return isMuted
    ? api.put('/topics/{topicId}/mute', options)
    : api.delete('/topics/{topicId}/mute', options);
}

export function getHighlights(topicId: string, signal: AbortSignal) {
  return api.get('/topics/{topicId}/highlights', { path: { topicId }, signal });
}

export function listReplies(topicId: string, query: ReplyPageQuery, signal?: AbortSignal) {
  return api.get('/topics/{topicId}/replies', { path: { topicId }, query, signal });
}

export function createReply(topicId: string, body: Schema<'CreateReplyRequest'>) {
  return api.post('/topics/{topicId}/replies', { path: { topicId }, body });
}

export function editReply(replyId: string, body: string) {
  return api.put('/replies/{replyId}', { path: { replyId }, body: { body } });
}

export function deleteReply(replyId: string) {
  return api.delete('/replies/{replyId}', { path: { replyId } });
}

export function getNewReplyCount(topicId: string, after: number, signal: AbortSignal) {
  return api.get('/topics/{topicId}/new-reply-count', {
    path: { topicId },
    query: { after },
    signal,
  });
}

export function setReadPosition(topicId: string, sequence: number) {
  return api.put('/topics/{topicId}/read-position', { path: { topicId }, body: { sequence } });
}

export function setUpvote({ topicId, replyId }: PostReference, isUpvoted: boolean) {
  if (replyId) {
    const options = { path: { replyId } };
    return isUpvoted
      ? api.put('/replies/{replyId}/upvote', options)
      : api.delete('/replies/{replyId}/upvote', options);
  }
  const options = { path: { topicId } };
  return isUpvoted
    ? api.put('/topics/{topicId}/upvote', options)
    : api.delete('/topics/{topicId}/upvote', options);
}

export function setVote(topicId: string, optionIds: string[]) {
  return api.put('/topics/{topicId}/vote', { path: { topicId }, body: { optionIds } });
}
