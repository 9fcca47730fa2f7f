import { noop } from '@tanstack/react-query';
import { t } from 'i18next';
import type { AudioConnection } from '../../../platform/audio';
import { getPlatform } from '../../../platform/platform';
import { ApiError } from '../../../shared/api/apiError';
import { api } from '../../../shared/api/client';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { useRoomStore } from '../store/roomStore';
import { requestMicrophonePermission } from './microphonePermission';
import { openAudioConnection } from './openAudioConnection';
import { enqueueOwnRequest } from './participation';

let attempt: AbortController | undefined;
let connection: AudioConnection | undefined;

/** Ends the capture, or cancels its start, without telling the server. */
export function stopCapture(): void {
  attempt?.abort();
  connection?.close();
  connection = undefined;
  useRoomStore.setState({ microphone: 'off' });
}

export function closeMicrophone(roomId: string): void {
  stopCapture();
  // A failure leaves only the indicator on, and the next snapshot repeats the request.
  enqueueOwnRequest(() => api.delete('/rooms/{roomId}/me/microphone', { path: { roomId } })).catch(
    noop,
  );
}

/** The microphone opens only on a tap, so it stays closed after a dropout. */
export function closeMicrophoneAfterDropout(roomId: string): void {
  if (useRoomStore.getState().microphone !== 'off') {
    closeMicrophone(roomId);
    getPlatform().haptics.playEffect('error');
    showToast(t('rooms:microphone.dropped'), { tone: 'info' });
  }
}

async function startCapture(roomId: string, signal: AbortSignal): Promise<void> {
  await enqueueOwnRequest(() => api.put('/rooms/{roomId}/me/microphone', { path: { roomId } }));
  if (signal.aborted) {
    return;
  }
  connection = await openAudioConnection({
    roomId,
    direction: 'send',
    createConnection: getPlatform().audio.createPublishConnection,
    onStateChange(state) {
      if (state === 'failed' && !signal.aborted) {
        closeMicrophoneAfterDropout(roomId);
      }
    },
    signal,
  });
  useRoomStore.setState({ microphone: 'on' });
}

export async function openMicrophone(roomId: string): Promise<void> {
  stopCapture();
  attempt = new AbortController();
  const { signal } = attempt;
  useRoomStore.setState({ microphone: 'opening' });
  try {
    const isGranted = await requestMicrophonePermission(roomId);
    if (!isGranted) {
      stopCapture();
    } else if (!signal.aborted) {
      await startCapture(roomId, signal);
    }
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    closeMicrophone(roomId);
    if (error instanceof ApiError) {
      showErrorToast(error);
    } else {
      showToast(t('rooms:microphone.failed'), { tone: 'error' });
    }
  }
}
