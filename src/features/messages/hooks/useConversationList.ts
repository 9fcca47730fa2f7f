import { useMemo } from 'react';
import type { Schema } from '../../../shared/api/schema';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useQueuedWrites } from '../../../shared/offline/useQueuedWrites';
import { messageCacheKeys } from '../services/messageCache';
import { listConversations } from '../services/messagesApi';
import { type QueuedMessage, sendMessageWrite } from '../services/sendMessageWrite';

export type ConversationListItem = Pick<
  Schema<'Conversation'>,
  'peer' | 'lastMessage' | 'lastMessageAt' | 'unreadCount'
>;

/** One item per peer with a stored or a queued message, by latest message. */
function buildListItems(
  conversations: ConversationListItem[],
  queuedMessages: QueuedMessage[],
): ConversationListItem[] {
  const items = new Map<string, ConversationListItem>();
  for (const { payload, createdAt } of queuedMessages) {
    items.set(payload.peer.id, { peer: payload.peer, lastMessageAt: createdAt, unreadCount: 0 });
  }
  for (const conversation of conversations.filter(({ lastMessage }) => lastMessage)) {
    items.set(conversation.peer.id, conversation);
  }
  return Array.from(items.values()).sort(
    (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );
}

export function useConversationList() {
  const query = usePagedQuery({
    queryKey: messageCacheKeys.conversations,
    fetchPage: listConversations,
    isPersisted: true,
  });
  const queuedMessages = useQueuedWrites(sendMessageWrite);
  const conversations = useMemo(
    () => query.data && buildListItems(query.data, queuedMessages),
    [query.data, queuedMessages],
  );
  return { query, conversations };
}
