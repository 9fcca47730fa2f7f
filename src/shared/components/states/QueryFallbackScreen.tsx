import { DetailHeader } from '../layout/DetailHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryFallback, type QueryFallbackProps, type QueryState } from './QueryFallback';

interface QueryFallbackScreenProps extends QueryFallbackProps {
  query: QueryState;
  title?: string;
}

/** Replaces a whole detail screen, whose header or footer needs the data, until `query` has it. */
export function QueryFallbackScreen({ title, ...fallbackProps }: QueryFallbackScreenProps) {
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ScrollContent>
        <QueryFallback {...fallbackProps} />
      </ScrollContent>
    </Screen>
  );
}
