import * as z from "zod";
import { defineQuery } from "../../queries/QueryDefinition";
import { defineTool } from "../ToolDefinition";

export const HIDDEN_DATA_KINDS = [
  "metadata",
  "attachments",
  "scripts",
  "comments",
  "revisions",
] as const;

const kindSchema = z.enum(HIDDEN_DATA_KINDS);

export type HiddenDataKind = z.infer<typeof kindSchema>;

export interface HiddenDataFinding {
  kind: HiddenDataKind;
  count: number;
  /** A few names or values, for the user to recognize. They are never stored. */
  samples: string[];
}

const optionsSchema = z.object({
  /** Earlier revisions cannot be kept, since the file is rewritten. */
  keptKinds: z.array(kindSchema.exclude(["revisions"])).default([]),
});

export type HiddenDataOptions = z.infer<typeof optionsSchema>;

export const hiddenDataReportSchema = z.object({
  removed: z.array(z.object({ kind: kindSchema, count: z.number() })),
});

export type HiddenDataReport = z.infer<typeof hiddenDataReportSchema>;

export const hiddenDataTool = defineTool<HiddenDataOptions>({
  id: "remove-hidden-data",
  workerName: "privacy",
  optionsSchema,
});

/** Returns the kinds of hidden data that a file has. */
export const findHiddenDataQuery = defineQuery<null, HiddenDataFinding[]>(
  "findHiddenData",
);
