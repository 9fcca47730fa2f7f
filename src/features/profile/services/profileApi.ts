import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export function getProfile(userId: string, signal: AbortSignal) {
  return api.get('/users/{userId}/profile', { path: { userId }, signal });
}

export function updateProfile(body: Schema<'ProfileUpdateRequest'>) {
  return api.put('/me/profile', { body });
}

export function recordVisit(userId: string) {
  return api.put('/users/{userId}/visit', { path: { userId } });
}

export function listVisits(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/me/visits', { query: { cursor }, signal });
}

export function markVisitsSeen(seenUntil: string) {
  return api.put('/me/visits/seen', { body: { seenUntil } });
}
