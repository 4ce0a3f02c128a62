import type { ToolViewProps } from "../../tools/ToolView";
import type { ScanPages } from "./useScanPages";

export type ScanPanel = "corners" | "order" | "options";

/** `file` is the photo of the current page. */
export interface ScanProps extends Omit<ToolViewProps, "params"> {
  pages: ScanPages;
}
