import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { PagingIndicator } from './PagingIndicator';
import { QueryList, type QueryListProps } from './QueryList';

interface PagedListProps<Item> extends Omit<QueryListProps<Item>, 'query' | 'ListFooterComponent'> {
  query: UseInfiniteQueryResult;
}

/** A `QueryList` that loads the next page near its end. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>) {
  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryList
      query={query}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.6}
      ListFooterComponent={
        <PagingIndicator
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={loadNextPage}
        />
      }
      {...listProps}
    />
  );
}
