import type { Subscribe } from './subscription';

export type AudioConnectionState = 'connected' | 'disconnected' | 'failed';

export function isReportedState(state: string): state is AudioConnectionState {
  return state === 'connected' || state === 'disconnected' || state === 'failed';
}

export type AudioStateListener = (state: AudioConnectionState) => void;

/** A WebRTC connection to the relay. The relay is ICE-lite, so no candidates are exchanged. */
export interface AudioConnection {
  offerSdp: string;
  acceptAnswer: (answerSdp: string) => Promise<void>;
  /** Closes the connection and releases the microphone, if the connection holds it. */
  close: () => void;
}

export interface ListenConnection extends AudioConnection {
  setPlaybackEnabled: (isEnabled: boolean) => void;
}

export interface AudioSessionNotice {
  title: string;
  body: string;
  targetRoute: string;
}

export interface Audio {
  /** Offers `trackCount` receive-only tracks and plays them. Never opens the microphone. */
  createListenConnection: (
    trackCount: number,
    onStateChange: AudioStateListener,
  ) => Promise<ListenConnection>;
  /** Opens the microphone and offers it as one send-only track. Needs the permission. */
  createPublishConnection: (onStateChange: AudioStateListener) => Promise<AudioConnection>;
  /** Keeps audio running in the background. Call it while the app is in the foreground. */
  startSession: (notice: AudioSessionNotice) => Promise<void>;
  stopSession: () => Promise<void>;
  /** Reports true when a phone call or another app takes the audio, and false when it returns. */
  subscribeToInterruptions: Subscribe<boolean>;
}
