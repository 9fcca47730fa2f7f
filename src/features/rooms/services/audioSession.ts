import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import type { Unsubscribe } from '../../../platform/subscription';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { useRoomStore } from '../store/roomStore';
import type { Room } from '../types';
import { closeMicrophone } from './microphone';

/** Takes the device's audio. It is also needed after an interruption whose end is not reported. */
export function resumeAudioSession({ id, title }: Room): void {
  useRoomStore.setState({ isInterrupted: false });
  const notice = { title, body: t('rooms:sessionNotice'), targetRoute: `/rooms/${id}` };
  getPlatform().audio.startSession(notice).catch(showErrorToast);
}

/** Keeps the room playing in the background, and closes the microphone for a phone call. */
export function startAudioSession(room: Room): Unsubscribe {
  const { audio } = getPlatform();
  const unsubscribe = audio.subscribeToInterruptions((isInterrupted) => {
    useRoomStore.setState({ isInterrupted });
    if (isInterrupted && useRoomStore.getState().microphone !== 'off') {
      closeMicrophone(room.id);
    }
  });
  resumeAudioSession(room);

  return () => {
    unsubscribe();
    void audio.stopSession();
  };
}
