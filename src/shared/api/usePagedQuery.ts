import { type InfiniteData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { persistedQuery } from '../offline/queryPersistence';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the first pages on the device for offline use. */
  isPersisted?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** `useInfiniteQuery` for a list of the contract. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  isPersisted,
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...(isPersisted ? persistedQuery : {}),
    queryKey,
    enabled,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
