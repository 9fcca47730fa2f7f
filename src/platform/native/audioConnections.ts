import { mediaDevices, RTCPeerConnection, type MediaStream } from '@livekit/react-native-webrtc';
import {
  isReportedState,
  type AudioConnection,
  type AudioStateListener,
  type ListenConnection,
} from '../audio';

function createPeerConnection(onStateChange: AudioStateListener): RTCPeerConnection {
  const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
  peer.onconnectionstatechange = () => {
    if (isReportedState(peer.connectionState)) {
      onStateChange(peer.connectionState);
    }
  };
  return peer;
}

async function createOffer(
  peer: RTCPeerConnection,
  microphone?: MediaStream,
): Promise<AudioConnection> {
  // Stopping a track does not end the capture: only closing and releasing do.
  function close(): void {
    peer.close();
    microphone?.release();
  }

  try {
    microphone
      ?.getTracks()
      .forEach((track) => peer.addTransceiver(track, { direction: 'sendonly' }));
    await peer.setLocalDescription();
  } catch (error) {
    close();
    throw error;
  }
  return {
    offerSdp: peer.localDescription?.sdp ?? '',
    acceptAnswer: (sdp) => peer.setRemoteDescription({ type: 'answer', sdp }),
    close,
  };
}

export async function createListenConnection(
  trackCount: number,
  onStateChange: AudioStateListener,
): Promise<ListenConnection> {
  const peer = createPeerConnection(onStateChange);
  // A sendrecv transceiver would open the microphone even without a track.
  const transceivers = Array.from({ length: trackCount }, () =>
    peer.addTransceiver('audio', { direction: 'recvonly' }),
  );
  return {
    ...(await createOffer(peer)),
    setPlaybackEnabled(isEnabled) {
      for (const { receiver } of transceivers) {
        if (receiver.track) {
          receiver.track.enabled = isEnabled;
        }
      }
    },
  };
}

export async function createPublishConnection(
  onStateChange: AudioStateListener,
): Promise<AudioConnection> {
  // The constructor can throw, so it runs while there is no microphone to release.
  const peer = createPeerConnection(onStateChange);
  const microphone = await mediaDevices.getUserMedia({ audio: true }).catch((error: unknown) => {
    peer.close();
    throw error;
  });
  return createOffer(peer, microphone);
}
