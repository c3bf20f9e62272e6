import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common-messages';
import { CONTROL_BORDER, SPACING } from '../../theme/scales';
import { createThemedStyles, useMessages, type OperationProgress } from '../application';
import { Button } from './button';
import { Dialog } from './dialog';
import { Row } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    ...CONTROL_BORDER,
    padding: SPACING.gap,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  bar: { height: SPACING.md, backgroundColor: colors.text },
}));

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

interface ProgressDialogProps {
  operation: OperationProgress;
  title: string;
}

/** Open while `operation` is running. */
export function ProgressDialog({ operation, title }: ProgressDialogProps): ReactNode {
  const messages = useMessages(commonMessages);
  if (!operation.isRunning) return null;
  return (
    <Dialog title={title} actions={<Button label={messages.cancel} onPress={operation.cancel} />}>
      <Row justify="space-between">
        <Text variant="figure">{`${Math.round(operation.fraction * 100)} %`}</Text>
        <Spinner aria-hidden />
      </Row>
      <ProgressBar fraction={operation.fraction} label={title} />
    </Dialog>
  );
}
