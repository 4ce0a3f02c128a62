import type { Size } from "../geometry/types";
import type { PreviewImage } from "./documentQueries";
import { defineQuery } from "./QueryDefinition";

export interface ImagePreview extends PreviewImage {
  /** The upright size of the picture itself, in pixels. */
  sourceSize: Size;
}

/** Renders a picture file upright, with no side longer than `maxSidePixels`. */
export const renderImageQuery = defineQuery<
  { maxSidePixels: number },
  ImagePreview
>("renderImage");
