import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Catches a rendering error. A retry remounts the screens and keeps the readers connected. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <FailureScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Scans can’t reach the page until you try again. Your rules, devices and scan log are safe."
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
      />
    );
  }
}
