import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/scales';
import { toLinkAction, type ErrorLink } from '../application/error-link';
import { InlineAction } from './banner';
import { Icon } from './icon';
import { Row } from './layout';
import { ScrollIntoViewContext, type ViewInstance } from './scroll-body';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  error?: string | null;
  errorLink?: ErrorLink;
  hint?: string | null;
}

/** The props of a controlled input. */
export interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });

/** The label, hint and error around a control. It scrolls into view when it gets an error. */
export function Field({
  label,
  isLabelHidden,
  error,
  errorLink,
  hint,
  children,
}: FieldProps & { children?: ReactNode }): ReactNode {
  const viewRef = useRef<ViewInstance>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useEffect(() => {
    if (error && viewRef.current) scrollIntoView?.(viewRef.current);
  }, [error, scrollIntoView]);
  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon icon={OctagonAlert} size={20} color="alarm" />
          <Text variant="detail" color="alarm">
            {error}
          </Text>
        </Row>
      )}
      {errorLink && <InlineAction {...toLinkAction(errorLink)} isStandalone />}
      {!error && !!hint && (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}
