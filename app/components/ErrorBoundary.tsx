import { Component, type ReactNode } from 'react';

import { Button } from '../design-system';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Called before the children are mounted again. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState title="Something went wrong" message="Your cards and photos are still here.">
        <Button label="Back to the board" icon="grid" isTolerant onPress={this.resetError} />
      </EmptyState>
    );
  }
}
