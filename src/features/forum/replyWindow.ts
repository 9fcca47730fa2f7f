import type { Schema } from '../../shared/api/schema';
import type { Reply } from './types';

/**
 * The loaded part of a topic: every visible reply from `startSequence` to `endSequence`, followed by
 * any replies that the user has posted beyond that range.
 */
export type ReplyWindow = Schema<'ReplyPage'>;

/** The server's largest page, so that one request refreshes a whole window. */
export const maxWindowSize = 100;

export function hasEarlierReplies(window: ReplyWindow): boolean {
  return window.startSequence > 1;
}

export function hasLaterReplies(window: ReplyWindow): boolean {
  return window.endSequence < window.lastSequence;
}

export function coversSequence(window: ReplyWindow, sequence: number): boolean {
  return window.startSequence <= sequence && sequence <= window.endSequence;
}

function replaceRange(window: ReplyWindow, page: ReplyWindow): Reply[] {
  return [
    ...window.items.filter(({ sequence }) => sequence < page.startSequence),
    ...page.items,
    ...window.items.filter(({ sequence }) => sequence > page.endSequence),
  ];
}

/** Adds the next page, and drops the oldest replies beyond `maxWindowSize`. */
export function appendPage(window: ReplyWindow, page: ReplyWindow): ReplyWindow {
  if (page.startSequence < window.startSequence || page.startSequence > window.endSequence + 1) {
    return window;
  }
  const items = replaceRange(window, page);
  const lastDropped = items.at(-maxWindowSize - 1);
  return {
    items: items.slice(-maxWindowSize),
    startSequence: lastDropped ? lastDropped.sequence + 1 : window.startSequence,
    endSequence: Math.max(window.endSequence, page.endSequence),
    lastSequence: Math.max(window.lastSequence, page.lastSequence),
  };
}

/** Adds the previous page, and drops the newest replies beyond `maxWindowSize`. */
export function prependPage(window: ReplyWindow, page: ReplyWindow): ReplyWindow {
  if (page.endSequence + 1 !== window.startSequence) {
    return window;
  }
  const items = replaceRange(window, page);
  const firstDroppedSequence = items[maxWindowSize]?.sequence ?? Infinity;
  return {
    ...window,
    items: items.slice(0, maxWindowSize),
    startSequence: page.startSequence,
    endSequence: Math.min(window.endSequence, firstDroppedSequence - 1),
  };
}

/** Moves the window to `page`. It keeps the user's replies that were posted while the page loaded. */
export function replaceWindow(window: ReplyWindow, page: ReplyWindow): ReplyWindow {
  return window.items
    .filter(({ sequence }) => sequence > page.lastSequence)
    .reduce(addOwnReply, page);
}

/** Updates the window's replies from `page` without extending it: new replies wait for a tap. */
export function refreshReplies(window: ReplyWindow, page: ReplyWindow): ReplyWindow {
  const startSequence = Math.max(window.startSequence, page.startSequence);
  const endSequence = Math.min(window.endSequence, page.endSequence);
  if (startSequence > endSequence) {
    return window;
  }
  const items = page.items.filter(({ sequence }) => coversSequence(window, sequence));
  return { ...window, items: replaceRange(window, { ...page, items, startSequence, endSequence }) };
}

/** Adds a reply that the user has just posted. The range grows only if no reply lies between. */
export function addOwnReply(window: ReplyWindow, reply: Reply): ReplyWindow {
  if (reply.sequence <= window.endSequence || window.items.some(({ id }) => id === reply.id)) {
    return window;
  }
  return reply.sequence === window.endSequence + 1
    ? appendPage(window, {
        items: [reply],
        startSequence: reply.sequence,
        endSequence: reply.sequence,
        lastSequence: reply.sequence,
      })
    : { ...window, items: [...window.items, reply] };
}
