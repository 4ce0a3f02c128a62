import * as z from "zod";
import { MIME_TYPES } from "../../mimeTypes";
import { defineTool, type ToolDefinition } from "../ToolDefinition";
import { findPageSelectionIssues } from "../validateOptions";
import {
  documentTools,
  FROM_PDF_WORKER,
  pageOptionsSchema,
  type PageOptions,
} from "./documentTools";

const DPI_CHOICES = [72, 150, 300] as const;

const pageImageOptionsSchema = pageOptionsSchema.extend({
  dpi: z.literal(DPI_CHOICES).default(150),
});
const base64OptionsSchema = z.object({ isDataUrl: z.boolean().default(false) });

export type PageImageFormat = "jpg" | "png" | "webp";
export type PageImageOptions = z.infer<typeof pageImageOptionsSchema>;
export type Base64Options = z.infer<typeof base64OptionsSchema>;

function definePageImageTool(
  format: PageImageFormat,
): ToolDefinition<PageImageOptions> {
  return defineTool<PageImageOptions>({
    id: `pdf-to-${format}`,
    workerName: FROM_PDF_WORKER,
    outputType: MIME_TYPES[format],
    optionsSchema: pageImageOptionsSchema,
    fields: [
      { name: "dpi", kind: "radio", values: DPI_CHOICES },
      { name: "pageRanges", kind: "pageRanges" },
    ],
    findIssues: findPageSelectionIssues,
  });
}

export const pdfToJpgTool = definePageImageTool("jpg");
export const pdfToPngTool = definePageImageTool("png");
export const pdfToWebpTool = definePageImageTool("webp");

export const extractImagesTool = defineTool<PageOptions>({
  id: "extract-images",
  workerName: "imageExtractor",
  outputType: MIME_TYPES.png,
  optionsSchema: pageOptionsSchema,
  fields: [{ name: "pageRanges", kind: "pageRanges" }],
  findIssues: findPageSelectionIssues,
});

export const pdfToBase64Tool = defineTool<Base64Options>({
  id: "pdf-to-base64",
  workerName: FROM_PDF_WORKER,
  outputType: MIME_TYPES.txt,
  optionsSchema: base64OptionsSchema,
  fields: [{ name: "isDataUrl", kind: "switch" }],
});

export const fromPdfTools = [
  ...documentTools,
  pdfToJpgTool,
  pdfToPngTool,
  pdfToWebpTool,
  extractImagesTool,
  pdfToBase64Tool,
];
