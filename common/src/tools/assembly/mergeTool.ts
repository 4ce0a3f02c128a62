import * as z from "zod";
import { defineTool } from "../ToolDefinition";
import { ASSEMBLY_WORKER } from "./assemblyWorker";

/** What the user should know about an output that combines several PDFs. */
export const combineReportSchema = z.object({
  /** The input whose password opens the output. */
  passwordFileName: z.string().nullable(),
  /** The XFA-only forms, whose pages are placeholders. */
  dynamicFormNames: z.array(z.string()),
});

export type CombineReport = z.infer<typeof combineReportSchema>;

export const mergeTool = defineTool({
  id: "merge",
  workerName: ASSEMBLY_WORKER,
  minInputs: 2,
  maxInputs: 20,
  optionsSchema: z.object({}),
});
