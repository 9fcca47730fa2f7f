import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { getPlatform } from '../../../platform/platform';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showErrorToast } from '../../../shared/components/toast/toastStore';
import { selectOwnRole, useRoomStore } from '../store/roomStore';
import { releaseSpeakerSlot } from './participation';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = focusManager.subscribe(checkFocus);
    function checkFocus() {
      if (focusManager.isFocused()) {
        unsubscribe();
        resolve();
      }
    }
    checkFocus();
  });
}

function getOwnRole(roomId: string) {
  const state = useRoomStore.getState();
  return state.room?.id === roomId ? selectOwnRole(state) : 'listener';
}

async function offerSettings(isHost: boolean): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('rooms:permission.title'),
    message: t(isHost ? 'rooms:permission.hostMessage' : 'rooms:permission.message'),
    confirmLabel: t('rooms:permission.openSettings'),
    cancelLabel: t('rooms:notNow'),
  });
  if (isConfirmed) {
    await getPlatform().permissions.openSettings();
  }
}

/**
 * Asks a speaker for the permission, once the app is in the foreground. After a denial, anyone but
 * the host becomes a listener again, and a prompt leads to Settings.
 */
export async function requestMicrophonePermission(roomId: string): Promise<boolean> {
  await waitForForeground();
  if (getOwnRole(roomId) === 'listener') {
    return false;
  }
  if (await getPlatform().permissions.requestMicrophone()) {
    return true;
  }
  const isHost = getOwnRole(roomId) === 'host';
  offerSettings(isHost).catch(showErrorToast);
  if (!isHost) {
    await releaseSpeakerSlot(roomId);
  }
  return false;
}
