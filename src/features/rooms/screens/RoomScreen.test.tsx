import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { failWith } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, renderApp } from '../../../../test/renderApp';
import { buildParticipant, createRoomEnvironment } from '../../../../test/rooms';

async function openRoom(environment, others = []) {
  await renderApp(environment, { route: `/rooms/${environment.room.id}` });
  await environment.admitUser(others);
  return environment;
}

it.each([
  [409, 'roomFull', 'This room is full'],
  [409, 'roomEnded', 'The room has ended'],
  [403, 'removedFromRoom', 'You were removed from the room'],
  [404, 'notFound', 'This room isn’t available'],
])('explains the refusal %i %s', async (status, code, expected) => {
  const environment = await createRoomEnvironment();
  environment.server.on('PUT /rooms/{roomId}/me', failWith(status, code));
  await renderApp(environment, { route: `/rooms/${environment.room.id}` });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('does not take the room back from a newer device', async () => {
  const { room, socket, server } = await openRoom(await createRoomEnvironment());
  await socket.emitMessage({ type: 'room.left', roomId: room.id, reason: 'replaced' });
  expect(await screen.findByText('You joined on another device')).toBeOnTheScreen();
  expect(server.getRequests('PUT /rooms/{roomId}/me')).toHaveLength(1);
});

it('ends the audio when the app unmounts', async () => {
  const { platform } = await openRoom(await createRoomEnvironment());
  expect(platform.audio.isSessionActive()).toBe(true);
  screen.unmount();
  expect(platform.audio.isSessionActive()).toBe(false);
});

it('returns to the room list when reconnecting times out', async () => {
  const { room, socket } = await openRoom(await createRoomEnvironment());
  await socket.emitMessage({ type: 'room.left', roomId: room.id, reason: 'timedOut' });
  await waitFor(() => expect(getCurrentRoute().name).toBe('Rooms'));
});

it('tells the user without navigating when a minimized room times out', async () => {
  const { room, socket } = await openRoom(await createRoomEnvironment());
  await pressButton('Minimize room');
  await screen.findByRole('button', { name: 'Return to the room: Half-time' });
  await socket.emitMessage({ type: 'room.left', roomId: room.id, reason: 'timedOut' });
  expect(await screen.findByText('You lost the connection to the room')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Feed');
});

it('hides a listener as soon as the user blocks them', async () => {
  const listener = buildParticipant();
  const { socket } = await openRoom(await createRoomEnvironment(), [listener]);
  await screen.findByRole('button', { name: 'Leo Brandt, Listener' });
  await socket.emitEvent({ type: 'block.changed', userId: listener.user.id, isBlocked: true });
  expect(screen.queryByRole('button', { name: 'Leo Brandt, Listener' })).toBeNull();
});

it('shows the raised hand before the request is sent', async () => {
  const { server } = await openRoom(await createRoomEnvironment());
  fireEvent.press(await screen.findByRole('button', { name: 'Raise hand' }));
  expect(server.getRequests('PUT /rooms/{roomId}/me/hand')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Lower hand' })).toBeOnTheScreen();
});

it('says that the device is offline while it reconnects', async () => {
  const { setOnline } = await openRoom(await createRoomEnvironment());
  await setOnline(false);
  expect(await screen.findByText("You're offline. Reconnecting…")).toBeOnTheScreen();
});

it.each([
  ['listener', 0],
  ['cohost', 1],
])('shows a %s %i header buttons for a raised hand', async (ownRole, expected) => {
  const listener = buildParticipant({ handRaised: true });
  const { emitChange } = await openRoom(await createRoomEnvironment(ownRole), [listener]);
  await emitChange({ handQueue: [listener.user.id] });
  await screen.findByText('1 hand raised');
  expect(screen.queryAllByRole('button', { name: 'Raised hands, 1 new' })).toHaveLength(expected);
});

describe('a denied microphone permission', () => {
  async function denyPermission(ownRole) {
    const environment = await createRoomEnvironment(ownRole);
    environment.platform.permissions.requestMicrophone.mockResolvedValue(false);
    await openRoom(environment);
    await screen.findByText('Allow the microphone to speak');
    const getReleases = () => environment.server.getRequests('DELETE /rooms/{id}/me/speaker-slot');
    return { ...environment, getReleases };
  }

  it("frees a speaker's slot", async () => {
    const { getReleases } = await denyPermission('speaker');
    await waitFor(() => expect(getReleases()).toHaveLength(1));
  });

  it("keeps the host's slot", async () => {
    const { getReleases } = await denyPermission('host');
    expect(getReleases()).toEqual([]);
  });

  it('leads to Settings', async () => {
    const { platform } = await denyPermission('speaker');
    await pressButton('Open Settings');
    await waitFor(() => expect(platform.permissions.openSettings).toHaveBeenCalled());
  });
});

it.each([
  ['listener', 0],
  ['cohost', 1],
])('shows a %s %i tiles of a blocked listener', async (ownRole, expected) => {
  const environment = await createRoomEnvironment(ownRole);
  const blocked = buildParticipant();
  const admission = { room: environment.room, blockedUserIds: [blocked.user.id] };
  environment.server.on('PUT /rooms/{roomId}/me', admission);
  await openRoom(environment, [
    blocked,
    buildParticipant({ user: buildUser({ displayName: 'Eva' }) }),
  ]);
  await screen.findByRole('button', { name: 'Eva, Listener' });
  expect(screen.queryAllByRole('button', { name: /^Leo Brandt/ })).toHaveLength(expected);
});
