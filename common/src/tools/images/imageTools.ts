import * as z from "zod";
import type { ImageEncoding } from "../../images/imageTypes";
import { MIME_TYPES } from "../../mimeTypes";
import { OCR_LANGUAGE_CHOICES } from "../../text/ocrLanguages";
import { defineTool, type ToolDefinition } from "../ToolDefinition";
import { adjustImageTool, imageFiltersTool } from "./colorTools";
import { compressImageTool } from "./compressImageTool";
import { circleCropTool, cropImageTool, rotateImageTool } from "./framingTools";
import { BATCH_IMAGE_TOOL, IMAGE_TOOL } from "./imageToolDefaults";
import { textOnImageTool, watermarkImageTool } from "./markTools";
import { resizeImageTool, upscaleImageTool } from "./scalingTools";

function defineConversionTool(format: ImageEncoding["format"]): ToolDefinition {
  return defineTool({
    ...BATCH_IMAGE_TOOL,
    id: `image-to-${format}`,
    outputType: MIME_TYPES[format],
    optionsSchema: z.object({}),
  });
}

export const imageToJpgTool = defineConversionTool("jpg");
export const imageToPngTool = defineConversionTool("png");
export const imageToWebpTool = defineConversionTool("webp");

export const removeImageMetadataTool = defineTool({
  ...BATCH_IMAGE_TOOL,
  id: "remove-image-metadata",
  optionsSchema: z.object({}),
});

export const imageTextReportSchema = z.object({ isDoubtful: z.boolean() });

export type ImageTextReport = z.infer<typeof imageTextReportSchema>;

export const imageToTextTool = defineTool({
  ...IMAGE_TOOL,
  id: "image-to-text",
  outputType: MIME_TYPES.txt,
  optionsSchema: z.object({
    language: z.enum(OCR_LANGUAGE_CHOICES).default("auto"),
  }),
  fields: [{ name: "language", kind: "chips", values: OCR_LANGUAGE_CHOICES }],
});

export const imageTools: ToolDefinition[] = [
  compressImageTool,
  resizeImageTool,
  cropImageTool,
  circleCropTool,
  rotateImageTool,
  upscaleImageTool,
  imageFiltersTool,
  adjustImageTool,
  textOnImageTool,
  watermarkImageTool,
  imageToJpgTool,
  imageToPngTool,
  imageToWebpTool,
  removeImageMetadataTool,
  imageToTextTool,
];
