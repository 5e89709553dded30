import { Component, type ReactNode } from 'react';
import { ErrorNotice } from '../design-system';

interface CrashGuardState {
  crash: { error: unknown } | null;
}

/** Keeps one screen's fault from taking the rest of the app with it. */
export class CrashGuard extends Component<{ children: ReactNode }, CrashGuardState> {
  override state: CrashGuardState = { crash: null };

  static getDerivedStateFromError(error: unknown): CrashGuardState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <ErrorNotice error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}
