import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';

export function buildMessage(overrides: Partial<Schema<'Message'>> = {}): Schema<'Message'> {
  return {
    id: createId(),
    conversationId: createId(),
    senderId: createId(),
    sequenceNumber: 1,
    text: 'Got two spare seats',
    createdAt: '2027-01-09T18:02:00Z',
    ...overrides,
  };
}

export function buildConversation(
  peer: Schema<'UserSummary'>,
  overrides: Partial<Schema<'Conversation'>> = {},
): Schema<'Conversation'> {
  return {
    id: `conversation-${peer.id}`,
    memberIds: [createId(), peer.id],
    peer,
    lastMessageAt: '2027-01-09T18:02:00Z',
    unreadCount: 0,
    peerReadSequenceNumber: 0,
    ...overrides,
  };
}
