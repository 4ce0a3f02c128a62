import * as z from "zod";
import {
  MILLIMETRES_PER_INCH,
  POINTS_PER_INCH,
} from "../../geometry/lengthUnits";
import { ORIENTATION_CHOICES } from "../../geometry/paperSizes";
import type { Size } from "../../geometry/types";
import type { OptionValues } from "../../model/job";
import { defineTool, type OptionIssue } from "../ToolDefinition";
import type { ToolId } from "../toolIds";
import { findPageSelectionIssues } from "../validateOptions";
import { LAYOUT_WORKER, pageRangesSchema } from "./layoutOptions";

export const CROP_WORKER = "crop";

const SPACING_RANGE = { min: 0, max: 48 };
const MIN_CROP_FRACTION = 0.01;
const POINTS_PER_UNIT = {
  mm: POINTS_PER_INCH / MILLIMETRES_PER_INCH,
  in: POINTS_PER_INCH,
};
/** The upper bound is the 14,400 points that PDF readers support. */
const SIDE_RANGES = {
  mm: { minimum: 10, maximum: 5080 },
  in: { minimum: 0.4, maximum: 200 },
};
const PAPER_CHOICES = ["a4", "letter", "a3", "a5", "legal"] as const;
const PAGES_PER_SHEET = [2, 4, 6, 9, 16] as const;
const PAGE_ORDERS = ["rows", "columns", "rightToLeft"] as const;

const spacingSchema = z.number().min(SPACING_RANGE.min).max(SPACING_RANGE.max);
const SPACING_SLIDER = {
  kind: "slider",
  ...SPACING_RANGE,
  step: 2,
  unit: "points",
} as const;

const offsetSchema = z
  .number()
  .min(0)
  .max(1 - MIN_CROP_FRACTION);
const extentSchema = z.number().min(MIN_CROP_FRACTION).max(1);

const cropSchema = z.object({
  /** The area to keep, in fractions of the displayed page. Null trims each page's margins. */
  box: z
    .object({
      x: offsetSchema,
      y: offsetSchema,
      w: extentSchema,
      h: extentSchema,
    })
    .nullable()
    .default(null),
  /** The points left around the content when margins are trimmed. */
  padding: spacingSchema.default(12),
  pageRanges: pageRangesSchema,
});

export type CropOptions = z.infer<typeof cropSchema>;

export const cropTool = defineTool<CropOptions>({
  id: "crop",
  workerName: CROP_WORKER,
  optionsSchema: cropSchema,
  fields: [
    {
      name: "padding",
      ...SPACING_SLIDER,
      isVisible: ({ box }) => box === null,
    },
  ],
  findIssues: findPageSelectionIssues,
});

const resizeSchema = z.object({
  paperSize: z.enum([...PAPER_CHOICES, "custom"]).default("a4"),
  /** `auto` keeps each page's orientation. A custom size is used as given. */
  orientation: z.enum(ORIENTATION_CHOICES).default("auto"),
  unit: z.enum(["mm", "in"]).default("mm"),
  width: z.number().default(150),
  height: z.number().default(200),
  pageRanges: pageRangesSchema,
});

export type ResizeOptions = z.infer<typeof resizeSchema>;

const isCustomSize = ({ paperSize }: ResizeOptions): boolean =>
  paperSize === "custom";

export function getCustomSize({ width, height, unit }: ResizeOptions): Size {
  return {
    width: width * POINTS_PER_UNIT[unit],
    height: height * POINTS_PER_UNIT[unit],
  };
}

function findSideIssues(
  options: ResizeOptions,
  optionName: "width" | "height",
): OptionIssue[] {
  const value = options[optionName];
  const details = SIDE_RANGES[options.unit];
  if (
    !isCustomSize(options) ||
    (value >= details.minimum && value <= details.maximum)
  )
    return [];
  return [
    {
      optionName,
      code: value < details.minimum ? "VALUE_TOO_SMALL" : "VALUE_TOO_LARGE",
      message: `${optionName} ${value} ${options.unit} is out of range`,
      details,
    },
  ];
}

export const resizeTool = defineTool<ResizeOptions>({
  id: "resize",
  workerName: LAYOUT_WORKER,
  optionsSchema: resizeSchema,
  fields: [
    { name: "paperSize", kind: "chips", values: [...PAPER_CHOICES, "custom"] },
    {
      name: "orientation",
      kind: "segments",
      values: ORIENTATION_CHOICES,
      isVisible: (options) => !isCustomSize(options),
    },
    {
      name: "unit",
      kind: "segments",
      values: ["mm", "in"],
      isVisible: isCustomSize,
    },
    { name: "width", kind: "decimal", isVisible: isCustomSize },
    { name: "height", kind: "decimal", isVisible: isCustomSize },
    { name: "pageRanges", kind: "pageRanges" },
  ],
  findIssues: (options, inputs) => [
    ...findSideIssues(options, "width"),
    ...findSideIssues(options, "height"),
    ...findPageSelectionIssues(options, inputs),
  ],
});

const nUpSchema = z.object({
  pagesPerSheet: z.literal(PAGES_PER_SHEET).default(2),
  /** `original` is the size that most of the input's pages have. */
  paperSize: z.enum(["original", ...PAPER_CHOICES]).default("original"),
  /** `auto` takes the orientation in which the pages are largest. */
  orientation: z.enum(ORIENTATION_CHOICES).default("auto"),
  pageOrder: z.enum(PAGE_ORDERS).default("rows"),
  /** Around the sheet; half of it separates the pages. */
  margin: spacingSchema.default(18),
  hasBorders: z.boolean().default(false),
});

export type NUpOptions = z.infer<typeof nUpSchema>;

export const nUpTool = defineTool({
  id: "n-up",
  workerName: LAYOUT_WORKER,
  optionsSchema: nUpSchema,
  fields: [
    { name: "pagesPerSheet", kind: "segments", values: PAGES_PER_SHEET },
    { name: "hasBorders", kind: "switch" },
    { name: "margin", ...SPACING_SLIDER },
    {
      name: "paperSize",
      kind: "chips",
      values: ["original", ...PAPER_CHOICES],
    },
    { name: "orientation", kind: "segments", values: ORIENTATION_CHOICES },
    { name: "pageOrder", kind: "chips", values: PAGE_ORDERS },
  ],
});

/** Returns how many input pages make one output page of a layout tool. */
export function getPagesPerSheet(
  toolId: ToolId,
  options: OptionValues,
): number {
  return toolId === nUpTool.id
    ? nUpSchema.shape.pagesPerSheet.parse(options.pagesPerSheet)
    : 1;
}
