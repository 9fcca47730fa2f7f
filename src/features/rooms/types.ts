import type { Schema } from '../../shared/api/schema';

export type Room = Schema<'Room'>;
export type RoomParticipant = Schema<'RoomParticipant'>;
export type RoomRole = Schema<'RoomRole'>;
export type RoomChatMessage = Schema<'RoomChatMessage'>;
export type RoomReactionKind = Schema<'RoomReactionKind'>;

/** Why the user is no longer in a room. `timedOut` also covers the app's own reconnect timeout. */
export type LeaveReason = Schema<'RoomLeaveReason'>;

/** The topic that the new room belongs to, and the initial values of the form. */
export interface CreateRoomParams {
  topicId?: string;
  title?: string;
  categoryId?: string;
  isScheduled?: boolean;
}
