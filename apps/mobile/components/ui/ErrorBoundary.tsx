import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { deleteStoredCache } from '@/services/queryCache';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  /** After an error in the first render, nothing else would hide the splash screen. */
  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    // Cached data that caused the error would cause it again.
    const restartApp = (): void => void deleteStoredCache().finally(() => this.setState({ hasError: false }));
    return (
      <Screen hasGlow>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Gates and plans are not affected. Restart the app to carry on."
        >
          <Button label="Restart" onPress={restartApp} />
        </EmptyState>
      </Screen>
    );
  }
}
