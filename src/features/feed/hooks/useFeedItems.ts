import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { useRefetchOnFocus } from '../../../shared/hooks/useRefetchOnFocus';
import { listFeed, listTimeline } from '../services/feedApi';
import { feedKeys } from '../services/feedCache';

export function useFeed() {
  useRefetchOnFocus(feedKeys.home);
  return usePagedQuery({ queryKey: feedKeys.home, fetchPage: listFeed, isPersisted: true });
}

export function useTimeline(userId: string, isEnabled: boolean) {
  const queryKey = feedKeys.timeline(userId);
  useRefetchOnFocus(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => listTimeline(userId, cursor, signal),
    enabled: isEnabled,
  });
}
