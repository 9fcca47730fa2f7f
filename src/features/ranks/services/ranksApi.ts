import { api } from '../../../shared/api/client';

export function getRankRules(signal: AbortSignal) {
  return api.get('/rank-rules', { signal });
}

export function listPointEntries(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/me/point-entries', { query: { cursor }, signal });
}

export function listTrophies(userId: string, signal: AbortSignal) {
  return api.get('/users/{userId}/trophies', { path: { userId }, signal });
}
