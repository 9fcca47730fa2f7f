import { hasErrorCode } from '../../../shared/api/apiError';
import { prependPagedItem } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import { categoriesKey } from '../../../shared/api/useCategories';
import type { WriteType } from '../../../shared/offline/writeType';
import { addOwnReply } from '../replyWindow';
import { type TopicValues, toTopicRequest } from '../topicForm';
import type { Poll, QuoteDraft, Reply, Topic, TopicSummary } from '../types';
import { createReply, createTopic, type PostReference, setUpvote, setVote } from './forumApi';
import {
  forumKeys,
  invalidateLists,
  invalidateTopic,
  updateReply,
  updateReplyWindow,
  updateTopic,
} from './forumCache';

export interface TopicPayload {
  categoryId: string;
  values: TopicValues;
}

export interface ReplyPayload {
  topicId: string;
  topicTitle: string;
  body: string;
  quote?: QuoteDraft;
}

function summarizeNewTopic(topic: Topic): TopicSummary {
  return {
    id: topic.id,
    title: topic.title,
    lastPoster: topic.author,
    isLastPostReply: false,
    replyCount: topic.replyCount,
    newReplyCount: 0,
    lastReplyAt: topic.lastReplyAt,
    hasPoll: topic.poll !== undefined,
    hasImages: topic.images.length > 0,
    hasLiveRoom: false,
  };
}

export const topicWrite: WriteType<TopicPayload, Topic> = {
  name: 'topic',
  send: ({ id, payload: { categoryId, values } }) =>
    createTopic({ id, categoryId, ...toTopicRequest(values) }),
  onSuccess(topic) {
    prependPagedItem(forumKeys.topicList(topic.categoryId), summarizeNewTopic(topic));
    void queryClient.invalidateQueries({ queryKey: categoriesKey });
  },
};

export const replyWrite: WriteType<ReplyPayload, Reply> = {
  name: 'reply',
  send: ({ id, payload: { topicId, body, quote } }) =>
    createReply(topicId, {
      id,
      body,
      quotedReplyId: quote?.replyId,
      quotesTopic: quote && !quote.replyId,
    }),
  onSuccess(reply) {
    updateReplyWindow(reply.topicId, (window) => addOwnReply(window, reply));
    invalidateTopic(reply.topicId);
    invalidateLists();
  },
};

export function getPostKey({ topicId, replyId = '' }: PostReference): string {
  return `${topicId}/${replyId}`;
}

export const upvoteWrite: WriteType<
  PostReference & { isUpvoted: boolean },
  Schema<'UpvoteState'>
> = {
  name: 'upvote',
  getStateKey: getPostKey,
  send: ({ payload }) => setUpvote(payload, payload.isUpvoted),
  onSuccess(state, { payload: { topicId, replyId } }) {
    if (replyId) {
      updateReply(topicId, replyId, state);
    } else {
      updateTopic(topicId, state);
    }
  },
};

export const voteWrite: WriteType<{ topicId: string; optionIds: string[] }, Poll> = {
  name: 'pollVote',
  getStateKey: ({ topicId }) => topicId,
  async send({ payload: { topicId, optionIds } }) {
    try {
      return await setVote(topicId, optionIds);
    } catch (error) {
      if (hasErrorCode(error, 'pollClosed', 'pollChanged')) {
        invalidateTopic(topicId);
      }
      throw error;
    }
  },
  onSuccess: (poll, { payload }) => updateTopic(payload.topicId, { poll }),
};
