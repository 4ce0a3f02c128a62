import * as z from "zod";
import { defineTool } from "../ToolDefinition";

export const COMPARE_WORKER = "compare";

export const compareReportSchema = z.object({ changeCount: z.int() });

export type CompareReport = z.infer<typeof compareReportSchema>;

/** The inputs are the original and the revised file. The output is a report, so neither is changed. */
export const compareTool = defineTool({
  id: "compare",
  workerName: COMPARE_WORKER,
  minInputs: 2,
  maxInputs: 2,
  optionsSchema: z.object({}),
  invalidatesSignature: () => false,
});
