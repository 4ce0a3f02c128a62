import type { PrintLayout } from "@sheaf/common/bridge/protocol";

/** The system's HTML layout engine, which has fonts for every script. */
export interface Printer {
  /** `html` must be sanitized, and must repeat `layout` in an `@page` rule. */
  printToPdf(
    html: string,
    layout: PrintLayout,
    targetUri: string,
  ): Promise<void>;
}
