import type { AudioStateListener } from '../../src/platform/audio';
import { createBufferedEmitter } from '../../src/platform/createBufferedEmitter';

/** Creates a connection that connects as soon as it accepts an answer. */
function createFakeConnection(offerSdp: string, onStateChange: AudioStateListener) {
  const connection = {
    offerSdp,
    isClosed: false,
    isPlaybackEnabled: true,
    emitState: onStateChange,
    acceptAnswer: async () => onStateChange('connected'),
    setPlaybackEnabled(isEnabled: boolean) {
      connection.isPlaybackEnabled = isEnabled;
    },
    close() {
      connection.isClosed = true;
    },
  };
  return connection;
}

type FakeConnection = ReturnType<typeof createFakeConnection>;

export function createFakeAudio() {
  const listenConnections: FakeConnection[] = [];
  const publishConnections: FakeConnection[] = [];
  const interruptions = createBufferedEmitter<boolean>();
  let isSessionActive = false;

  return {
    listenConnections,
    publishConnections,
    emitInterruption: interruptions.emit,
    isSessionActive: () => isSessionActive,
    isMicrophoneOpen: () => publishConnections.some((connection) => !connection.isClosed),
    async createListenConnection(trackCount: number, onStateChange: AudioStateListener) {
      const connection = createFakeConnection(`listen offer, ${trackCount} tracks`, onStateChange);
      listenConnections.push(connection);
      return connection;
    },
    async createPublishConnection(onStateChange: AudioStateListener) {
      const connection = createFakeConnection('publish offer', onStateChange);
      publishConnections.push(connection);
      return connection;
    },
    async startSession() {
      isSessionActive = true;
    },
    async stopSession() {
      isSessionActive = false;
    },
    subscribeToInterruptions: interruptions.subscribe,
  };
}
