import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { dropResponse, failWith } from '../../../../test/fakeServer';
import { buildConversation, buildMessage } from '../../../../test/messageBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const sendRoute = 'POST /conversations/{userId}/messages';
const readRoute = 'PUT /conversations/{userId}/read';
const peer = buildUser();
const conversation = buildConversation(peer);
let environment: Environment;

const buildOwnMessage = (overrides = {}) =>
  buildMessage({ senderId: environment.account.id, ...overrides });
const getInput = () => screen.getByLabelText('Message');

async function openThread(messages: Schema<'Message'>[] = []) {
  environment.server.on('GET /conversations/{userId}/messages', { items: messages });
  await renderApp(environment, { route: `/messages/${peer.id}` });
  await screen.findByText(messages[0]?.text ?? 'Say hello');
}

function acceptMessages() {
  environment.server.on(sendRoute, ({ body }) => buildOwnMessage(body as object));
}

async function sendText(text: string) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on(`GET /conversations/${peer.id}`, { peer, conversation });
  environment.server.on(readRoute);
});

describe('sending', () => {
  it('shows a message before the server answers', async () => {
    environment.server.on(sendRoute, () => new Promise(() => undefined));
    await openThread();

    await sendText('I’ll bring the flag');

    expect(await screen.findByText('I’ll bring the flag')).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  it('disables Send while picked photos are being shrunk', async () => {
    const { imagePicker, imageResizer } = environment.platform;
    const image = { uri: 'file:///picked.jpg', width: 4000, height: 3000 };
    let finishResize;
    imagePicker.pickImages.mockResolvedValue([image]);
    imageResizer.resizeImage.mockReturnValue(new Promise((resolve) => (finishResize = resolve)));
    await openThread();
    fireEvent.changeText(getInput(), 'Our view');

    await pressButton('Attach photos');

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
    finishResize(image);
    expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
  });

  it('sends the same id again on Retry after lost responses', async () => {
    environment.server.on(sendRoute, dropResponse);
    await openThread();
    await sendText('Hello');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    acceptMessages();

    fireEvent.press(retryButton);

    await screen.findByLabelText('Sent');
    const bodies = environment.server
      .getRequests(sendRoute)
      .map(({ body }) => JSON.stringify(body));
    expect(new Set(bodies).size).toBe(1);
  });

  it('returns a rejected message to the composer on Edit', async () => {
    environment.server.on(sendRoute, failWith(403, 'recipientUnavailable'));
    await openThread();
    await sendText('Hello');
    await screen.findByText('Not sent. You can’t message this member.');
    fireEvent.changeText(getInput(), 'Anyone there?');

    await pressButton('Edit');

    expect(getInput()).toHaveDisplayValue('Hello\nAnyone there?');
  });

  it('sends each photo as a message, with the text on the last', async () => {
    const image = { uri: 'file:///photo.jpg', width: 400, height: 300 };
    environment.platform.imagePicker.pickImages.mockResolvedValue([image, image]);
    acceptMessages();
    await openThread();
    await pressButton('Attach photos');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await sendText('Our seats');

    await waitFor(() =>
      expect(environment.server.getRequests(sendRoute)).toMatchObject([
        { body: { text: '', imageId: expect.any(String) } },
        { body: { text: 'Our seats', imageId: expect.any(String) } },
      ]),
    );
  });

  it.each([
    [2000, '2,000 / 2,000', false],
    [2001, '2,001 / 2,000', true],
  ])('counts %d emoji as "%s"', async (emojiCount, expectedCounter, isRefused) => {
    await openThread();

    fireEvent.changeText(getInput(), '😀'.repeat(emojiCount));

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send', disabled: isRefused })).toBeOnTheScreen();
  });

  it('restores the draft after a restart', async () => {
    await openThread();
    fireEvent.changeText(getInput(), 'Half a thought');

    screen.unmount();
    await openThread();

    expect(getInput()).toHaveDisplayValue('Half a thought');
  });
});

describe('long press', () => {
  it('copies the text', async () => {
    await openThread([buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');
    await pressButton('Copy');

    await screen.findByText('Message copied');
    expect(environment.platform.clipboard.copyText).toHaveBeenCalledWith('Gate 4');
  });

  it("offers no Edit for the peer's message", async () => {
    await openThread([buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');

    await screen.findByRole('button', { name: 'Copy' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it("reports the peer's message", async () => {
    await openThread([buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

    fireEvent(screen.getByText('Gate 4'), 'longPress');
    await pressButton('Report');

    expect(await screen.findByText('Report this message')).toBeOnTheScreen();
  });

  it('keeps the text of an edit that fails', async () => {
    environment.server.on('PATCH /messages/{id}', failWith(403, 'recipientUnavailable'));
    await openThread([buildOwnMessage({ text: 'Gate 4' })]);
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
    await openThread([message]);

    await environment.socket.emitEvent({
      type: 'message.changed',
      message: { ...message, text: '', deletedAt: message.createdAt },
      conversation,
    });

    await screen.findByText('Message deleted');
    expect(screen.queryByText('Gate 4')).toBeNull();
  });

  it('marks an incoming message read', async () => {
    await openThread();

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
    await openThread([buildOwnMessage()]);

    await environment.socket.emitEvent({
      type: 'conversation.changed',
      conversation: { ...conversation, peerReadSequenceNumber: 1 },
    });

    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('shows the typing indicator until the message arrives', async () => {
    await openThread();

    await environment.socket.emitMessage({ type: 'conversation.typing', peerId: peer.id });
    expect(screen.getByText('typing…')).toBeOnTheScreen();
    const message = buildMessage({ senderId: peer.id });
    await environment.socket.emitEvent({ type: 'message.changed', message, conversation });

    expect(screen.queryByText('typing…')).toBeNull();
  });

  it("removes a deleted peer's messages and the composer", async () => {
    await openThread([buildMessage({ senderId: peer.id, text: 'Gate 4' })]);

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
  await openThread(messages);
  screen.unmount();
  await environment.setOnline(false);

  await openThread(messages);

  expect(screen.getByText("You're offline. Showing saved messages.")).toBeOnTheScreen();
});

it('says that a hidden peer is unavailable', async () => {
  environment.server.on(`GET /conversations/${peer.id}`, failWith(404, 'notFound'));

  await renderApp(environment, { route: `/messages/${peer.id}` });

  expect(await screen.findByText('Conversation unavailable')).toBeOnTheScreen();
});

it('keeps a rejected message in a thread that has become unavailable', async () => {
  environment.server.on(sendRoute, failWith(403, 'recipientUnavailable'));
  await openThread();
  await sendText('Anyone there?');
  await screen.findByText(/^Not sent/);
  environment.server.on(`GET /conversations/${peer.id}`, failWith(404, 'notFound'));

  screen.unmount();
  await renderApp(environment, { route: `/messages/${peer.id}` });

  await screen.findByText('Conversation unavailable');
  expect(screen.getByText('Anyone there?')).toBeOnTheScreen();
});

it('opens the games lobby with the peer as opponent', async () => {
  await openThread();

  await pressButton('Challenge to a game');

  expect(getCurrentRoute()).toEqual({ name: 'GamesLobby', params: { opponentId: peer.id } });
});
