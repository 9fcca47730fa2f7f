import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { getRequestCount, listRequests, type RequestDirection } from '../services/friendsApi';
import { friendKeys } from '../services/friendsCache';

export function useFriendRequests(direction: RequestDirection) {
  return usePagedQuery({
    queryKey: [...friendKeys.requests, direction],
    fetchPage: (cursor, signal) => listRequests(direction, cursor, signal),
  });
}

/** The number of received requests that wait for an answer. */
export function useFriendRequestCount(): number {
  const query = useQuery({
    queryKey: friendKeys.requestCount,
    queryFn: ({ signal }) => getRequestCount(signal),
  });
  return query.data?.count ?? 0;
}
