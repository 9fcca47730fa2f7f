import { api } from '../../../shared/api/client';
import { createId } from '../../../shared/api/createId';
import type { Schema } from '../../../shared/api/schema';

export interface ParticipantPath {
  roomId: string;
  userId: string;
}

export function setParticipantRole(path: ParticipantPath, role: Schema<'AssignableRoomRole'>) {
  return api.put('/rooms/{roomId}/participants/{userId}/role', { path, body: { role } });
}

export function muteParticipant(path: ParticipantPath) {
  return api.put('/rooms/{roomId}/participants/{userId}/mute', { path });
}

export function clearParticipantMute(path: ParticipantPath) {
  return api.delete('/rooms/{roomId}/participants/{userId}/mute', { path });
}

export function dismissRaisedHand(path: ParticipantPath) {
  return api.delete('/rooms/{roomId}/participants/{userId}/hand', { path });
}

export function removeParticipant(path: ParticipantPath) {
  return api.delete('/rooms/{roomId}/participants/{userId}', { path });
}

export function listRaisedHands(roomId: string, signal: AbortSignal) {
  return api.get('/rooms/{roomId}/hands', { path: { roomId }, signal });
}

/** `undefined` turns timed call-ins off. */
export function setCallInSeconds(roomId: string, seconds: Schema<'CallInSeconds'> | undefined) {
  return seconds
    ? api.put('/rooms/{roomId}/call-ins', { path: { roomId }, body: { seconds } })
    : api.delete('/rooms/{roomId}/call-ins', { path: { roomId } });
}

export function startNextCallIn(roomId: string) {
  const body = { requestId: createId() };
  return api.post('/rooms/{roomId}/call-ins/next', { path: { roomId }, body });
}

export function extendCallIn(roomId: string) {
  const body = { requestId: createId() };
  return api.post('/rooms/{roomId}/call-ins/extension', { path: { roomId }, body });
}
