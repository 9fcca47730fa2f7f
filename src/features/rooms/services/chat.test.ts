import { buildUser } from '../../../../test/builders';
import { failWith } from '../../../../test/fakeServer';
import { createRoomEnvironment } from '../../../../test/rooms';
import { startServices } from '../../../../test/startServices';
import { selectUnreadCount, useChatStore } from '../store/chatStore';
import { loadChatHistory, sendChatMessage } from './chat';
import { joinRoom } from './roomSession';

function buildMessage(sequence: number) {
  const createdAt = '2027-01-10T12:00:00Z';
  return { id: `id-${sequence}`, sequence, author: buildUser(), text: 'Goal', createdAt };
}

const getSequences = () => useChatStore.getState().messages.map(({ sequence }) => sequence);

async function enterRoomWithHistory(items) {
  const { room, server, socket, admitUser } = await createRoomEnvironment();
  server.on('GET /rooms/{roomId}/chat', { items });
  await startServices();
  await joinRoom(room.id);
  await admitUser();
  const emitMessages = (messages) =>
    socket.emitMessage({ type: 'room.chat', roomId: room.id, messages, deletedMessageIds: [] });
  return { roomId: room.id, server, emitMessages };
}

it('counts only the messages after the join as unread', async () => {
  const { emitMessages } = await enterRoomWithHistory([buildMessage(1), buildMessage(2)]);
  await emitMessages([buildMessage(3)]);
  expect(selectUnreadCount(useChatStore.getState())).toBe(1);
});

it('lists a sent message once when the channel repeats it', async () => {
  const { roomId, server, emitMessages } = await enterRoomWithHistory([]);
  const message = buildMessage(1);
  server.on('POST /rooms/{roomId}/chat', message);
  await sendChatMessage(roomId, message);
  await emitMessages([message]);
  expect(useChatStore.getState()).toMatchObject({ messages: [message], unsentMessages: [] });
});

it('keeps the text of a refused message with the reason', async () => {
  const { roomId, server } = await enterRoomWithHistory([]);
  server.on('POST /rooms/{roomId}/chat', failWith(429, 'rateLimited'));
  await sendChatMessage(roomId, { id: 'id-1', text: 'Goal' });
  expect(useChatStore.getState().unsentMessages).toEqual([
    { id: 'id-1', text: 'Goal', errorMessage: expect.stringContaining('a bit fast') },
  ]);
});

it('drops a message that was deleted during a dropout', async () => {
  const { roomId, server } = await enterRoomWithHistory([buildMessage(1), buildMessage(2)]);
  server.on('GET /rooms/{roomId}/chat', { items: [buildMessage(1), buildMessage(3)] });
  await loadChatHistory(roomId);
  expect(getSequences()).toEqual([1, 3]);
});
