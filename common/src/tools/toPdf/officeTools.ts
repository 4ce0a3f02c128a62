import * as z from "zod";
import { MIME_TYPES } from "../../mimeTypes";
import { defineTool } from "../ToolDefinition";
import {
  ORIENTATION_FIELD,
  orientationSchema,
  PAPER_CHOICES,
  PAPER_FIELD,
} from "./pageOptions";

const workerName = "officeToPdf";
const SCALING_CHOICES = ["fitWidth", "actualSize"] as const;
/** `auto` takes each sheet's own paper size. */
const SHEET_PAPER_CHOICES = ["auto", ...PAPER_CHOICES] as const;

const excelSchema = z.object({
  scaling: z.enum(SCALING_CHOICES).default("fitWidth"),
  pageSize: z.enum(SHEET_PAPER_CHOICES).default("auto"),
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
    { ...PAPER_FIELD, values: SHEET_PAPER_CHOICES },
    ORIENTATION_FIELD,
  ],
});
