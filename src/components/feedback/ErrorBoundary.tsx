import {Component, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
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
    // Not a `Screen`: its mini-player could be the source of the error.
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <ErrorState
            title="Something went wrong"
            message="Your saves and follows are safe."
            onRetry={() => this.setState({hasError: false})}
          />
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});
