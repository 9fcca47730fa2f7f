import { fireEvent, screen } from '@testing-library/react-native';
import { buildImage, buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { buildConversation, buildMessage } from '../../../../test/messageBuilders';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';
import { sendText } from '../../../../test/threadEnvironment';
import type { Schema } from '../../../shared/api/schema';
import { enqueueWrite } from '../../../shared/offline/writeQueue';
import { sendMessageWrite } from '../services/sendMessageWrite';

const leo = buildUser({ displayName: 'Leo Brandt' });
const noor = buildUser({ displayName: 'Noor Haddad' });
let environment: Environment;

async function openList(items: Schema<'Conversation'>[]) {
  environment.server.on('GET /conversations', { items });
  await renderApp(environment);
  await navigateTo('Tabs', { screen: 'Messages' });
}

beforeEach(async () => {
  environment = await createEnvironment();
});

it.each([
  ['an own message', { text: 'See you\nthere' }, 'You: See you there'],
  ['a photo', { senderId: leo.id, text: '', image: buildImage() }, 'Photo'],
  ['a deleted message', { text: '', deletedAt: '2027-01-09T18:03:00Z' }, 'Message deleted'],
])('previews %s', async (_, overrides, expected) => {
  await openList([buildConversation(leo, { lastMessage: buildMessage(overrides) })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('updates the tab badge when a message arrives', async () => {
  await openList([]);
  await screen.findByText('No messages yet');
  environment.server.on('GET /conversations/unread-count', { count: 1 });
  const message = buildMessage({ senderId: leo.id });

  await environment.socket.emitEvent({
    type: 'message.changed',
    message,
    conversation: buildConversation(leo, { lastMessage: message, unreadCount: 1 }),
  });

  expect(await screen.findByRole('tab', { name: 'Messages, 1 new' })).toBeOnTheScreen();
});

it('lists a first message that is still queued after a restart', async () => {
  await openList([]);
  await screen.findByText('No messages yet');
  await environment.setOnline(false);
  enqueueWrite(sendMessageWrite, { peer: leo, text: 'Hello' });

  screen.unmount();
  await openList([]);

  expect(await screen.findByRole('button', { name: /^Leo Brandt, You: Hello/ })).toBeOnTheScreen();
});

it('suggests friends before anything is typed', async () => {
  environment.server.on(`GET /users/${environment.account.id}/friends`, { items: [noor] });
  await openList([]);

  fireEvent.press(await screen.findByRole('button', { name: 'New message' }));

  expect(await screen.findByRole('button', { name: /^Noor Haddad/ })).toBeOnTheScreen();
});

it('opens a thread with a user who is found by name', async () => {
  environment.server.on('GET /users', ({ query }) => ({
    items: query.query === 'noor' ? [noor] : [],
  }));
  await openList([]);
  fireEvent.press(await screen.findByRole('button', { name: 'Start a conversation' }));

  fireEvent.changeText(screen.getByLabelText('Search by name or username'), ' noor ');
  fireEvent.press(await screen.findByRole('button', { name: /^Noor Haddad/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Conversation', params: { userId: noor.id } });
});

it('stops suggesting a user when the friendship ends', async () => {
  const friendsRoute = `GET /users/${environment.account.id}/friends`;
  environment.server.on(friendsRoute, { items: [noor] });
  await openList([]);
  fireEvent.press(await screen.findByRole('button', { name: 'New message' }));
  await screen.findByRole('button', { name: /^Noor Haddad/ });
  environment.server.on(friendsRoute, { items: [] });

  const friendship = { userId: noor.id, state: 'none' } as const;
  await environment.socket.emitEvent({ type: 'friendship.changed', friendship });

  expect(await screen.findByText('Who’s it for?')).toBeOnTheScreen();
});

it('queues a first message to a friend who is picked offline', async () => {
  environment.server.on(`GET /users/${environment.account.id}/friends`, { items: [noor] });
  await openList([]);
  fireEvent.press(await screen.findByRole('button', { name: 'New message' }));
  const friendRow = await screen.findByRole('button', { name: /^Noor Haddad/ });
  await environment.setOnline(false);
  fireEvent.press(friendRow);

  await sendText('Still on for Saturday?');

  expect(await screen.findByText('Sends when you’re online')).toBeOnTheScreen();
});
