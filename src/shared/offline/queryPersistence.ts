import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import type { Unsubscribe } from '../../platform/subscription';
import { queryClient } from '../api/queryClient';
import { createJsonStore } from './jsonStore';

export const maxStoredQueryCount = 60;
export const maxStoredPageCount = 3;

/** Spread it into a query's options to keep the query readable offline and after a restart. */
export const persistedQuery = { meta: { isPersisted: true }, gcTime: Infinity };

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const storage = createJsonStore<StoredQuery>('queries');
/** The data in `storage` by query hash, least recently written first. */
const storedData = new Map<string, unknown>();

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, maxStoredPageCount),
    pageParams: data.pageParams.slice(0, maxStoredPageCount),
  };
}

function removeStoredQuery(queryHash: string): void {
  if (storedData.delete(queryHash)) {
    void storage.remove(queryHash);
  }
}

function evictOldestQueries(): void {
  for (const queryHash of Array.from(storedData.keys()).slice(0, -maxStoredQueryCount)) {
    removeStoredQuery(queryHash);
    queryClient.removeQueries({
      predicate: (query) => query.queryHash === queryHash && query.getObserversCount() === 0,
    });
  }
}

function storeQuery({ queryHash, queryKey, state }: Query): void {
  if (state.data === undefined) {
    removeStoredQuery(queryHash);
  } else if (state.data !== storedData.get(queryHash)) {
    storedData.delete(queryHash);
    storedData.set(queryHash, state.data);
    const data = limitPages(state.data);
    void storage.write(queryHash, { queryKey, data, updatedAt: state.dataUpdatedAt });
    evictOldestQueries();
  }
}

/** Loads the stored queries as stale, so that each is refetched when a screen shows it. */
export async function restoreQueries(): Promise<void> {
  const entries = await storage.readEntries();
  entries.sort(([, first], [, second]) => first.updatedAt - second.updatedAt);
  storedData.clear();
  for (const [queryHash, { queryKey, data, updatedAt }] of entries) {
    storedData.set(queryHash, data);
    const query = queryClient.getQueryCache().build(queryClient, { ...persistedQuery, queryKey });
    query.setState({ data, dataUpdatedAt: updatedAt, status: 'success', isInvalidated: true });
  }
}

/** Mirrors every change of a persisted query to the device, removals included. */
export function startQueryPersistence(): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type === 'removed') {
      removeStoredQuery(query.queryHash);
    } else if (event.type === 'updated' && query.meta?.isPersisted) {
      storeQuery(query);
    }
  });
}

export async function clearQueries(): Promise<void> {
  queryClient.clear();
  storedData.clear();
  await storage.clear();
}

/** Drops all server data from memory and the device, and refetches what is on screen. */
export async function purgeCache(): Promise<void> {
  await queryClient.resetQueries();
}
