import { api } from '../../../shared/api/client';
import type { Schema } from '../../../shared/api/schema';

export type FriendshipState = Schema<'FriendshipState'>;
export type RequestDirection = Schema<'FriendRequestDirection'>;

/** Each command's request, and the state in which it normally ends. */
export const friendshipCommands = {
  sendRequest: {
    expectedState: 'requestSent',
    send: (userId: string) => api.put('/friend-requests/{userId}', { path: { userId } }),
  },
  deleteRequest: {
    expectedState: 'none',
    send: (userId: string) => api.delete('/friend-requests/{userId}', { path: { userId } }),
  },
  acceptRequest: {
    expectedState: 'friends',
    send: (userId: string) => api.put('/friends/{userId}', { path: { userId } }),
  },
  removeFriend: {
    expectedState: 'none',
    send: (userId: string) => api.delete('/friends/{userId}', { path: { userId } }),
  },
} as const;

export type FriendshipCommand = keyof typeof friendshipCommands;

export function listFriendships(userIds: string[], signal: AbortSignal) {
  return api.get('/friendships', { query: { userIds }, signal });
}

export function listFriends(userId: string, cursor: string | undefined, signal: AbortSignal) {
  return api.get('/users/{userId}/friends', { path: { userId }, query: { cursor }, signal });
}

export function listRequests(
  direction: RequestDirection,
  cursor: string | undefined,
  signal: AbortSignal,
) {
  return api.get('/friend-requests', { query: { direction, cursor }, signal });
}

export function getRequestCount(signal: AbortSignal) {
  return api.get('/friend-requests/count', { signal });
}

export function listSuggestions(signal: AbortSignal) {
  return api.get('/friend-suggestions', { signal });
}
