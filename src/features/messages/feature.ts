import type { Feature } from '../../shared/navigation/types';
import { onServerMessage, onUserEvent } from '../../shared/realtime/listeners';
import { onSessionEnd } from '../../shared/session/session';
import { ConversationScreen } from './screens/ConversationScreen';
import { RecipientPickerScreen } from './screens/RecipientPickerScreen';
import {
  applyConversationEvent,
  applyMessageEvent,
  removeOutdatedMessages,
} from './services/messageCache';
import { sendMessageWrite } from './services/sendMessageWrite';
import { clearTypingPeers, markPeerTyping, markSenderIdle } from './store/typingStore';

export interface MessagesParamList {
  Conversation: { userId: string };
  RecipientPicker: undefined;
}

export const messagesFeature: Feature<MessagesParamList> = {
  routes: {
    Conversation: { component: ConversationScreen, path: 'messages/:userId' },
    RecipientPicker: { component: RecipientPickerScreen },
  },
  writeTypes: [sendMessageWrite],
  start: () => [
    onUserEvent('message.changed', applyMessageEvent),
    onUserEvent('message.changed', markSenderIdle),
    onUserEvent('conversation.changed', applyConversationEvent),
    onServerMessage('ready', removeOutdatedMessages),
    onServerMessage('conversation.typing', markPeerTyping),
    onSessionEnd(clearTypingPeers),
  ],
};
