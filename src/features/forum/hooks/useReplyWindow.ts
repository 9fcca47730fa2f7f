import { noop, useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { coversSequence, hasLaterReplies, type ReplyWindow } from '../replyWindow';
import { forumKeys, invalidateTopic } from '../services/forumCache';
import {
  getWindow,
  loadWindow,
  refreshWindow,
  replyPageSize,
  type WindowRequest,
} from '../services/replyLoading';
import type { Topic } from '../types';

/** Where the list should scroll to. Each request is a new object, even for the same position. */
export interface ScrollTarget {
  /** The first row at or after this sequence number: 0 is the opening post, `Infinity` the end. */
  sequence: number;
  isMarked?: boolean;
}

/** The position of a topic that is opened without a linked reply. */
function getResumeTarget(lastReadSequence: number, window?: ReplyWindow): ScrollTarget | undefined {
  const hasUnread = window !== undefined && window.lastSequence > lastReadSequence;
  const isWorthResuming = hasUnread ? lastReadSequence > 0 : lastReadSequence >= replyPageSize;
  return isWorthResuming ? { sequence: lastReadSequence + 1 } : undefined;
}

/**
 * Loads a topic's replies and moves between them. It opens at `link.reply`, and again whenever `link`
 * is a new object; without a reply it opens at the first unread one.
 */
export function useReplyWindow(topic: Topic, link: { reply?: number }) {
  const [lastReadSequence] = useState(topic.lastReadSequence ?? 0);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>();
  const mutationFn = (request: WindowRequest) => loadWindow(topic.id, request);
  const opening = useMutation({ mutationFn });
  const paging = useMutation({ mutationFn });
  const { mutate: jump, isPending: isJumping } = useMutation({ mutationFn });
  const query = useQuery({
    ...persistedQuery,
    queryKey: forumKeys.replies(topic.id),
    queryFn: ({ signal }) => refreshWindow(topic.id, signal),
    enabled: opening.isSuccess || opening.isError,
  });
  const window = query.data;

  const markReply = useCallback((sequence: number, loadedWindow?: ReplyWindow) => {
    setScrollTarget({ sequence, isMarked: true });
    if (sequence > 0 && loadedWindow?.items.every((reply) => reply.sequence !== sequence)) {
      showToast(t('forum:replies.unavailable'));
    }
  }, []);

  const openTopic = useEffectEvent((linkedSequence?: number) => {
    opening.mutate(linkedSequence ?? lastReadSequence + 1, {
      onSettled: (loadedWindow) =>
        linkedSequence === undefined
          ? setScrollTarget(getResumeTarget(lastReadSequence, loadedWindow ?? window))
          : markReply(linkedSequence, loadedWindow),
    });
  });
  useEffect(() => openTopic(link.reply), [link]);

  // Every row receives this function, so it must not change with the window.
  const showReply = useCallback(
    (sequence: number) => {
      const currentWindow = getWindow(topic.id);
      if (sequence === 0 || (currentWindow && coversSequence(currentWindow, sequence))) {
        markReply(sequence, currentWindow);
      } else {
        jump(sequence, {
          onSuccess: (loaded) => markReply(sequence, loaded),
          onError: showErrorToast,
        });
      }
    },
    [jump, markReply, topic.id],
  );

  function loadAndScroll(request: WindowRequest, sequence: number, onError = showErrorToast) {
    jump(request, { onSuccess: () => setScrollTarget({ sequence }), onError });
  }

  function showNewReplies() {
    const sequence = (window?.lastSequence ?? 0) + 1;
    loadAndScroll(window && hasLaterReplies(window) ? sequence : 'later', sequence);
    invalidateTopic(topic.id);
  }

  /** Scrolls to the end of what is loaded at once, which is all that is possible offline. */
  function showLatest(onError: (error: unknown) => void = noop) {
    setScrollTarget({ sequence: Infinity });
    if (window && hasLaterReplies(window)) {
      loadAndScroll('latest', Infinity, onError);
    }
  }

  /**
   * Scrolls to the last of the added replies. Scroll anchoring alone is not enough: FlashList
   * suspends it for a moment after each programmatic scroll.
   */
  function loadEarlier() {
    const sequence = (window?.startSequence ?? 1) - 1;
    paging.mutate('earlier', {
      onSuccess: () => setScrollTarget({ sequence }),
      onError: showErrorToast,
    });
  }

  function loadLater() {
    if (window && hasLaterReplies(window) && !paging.isPending) {
      paging.mutate('later');
    }
  }

  return {
    query,
    scrollTarget,
    firstUnreadSequence: lastReadSequence > 0 ? lastReadSequence + 1 : undefined,
    isJumping,
    isLoadingEarlier: paging.isPending && paging.variables === 'earlier',
    isLoadingLater: paging.isPending && paging.variables === 'later',
    hasLaterFailed: paging.isError && paging.variables === 'later',
    loadEarlier,
    loadLater,
    showStart: () => loadAndScroll(1, 0),
    showReply,
    showNewReplies,
    showLatest,
  };
}

export type ReplyNavigation = ReturnType<typeof useReplyWindow>;
