import { createTaskQueue } from '../../../platform/createTaskQueue';
import { api } from '../../../shared/api/client';
import { sendSocketMessage } from '../../../shared/realtime/socket';
import { showReactions } from '../store/reactionStore';
import { selectOwnParticipant, useRoomStore } from '../store/roomStore';
import type { RoomReactionKind } from '../types';

/** Requests that change the user's own state reach the server in the order of the taps. */
export const enqueueOwnRequest = createTaskQueue();

function showOwnHand(handRaised: boolean): void {
  useRoomStore.setState((state) => {
    const participant = selectOwnParticipant(state);
    if (participant?.role !== 'listener') {
      return state;
    }
    const participants = new Map(state.roster.participants);
    participants.set(state.ownUserId, { ...participant, handRaised });
    return { roster: { ...state.roster, participants } };
  });
}

async function changeOwnHand(handRaised: boolean, request: () => Promise<void>): Promise<void> {
  showOwnHand(handRaised);
  try {
    await enqueueOwnRequest(request);
  } catch (error) {
    const { roster, ownUserId } = useRoomStore.getState();
    showOwnHand(roster.handQueue.includes(ownUserId));
    throw error;
  }
}

export function raiseHand(roomId: string, subject?: string): Promise<void> {
  return changeOwnHand(true, () =>
    api.put('/rooms/{roomId}/me/hand', { path: { roomId }, body: { subject } }),
  );
}

export function lowerHand(roomId: string): Promise<void> {
  return changeOwnHand(false, () => api.delete('/rooms/{roomId}/me/hand', { path: { roomId } }));
}

export function acceptInvitation(roomId: string): Promise<void> {
  return api.put('/rooms/{roomId}/me/invitation', { path: { roomId } });
}

export function declineInvitation(roomId: string): Promise<void> {
  return api.delete('/rooms/{roomId}/me/invitation', { path: { roomId } });
}

export function releaseSpeakerSlot(roomId: string): Promise<void> {
  return api.delete('/rooms/{roomId}/me/speaker-slot', { path: { roomId } });
}

export function sendReaction(roomId: string, kind: RoomReactionKind): void {
  if (sendSocketMessage({ type: 'room.react', roomId, kind })) {
    showReactions([{ userId: useRoomStore.getState().ownUserId, kind }]);
  }
}
