import type { InfiniteData } from '@tanstack/react-query';
import {
  prependPagedItem,
  updateCachedData,
  updatePagedItem,
  updatePagedItems,
} from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';

type Message = Schema<'Message'>;
type MessagePage = Schema<'MessagePage'>;
type Conversation = Schema<'Conversation'>;

export const messageCacheKeys = {
  conversations: ['conversations'],
  unreadCount: ['unreadMessageCount'],
  thread: (peerId: string) => ['thread', peerId],
  allMessages: ['messages'],
  messages: (peerId: string) => ['messages', peerId],
};

export function findCachedConversation(peerId: string): Conversation | undefined {
  return queryClient
    .getQueryData<InfiniteData<Schema<'ConversationPage'>>>(messageCacheKeys.conversations)
    ?.pages.flatMap((page) => page.items)
    .find((conversation) => conversation.peer.id === peerId);
}

/** Lets a thread that was never loaded show its composer offline. The entry is stale at once. */
export function cachePeer(peer: Schema<'UserSummary'>): void {
  const queryKey = messageCacheKeys.thread(peer.id);
  if (!queryClient.getQueryData(queryKey) && !findCachedConversation(peer.id)) {
    queryClient.setQueryData<Schema<'Thread'>>(queryKey, { peer }, { updatedAt: 0 });
  }
}

/** A message that is older than the newest page belongs to a page that is loaded on scroll. */
function insertIntoNewestPage(page: MessagePage, message: Message): MessagePage {
  const oldestSequenceNumber = page.items.at(-1)?.sequenceNumber ?? 0;
  if (page.nextCursor && message.sequenceNumber < oldestSequenceNumber) {
    return page;
  }
  const items = [message, ...page.items.filter(({ id }) => id !== message.id)];
  items.sort((first, second) => second.sequenceNumber - first.sequenceNumber);
  return { ...page, items };
}

/** Adds or replaces a message. A response and an event may both report it, in either order. */
export function applyMessage(peerId: string, message: Message): void {
  updatePagedItem<Message>(messageCacheKeys.messages(peerId), message.id, () => message);
  updateCachedData<InfiniteData<MessagePage>>(messageCacheKeys.messages(peerId), (data) => ({
    ...data,
    pages: data.pages.map((page, index) =>
      index === 0 ? insertIntoNewestPage(page, message) : page,
    ),
  }));
}

/** The conversation list sorts its items, so the index in the cache does not matter. */
function applyConversation(conversation: Conversation): void {
  const { peer } = conversation;
  if (findCachedConversation(peer.id)?.unreadCount !== conversation.unreadCount) {
    void queryClient.invalidateQueries({ queryKey: messageCacheKeys.unreadCount });
  }
  updateCachedData<Schema<'Thread'>>(messageCacheKeys.thread(peer.id), () => ({
    peer,
    conversation,
  }));
  prependPagedItem(messageCacheKeys.conversations, conversation);
}

export function applyMessageEvent({ message, conversation }: Schema<'MessageChangedEvent'>): void {
  applyMessage(conversation.peer.id, message);
  applyConversation(conversation);
}

export function applyConversationEvent({ conversation }: Schema<'ConversationChangedEvent'>): void {
  applyConversation(conversation);
  const { peer } = conversation;
  if (peer.isDeleted) {
    updatePagedItems<Message>(messageCacheKeys.messages(peer.id), (items) =>
      items.filter(({ senderId }) => senderId !== peer.id),
    );
  }
}

/** Without the missed events, a saved thread may hold messages that were deleted meanwhile. */
export function removeOutdatedMessages({ isReloadRequired }: Schema<'ReadyMessage'>): void {
  if (isReloadRequired) {
    queryClient.removeQueries({ queryKey: messageCacheKeys.allMessages, type: 'inactive' });
  }
}
