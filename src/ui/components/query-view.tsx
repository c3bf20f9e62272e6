import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { SPACING } from '../../theme/scales';
import { useMessages, type QueryResult } from '../application';
import { SPINNER_DELAY_MS } from '../application/use-command';
import { ErrorBanner } from './banner';
import { Icon, type IconComponent } from './icon';
import { layoutStyles } from './layout';
import { Spinner } from './spinner';
import { Surface } from './surface';
import { Text } from './text';

interface EmptyStateProps {
  icon?: IconComponent;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: ReactNode;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  message: { maxWidth: 420 },
});

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Surface kind="neutral" style={styles.state}>
      {icon && <Icon icon={icon} size={40} color="border" />}
      <Text variant="heading" style={layoutStyles.centeredText}>
        {title}
      </Text>
      {!!message && (
        <Text color="secondaryText" style={[layoutStyles.centeredText, styles.message]}>
          {message}
        </Text>
      )}
      {action}
    </Surface>
  );
}

function LoadingState(): ReactNode {
  const [hasSpinner, setHasSpinner] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <View accessible role="progressbar" aria-label={useMessages(commonMessages).loading} style={styles.state}>
      {hasSpinner && <Spinner aria-hidden size="large" />}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: QueryViewProps<Data>): ReactNode {
  return (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
      {data === undefined ? !error && <LoadingState /> : children(data)}
    </>
  );
}
