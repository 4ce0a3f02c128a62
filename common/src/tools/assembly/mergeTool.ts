import * as z from "zod";
import { defineTool } from "../ToolDefinition";
import { ASSEMBLY_WORKER } from "./assemblyWorker";

/** What the user should know about an output that combines several PDFs. */
export interface CombineReport {
  /** The input whose password opens the output. */
  passwordFileName: string | null;
  /** The XFA-only forms, whose pages are placeholders. */
  dynamicFormNames: string[];
}

export const mergeTool = defineTool({
  id: "merge",
  workerName: ASSEMBLY_WORKER,
  minInputs: 2,
  maxInputs: 20,
  optionsSchema: z.object({}),
});
