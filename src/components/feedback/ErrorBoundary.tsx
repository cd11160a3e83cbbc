import {Component, type ReactNode} from 'react';
import {Screen} from '../layout/Screen';
import {ErrorState} from './ErrorState';

type ErrorBoundaryProps = {
  onError: (error: Error) => void;
  children: ReactNode;
};

type ErrorBoundaryState = {hasError: boolean};

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your saves and follows are safe."
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
