import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { queryClient } from '../../../shared/api/queryClient';
import { usePagedQuery } from '../../../shared/api/usePagedQuery';
import { listFeed, listTimeline } from '../services/feedApi';
import { feedKeys } from '../services/feedCache';

/** A tab stays mounted, so its list would otherwise miss what was posted while it was hidden. */
function useRefetchOnFocus(queryKey: QueryKey): void {
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryKey]),
  );
}

export function useFeed() {
  useRefetchOnFocus(feedKeys.home);
  return usePagedQuery({ queryKey: feedKeys.home, fetchPage: listFeed, isPersisted: true });
}

export function useTimeline(userId: string, isEnabled: boolean) {
  const queryKey = useMemo(() => feedKeys.timeline(userId), [userId]);
  useRefetchOnFocus(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => listTimeline(userId, cursor, signal),
    enabled: isEnabled,
  });
}
