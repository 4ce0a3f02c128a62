import * as z from "zod";
import { defineTool } from "../ToolDefinition";

export const repairReportSchema = z.object({
  recoveredPageCount: z.number(),
  /** Recovered pages that have lost a font, a picture or part of their content. */
  incompletePageCount: z.number(),
  /** Pages that the file declares, but whose content is missing. */
  lostPageCount: z.number(),
});

export type RepairReport = z.infer<typeof repairReportSchema>;

export const repairTool = defineTool({
  id: "repair",
  workerName: "privacy",
  optionsSchema: z.object({}),
  acceptsCorruptPdf: true,
});
