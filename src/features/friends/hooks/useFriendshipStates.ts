import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listFriendships } from '../services/friendsApi';
import { friendKeys } from '../services/friendsCache';

/** Loads how the signed-in user is related to each of `userIds`, in one request. */
export function useFriendshipStates(userIds: string[]) {
  const query = useQuery({
    queryKey: [...friendKeys.friendships, userIds],
    queryFn: ({ signal }) => listFriendships(userIds, signal),
    enabled: userIds.length > 0,
    placeholderData: keepPreviousData,
  });

  return {
    /** Returns nothing while the state is loading or could not be loaded. */
    getState: (userId: string) => query.data?.items.find((item) => item.userId === userId)?.state,
    isLoading: query.isFetching,
  };
}
