import { api } from '../../../shared/api/client';
import { getErrorMessage } from '../../../shared/api/getErrorMessage';
import {
  markChatRead,
  mergeChatMessages,
  useChatStore,
  type UnsentChatMessage,
} from '../store/chatStore';
import { useRoomStore } from '../store/roomStore';

const isInRoom = (roomId: string) => useRoomStore.getState().room?.id === roomId;

/** Replaces the known messages, some of which may have been deleted during a dropout. */
export async function loadChatHistory(roomId: string): Promise<void> {
  const knownIds = useChatStore.getState().messages.map(({ id }) => id);
  const history = await api.get('/rooms/{roomId}/chat', { path: { roomId } }).catch(() => null);
  if (!isInRoom(roomId)) {
    return;
  }
  if (history) {
    const staleIds = knownIds.filter((id) => !history.items.some((item) => item.id === id));
    mergeChatMessages(history.items, staleIds);
  }
  useChatStore.setState({ history: history ? 'loaded' : 'failed' });
  if (useChatStore.getState().readSequence === undefined) {
    markChatRead();
  }
}

/** Shows the message as pending at once. A failure keeps it, and a retry reuses its id. */
export async function sendChatMessage(roomId: string, { id, text }: UnsentChatMessage) {
  useChatStore.setState(({ unsentMessages }) => ({
    unsentMessages: [...unsentMessages.filter((message) => message.id !== id), { id, text }],
  }));
  try {
    const message = await api.post('/rooms/{roomId}/chat', {
      path: { roomId },
      body: { id, text },
    });
    if (isInRoom(roomId)) {
      mergeChatMessages([message]);
    }
  } catch (error) {
    const failedMessage = { id, text, errorMessage: getErrorMessage(error) };
    useChatStore.setState(({ unsentMessages }) => ({
      unsentMessages: unsentMessages.map((unsent) => (unsent.id === id ? failedMessage : unsent)),
    }));
  }
}

export async function deleteChatMessage(roomId: string, messageId: string): Promise<void> {
  await api.delete('/rooms/{roomId}/chat/{messageId}', { path: { roomId, messageId } });
  mergeChatMessages([], [messageId]);
}
