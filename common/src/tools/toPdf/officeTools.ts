import * as z from "zod";
import { MIME_TYPES } from "../../mimeTypes";
import { defineTool } from "../ToolDefinition";
import {
  ORIENTATION_FIELD,
  orientationSchema,
  PAPER_FIELD,
  paperSchema,
} from "./pageOptions";

const workerName = "officeToPdf";
const SCALING_CHOICES = ["fitWidth", "actualSize"] as const;

const excelSchema = z.object({
  scaling: z.enum(SCALING_CHOICES).default("fitWidth"),
  pageSize: paperSchema,
  orientation: orientationSchema,
});

export type ExcelOptions = z.infer<typeof excelSchema>;

export const wordToPdfTool = defineTool({
  id: "word-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.docx],
  optionsSchema: z.object({}),
});

export const excelToPdfTool = defineTool({
  id: "excel-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.xlsx],
  optionsSchema: excelSchema,
  fields: [
    { name: "scaling", kind: "radio", values: SCALING_CHOICES },
    PAPER_FIELD,
    ORIENTATION_FIELD,
  ],
});
