import * as z from "zod";
import { colorSchema } from "../../color/colorSchema";
import { TEXT_FONT_FAMILIES } from "../../text/textStyle";
import type { OptionField } from "../OptionField";
import type { OptionIssue } from "../ToolDefinition";
import type { ErrorCode } from "../../errors/errorCodes";

export const LAYOUT_WORKER = "layout";

export const MAX_STAMP_TEXT_LENGTH = 300;

export const STAMP_COLORS = [
  "#000000",
  "#64748b",
  "#dc2626",
  "#2563eb",
  "#15803d",
  "#ffffff",
];

const FONT_SIZE_RANGE = { min: 6, max: 72 };
const MARGIN_RANGE = { min: 0, max: 100 };

export const pageRangesSchema = z.string().default("");

export const stampTextSchema = z
  .string()
  .max(MAX_STAMP_TEXT_LENGTH, { error: "STAMP_TEXT_TOO_LONG" });

export const stampSchema = z.object({
  pageRanges: pageRangesSchema,
  /** Needed only for a file whose signature forbids even an appended annotation. */
  allowSignatureInvalidation: z.boolean().default(false),
});

export type StampOptions = z.infer<typeof stampSchema>;

/** The options of text in a page's margins. */
export const marginTextSchema = stampSchema.extend({
  fontFamily: z.enum(TEXT_FONT_FAMILIES).default("sans"),
  fontSize: z
    .number()
    .min(FONT_SIZE_RANGE.min)
    .max(FONT_SIZE_RANGE.max)
    .default(11),
  color: colorSchema.default("#000000"),
  margin: z.number().min(MARGIN_RANGE.min).max(MARGIN_RANGE.max).default(24),
});

export type MarginTextOptions = z.infer<typeof marginTextSchema>;

export const MARGIN_TEXT_FIELDS: OptionField<MarginTextOptions>[] = [
  { name: "pageRanges", kind: "pageRanges" },
  { name: "fontFamily", kind: "segments", values: TEXT_FONT_FAMILIES },
  {
    name: "fontSize",
    kind: "slider",
    ...FONT_SIZE_RANGE,
    step: 1,
    unit: "points",
  },
  { name: "margin", kind: "slider", ...MARGIN_RANGE, step: 2, unit: "points" },
  { name: "color", kind: "color", presets: STAMP_COLORS },
];

/** Returns an issue of `optionName` unless `isSatisfied`. */
export function requireOption(
  isSatisfied: boolean,
  optionName: string,
  code: ErrorCode,
): OptionIssue[] {
  return isSatisfied
    ? []
    : [
        {
          optionName,
          code,
          message: `option ${optionName} fails with ${code}`,
          details: {},
        },
      ];
}
