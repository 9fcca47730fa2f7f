import type { Schema } from '../../../shared/api/schema';
import type { QueuedWrite, WriteType } from '../../../shared/offline/writeType';
import { applyMessage } from './messageCache';
import { sendMessage } from './messagesApi';

interface MessagePayload {
  /** The whole summary, so that a first message has a name in the list before it is sent. */
  peer: Schema<'UserSummary'>;
  text: string;
}

export type QueuedMessage = QueuedWrite<MessagePayload>;

export const sendMessageWrite: WriteType<MessagePayload, Schema<'Message'>> = {
  name: 'message',
  send: ({ id, payload, photos }) =>
    sendMessage(payload.peer.id, { id, text: payload.text, imageId: photos[0]?.id }),
  onSuccess: (message, { payload }) => applyMessage(payload.peer.id, message),
};
