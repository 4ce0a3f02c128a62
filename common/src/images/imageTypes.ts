import { MIME_TYPES } from "../mimeTypes";

/** The picture types that every tool reads. Android has no TIFF decoder. */
export const IMAGE_MIME_TYPES: readonly string[] = [
  MIME_TYPES.jpg,
  MIME_TYPES.png,
  MIME_TYPES.webp,
  MIME_TYPES.heic,
  MIME_TYPES.heif,
  MIME_TYPES.avif,
  MIME_TYPES.gif,
  MIME_TYPES.bmp,
];

export const MAX_IMAGE_MEGAPIXELS = 100;

export interface ImageEncoding {
  format: "jpg" | "png" | "webp";
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}
