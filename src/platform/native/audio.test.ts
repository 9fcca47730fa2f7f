import { mediaDevices, RTCPeerConnection } from '@livekit/react-native-webrtc';
import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createAudio } from './audio';
import NativeAudioFocus from './specs/NativeAudioFocus';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('./specs/NativeAudioFocus', () => ({ requestFocus: jest.fn(), abandonFocus: jest.fn() }));
jest.mock('@livekit/react-native-webrtc', () => ({
  AudioDeviceModule: { setAutomaticAudioSessionConfiguration: jest.fn() },
  audioDeviceModuleEvents: { setupListeners: jest.fn() },
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;
const notice = { title: 'Half-time', body: 'Live room', targetRoute: '/rooms/1' };

function setUpAudio(os = 'android') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', os);
  const remoteTrack = { enabled: true };
  const peer = {
    addTransceiver: jest.fn(() => ({ receiver: { track: remoteTrack } })),
    setLocalDescription: jest.fn(),
    close: jest.fn(),
  };
  const microphone = { getTracks: () => ['track'], release: jest.fn() };
  jest.mocked(RTCPeerConnection).mockReturnValue(peer);
  jest.mocked(mediaDevices.getUserMedia).mockResolvedValue(microphone);
  return { audio: createAudio(), peer, microphone, remoteTrack };
}

function getServiceTypes() {
  return jest.mocked(notifee.displayNotification).mock.lastCall[0].android.foregroundServiceTypes;
}

it('listens on receive-only transceivers without opening the microphone', async () => {
  const { audio, peer } = setUpAudio();
  await audio.createListenConnection(2, jest.fn());
  const expected = ['audio', { direction: 'recvonly' }];
  expect(peer.addTransceiver.mock.calls).toEqual([expected, expected]);
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

it('disables the remote tracks when playback is disabled', async () => {
  const { audio, remoteTrack } = setUpAudio();
  const connection = await audio.createListenConnection(1, jest.fn());
  connection.setPlaybackEnabled(false);
  expect(remoteTrack.enabled).toBe(false);
});

it('reports only the connected, disconnected and failed states', async () => {
  const { audio, peer } = setUpAudio();
  const listener = jest.fn();
  await audio.createListenConnection(1, listener);
  for (const state of ['connecting', 'connected', 'disconnected', 'failed', 'closed']) {
    peer.connectionState = state;
    peer.onconnectionstatechange();
  }
  expect(listener.mock.calls).toEqual([['connected'], ['disconnected'], ['failed']]);
});

it('publishes the microphone on a send-only transceiver', async () => {
  const { audio, peer } = setUpAudio();
  await audio.createPublishConnection(jest.fn());
  expect(peer.addTransceiver.mock.calls).toEqual([['track', { direction: 'sendonly' }]]);
});

it('closes the peer connection and releases the microphone on close', async () => {
  const { audio, peer, microphone } = setUpAudio();
  const connection = await audio.createPublishConnection(jest.fn());
  connection.close();
  expect(peer.close).toHaveBeenCalled();
  expect(microphone.release).toHaveBeenCalled();
});

it('releases the microphone when the offer fails', async () => {
  const { audio, peer, microphone } = setUpAudio();
  peer.setLocalDescription.mockRejectedValue(new Error('invalid state'));
  await expect(audio.createPublishConnection(jest.fn())).rejects.toThrow('invalid state');
  expect(microphone.release).toHaveBeenCalled();
});

it('does not open the microphone when the peer connection cannot be created', async () => {
  const { audio } = setUpAudio();
  jest.mocked(RTCPeerConnection).mockImplementationOnce(() => {
    throw new Error('initialization failed');
  });
  await expect(audio.createPublishConnection(jest.fn())).rejects.toThrow('initialization failed');
  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

it('closes the peer connection when the microphone fails to open', async () => {
  const { audio, peer } = setUpAudio();
  jest.mocked(mediaDevices.getUserMedia).mockRejectedValue(new Error('permission denied'));
  await expect(audio.createPublishConnection(jest.fn())).rejects.toThrow('permission denied');
  expect(peer.close).toHaveBeenCalled();
});

it('starts the foreground service with the media playback type only', async () => {
  await setUpAudio().audio.startSession(notice);
  expect(getServiceTypes()).toEqual([FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK]);
});

it('adds the microphone service type when publishing', async () => {
  const { audio } = setUpAudio();
  await audio.startSession(notice);
  await audio.createPublishConnection(jest.fn());
  expect(getServiceTypes()).toContain(FOREGROUND_SERVICE_TYPE_MICROPHONE);
});

it('stops the service after a start that is still pending', async () => {
  const { audio } = setUpAudio();
  const stopped = new Promise((resolve) => {
    jest.mocked(notifee.createChannel).mockImplementationOnce(() => {
      resolve(audio.stopSession());
      return new Promise(setImmediate);
    });
  });
  await Promise.all([audio.startSession(notice), stopped]);
  const [startOrder] = jest.mocked(notifee.displayNotification).mock.invocationCallOrder;
  const [stopOrder] = jest.mocked(notifee.stopForegroundService).mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(startOrder);
});

it('keeps the service running when a session starts directly after a stop', async () => {
  const { audio } = setUpAudio();
  await audio.startSession(notice);
  await Promise.all([audio.stopSession(), audio.startSession({ ...notice, title: 'Full-time' })]);
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('abandons the audio focus when the session stops', async () => {
  await setUpAudio().audio.stopSession();
  expect(NativeAudioFocus.abandonFocus).toHaveBeenCalled();
});

it('displays no service notification on iOS', async () => {
  await setUpAudio('ios').audio.startSession(notice);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
