import { Component, type ReactNode } from "react";
import { CrashNotice } from "./CrashNotice";

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
