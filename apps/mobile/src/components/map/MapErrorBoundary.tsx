import { Component, type PropsWithChildren, type ReactNode } from "react";

/** Google's web markers throw while rendering when the key is invalid. */
export class MapErrorBoundary extends Component<PropsWithChildren<{ onError: () => void }>> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
