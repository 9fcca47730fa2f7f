import { useFocusEffect } from '@react-navigation/native';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from '../api/queryClient';

/** Refetches a stale query when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { stale: true, predicate: (query) => query.queryHash === queryHash },
        { cancelRefetch: false },
      );
    }, [queryHash]),
  );
}
