import type { Rect, Size } from "../geometry/types";
import type { Caption } from "../images/captions";
import type { OptionValues } from "../model/job";
import { IMAGES_WORKER } from "../tools/images/imageToolDefaults";
import type { ImageWatermarkOptions } from "../tools/images/markTools";
import type { ResizeImageOptions } from "../tools/images/scalingTools";
import type { ToolId } from "../tools/toolIds";
import type { PreviewImage } from "./documentQueries";
import type { TextPreview } from "./editorQueries";
import type { ImagePreview } from "./imageQueries";
import { defineQuery } from "./QueryDefinition";

export interface OriginalPreview extends ImagePreview {
  isAnimated: boolean;
  hasTransparency: boolean;
}

export interface ImageMetadata {
  location: { latitude: number; longitude: number } | null;
  device: string | null;
  /** ISO 8601. */
  date: string | null;
  author: string | null;
  /** Whether the file has any metadata, such as camera settings or a thumbnail. */
  hasMetadata: boolean;
}

/** `draft` is fast enough to follow a slider. */
type PreviewResolution = "thumbnail" | "draft" | "screen";

export interface CaptionLayout extends TextPreview {
  fontSize: number;
}

/** Decodes the screen-sized copy of a picture that every other preview starts from. */
export const previewOriginalQuery = defineQuery<null, OriginalPreview>(
  "previewOriginal",
  IMAGES_WORKER,
);

/** Applies a tool's edit to that copy. */
export const previewEditQuery = defineQuery<
  { toolId: ToolId; options: OptionValues; resolution?: PreviewResolution },
  PreviewImage
>("previewEdit", IMAGES_WORKER);

/** Gives that copy the proportions of the resized picture, and no more pixels than it has. */
export const previewResizeQuery = defineQuery<ResizeImageOptions, PreviewImage>(
  "previewResize",
  IMAGES_WORKER,
);

export const previewQualityQuery = defineQuery<
  { quality: number },
  PreviewImage
>("previewQuality", IMAGES_WORKER);

/** Finds the quality and resolution for a file size. It decodes the whole picture, so it cannot follow a slider. */
export const previewTargetSizeQuery = defineQuery<
  { targetBytes: number },
  PreviewImage & { outputSize: Size; estimatedBytes: number }
>("previewTargetSize", IMAGES_WORKER);

/** Enlarges the most detailed part of a picture. */
export const previewUpscaleQuery = defineQuery<
  { factor: number },
  PreviewImage
>("previewUpscale", IMAGES_WORKER);

/** Returns the approximate byte count of a picture compressed at `quality`. */
export const estimateCompressedSizeQuery = defineQuery<
  { quality: number },
  number
>("estimateCompressedSize", IMAGES_WORKER);

export const layoutCaptionsQuery = defineQuery<Caption[], CaptionLayout[]>(
  "layoutCaptions",
  IMAGES_WORKER,
);

/** Returns the box of a single watermark before its rotation, in the points of `getSizeInPoints`. */
export const measureWatermarkQuery = defineQuery<
  ImageWatermarkOptions,
  { rect: Rect; widthAtFullSize: number }
>("measureWatermark", IMAGES_WORKER);

export const readImageMetadataQuery = defineQuery<null, ImageMetadata>(
  "readImageMetadata",
  IMAGES_WORKER,
);
