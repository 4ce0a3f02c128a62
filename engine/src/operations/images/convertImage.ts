import { readJpegColorInfo } from "../../images/jpeg";
import type { EncodedImage } from "../../images/loadImage";
import { UPRIGHT } from "../../images/orientation";
import type { ImageRequest } from "./bindImageTool";
import {
  assertFitsFormat,
  convertToWebp,
  decodeAtFullSize,
  encodeImageFile,
  type ImageFile,
  type OutputFormat,
} from "./imageFiles";

/** System decoders disagree on CMYK, and on the orientation tag of other formats. */
function isColorJpeg({ format, bytes }: EncodedImage): boolean {
  return format === "jpg" && readJpegColorInfo(bytes)?.componentCount === 3;
}

export async function convertImage(
  { input, image, context }: ImageRequest<unknown>,
  extension: OutputFormat,
): Promise<ImageFile> {
  if (image.format === extension && image.orientation === UPRIGHT)
    return { extension, bytes: image.bytes };
  if (extension !== "webp" || !isColorJpeg(image))
    return encodeImageFile(
      await decodeAtFullSize(image, context),
      extension,
      context,
    );
  // The system reads the input itself, so that no pixels cross the bridge.
  assertFitsFormat(image, extension);
  return { extension, bytes: await convertToWebp(input, context) };
}
