import type { Page } from '@playwright/test';

interface OpusFrame {
  payload: string;
  /** The linear level of the encoded audio, from 0 to 1. */
  audioLevel: number;
}

/** Chromium's access to the encoded frames of a sender or receiver. */
interface EncodedStreamSource {
  createEncodedStreams: () => ReadableWritablePair<RTCEncodedAudioFrame, RTCEncodedAudioFrame>;
}

declare global {
  interface Window {
    opusFrames: OpusFrame[];
  }
}

/** Records the Opus frames of the page's transceivers that have `direction`. */
export function installOpusFrameProbe(page: Page, direction: 'sendonly' | 'recvonly') {
  return page.addInitScript((recordedDirection) => {
    window.opusFrames = [];

    function recordFrames(source: EncodedStreamSource) {
      const { readable, writable } = source.createEncodedStreams();
      const recorder = new TransformStream<RTCEncodedAudioFrame, RTCEncodedAudioFrame>({
        transform(frame, controller) {
          const { audioLevel = 0 } = frame.getMetadata() as Partial<OpusFrame>;
          window.opusFrames.push({ payload: new Uint8Array(frame.data).join(), audioLevel });
          controller.enqueue(frame);
        },
      });
      void readable.pipeThrough(recorder).pipeTo(writable);
    }

    window.RTCPeerConnection = class extends RTCPeerConnection {
      addTransceiver(trackOrKind: MediaStreamTrack | string, init?: RTCRtpTransceiverInit) {
        const transceiver = super.addTransceiver(trackOrKind, init);
        if (init?.direction === recordedDirection) {
          const { sender, receiver } = transceiver;
          recordFrames(
            (recordedDirection === 'sendonly'
              ? sender
              : receiver) as unknown as EncodedStreamSource,
          );
        }
        return transceiver;
      }
    };
  }, direction);
}

export function listOpusFrames(page: Page): Promise<OpusFrame[]> {
  return page.evaluate(() => window.opusFrames);
}
