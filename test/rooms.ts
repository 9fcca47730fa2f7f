import { act, waitFor } from '@testing-library/react-native';
import { stopRoomSession } from '../src/features/rooms/services/roomSession';
import { createId } from '../src/shared/api/createId';
import type { Schema } from '../src/shared/api/schema';
import { buildUser } from './builders';
import { createEnvironment } from './environment';

type Participant = Schema<'RoomParticipant'>;

export function buildRoom(overrides: Partial<Schema<'Room'>> = {}): Schema<'Room'> {
  return {
    id: createId(),
    title: 'Half-time',
    host: buildUser({ displayName: 'Ines Duarte' }),
    categoryId: createId(),
    categoryName: 'Match day',
    state: 'live',
    speakers: [],
    speakerCount: 1,
    listenerCount: 0,
    hasReminder: false,
    reminderCount: 0,
    ...overrides,
  };
}

export function buildParticipant(overrides: Partial<Participant> = {}): Participant {
  return {
    user: buildUser(),
    role: 'listener',
    handRaised: false,
    mutedByHost: false,
    isMicrophoneOn: false,
    ...overrides,
  };
}

afterEach(() => act(async () => stopRoomSession()));

/** An environment whose server has one live room, in which the user has `ownRole`. */
export async function createRoomEnvironment(ownRole: Schema<'RoomRole'> = 'listener') {
  const environment = await createEnvironment();
  const { server, socket, account } = environment;
  const room = buildRoom();
  const roomId = room.id;
  let own = buildParticipant({
    user: buildUser({ id: account.id, displayName: account.displayName }),
    role: ownRole,
  });
  let version = 1;

  server.on('GET /rooms', { items: [] });
  server.on('GET /rooms/{roomId}', room);
  server.on('GET /rooms/{roomId}/chat', { items: [] });
  server.on('PUT /rooms/{roomId}/me', { room, blockedUserIds: [] });
  server.on('DELETE /rooms/{roomId}/me');
  server.on('PUT /rooms/{roomId}/me/{resource}');
  server.on('DELETE /rooms/{roomId}/me/{resource}');

  const getSentMessages = (type: string) =>
    socket.sentMessages.filter((message) => message.type === type);
  let answeredOfferCount = 0;

  async function answerOffer() {
    await waitFor(() =>
      expect(getSentMessages('room.offer').length).toBeGreaterThan(answeredOfferCount),
    );
    const offers = getSentMessages('room.offer');
    answeredOfferCount = offers.length;
    await socket.emitMessage({
      type: 'room.answer',
      roomId,
      offerId: offers.at(-1).offerId,
      sdp: '',
    });
  }

  /** Answers the app's subscription and its offer to listen. */
  async function admitUser(others: Participant[] = []) {
    await waitFor(() => expect(getSentMessages('subscribe')).not.toEqual([]));
    await socket.emitMessage({
      type: 'room.snapshot',
      roomId,
      version,
      status: {},
      participants: [own, ...others],
      handQueue: [],
      activeSpeakerIds: [],
    });
    await answerOffer();
  }

  function emitChange(change: Partial<Schema<'RoomChangedMessage'>>) {
    version += 1;
    return socket.emitMessage({
      type: 'room.changed',
      roomId,
      previousVersion: version - 1,
      version,
      status: {},
      participants: [],
      leftUserIds: [],
      ...change,
    });
  }

  function changeOwnParticipant(changes: Partial<Participant>) {
    own = { ...own, ...changes };
    return emitChange({ participants: [own] });
  }

  return {
    ...environment,
    room,
    admitUser,
    answerOffer,
    changeOwnParticipant,
    emitChange,
    getSentMessages,
  };
}
