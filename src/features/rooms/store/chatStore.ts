import { create } from 'zustand';
import type { RoomChatMessage } from '../types';

const maxMessageCount = 200;

export interface UnsentChatMessage {
  id: string;
  text: string;
  /** Absent while the request is pending. */
  errorMessage?: string;
}

interface ChatState {
  history: 'loading' | 'loaded' | 'failed';
  /** The oldest first. */
  messages: RoomChatMessage[];
  unsentMessages: UnsentChatMessage[];
  /** Messages after this sequence number are unread. Absent until the history has loaded. */
  readSequence: number | undefined;
  draft: string;
}

export const useChatStore = create<ChatState>(() => ({
  history: 'loading',
  messages: [],
  unsentMessages: [],
  readSequence: undefined,
  draft: '',
}));

export function selectUnreadCount({ messages, readSequence = Infinity }: ChatState): number {
  return messages.filter(({ sequence }) => sequence > readSequence).length;
}

export function mergeChatMessages(added: RoomChatMessage[], deletedIds: string[] = []): void {
  useChatStore.setState(({ messages, unsentMessages }) => {
    const messagesById = new Map([...messages, ...added].map((message) => [message.id, message]));
    deletedIds.forEach((id) => messagesById.delete(id));
    return {
      messages: Array.from(messagesById.values())
        .sort((first, second) => first.sequence - second.sequence)
        .slice(-maxMessageCount),
      unsentMessages: unsentMessages.filter(({ id }) => !messagesById.has(id)),
    };
  });
}

export function markChatRead(): void {
  useChatStore.setState(({ messages }) => ({ readSequence: messages.at(-1)?.sequence ?? 0 }));
}

export function discardUnsentMessage(id: string): void {
  useChatStore.setState(({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter((message) => message.id !== id),
  }));
}
