import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** `onRetry` mounts the children again. */
  renderFallback: (onRetry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
