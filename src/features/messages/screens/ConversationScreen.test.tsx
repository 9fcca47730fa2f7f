import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildMessage } from '../../../../test/messageBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import {
  conversation,
  createThreadEnvironment,
  getInput,
  openThread,
  peer,
  readRoute,
  sendRoute,
  sendText,
} from '../../../../test/threadEnvironment';

let environment: Environment;

const buildOwnMessage = (overrides = {}) =>
  buildMessage({ senderId: environment.account.id, ...overrides });

beforeEach(async () => {
  environment = await createThreadEnvironment();
});

describe('long press', () => {
  it('copies the text', async () => {
    await openThread(environment, [buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');
    await pressButton('Copy');

    await screen.findByText('Message copied');
    expect(environment.platform.clipboard.copyText).toHaveBeenCalledWith('Gate 4');
  });

  it("offers no Edit for the peer's message", async () => {
    await openThread(environment, [buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');

    await screen.findByRole('button', { name: 'Copy' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it("reports the peer's message", async () => {
    await openThread(environment, [buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');
    await pressButton('Report');

    expect(await screen.findByText('Report this message')).toBeOnTheScreen();
  });

  it('keeps the text of an edit that fails', async () => {
    environment.server.on('PATCH /messages/{id}', failWith(403, 'recipientUnavailable'));
    await openThread(environment, [buildOwnMessage({ text: 'Gate 4' })]);
    fireEvent(screen.getByText('Gate 4'), 'longPress');
    await pressButton('Edit');
    fireEvent.changeText(getInput(), 'Gate 5');

    await pressButton('Save');

    await screen.findByText('You can’t message this member.');
    expect(getInput()).toHaveDisplayValue('Gate 5');
  });
});

describe('events', () => {
  it('removes the text of a deleted message', async () => {
    const message = buildMessage({ senderId: peer.id, text: 'Gate 4' });
    await openThread(environment, [message]);

    await environment.socket.emitEvent({
      type: 'message.changed',
      message: { ...message, text: '', deletedAt: message.createdAt },
      conversation,
    });

    await screen.findByText('Message deleted');
    expect(screen.queryByText('Gate 4')).toBeNull();
  });

  it('marks an incoming message read', async () => {
    await openThread(environment);

    await environment.socket.emitEvent({
      type: 'message.changed',
      message: buildMessage({ senderId: peer.id, sequenceNumber: 7 }),
      conversation: { ...conversation, unreadCount: 1 },
    });

    await waitFor(() =>
      expect(environment.server.getRequests(readRoute)).toMatchObject([
        { body: { sequenceNumber: 7 } },
      ]),
    );
  });

  it('shows that the peer has read the latest message', async () => {
    await openThread(environment, [buildOwnMessage()]);

    await environment.socket.emitEvent({
      type: 'conversation.changed',
      conversation: { ...conversation, peerReadSequenceNumber: 1 },
    });

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('shows the typing indicator until the message arrives', async () => {
    await openThread(environment);

    await environment.socket.emitMessage({ type: 'conversation.typing', peerId: peer.id });
    expect(screen.getByText('typing…')).toBeOnTheScreen();
    const message = buildMessage({ senderId: peer.id });
    await environment.socket.emitEvent({ type: 'message.changed', message, conversation });

    expect(screen.queryByText('typing…')).toBeNull();
  });

  it("removes a deleted peer's messages and the composer", async () => {
    await openThread(environment, [buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    await environment.socket.emitEvent({
      type: 'conversation.changed',
      conversation: { ...conversation, peer: { ...peer, displayName: '', isDeleted: true } },
    });

    await screen.findByText('This member has deleted their account.');
    expect(screen.queryByText('Gate 4')).toBeNull();
  });
});

it('shows the saved thread after a restart with no network', async () => {
  const messages = [buildMessage({ senderId: peer.id, text: 'Gate 4' })];
  await openThread(environment, messages);
  screen.unmount();
  await environment.setOnline(false);

  await openThread(environment, messages);

  expect(screen.getByText("You're offline. Showing saved messages.")).toBeOnTheScreen();
});

it('says that a hidden peer is unavailable', async () => {
  environment.server.on(`GET /conversations/${peer.id}`, failWith(404, 'notFound'));

  await renderApp(environment, { route: `/messages/${peer.id}` });

  expect(await screen.findByText('Conversation unavailable')).toBeOnTheScreen();
});

it('keeps a rejected message in a thread that has become unavailable', async () => {
  environment.server.on(sendRoute, failWith(403, 'recipientUnavailable'));
  await openThread(environment);
  await sendText('Anyone there?');
  await screen.findByText(/^Not sent/);
  environment.server.on(`GET /conversations/${peer.id}`, failWith(404, 'notFound'));

  screen.unmount();
  await renderApp(environment, { route: `/messages/${peer.id}` });

  await screen.findByText('Conversation unavailable');
  expect(screen.getByText('Anyone there?')).toBeOnTheScreen();
});

it('opens the games lobby with the peer as opponent', async () => {
  await openThread(environment);

  await pressButton('Challenge to a game');

  expect(getCurrentRoute()).toEqual({ name: 'GamesLobby', params: { opponentId: peer.id } });
});
