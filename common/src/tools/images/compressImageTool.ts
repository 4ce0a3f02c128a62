import * as z from "zod";
import { KILOBYTE } from "../../limits";
import { requireOption } from "../layout/layoutOptions";
import { defineTool } from "../ToolDefinition";
import { BATCH_IMAGE_TOOL } from "./imageToolDefaults";

const MODES = ["quality", "targetSize"] as const;
export const QUALITY_RANGE = { min: 0.1, max: 0.95 };
/** Every format holds a small picture in this size, so every target is reachable. */
export const MIN_TARGET_BYTES = 2 * KILOBYTE;

const optionsSchema = z.object({
  mode: z.enum(MODES).default("quality"),
  quality: z
    .number()
    .min(QUALITY_RANGE.min)
    .max(QUALITY_RANGE.max)
    .default(0.75),
  /** Per picture. */
  targetBytes: z
    .number()
    .or(z.nan())
    .default(200 * KILOBYTE),
});

export type CompressImageOptions = z.infer<typeof optionsSchema>;

export const compressImageTool = defineTool<CompressImageOptions>({
  ...BATCH_IMAGE_TOOL,
  id: "compress-image",
  optionsSchema,
  fields: [
    { name: "mode", kind: "segments", values: MODES },
    {
      name: "targetBytes",
      kind: "byteSize",
      isVisible: ({ mode }) => mode === "targetSize",
    },
  ],
  findIssues: ({ mode, targetBytes }) =>
    requireOption(
      mode === "quality" || targetBytes >= MIN_TARGET_BYTES,
      "targetBytes",
      "IMAGE_TARGET_TOO_SMALL",
    ),
});
