import type { Ref } from "react";

export interface EngineViewHandle {
  injectJavaScript(script: string): void;
}

/** The props of the hidden web view that hosts the engine. */
export interface EngineViewProps {
  pageUri: string;
  ref: Ref<EngineViewHandle>;
  onMessage(frame: string): void;
  onCrash(): void;
}
