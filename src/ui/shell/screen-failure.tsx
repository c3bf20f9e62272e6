import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { Button, EmptyState, Pane, Screen } from '../components';

/** Replaces a screen that failed to render. A tab already has a header. */
export function ScreenFailure({ isTab, onRetry }: { isTab: boolean; onRetry: () => void }): ReactNode {
  const messages = useMessages(shellMessages);
  const { retry } = useMessages(commonMessages);
  const Container = isTab ? Pane : Screen;
  return (
    <Container title={messages.error} footer={<Button variant="primary" label={retry} onPress={onRetry} />}>
      <EmptyState icon={OctagonAlert} title={messages.screenFailed} message={messages.screenFailedHint} />
    </Container>
  );
}
