import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { queryClient } from '../api/queryClient';
import { startDataLayer } from './startDataLayer';

/** Provides the query client, and runs the data layer while it is mounted. */
export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(() => startDataLayer(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
