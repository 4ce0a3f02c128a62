import * as z from "zod";
import { colorSchema } from "../../color/colorSchema";
import type { ErrorCode } from "../../errors/errorCodes";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { EDGE_POSITIONS, STAMP_POSITIONS } from "../../layout/positions";
import { NUMERAL_STYLES, toToken } from "../../layout/templates";
import { TEXT_FONT_FAMILIES } from "../../text/textStyle";
import type { OptionField } from "../OptionField";
import { defineTool, type OptionIssue } from "../ToolDefinition";
import { findPageSelectionIssues } from "../validateOptions";
import {
  LAYOUT_WORKER,
  MARGIN_TEXT_FIELDS,
  marginTextSchema,
  requireOption,
  STAMP_COLORS,
  stampSchema,
  stampTextSchema,
} from "./layoutOptions";

const MAX_START_NUMBER = 9_999_999;
const ANGLE_RANGE = { min: -90, max: 90 };
export const WATERMARK_SIZE_RANGE = { min: 0.1, max: 1 };

/** A stamp is appended as a revision, so the signed bytes stay intact. */
const STAMP_TOOL = {
  workerName: LAYOUT_WORKER,
  invalidatesSignature: () => false,
};

const pageNumbersSchema = marginTextSchema.extend({
  position: z.enum(EDGE_POSITIONS).default("bottomCenter"),
  template: stampTextSchema
    .includes(toToken("page"), { error: "PAGE_TOKEN_MISSING" })
    .default(toToken("page")),
  numeralStyle: z.enum(NUMERAL_STYLES).default("decimal"),
  /** The number of the first page in `pageRanges`. */
  startNumber: z.int().min(0).max(MAX_START_NUMBER).default(1),
});

export type PageNumbersOptions = z.infer<typeof pageNumbersSchema>;

export const pageNumbersTool = defineTool<PageNumbersOptions>({
  ...STAMP_TOOL,
  id: "page-numbers",
  optionsSchema: pageNumbersSchema,
  fields: [
    { name: "numeralStyle", kind: "segments", values: NUMERAL_STYLES },
    { name: "startNumber", kind: "integer" },
    ...MARGIN_TEXT_FIELDS,
  ],
  findIssues: findPageSelectionIssues,
});

const headerFooterSchema = marginTextSchema.extend({
  topLeft: stampTextSchema.default("{file}"),
  topCenter: stampTextSchema.default(""),
  topRight: stampTextSchema.default("{date}"),
  bottomLeft: stampTextSchema.default(""),
  bottomCenter: stampTextSchema.default("{page} / {total}"),
  bottomRight: stampTextSchema.default(""),
});

export type HeaderFooterOptions = z.infer<typeof headerFooterSchema>;

export const headerFooterTool = defineTool<HeaderFooterOptions>({
  ...STAMP_TOOL,
  id: "header-footer",
  optionsSchema: headerFooterSchema,
  fields: MARGIN_TEXT_FIELDS,
  findIssues: (options, inputs) => [
    ...requireOption(
      EDGE_POSITIONS.some((position) => options[position].trim()),
      "topLeft",
      "STAMP_TEXT_EMPTY",
    ),
    ...findPageSelectionIssues(options, inputs),
  ],
});

export const watermarkSchema = stampSchema.extend({
  kind: z.enum(["text", "image"]).default("text"),
  text: stampTextSchema.default("CONFIDENTIAL"),
  /** The name of the Job's attachment. */
  imageName: z.string().default(""),
  arrangement: z.enum(["single", "tiled"]).default("single"),
  position: z.enum(STAMP_POSITIONS).default("center"),
  opacity: z.number().min(0).max(1).default(0.3),
  /** Degrees counterclockwise. */
  angle: z.number().min(ANGLE_RANGE.min).max(ANGLE_RANGE.max).default(45),
  /** A fraction of the largest size that fits the page. */
  size: z
    .number()
    .min(WATERMARK_SIZE_RANGE.min)
    .max(WATERMARK_SIZE_RANGE.max)
    .default(0.8),
  fontFamily: z.enum(TEXT_FONT_FAMILIES).default("sans"),
  color: colorSchema.default("#64748b"),
});

export type WatermarkOptions = z.infer<typeof watermarkSchema>;

type WatermarkContent = Pick<WatermarkOptions, "kind" | "text" | "imageName">;

const isTextWatermark = ({ kind }: WatermarkContent): boolean =>
  kind === "text";

export const WATERMARK_FIELDS: OptionField<WatermarkContent>[] = [
  { name: "kind", kind: "segments", values: ["text", "image"] },
  { name: "text", kind: "text", isVisible: isTextWatermark },
  { name: "arrangement", kind: "segments", values: ["single", "tiled"] },
  {
    name: "opacity",
    kind: "slider",
    min: 0.05,
    max: 1,
    step: 0.05,
    unit: "fraction",
  },
  {
    name: "size",
    kind: "slider",
    ...WATERMARK_SIZE_RANGE,
    step: 0.05,
    unit: "fraction",
  },
  { name: "angle", kind: "slider", ...ANGLE_RANGE, step: 5, unit: "degrees" },
  {
    name: "color",
    kind: "color",
    presets: STAMP_COLORS,
    isVisible: isTextWatermark,
  },
  {
    name: "fontFamily",
    kind: "segments",
    values: TEXT_FONT_FAMILIES,
    isVisible: isTextWatermark,
  },
];

export function findWatermarkIssues(
  { kind, text, imageName }: WatermarkContent,
  emptyTextCode: ErrorCode,
): OptionIssue[] {
  return kind === "text"
    ? requireOption(text.trim() !== "", "text", emptyTextCode)
    : requireOption(imageName !== "", "imageName", "STAMP_IMAGE_MISSING");
}

export const watermarkTool = defineTool<WatermarkOptions>({
  ...STAMP_TOOL,
  id: "watermark",
  attachmentTypes: IMAGE_MIME_TYPES,
  optionsSchema: watermarkSchema,
  fields: [...WATERMARK_FIELDS, { name: "pageRanges", kind: "pageRanges" }],
  findIssues: (options, inputs) => [
    ...findWatermarkIssues(options, "STAMP_TEXT_EMPTY"),
    ...findPageSelectionIssues(options, inputs),
  ],
});
