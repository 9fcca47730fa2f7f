import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../../shared/api/apiError';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { persistedQuery } from '../../../shared/offline/queryPersistence';
import { useQueuedWrites } from '../../../shared/offline/useQueuedWrites';
import { findCachedConversation, messageCacheKeys } from '../services/messageCache';
import { getThread, listMessages } from '../services/messagesApi';
import { type QueuedMessage, sendMessageWrite } from '../services/sendMessageWrite';

/** The peer and the conversation. Until they load, those of the conversation list are used. */
export function useThread(peerId: string) {
  const query = useQuery({
    ...persistedQuery,
    queryKey: messageCacheKeys.thread(peerId),
    queryFn: () => getThread(peerId),
  });
  const conversation = hasErrorCode(query.error, 'notFound')
    ? undefined
    : findCachedConversation(peerId);
  const thread: Schema<'Thread'> | undefined =
    query.data ?? (conversation && { peer: conversation.peer, conversation });
  return { query, thread };
}

/** The sent messages, newest first. */
export function useThreadMessages(peerId: string) {
  return usePagedQuery({
    queryKey: messageCacheKeys.messages(peerId),
    fetchPage: (cursor, signal) => listMessages(peerId, cursor, signal),
    isPersisted: true,
  });
}

export function useQueuedMessages(peerId: string): QueuedMessage[] {
  return useQueuedWrites(sendMessageWrite, (payload) => payload.peer.id === peerId);
}
