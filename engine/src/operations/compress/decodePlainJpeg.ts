import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { imageMeta } from "image-meta";
import { decodeBitmap } from "../../images/decodeImage";
import { readJpegColorInfo, stripJpegMetadata } from "../../images/jpeg";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { getResolver, readFilters } from "../../pdf/objects/readObjects";
import type { TaskContext } from "../../worker/TaskContext";
import type { DrawnImage } from "./listImages";

const COMPONENT_COUNTS = new Map([
  ["DeviceGray", 1],
  ["DeviceRGB", 3],
]);

/** Whether the image's data, read as a JPEG file without its profile, fits a canvas and looks as it does in the PDF. */
function isPlainJpeg(
  pdf: ObjectModel,
  { original, kind, pixelSize }: DrawnImage,
): boolean {
  if (kind !== "color" || readFilters(pdf, original).join() !== "DCTDecode")
    return false;
  if (original.has("Decode") || original.has("DecodeParms")) return false;
  const colorSpace = original.getName("ColorSpace", getResolver(pdf));
  if (pixelSize.width * pixelSize.height > MAX_CANVAS_PIXELS) return false;
  try {
    const colorInfo = readJpegColorInfo(original.data);
    const { width, height } = imageMeta(original.data);
    return (
      colorInfo !== null &&
      colorInfo.componentCount ===
        COMPONENT_COUNTS.get(colorSpace?.value ?? "") &&
      width === pixelSize.width &&
      height === pixelSize.height
    );
  } catch {
    // The data is truncated.
    return false;
  }
}

/**
 * Decodes with the web view's codec, which is several times faster than
 * PDFium's. Returns null if the image needs PDFium.
 */
export async function decodePlainJpeg(
  pdf: ObjectModel,
  image: DrawnImage,
  context: TaskContext,
): Promise<ImageBitmap | null> {
  if (!isPlainJpeg(pdf, image)) return null;
  // PDF readers ignore a profile inside image data.
  const { buffer } = stripJpegMetadata(image.original.data, {
    keepsProfile: false,
  });
  // PDFium also decodes damaged data.
  return decodeBitmap(buffer, context).catch(() => null);
}
