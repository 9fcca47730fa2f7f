import type { ReactNode } from 'react';
import { ScrollContent } from '../layout/ScrollContent';
import { OfflineNotice } from './OfflineState';
import { QueryFallback, type QueryFallbackProps, type QueryState } from './QueryFallback';

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** The body of a screen: the query's data under an offline notice, or its other states. */
export function QueryView<Data>({ query, children, ...fallbackProps }: QueryViewProps<Data>) {
  if (query.data === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={query} {...fallbackProps} />
      </ScrollContent>
    );
  }
  return (
    <>
      <OfflineNotice />
      {children(query.data)}
    </>
  );
}
