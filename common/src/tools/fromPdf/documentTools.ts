import * as z from "zod";
import { MIME_TYPES, type FileExtension } from "../../mimeTypes";
import { defineTool, type ToolDefinition } from "../ToolDefinition";
import type { ToolId } from "../toolIds";
import { findPageSelectionIssues } from "../validateOptions";

export const FROM_PDF_WORKER = "fromPdf";
/** The Office writers are large, so they have a bundle of their own. */
const OFFICE_WORKER = "pdfToOffice";
const OFFICE_EXTENSIONS: readonly FileExtension[] = ["docx", "xlsx", "pptx"];

export const pageOptionsSchema = z.object({
  pageRanges: z.string().default(""),
});
const textOptionsSchema = pageOptionsSchema.extend({
  includesRunningText: z.boolean().default(true),
});
const markupOptionsSchema = textOptionsSchema.extend({
  includesPictures: z.boolean().default(true),
});
const excelOptionsSchema = pageOptionsSchema.extend({
  separatesTables: z.boolean().default(true),
});
const csvOptionsSchema = pageOptionsSchema.extend({
  separatesTables: z.boolean().default(false),
});

export type PageOptions = z.infer<typeof pageOptionsSchema>;
export type TextOptions = z.infer<typeof textOptionsSchema> & {
  includesPictures?: boolean;
};
export type TableOptions = z.infer<typeof excelOptionsSchema>;

/** Every option besides `pageRanges` is a switch. */
function defineConverter<Options extends PageOptions>(
  id: ToolId,
  extension: FileExtension,
  optionsSchema: z.ZodType<Options> & { shape: object },
): ToolDefinition<Options> {
  return defineTool<Options>({
    id,
    workerName: OFFICE_EXTENSIONS.includes(extension)
      ? OFFICE_WORKER
      : FROM_PDF_WORKER,
    outputType: MIME_TYPES[extension],
    optionsSchema,
    fields: Object.keys(optionsSchema.shape).map((name) => ({
      name,
      kind: name === "pageRanges" ? name : "switch",
    })),
    findIssues: findPageSelectionIssues,
  });
}

export const pdfToWordTool = defineConverter(
  "pdf-to-word",
  "docx",
  pageOptionsSchema,
);
export const pdfToPowerPointTool = defineConverter(
  "pdf-to-powerpoint",
  "pptx",
  pageOptionsSchema,
);
export const pdfToExcelTool = defineConverter(
  "pdf-to-excel",
  "xlsx",
  excelOptionsSchema,
);
export const pdfToCsvTool = defineConverter(
  "pdf-to-csv",
  "csv",
  csvOptionsSchema,
);
export const pdfToTextTool = defineConverter(
  "pdf-to-text",
  "txt",
  textOptionsSchema,
);
export const extractTextTool = defineConverter(
  "extract-text",
  "txt",
  textOptionsSchema,
);
export const pdfToHtmlTool = defineConverter(
  "pdf-to-html",
  "html",
  markupOptionsSchema,
);
export const pdfToMarkdownTool = defineConverter(
  "pdf-to-markdown",
  "md",
  markupOptionsSchema,
);
export const pdfToJsonTool = defineConverter(
  "pdf-to-json",
  "json",
  textOptionsSchema,
);
export const pdfToXmlTool = defineConverter(
  "pdf-to-xml",
  "xml",
  textOptionsSchema,
);

export const documentTools = [
  pdfToWordTool,
  pdfToPowerPointTool,
  pdfToExcelTool,
  pdfToCsvTool,
  pdfToTextTool,
  extractTextTool,
  pdfToHtmlTool,
  pdfToMarkdownTool,
  pdfToJsonTool,
  pdfToXmlTool,
];
