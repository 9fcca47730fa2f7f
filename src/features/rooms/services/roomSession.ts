import { noop } from '@tanstack/react-query';
import { t } from 'i18next';
import { createTaskQueue } from '../../../platform/createTaskQueue';
import type { Unsubscribe } from '../../../platform/subscription';
import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showToast } from '../../../shared/components/toast/toastStore';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { getAccount } from '../../../shared/session/sessionStore';
import { useChatStore } from '../store/chatStore';
import { useReactionStore } from '../store/reactionStore';
import {
  outsideRoomState,
  selectIsMinimized,
  selectOwnRole,
  useRoomStore,
} from '../store/roomStore';
import type { LeaveReason } from '../types';
import { startAudioSession } from './audioSession';
import { connectToRoom } from './roomConnection';
import { invalidateRooms } from './roomQueries';
import { watchOwnParticipant } from './watchOwnParticipant';

// A leave request that overtook the next join request would undo that join.
const enqueueMembershipRequest = createTaskQueue();

let subscriptions: Unsubscribe[] = [];
let isJoining = false;

/** Releases everything that the stay in a room holds on the device. It sends no request. */
export function stopRoomSession(reason: LeaveReason = 'left'): void {
  const { room } = useRoomStore.getState();
  subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  useRoomStore.setState({ ...outsideRoomState, departure: room && { roomId: room.id, reason } });
  useChatStore.setState(useChatStore.getInitialState());
  useReactionStore.setState({ reactions: [] });
}

export function leaveRoom(roomId: string, reason: LeaveReason = 'left'): void {
  stopRoomSession(reason);
  // If the request fails, the server drops the participant once the channel stays unsubscribed.
  enqueueMembershipRequest(() => api.delete('/rooms/{roomId}/me', { path: { roomId } })).then(
    invalidateRooms,
    noop,
  );
}

function handleForcedLeave(roomId: string, reason: LeaveReason): void {
  const isMinimized = selectIsMinimized(useRoomStore.getState());
  leaveRoom(roomId, reason);
  if (reason === 'timedOut' && !isMinimized) {
    navigationRef.navigate('Tabs', { screen: 'Rooms' }, { pop: true });
  }
  // A focused Room screen shows the other reasons itself, and a switch of rooms needs no notice.
  if ((isMinimized || reason === 'timedOut') && !isJoining) {
    showToast(t(`rooms:departure.${reason}.title`), { tone: 'info' });
  }
}

function startRoomSession({ room, blockedUserIds }: Schema<'RoomAdmission'>): void {
  stopRoomSession();
  useRoomStore.setState({ room, blockedUserIds, ownUserId: getAccount().id });
  subscriptions = [
    watchOwnParticipant(room.id),
    connectToRoom(room.id, (reason) => handleForcedLeave(room.id, reason)),
    startAudioSession(room),
  ];
  invalidateRooms();
}

async function confirmRoomSwitch(): Promise<boolean> {
  const state = useRoomStore.getState();
  if (!state.room || selectOwnRole(state) === 'listener') {
    return true;
  }
  return confirmAction({
    title: t('rooms:switchRoom.title'),
    message: t('rooms:switchRoom.message', { title: state.room.title }),
    confirmLabel: t('rooms:switchRoom.confirm'),
  });
}

/** Enters a room and leaves the current one. A speaker is asked first, and may decline. */
export async function joinRoom(roomId: string): Promise<void> {
  if (useRoomStore.getState().room?.id === roomId || !(await confirmRoomSwitch())) {
    return;
  }
  await enqueueMembershipRequest(async () => {
    isJoining = true;
    try {
      startRoomSession(await api.put('/rooms/{roomId}/me', { path: { roomId } }));
    } finally {
      isJoining = false;
    }
  });
}
