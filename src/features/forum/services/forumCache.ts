import {
  removePagedItem,
  updateCachedData,
  updatePagedItem,
} from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import { categoriesKey } from '../../../shared/api/useCategories';
import type { ReplyWindow } from '../replyWindow';
import type { Reply, Topic, TopicSummary } from '../types';

export const forumKeys = {
  topicLists: ['forum', 'topics'],
  topicList: (categoryId: string) => ['forum', 'topics', categoryId],
  topic: (topicId: string) => ['forum', 'topic', topicId],
  replies: (topicId: string) => ['forum', 'replies', topicId],
  newReplyCount: (topicId: string) => ['forum', 'newReplyCount', topicId],
  highlights: (topicId: string) => ['forum', 'highlights', topicId],
};

export function updateTopic(topicId: string, changes: Partial<Topic>): void {
  updateCachedData<Topic>(forumKeys.topic(topicId), (topic) => ({ ...topic, ...changes }));
}

export function updateReplyWindow(
  topicId: string,
  update: (window: ReplyWindow) => ReplyWindow,
): void {
  updateCachedData(forumKeys.replies(topicId), update);
}

export function updateReply(topicId: string, replyId: string, changes: Partial<Reply>): void {
  updateReplyWindow(topicId, (window) => ({
    ...window,
    items: window.items.map((reply) => (reply.id === replyId ? { ...reply, ...changes } : reply)),
  }));
}

export function updateReadPosition(topicId: string, sequence: number, lastSequence: number): void {
  updateCachedData<Topic>(forumKeys.topic(topicId), (topic) => ({
    ...topic,
    lastReadSequence: Math.max(topic.lastReadSequence ?? 0, sequence),
  }));
  updatePagedItem<TopicSummary>(forumKeys.topicLists, topicId, (summary) => ({
    ...summary,
    newReplyCount: Math.min(summary.newReplyCount, Math.max(0, lastSequence - sequence)),
  }));
}

/** Refetches the topic's counters and poll. */
export function invalidateTopic(topicId: string): void {
  void queryClient.invalidateQueries({ queryKey: forumKeys.topic(topicId) });
}

/** Marks the category and topic lists as stale. Each is refetched when its screen is focused. */
export function invalidateLists(): void {
  for (const queryKey of [categoriesKey, forumKeys.topicLists]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** Refetches everything that the Topic screen shows. */
export function refreshTopic(topicId: string): Promise<unknown> {
  const keys = [forumKeys.topic, forumKeys.replies, forumKeys.newReplyCount];
  return Promise.all(
    keys.map((getKey) => queryClient.invalidateQueries({ queryKey: getKey(topicId) })),
  );
}

/** Drops what the device still holds of a topic that is removed or hidden. */
export function evictTopicContent(topicId: string): void {
  queryClient.removeQueries({ queryKey: forumKeys.replies(topicId) });
  queryClient.removeQueries({ queryKey: forumKeys.highlights(topicId) });
  removePagedItem(forumKeys.topicLists, topicId);
}
