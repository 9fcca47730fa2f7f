import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '../../../shared/api/apiError';
import { queryClient } from '../../../shared/api/queryClient';
import { useChannel } from '../../../shared/realtime/channels';
import { useServerMessage } from '../../../shared/realtime/listeners';
import { getNewReplyCount } from '../services/forumApi';
import { forumKeys, invalidateTopic } from '../services/forumCache';

const minFetchIntervalMs = 5_000;
/** Spreads the requests of a topic's readers, who are all told at the same moment. */
const maxJitterMs = 1_000;

/** The live number of other users' replies after `lastSequence`. */
export function useNewReplyCount(topicId: string, lastSequence: number | undefined): number {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastFetchedAt = useRef(0);
  const { data, error } = useQuery({
    queryKey: [...forumKeys.newReplyCount(topicId), lastSequence],
    queryFn:
      lastSequence === undefined
        ? skipToken
        : ({ signal }) => getNewReplyCount(topicId, lastSequence, signal),
    initialData: { count: 0 },
    gcTime: 0,
  });

  function scheduleFetch() {
    const waitMs = Math.max(0, lastFetchedAt.current + minFetchIntervalMs - Date.now());
    timer.current ??= setTimeout(
      () => {
        timer.current = undefined;
        lastFetchedAt.current = Date.now();
        void queryClient.invalidateQueries({ queryKey: forumKeys.newReplyCount(topicId) });
      },
      waitMs + Math.random() * maxJitterMs,
    );
  }

  useChannel('topic', topicId);
  useServerMessage('ready', scheduleFetch);
  useServerMessage('topic.changed', (message) => {
    if (message.topicId === topicId) {
      scheduleFetch();
    }
  });
  useEffect(() => () => clearTimeout(timer.current), []);
  useEffect(() => {
    if (hasErrorCode(error, 'notFound')) {
      invalidateTopic(topicId);
    }
  }, [error, topicId]);

  return data?.count ?? 0;
}
