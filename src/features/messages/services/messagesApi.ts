import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

const messagePageSize = 40;

export function listConversations(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/conversations', { query: { cursor }, signal });
}

export function getUnreadMessageCount() {
  return api.get('/conversations/unread-count');
}

export function getThread(userId: string) {
  return api.get('/conversations/{userId}', { path: { userId } });
}

export function listMessages(userId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/conversations/{userId}/messages', {
    path: { userId },
    query: { cursor, limit: messagePageSize },
    signal,
  });
}

export function sendMessage(userId: string, body: Schema<'SendMessageRequest'>) {
  return api.post('/conversations/{userId}/messages', { path: { userId }, body });
}

export function markConversationRead(userId: string, sequenceNumber: number) {
  return api.put('/conversations/{userId}/read', { path: { userId }, body: { sequenceNumber } });
}

export function editMessage(messageId: string, text: string) {
  return api.patch('/messages/{messageId}', { path: { messageId }, body: { text } });
}

export function deleteMessage(messageId: string) {
  return api.delete('/messages/{messageId}', { path: { messageId } });
}
