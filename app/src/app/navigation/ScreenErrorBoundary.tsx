import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import { Component, type ReactNode } from "react";
import { ErrorView } from "../../common/components/ErrorView";
import { Header } from "../../common/components/Header";
import { Screen } from "../../common/components/Screen";

interface BoundaryState {
  error: ToolError | null;
}

/** Confines a render error to its screen. Uncaught, it would terminate a release build. */
export class ScreenErrorBoundary extends Component<
  { children: ReactNode },
  BoundaryState
> {
  override state: BoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { error: toToolError(error) };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen header={<Header />}>
        <ErrorView
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
