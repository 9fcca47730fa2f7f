import type { AudioConnectionState, ListenConnection } from '../../../platform/audio';
import { getPlatform } from '../../../platform/platform';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { checkSocket } from '../../../shared/realtime/socket';
import { openAudioConnection } from './openAudioConnection';

const retryDelayMs = 1_000;
/** ICE reports `disconnected` also for a short packet loss, and then recovers. */
const disconnectTimeoutMs = 2_000;

export interface Playback {
  /** Opens a new connection, and retries until it is established or `suspend` is called. */
  connect: () => void;
  suspend: () => void;
  setEnabled: (isEnabled: boolean) => void;
  close: () => void;
}

/** Maintains the receive-only connection of a room. */
export function createPlayback(
  roomId: string,
  onConnectedChange: (isConnected: boolean) => void,
): Playback {
  let connection: ListenConnection | undefined;
  let attempt = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isEnabled = true;

  function suspend(): void {
    attempt.abort();
    clearTimeout(timer);
  }

  function handleLoss(): void {
    onConnectedChange(false);
    checkSocket();
    connect();
  }

  function handleStateChange(state: AudioConnectionState): void {
    clearTimeout(timer);
    if (state === 'failed') {
      handleLoss();
    } else if (state === 'disconnected') {
      timer = setTimeout(handleLoss, disconnectTimeoutMs);
    }
  }

  async function replaceConnection(signal: AbortSignal): Promise<void> {
    const newConnection = await openAudioConnection({
      roomId,
      direction: 'receive',
      createConnection: (listener) =>
        getPlatform().audio.createListenConnection(fieldLimits.roomSpeakers.max, listener),
      onStateChange(state) {
        if (!signal.aborted) {
          handleStateChange(state);
        }
      },
      signal,
    });
    // iOS suspends a background app with no remote track, so the old connection closes only now.
    connection?.close();
    connection = newConnection;
    connection.setPlaybackEnabled(isEnabled);
    onConnectedChange(true);
  }

  function connect(): void {
    suspend();
    attempt = new AbortController();
    const { signal } = attempt;
    replaceConnection(signal).catch(() => {
      if (!signal.aborted) {
        timer = setTimeout(connect, retryDelayMs);
      }
    });
  }

  return {
    connect,
    suspend,
    setEnabled(value) {
      isEnabled = value;
      connection?.setPlaybackEnabled(value);
    },
    close() {
      suspend();
      connection?.close();
    },
  };
}
