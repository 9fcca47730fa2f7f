import { updateCachedData, updatePagedItems } from '../../../shared/api/cacheUpdates';
import { queryClient } from '../../../shared/api/queryClient';
import type { Schema } from '../../../shared/api/schema';

export const friendKeys = {
  all: ['friends'],
  friendships: ['friends', 'friendships'],
  lists: ['friends', 'lists'],
  requests: ['friends', 'requests'],
  requestCount: ['friends', 'requestCount'],
  suggestions: ['friends', 'suggestions'],
};

/** Profiles hold friend counts. That feature imports this one, so its key is repeated here. */
const profilesKey = ['profile'];

/** Brings every query up to date with a changed friendship. Suggestions keep their rows. */
export function applyFriendship(friendship: Schema<'Friendship'>): void {
  const { userId, state } = friendship;
  updateCachedData<Schema<'FriendshipList'>>(friendKeys.friendships, ({ items }) => ({
    items: items.map((item) => (item.userId === userId ? friendship : item)),
  }));
  if (state === 'none' || state === 'friends') {
    updatePagedItems<Schema<'FriendRequest'>>(friendKeys.requests, (requests) =>
      requests.filter((request) => request.user.id !== userId),
    );
  }
  for (const queryKey of [
    friendKeys.lists,
    friendKeys.requests,
    friendKeys.requestCount,
    profilesKey,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function invalidateFriends(): void {
  void queryClient.invalidateQueries({ queryKey: friendKeys.all });
}
