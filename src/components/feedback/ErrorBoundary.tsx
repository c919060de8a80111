import { Component, type ComponentType, type PropsWithChildren } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  Fallback: ComponentType<{ onRetry(): void }>;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
