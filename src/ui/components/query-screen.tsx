import type { ReactNode } from 'react';
import { View } from 'react-native';
import { goBack, type QueryResult } from '../application';
import { Header } from './header';
import { layoutStyles } from './layout';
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
  const queryStatusView = <QueryView query={query}>{children}</QueryView>;
  if (query.error) return <Screen title={title}>{queryStatusView}</Screen>;
  // No `Screen`, whose keyboard handling would be set up only to be replaced a moment later.
  return (
    <View style={layoutStyles.fill}>
      <Header title={title} onBack={goBack} />
      <View role="main" style={layoutStyles.fill}>
        {queryStatusView}
      </View>
    </View>
  );
}
