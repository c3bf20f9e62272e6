import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { Component, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { useMessages } from '../application';
import { Button, EmptyState, Pane, Screen } from '../components';

interface ScreenErrorBoundaryProps {
  /** A tab already has a header. */
  isTab: boolean;
  children: ReactNode;
}

function ScreenFailure({ isTab, onRetry }: { isTab: boolean; onRetry: () => void }): ReactNode {
  const messages = useMessages(shellMessages);
  const { retry } = useMessages(commonMessages);
  const Container = isTab ? Pane : Screen;
  return (
    <Container title={messages.error} footer={<Button variant="primary" label={retry} onPress={onRetry} />}>
      <EmptyState icon={OctagonAlert} title={messages.screenFailed} message={messages.screenFailedHint} />
    </Container>
  );
}

/** Confines a render error to one screen. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ScreenFailure isTab={this.props.isTab} onRetry={() => this.setState({ hasError: false })} />;
  }
}
