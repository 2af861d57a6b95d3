import { Component, type ReactNode } from 'react';
import { Trouble } from './Trouble';

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Trouble
        title="Something went wrong"
        message="Everything you saved is still on this tablet."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
