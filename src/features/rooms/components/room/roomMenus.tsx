import { t } from 'i18next';
import { confirmAction } from '../../../../shared/components/sheet/confirmAction';
import { showSheet } from '../../../../shared/components/sheet/sheetStore';
import { showMenu, type MenuItem } from '../../../../shared/components/sheet/showMenu';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { getAccount } from '../../../../shared/session/sessionStore';
import { shareLink } from '../../../../shared/sharing/shareLink';
import { createReportItem } from '../../../safety/components/createReportItem';
import { endRoom } from '../../services/roomsApi';
import { leaveRoom } from '../../services/roomSession';
import { selectCanModerate, selectOwnRole, useRoomStore } from '../../store/roomStore';
import type { Room } from '../../types';
import { CallInSheet } from '../hands/CallInSheet';
import { createStepDownItem } from '../participants/showParticipantMenu';

export function shareRoom({ id, title }: Room): void {
  shareLink(`/rooms/${id}`, title);
}

async function confirmRoomEnd(roomId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('rooms:room.endTitle'),
    message: t('rooms:room.endMessage'),
    confirmLabel: t('rooms:room.endConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) {
    await endRoom(roomId);
  }
}

function createEndItem(roomId: string): MenuItem {
  return {
    label: t('rooms:room.end'),
    description: t('rooms:room.endDescription'),
    icon: 'stop-circle-outline',
    isDestructive: true,
    onPress: () => void confirmRoomEnd(roomId).catch(showErrorToast),
  };
}

/** Leaves at once, except that the host first chooses between leaving and ending the room. */
export function requestLeave(roomId: string, onLeft?: () => void): void {
  function leave() {
    onLeft?.();
    leaveRoom(roomId);
  }

  if (selectOwnRole(useRoomStore.getState()) !== 'host') {
    leave();
    return;
  }
  showMenu({
    title: t('rooms:room.hostLeaveTitle'),
    items: [
      {
        label: t('rooms:room.hostLeave'),
        description: t('rooms:room.hostLeaveDescription'),
        icon: 'exit-outline',
        onPress: leave,
      },
      createEndItem(roomId),
    ],
  });
}

export function showRoomMenu(room: Room): void {
  const state = useRoomStore.getState();
  const isInside = state.room?.id === room.id;
  const role = isInside ? selectOwnRole(state) : 'listener';
  showMenu({
    items: [
      { label: t('rooms:room.share'), icon: 'share-outline', onPress: () => shareRoom(room) },
      isInside &&
        selectCanModerate(state) && {
          label: t('rooms:callIns.title'),
          icon: 'timer-outline',
          onPress: () => showSheet(<CallInSheet roomId={room.id} />),
        },
      createStepDownItem(room.id, role),
      role === 'host' && createEndItem(room.id),
      room.host.id !== getAccount().id &&
        createReportItem(t('rooms:room.report'), { type: 'room', id: room.id }),
    ],
  });
}
