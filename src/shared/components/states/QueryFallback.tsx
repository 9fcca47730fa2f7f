import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/apiError';
import { useIsOnline } from '../../offline/useIsOnline';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';
import { UnavailableState } from './UnavailableState';

export interface QueryState<Data = unknown> extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
}

export interface QueryFallbackProps {
  /** A placeholder in the shape of the content. */
  skeleton: ReactNode;
  /** Replaces the default state for a target that is removed or hidden. */
  unavailable?: ReactNode;
}

/** The state of a query that has no data to show: unavailable, offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton,
  unavailable,
}: QueryFallbackProps & { query: QueryState }) {
  const isOnline = useIsOnline();

  if (hasErrorCode(query.error, 'notFound', 'forbidden')) {
    return unavailable ?? <UnavailableState />;
  }
  if (!isOnline) {
    return <OfflineState />;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
