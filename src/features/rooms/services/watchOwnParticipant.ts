import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import type { Unsubscribe } from '../../../platform/subscription';
import { showErrorToast, showToast } from '../../../shared/components/toast/toastStore';
import { openRoute } from '../../../shared/navigation/openRoute';
import { selectIsMinimized, selectOwnParticipant, useRoomStore } from '../store/roomStore';
import type { RoomParticipant } from '../types';
import { stopCapture } from './microphone';
import { requestMicrophonePermission } from './microphonePermission';

function getChangeNotice(current: RoomParticipant, previous: RoomParticipant) {
  if (current.role !== previous.role) {
    const isTimeUp = current.role === 'listener' && previous.speakingUntil;
    return isTimeUp ? t('rooms:notices.timeUp') : t(`rooms:notices.role.${current.role}`);
  }
  if (current.mutedByHost !== previous.mutedByHost) {
    return t(current.mutedByHost ? 'rooms:notices.muted' : 'rooms:notices.muteCleared');
  }
  // The Room screen shows an invitation itself.
  if (current.invitedRole && !previous.invitedRole && selectIsMinimized(useRoomStore.getState())) {
    return t('rooms:invitation.title', { context: current.invitedRole });
  }
  return undefined;
}

function announceChange(roomId: string, current: RoomParticipant, previous: RoomParticipant) {
  const notice = getChangeNotice(current, previous);
  if (notice) {
    const action = selectIsMinimized(useRoomStore.getState())
      ? { label: t('rooms:open'), onPress: () => openRoute(`/rooms/${roomId}`) }
      : undefined;
    getPlatform().haptics.playEffect('success');
    showToast(notice, { tone: 'info', action });
  }
}

function mustStopCapture(current: RoomParticipant, previous?: RoomParticipant): boolean {
  // While the microphone is opening, a change to false can be the echo of the last mute.
  const wasClosedByServer =
    useRoomStore.getState().microphone === 'on' &&
    previous?.isMicrophoneOn === true &&
    !current.isMicrophoneOn;
  return current.role === 'listener' || current.mutedByHost || wasClosedByServer;
}

/** Applies the server's changes of the user's own role and mute to the device. */
export function watchOwnParticipant(roomId: string): Unsubscribe {
  return useRoomStore.subscribe((state, previousState) => {
    const current = selectOwnParticipant(state);
    const previous = selectOwnParticipant(previousState);
    if (!current || current === previous) {
      return;
    }
    if (mustStopCapture(current, previous)) {
      stopCapture();
    }
    if (previous) {
      announceChange(roomId, current, previous);
    }
    if (current.role !== 'listener' && (previous?.role ?? 'listener') === 'listener') {
      requestMicrophonePermission(roomId).catch(showErrorToast);
    }
  });
}
