import { create } from 'zustand';
import type { LeaveReason, Room, RoomParticipant, RoomRole } from '../types';
import { emptyRoster, type Roster } from './roster';

export interface RoomState {
  /** The room that the user is in. The fields up to `isInterrupted` describe it. */
  room: Room | undefined;
  ownUserId: string;
  blockedUserIds: string[];
  roster: Roster;
  activeSpeakerIds: string[];
  connection: 'connecting' | 'connected' | 'reconnecting';
  microphone: 'off' | 'opening' | 'on';
  /** Whether a phone call or another app holds the device's audio. */
  isInterrupted: boolean;
  /** How the user's last stay in a room ended. */
  departure: { roomId: string; reason: LeaveReason } | undefined;
  /** The room whose screen has the focus. */
  focusedRoomId: string | undefined;
}

export const outsideRoomState = {
  room: undefined,
  ownUserId: '',
  blockedUserIds: [],
  roster: emptyRoster,
  activeSpeakerIds: [],
  connection: 'connecting',
  microphone: 'off',
  isInterrupted: false,
  departure: undefined,
} satisfies Partial<RoomState>;

export const useRoomStore = create<RoomState>(() => ({
  ...outsideRoomState,
  focusedRoomId: undefined,
}));

export function selectOwnParticipant(state: RoomState): RoomParticipant | undefined {
  return state.roster.participants.get(state.ownUserId);
}

export function selectOwnRole(state: RoomState): RoomRole {
  return selectOwnParticipant(state)?.role ?? 'listener';
}

export function selectCanModerate(state: RoomState): boolean {
  return ['host', 'cohost'].includes(selectOwnRole(state));
}

export function selectIsMinimized(state: RoomState): boolean {
  return state.room !== undefined && state.room.id !== state.focusedRoomId;
}

/** Leaves out blocked users, except for a host or co-host, who must be able to remove anyone. */
export function filterVisibleUserIds(state: RoomState, userIds: string[]): string[] {
  return selectCanModerate(state)
    ? userIds
    : userIds.filter((userId) => !state.blockedUserIds.includes(userId));
}

export function setUserBlocked(userId: string, isBlocked: boolean): void {
  useRoomStore.setState(({ blockedUserIds }) => {
    const otherIds = blockedUserIds.filter((id) => id !== userId);
    return { blockedUserIds: isBlocked ? [...otherIds, userId] : otherIds };
  });
}
