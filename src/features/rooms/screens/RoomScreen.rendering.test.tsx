import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildUser } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { buildParticipant, createRoomEnvironment } from '../../../../test/rooms';
import * as pressableModule from '../../../shared/components/PressableScale';

const { PressableScale } = pressableModule;
const participantCount = 500;

/** The names of the tiles and buttons in which React has committed a render. */
const renderedNames = new Set<string>();

// Every tile and button is a PressableScale, whose label starts with its name.
jest.spyOn(pressableModule, 'PressableScale').mockImplementation((props) => (
  <Profiler
    id={props['aria-label']?.split(',')[0] ?? ''}
    onRender={(name) => renderedNames.add(name)}
  >
    <PressableScale {...props} />
  </Profiler>
));

function buildParticipants(name: string, count: number, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildParticipant({ user: buildUser({ displayName: `${name} ${index}` }), ...overrides }),
  );
}

const speakers = buildParticipants('Speaker', 9, { role: 'speaker', isMicrophoneOn: true });
// The signed-in user is the remaining participant.
const listeners = buildParticipants('Listener', participantCount - speakers.length - 1);

async function openFullRoom() {
  const environment = await createRoomEnvironment('host');
  await renderApp(environment, { route: `/rooms/${environment.room.id}` });
  await environment.admitUser([...speakers, ...listeners]);
  await screen.findByRole('button', { name: 'Listener 3, Listener' });
  renderedNames.clear();
  return { ...environment, roomId: environment.room.id };
}

it('mounts tiles for only a part of the listeners', async () => {
  await openFullRoom();

  expect(screen.getAllByLabelText(/^Listener \d+,/).length).toBeLessThan(listeners.length / 2);
});

it('renders only the tile of the sender of a reaction', async () => {
  const { socket, roomId } = await openFullRoom();
  const reactions = [{ userId: listeners[3].user.id, kind: 'fire' }];

  await socket.emitMessage({ type: 'room.reactions', roomId, reactions });

  expect(screen.getByLabelText('Listener 3, Listener')).toHaveTextContent(/🔥/);
  expect([...renderedNames]).toEqual(['Listener 3']);
});

it('renders only the tiles of the previous and the new active speaker', async () => {
  const { socket, roomId } = await openFullRoom();
  const emitActiveSpeaker = ({ user }) =>
    socket.emitMessage({ type: 'room.activeSpeakers', roomId, userIds: [user.id] });
  await emitActiveSpeaker(speakers[1]);
  renderedNames.clear();

  await emitActiveSpeaker(speakers[4]);

  expect([...renderedNames]).toEqual(['Speaker 1', 'Speaker 4']);
});

it('renders only the tile of a speaker who mutes', async () => {
  const { emitChange } = await openFullRoom();

  await emitChange({ participants: [{ ...speakers[2], isMicrophoneOn: false }] });

  expect([...renderedNames]).toEqual(['Speaker 2']);
});

it('renders no tile or button when a listener outside the viewport leaves', async () => {
  const { emitChange } = await openFullRoom();
  // The call-in card has buttons in the header of the list.
  const status = { callInSeconds: 60 };
  await emitChange({ status });
  renderedNames.clear();

  await emitChange({ status, leftUserIds: [listeners.at(-1).user.id] });

  expect(screen.getByText('Listeners · 489')).toBeOnTheScreen();
  expect([...renderedNames]).toEqual([]);
});
