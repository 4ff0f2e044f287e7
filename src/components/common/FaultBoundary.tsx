/** Turns a render error into a screen with a way back. */
import { Component, type ReactNode } from 'react';
import Panel from './Panel';

interface FaultBoundaryProps {
  onRetry: () => void;
  children: ReactNode;
}

export default class FaultBoundary extends Component<FaultBoundaryProps> {
  state = { faulted: false };

  static getDerivedStateFromError() {
    return { faulted: true };
  }

  retry = () => {
    this.props.onRetry();
    this.setState({ faulted: false });
  };

  render() {
    return this.state.faulted ? (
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
