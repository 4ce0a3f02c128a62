import * as z from "zod";
import { PAGE_ORIENTATIONS } from "../../geometry/paperSizes";
import { MIME_TYPES } from "../../mimeTypes";
import { TEXT_FONT_FAMILIES } from "../../text/textStyle";
import { defineTool } from "../ToolDefinition";
import {
  ORIENTATION_FIELD,
  orientationSchema,
  PAGE_SIZE_CHOICES,
  PAGE_SIZE_FIELD,
  PAPER_FIELD,
  paperSchema,
} from "./pageOptions";

const workerName = "printToPdf";
const TSV_MIME_TYPE = "text/tab-separated-values";
const XHTML_MIME_TYPE = "application/xhtml+xml";
const TEXT_SIZES = ["small", "medium", "large"] as const;

const pageSchema = z.object({
  pageSize: paperSchema,
  orientation: z.enum(PAGE_ORIENTATIONS).default("portrait"),
});
const proseSchema = pageSchema.extend({
  textSize: z.enum(TEXT_SIZES).default("medium"),
});
const textSchema = proseSchema.extend({
  // Only a fixed pitch keeps the columns and indentation of plain text.
  fontFamily: z.enum(TEXT_FONT_FAMILIES).default("mono"),
});
const tableSchema = z.object({
  pageSize: paperSchema,
  orientation: orientationSchema,
});
const svgSchema = z.object({
  pageSize: z.enum(PAGE_SIZE_CHOICES).default("fit"),
});

export type PageOptions = z.infer<typeof pageSchema>;
export type ProseOptions = z.infer<typeof proseSchema>;
export type TextOptions = z.infer<typeof textSchema>;
export type TableOptions = z.infer<typeof tableSchema>;
export type SvgOptions = z.infer<typeof svgSchema>;

const PAGE_FIELDS = [
  PAPER_FIELD,
  { ...ORIENTATION_FIELD, values: PAGE_ORIENTATIONS },
];
const PROSE_FIELDS = [
  { name: "textSize", kind: "segments", values: TEXT_SIZES } as const,
  ...PAGE_FIELDS,
];

export const textToPdfTool = defineTool({
  id: "text-to-pdf",
  workerName,
  inputTypes: [
    MIME_TYPES.txt,
    MIME_TYPES.md,
    MIME_TYPES.csv,
    MIME_TYPES.json,
    MIME_TYPES.xml,
  ],
  optionsSchema: textSchema,
  fields: [
    { name: "fontFamily", kind: "segments", values: TEXT_FONT_FAMILIES },
    ...PROSE_FIELDS,
  ],
});

export const markdownToPdfTool = defineTool({
  id: "markdown-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.md, MIME_TYPES.txt],
  optionsSchema: proseSchema,
  fields: PROSE_FIELDS,
});

export const jsonToPdfTool = defineTool({
  id: "json-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.json, MIME_TYPES.txt],
  optionsSchema: proseSchema,
  fields: PROSE_FIELDS,
});

export const htmlToPdfTool = defineTool({
  id: "html-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.html, XHTML_MIME_TYPE],
  optionsSchema: pageSchema,
  fields: PAGE_FIELDS,
});

export const csvToPdfTool = defineTool({
  id: "csv-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.csv, TSV_MIME_TYPE, MIME_TYPES.txt],
  optionsSchema: tableSchema,
  fields: [PAPER_FIELD, ORIENTATION_FIELD],
});

export const svgToPdfTool = defineTool({
  id: "svg-to-pdf",
  workerName,
  inputTypes: [MIME_TYPES.svg],
  optionsSchema: svgSchema,
  fields: [PAGE_SIZE_FIELD],
});
