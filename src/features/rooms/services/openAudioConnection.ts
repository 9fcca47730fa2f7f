import type { AudioConnection, AudioStateListener } from '../../../platform/audio';
import { ApiError } from '../../../shared/api/apiError';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';
import { onServerMessage } from '../../../shared/realtime/listeners';
import { sendSocketMessage } from '../../../shared/realtime/socket';

const answerTimeoutMs = 5_000;
const connectTimeoutMs = 15_000;

interface ConnectionOptions<Connection> {
  roomId: string;
  direction: Schema<'AudioDirection'>;
  createConnection: (onStateChange: AudioStateListener) => Promise<Connection>;
  /** Reports the state changes after the connection was established. */
  onStateChange: AudioStateListener;
  /** Cancels a pending attempt. It does not affect an established connection. */
  signal: AbortSignal;
}

/** Negotiates one connection with the relay. On failure it closes the connection and rejects. */
export async function openAudioConnection<Connection extends AudioConnection>(
  options: ConnectionOptions<Connection>,
): Promise<Connection> {
  const { roomId, direction, signal } = options;
  const offerId = createId();
  const cleanups: (() => void)[] = [];
  let handleState: AudioStateListener | undefined;
  const connection = await options.createConnection((state) => handleState?.(state));

  const negotiation = new Promise<void>((resolve, reject) => {
    const fail = (message: string) => reject(new ApiError({ code: 'network', message }));
    const handleAbort = () => fail(`Offer ${offerId} was cancelled.`);
    const startTimeout = (timeoutMs: number) =>
      setTimeout(() => fail(`Offer ${offerId} timed out after ${timeoutMs} ms.`), timeoutMs);
    let timer = startTimeout(answerTimeoutMs);

    handleState = (state) => {
      if (state === 'connected') {
        resolve();
      } else if (state === 'failed') {
        fail(`The connection of offer ${offerId} failed.`);
      }
    };
    signal.addEventListener('abort', handleAbort);
    cleanups.push(
      () => clearTimeout(timer),
      () => signal.removeEventListener('abort', handleAbort),
      onServerMessage('room.answer', (answer) => {
        if (answer.offerId === offerId) {
          clearTimeout(timer);
          timer = startTimeout(connectTimeoutMs);
          connection.acceptAnswer(answer.sdp).catch(reject);
        }
      }),
      onServerMessage('room.offerFailed', (failure) => {
        if (failure.offerId === offerId) {
          reject(new ApiError(failure.error));
        }
      }),
    );

    const sdp = connection.offerSdp;
    if (signal.aborted) {
      handleAbort();
    } else if (!sendSocketMessage({ type: 'room.offer', roomId, offerId, direction, sdp })) {
      fail(`Offer ${offerId} was not sent: the socket is disconnected.`);
    }
  });

  try {
    await negotiation;
    handleState = options.onStateChange;
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  } finally {
    cleanups.forEach((cleanup) => cleanup());
  }
}
