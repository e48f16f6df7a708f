import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/services/crashReports';
import { Screen } from './ui/Screen';
import { ErrorState } from './ui/States';

/** Keeps a crash inside its screen, so that the others, and what is typed in them, stay as they were. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title="Sugarhouse">
        <ErrorState
          title="This screen could not open"
          message="Your records are safe, and the rest of the app still works."
          onRetry={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    );
  }
}
