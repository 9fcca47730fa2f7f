import type { InfiniteData } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api/apiError';
import {
  prependPagedItem,
  removePagedItem,
  updateCachedData,
  updatePagedItem,
} from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';
import type { Page } from '../../../shared/api/usePagedQuery';
import type { FeedItem } from './feedApi';

export const feedKeys = {
  lists: ['feed', 'lists'],
  home: ['feed', 'lists', 'home'],
  timeline: (userId: string) => ['feed', 'lists', 'timeline', userId],
  post: (feedItemId: string) => ['feed', 'post', feedItemId],
  comments: (feedItemId: string) => ['feed', 'comments', feedItemId],
};

/** Looks for a post in the loaded pages of the feed and of every timeline. */
export function findListedPost(feedItemId: string): FeedItem | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<FeedItem>>>({ queryKey: feedKeys.lists })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === feedItemId);
}

export function addListedPost(post: FeedItem): void {
  prependPagedItem(feedKeys.home, post);
  prependPagedItem(feedKeys.timeline(post.author.id), post);
}

export function updateListedPost(feedItemId: string, changes: Partial<FeedItem>): void {
  updatePagedItem<FeedItem>(feedKeys.lists, feedItemId, (post) => ({ ...post, ...changes }));
}

export function removeListedPost(feedItemId: string): void {
  removePagedItem(feedKeys.lists, feedItemId);
}

/** Awaits a request about a post, and removes the post from every list if the answer is a 404. */
export async function removePostIfNotFound<Result>(
  feedItemId: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
      removeListedPost(feedItemId);
    }
    throw error;
  }
}

/** Applies `changes` to a post in every list and on its own screen. */
export function updatePost(feedItemId: string, changes: Partial<FeedItem>): void {
  updateListedPost(feedItemId, changes);
  updateCachedData<FeedItem>(feedKeys.post(feedItemId), (post) => ({ ...post, ...changes }));
}

export function invalidateFeed(): void {
  void queryClient.invalidateQueries({ queryKey: feedKeys.home });
}

export async function invalidatePost(feedItemId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: feedKeys.post(feedItemId) }),
    queryClient.invalidateQueries({ queryKey: feedKeys.comments(feedItemId) }),
  ]);
}

/** Reloads the post that a notification about a like or a comment opens. */
export function invalidateNotifiedPost({ targetRoute }: Schema<'Notification'>): void {
  const [, resource, feedItemId] = targetRoute.split('/');
  if (resource === 'posts' && feedItemId) {
    void invalidatePost(feedItemId);
  }
}
