import { QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { reuseUnchangedData } from './reuseUnchangedData';

/**
 * With no network a query fails at once and keeps its data, so a screen shows `data` whenever it
 * is defined, and `error` only otherwise. Retries are left to axios.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 15_000,
      structuralSharing: reuseUnchangedData,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      // Content that was removed or hidden must not stay on the screen or on the device.
      if (hasErrorCode(error, 'notFound', 'forbidden')) {
        query.setState({ data: undefined });
      }
    },
  }),
});
