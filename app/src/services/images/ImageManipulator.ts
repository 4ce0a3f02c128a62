import type { ImageEncoding } from "@sheaf/common/images/imageTypes";

/** The system's image codecs, for what the web view lacks: HEIC in and WEBP out. */
export interface ImageManipulator {
  /** Writes the picture upright, at full size and without its metadata. */
  convertImage(
    sourceUri: string,
    targetUri: string,
    encoding: ImageEncoding,
  ): Promise<void>;
}
