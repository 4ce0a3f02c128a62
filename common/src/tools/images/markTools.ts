import * as z from "zod";
import { captionSchema, markCenterSchema } from "../../images/captions";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { requireOption } from "../layout/layoutOptions";
import {
  findWatermarkIssues,
  watermarkSchema,
  WATERMARK_FIELDS,
} from "../layout/stampTools";
import { defineTool } from "../ToolDefinition";
import { IMAGE_TOOL } from "./imageToolDefaults";

export const textOnImageTool = defineTool({
  ...IMAGE_TOOL,
  id: "text-on-image",
  optionsSchema: z.object({
    captions: z.array(captionSchema).prefault([{ text: "Your text" }]),
  }),
  findIssues: ({ captions }) =>
    requireOption(
      captions.some(({ text }) => text.trim()),
      "captions",
      "IMAGE_TEXT_EMPTY",
    ),
});

const { shape } = watermarkSchema;

const imageWatermarkSchema = watermarkSchema
  .omit({ pageRanges: true, allowSignatureInvalidation: true })
  .extend({
    text: shape.text.default("© Copyright"),
    position: shape.position.default("bottomRight"),
    /** Replaces `position` for a single mark. */
    center: markCenterSchema.nullable().default(null),
    opacity: shape.opacity.default(0.6),
    angle: shape.angle.default(0),
    size: shape.size.default(0.4),
    color: shape.color.default("#ffffff"),
  });

export type ImageWatermarkOptions = z.infer<typeof imageWatermarkSchema>;

export const watermarkImageTool = defineTool<ImageWatermarkOptions>({
  ...IMAGE_TOOL,
  id: "watermark-image",
  attachmentTypes: IMAGE_MIME_TYPES,
  optionsSchema: imageWatermarkSchema,
  fields: WATERMARK_FIELDS,
  findIssues: (options) => findWatermarkIssues(options, "IMAGE_TEXT_EMPTY"),
});
