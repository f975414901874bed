import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

type ErrorBoundaryState = { hasCrashed: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? <ErrorScreen reason="crash" /> : this.props.children;
  }
}
