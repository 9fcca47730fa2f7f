import { queryClient } from '../../../shared/api/queryClient';
import {
  appendPage,
  maxWindowSize,
  prependPage,
  refreshReplies,
  replaceWindow,
  type ReplyWindow,
} from '../replyWindow';
import { listReplies, type ReplyPageQuery } from './forumApi';
import { forumKeys } from './forumCache';

export const replyPageSize = 20;
/** The replies that are loaded above a target, as its context. */
const contextSize = 5;
/** The largest sequence number that the contract accepts. */
const maxSequence = 1_000_000_000;

/** A number replaces the window with the replies around that sequence number. */
export type WindowRequest = 'earlier' | 'later' | 'latest' | number;

function fetchPage(
  topicId: string,
  query: ReplyPageQuery,
  signal?: AbortSignal,
): Promise<ReplyWindow> {
  return listReplies(topicId, { limit: replyPageSize, ...query }, signal);
}

export function getWindow(topicId: string): ReplyWindow | undefined {
  return queryClient.getQueryData(forumKeys.replies(topicId));
}

function getPageQuery(request: WindowRequest, window?: ReplyWindow): ReplyPageQuery {
  switch (request) {
    case 'earlier':
      return { before: window?.startSequence };
    case 'later':
      return { after: window?.endSequence };
    case 'latest':
      return { before: maxSequence };
    default:
      return { after: request <= replyPageSize - contextSize ? 0 : request - contextSize - 1 };
  }
}

function applyPage(request: WindowRequest, page: ReplyWindow, window?: ReplyWindow): ReplyWindow {
  if (!window) {
    return page;
  }
  switch (request) {
    case 'earlier':
      return prependPage(window, page);
    case 'later':
      return appendPage(window, page);
    default:
      return replaceWindow(window, page);
  }
}

/** Extends or moves the topic's cached window, and returns the new one. */
export async function loadWindow(topicId: string, request: WindowRequest): Promise<ReplyWindow> {
  const queryKey = forumKeys.replies(topicId);
  const page = await fetchPage(topicId, getPageQuery(request, getWindow(topicId)));
  // A refresh in flight would restore the previous range.
  await queryClient.cancelQueries({ queryKey });
  const window = applyPage(request, page, getWindow(topicId));
  queryClient.setQueryData(queryKey, window);
  return window;
}

/** Refetches the cached window's range, or the first page if there is no window. */
export async function refreshWindow(topicId: string, signal: AbortSignal): Promise<ReplyWindow> {
  const window = getWindow(topicId);
  if (!window) {
    return fetchPage(topicId, {}, signal);
  }
  const limit = Math.min(maxWindowSize, window.items.length + 1);
  const page = await fetchPage(topicId, { after: window.startSequence - 1, limit }, signal);
  return refreshReplies(getWindow(topicId) ?? window, page);
}
