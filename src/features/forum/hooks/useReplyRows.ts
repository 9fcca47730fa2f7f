import { useMemo } from 'react';
import { useQueuedWrites } from '../../../shared/offline/useQueuedWrites';
import type { QueuedWrite } from '../../../shared/offline/writeType';
import type { ReplyWindow } from '../replyWindow';
import { type ReplyPayload, replyWrite } from '../services/forumWrites';
import type { Reply } from '../types';

export type ReplyRow = Reply | QueuedWrite<ReplyPayload>;

export function isSentReply(row: ReplyRow): row is Reply {
  return 'sequence' in row;
}

/** The loaded replies, followed by the user's unsent ones. */
export function useReplyRows(topicId: string, window: ReplyWindow | undefined): ReplyRow[] {
  const writes = useQueuedWrites(replyWrite, (payload) => payload.topicId === topicId);
  const replies = window?.items;

  return useMemo(() => {
    const unsentWrites = writes.filter((write) => !replies?.some(({ id }) => id === write.id));
    return [...(replies ?? []), ...unsentWrites];
  }, [replies, writes]);
}
