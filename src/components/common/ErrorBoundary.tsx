/** Turns a render error into a screen with a way back. */
import { Component, type ReactNode } from 'react';
import Panel from './Panel';

interface ErrorBoundaryProps {
  onRetry?: () => void;
  children: ReactNode;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  retry = () => {
    this.props.onRetry?.();
    this.setState({ failed: false });
  };

  render() {
    return this.state.failed ? (
      <Panel
        icon="lifebuoy"
        title="Something went wrong"
        hint="This screen could not be shown. Your filters and settings are safe."
        actions={[{ label: 'Try again', onPress: this.retry }]}
      />
    ) : (
      this.props.children
    );
  }
}
