import type { ReactNode } from 'react';
import type { QueryResult } from '../application';
import { QueryView } from './query-view';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  title: string;
  query: QueryResult<Data>;
  /** Renders its own `Screen`. */
  children: (data: Data) => ReactNode;
}

/** The loading and error states of a screen whose form takes its default values from `query`. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
