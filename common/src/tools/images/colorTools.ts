import * as z from "zod";
import { defineTool } from "../ToolDefinition";
import { IMAGE_TOOL } from "./imageToolDefaults";

export const FILTER_NAMES = [
  "vivid",
  "bright",
  "warm",
  "cool",
  "dramatic",
  "faded",
  "vintage",
  "sepia",
  "mono",
  "noir",
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const MAX_ADJUSTMENT = 100;

export const imageFiltersTool = defineTool({
  ...IMAGE_TOOL,
  id: "image-filters",
  optionsSchema: z.object({
    filter: z.enum(FILTER_NAMES).default("vivid"),
    intensity: z.number().min(0).max(1).default(1),
  }),
});

const adjustmentSchema = z
  .number()
  .min(-MAX_ADJUSTMENT)
  .max(MAX_ADJUSTMENT)
  .default(0);

const adjustmentsSchema = z.object({
  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  saturation: adjustmentSchema,
  warmth: adjustmentSchema,
  sharpness: adjustmentSchema,
});

export type Adjustments = z.infer<typeof adjustmentsSchema>;

export const NEUTRAL_ADJUSTMENTS = adjustmentsSchema.parse({});

export const adjustImageTool = defineTool<Adjustments>({
  ...IMAGE_TOOL,
  id: "adjust-image",
  optionsSchema: adjustmentsSchema,
});
