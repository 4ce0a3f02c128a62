import * as z from "zod";
import { OCR_LANGUAGE_CHOICES } from "../../text/ocrLanguages";
import { defineTool } from "../ToolDefinition";
import { findPageSelectionIssues } from "../validateOptions";

const ocrOptionsSchema = z.object({
  language: z.enum(OCR_LANGUAGE_CHOICES).default("auto"),
  pageRanges: z.string().default(""),
});

export type OcrOptions = z.infer<typeof ocrOptionsSchema>;

export const ocrReportSchema = z.object({
  wordCount: z.number(),
  recognizedPageCount: z.number(),
  /** Pages that already had text or were blank. */
  skippedPageCount: z.number(),
  doubtfulPageIndexes: z.array(z.number()),
});

export type OcrReport = z.infer<typeof ocrReportSchema>;

export const ocrTool = defineTool<OcrOptions>({
  id: "ocr",
  workerName: "ocr",
  optionsSchema: ocrOptionsSchema,
  fields: [
    { name: "language", kind: "chips", values: OCR_LANGUAGE_CHOICES },
    { name: "pageRanges", kind: "pageRanges" },
  ],
  findIssues: findPageSelectionIssues,
});

export const readingTools = [
  defineTool({ id: "view", workerName: null, optionsSchema: z.object({}) }),
  defineTool({ id: "listen", workerName: null, optionsSchema: z.object({}) }),
  ocrTool,
];
