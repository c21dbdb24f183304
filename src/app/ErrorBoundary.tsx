import { Component, type ReactNode } from "react";

import type { ReportError } from "../core/platform/ReportError";
import { RenderErrorScreen } from "./RenderErrorScreen";

interface ErrorBoundaryProps {
  reportError: ReportError;
  children: ReactNode;
}

/** An uncaught render error ends a release build's process, and with it the sound and watch sync. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.reportError("Rendering failed", error);
  }

  render() {
    if (this.state.hasError) {
      return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
