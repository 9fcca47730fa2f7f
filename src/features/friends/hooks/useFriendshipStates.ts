import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type FriendshipState, listFriendships } from '../services/friendsApi';
import { friendKeys } from '../services/friendsCache';

/**
 * Loads how the signed-in user is related to each of `userIds`, in one request. The returned
 * function gives one user's state, or nothing while it loads.
 */
export function useFriendshipStates(
  userIds: string[],
): (userId: string) => FriendshipState | undefined {
  const query = useQuery({
    queryKey: [...friendKeys.friendships, userIds],
    queryFn: ({ signal }) => listFriendships(userIds, signal),
    enabled: userIds.length > 0,
    placeholderData: keepPreviousData,
  });

  // Sending a request is safe in every state, so `none` is the fallback after a failed load.
  const fallbackState = query.isError ? 'none' : undefined;

  return (userId: string) =>
    query.data?.items.find((item) => item.userId === userId)?.state ?? fallbackState;
}
