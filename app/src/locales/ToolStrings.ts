import type { ToolId } from "@sheaf/common/tools/toolIds";

export interface FieldStrings {
  label: string;
  /** A line under the control. */
  hint?: string;
  placeholder?: string;
  /** By option value. */
  choices?: Record<string, string>;
  /** By option value: the second line of a radio row. */
  descriptions?: Record<string, string>;
}

export interface ToolStrings {
  /** On the tool's tile: "Merge". */
  shortName: string;
  /** Everywhere else: "Merge PDFs". */
  name: string;
  hint: string;
  /** Comma-separated words and intents that find the tool in search. */
  keywords: string;
  /** Replaces "Run". */
  runLabel?: string;
  /** On the Progress screen: "Merging files". */
  progressLabel?: string;
  /** Marks output names: "merged" gives `Report (merged).pdf`. */
  nameSuffix?: string;
  /** By option name. */
  fields?: Record<string, FieldStrings>;
}

export type ToolStringsById = Partial<Record<ToolId, ToolStrings>>;
