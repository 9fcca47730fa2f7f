import {
  isReportedState,
  type Audio,
  type AudioConnection,
  type AudioStateListener,
} from '../../src/platform/audio';

function createPeerConnection(onStateChange: AudioStateListener): RTCPeerConnection {
  const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
  peer.onconnectionstatechange = () => {
    if (isReportedState(peer.connectionState)) {
      onStateChange(peer.connectionState);
    }
  };
  return peer;
}

async function createOffer(peer: RTCPeerConnection, release: () => void): Promise<AudioConnection> {
  await peer.setLocalDescription();
  return {
    offerSdp: peer.localDescription?.sdp ?? '',
    acceptAnswer: (sdp) => peer.setRemoteDescription({ type: 'answer', sdp }),
    close() {
      peer.close();
      release();
    },
  };
}

export function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

export const audio: Audio = {
  async createListenConnection(trackCount, onStateChange) {
    const peer = createPeerConnection(onStateChange);
    const players = Array.from({ length: trackCount }, () => {
      const { receiver } = peer.addTransceiver('audio', { direction: 'recvonly' });
      const player = document.createElement('audio');
      player.autoplay = true;
      player.srcObject = new MediaStream([receiver.track]);
      return player;
    });
    const connection = await createOffer(peer, () => players.forEach((player) => player.pause()));
    return {
      ...connection,
      setPlaybackEnabled: (isEnabled) => players.forEach((player) => (player.muted = !isEnabled)),
    };
  },
  async createPublishConnection(onStateChange) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const peer = createPeerConnection(onStateChange);
    stream.getTracks().forEach((track) => peer.addTransceiver(track, { direction: 'sendonly' }));
    return createOffer(peer, () => stopTracks(stream));
  },
  startSession: () => Promise.resolve(),
  stopSession: () => Promise.resolve(),
  subscribeToInterruptions: () => () => undefined,
};
