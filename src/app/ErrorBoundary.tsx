import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashView } from './CrashView';

type ErrorBoundaryState = { hasError: boolean };

/** Catches a render error, which would otherwise terminate a release build. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
