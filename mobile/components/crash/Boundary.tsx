import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/services/crashReports';

interface Props {
  children: ReactNode;
  /** Leave it out for a part that draws nothing. */
  fallback?: (retry: () => void) => ReactNode;
  onCrash?: () => void;
}

/** Reports a crash below it, and keeps it from spreading. */
export class Boundary extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
    this.props.onCrash?.();
  }

  override render(): ReactNode {
    const { children, fallback } = this.props;
    return this.state.hasCrashed ? fallback?.(() => this.setState({ hasCrashed: false })) : children;
  }
}
