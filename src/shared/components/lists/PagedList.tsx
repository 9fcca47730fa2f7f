import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { QueryState } from '../states/QueryFallback';
import { PagingIndicator } from './PagingIndicator';
import { QueryList, type QueryListProps } from './QueryList';

type PagingState = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError' | 'fetchNextPage'
>;

interface PagedListProps<Item> extends Omit<QueryListProps<Item>, 'query' | 'ListFooterComponent'> {
  /** An unpaged query is one page. */
  query: QueryState & Partial<PagingState>;
}

/** A `QueryList` that loads the next page near its end. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <QueryList
      query={query}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.6}
      ListFooterComponent={
        <PagingIndicator
          isLoading={query.isFetchingNextPage ?? false}
          hasFailed={query.isFetchNextPageError ?? false}
          onRetry={loadNextPage}
        />
      }
      {...listProps}
    />
  );
}
