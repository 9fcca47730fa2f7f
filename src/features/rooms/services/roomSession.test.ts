import { act } from '@testing-library/react-native';
import { createRoomEnvironment } from '../../../../test/rooms';
import { advanceTime, startServices } from '../../../../test/startServices';
import { useCurrentToastStore } from '../../../shared/components/toast/toastStore';
import { useRoomStore } from '../store/roomStore';
import { closeMicrophone, openMicrophone } from './microphone';
import { joinRoom, leaveRoom } from './roomSession';

async function enterRoom(ownRole = 'listener') {
  const environment = await createRoomEnvironment(ownRole);
  await startServices();
  await joinRoom(environment.room.id);
  await environment.admitUser();
  return { ...environment, audio: environment.platform.audio };
}

async function enterRoomAndUnmute() {
  const environment = await enterRoom('speaker');
  await Promise.all([openMicrophone(environment.room.id), environment.answerOffer()]);
  await environment.changeOwnParticipant({ isMicrophoneOn: true });
  expect(environment.audio.isMicrophoneOpen()).toBe(true);
  return environment;
}

beforeEach(() => jest.useFakeTimers());

describe('the microphone', () => {
  it('is not requested for a listener', async () => {
    const { platform } = await enterRoom();
    expect(platform.permissions.requestMicrophone).not.toHaveBeenCalled();
  });

  it('is requested on promotion, and stays closed', async () => {
    const { platform, audio, changeOwnParticipant } = await enterRoom();
    await changeOwnParticipant({ role: 'speaker' });
    expect(platform.permissions.requestMicrophone).toHaveBeenCalledTimes(1);
    expect(audio.publishConnections).toEqual([]);
  });

  it.each([{ mutedByHost: true }, { role: 'listener' }, { isMicrophoneOn: false }])(
    'closes on the change %j',
    async (change) => {
      const { audio, changeOwnParticipant } = await enterRoomAndUnmute();
      await changeOwnParticipant(change);
      expect(audio.isMicrophoneOpen()).toBe(false);
    },
  );

  it('stays closed when the host clears a mute', async () => {
    const { audio, changeOwnParticipant } = await enterRoomAndUnmute();
    await changeOwnParticipant({ mutedByHost: true, isMicrophoneOn: false });
    await changeOwnParticipant({ mutedByHost: false });
    expect(audio.isMicrophoneOpen()).toBe(false);
  });

  it('closes when the user mutes before the relay answers', async () => {
    const { room, audio } = await enterRoom('speaker');
    const opening = openMicrophone(room.id);
    await advanceTime(100);
    closeMicrophone(room.id);
    await opening;
    expect(audio.publishConnections).toMatchObject([{ isClosed: true }]);
  });

  it('closes when the relay does not answer', async () => {
    const { room, audio } = await enterRoom('speaker');
    void openMicrophone(room.id);
    await advanceTime(6_000);
    expect(audio.publishConnections).toMatchObject([{ isClosed: true }]);
  });

  it('closes on a dropout', async () => {
    const { audio, setOnline } = await enterRoomAndUnmute();
    await setOnline(false);
    expect(audio.isMicrophoneOpen()).toBe(false);
  });
});

describe('a phone call', () => {
  it('closes the microphone and silences the room', async () => {
    const { audio } = await enterRoomAndUnmute();
    audio.emitInterruption(true);
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(audio.listenConnections[0].isPlaybackEnabled).toBe(false);
  });

  it('restores only the sound when it ends', async () => {
    const { audio } = await enterRoomAndUnmute();
    audio.emitInterruption(true);
    audio.emitInterruption(false);
    expect(audio.isMicrophoneOpen()).toBe(false);
    expect(audio.listenConnections[0].isPlaybackEnabled).toBe(true);
  });
});

describe('a dropout', () => {
  it('keeps the old audio connection until the new one is established', async () => {
    const { audio, answerOffer } = await enterRoom();
    await act(async () => audio.listenConnections[0].emitState('failed'));
    expect(audio.listenConnections).toMatchObject([{ isClosed: false }, { isClosed: false }]);
    await answerOffer();
    expect(audio.listenConnections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('is reported before the first audio connection too', async () => {
    const { room, setOnline } = await createRoomEnvironment();
    await startServices();
    await joinRoom(room.id);
    await setOnline(false);
    expect(useRoomStore.getState().connection).toBe('reconnecting');
  });

  it('is not reported for a short packet loss', async () => {
    const { audio } = await enterRoom();
    audio.listenConnections[0].emitState('disconnected');
    await advanceTime(1_000);
    audio.listenConnections[0].emitState('connected');
    await advanceTime(5_000);
    expect(useRoomStore.getState().connection).toBe('connected');
  });

  it('resumes without a second join, which would take the room from a newer device', async () => {
    const { server, setOnline, admitUser } = await enterRoom();
    await setOnline(false);
    await advanceTime(10_000);
    await setOnline(true);
    await admitUser();
    await advanceTime(40_000);
    expect(useRoomStore.getState().connection).toBe('connected');
    expect(server.getRequests('PUT /rooms/{roomId}/me')).toHaveLength(1);
  });

  it('ends the stay with a notice after 30 s', async () => {
    const { audio } = await enterRoom();
    audio.listenConnections[0].emitState('failed');
    await advanceTime(29_000);
    expect(useRoomStore.getState().connection).toBe('reconnecting');
    await advanceTime(1_000);
    expect(useRoomStore.getState().room).toBeUndefined();
    expect(useCurrentToastStore.getState().toast.message).toBe(
      'You lost the connection to the room',
    );
  });
});

it('subscribes again once after a version gap', async () => {
  const { emitChange, getSentMessages } = await enterRoom();
  await emitChange({ previousVersion: 7 });
  await emitChange({ previousVersion: 8 });
  expect(getSentMessages('subscribe')).toHaveLength(2);
});

it('releases the microphone, the playback and the audio session on leaving', async () => {
  const { room, audio } = await enterRoomAndUnmute();
  leaveRoom(room.id);
  expect(audio.isMicrophoneOpen()).toBe(false);
  expect(audio.listenConnections).toMatchObject([{ isClosed: true }]);
  expect(audio.isSessionActive()).toBe(false);
});
