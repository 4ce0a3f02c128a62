import { toToolError } from "@sheaf/common/errors/ToolError";
import type { EncodedImage } from "../images/loadImage";
import { getCanvasUprightMatrix } from "../images/orientation";

/** Draws the upright picture from the origin, one unit per pixel, under the current transform. */
type ImagePainter = (context: CanvasRenderingContext2D) => void;

/** Decodes `image` for the duration of `action`. */
export async function withImagePainter<Result>(
  image: EncodedImage,
  action: (paintImage: ImagePainter) => Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(new Blob([image.bytes])).catch(
    (error: unknown) => {
      throw toToolError(error, "IMAGE_UNREADABLE");
    },
  );
  try {
    return await action((context) => {
      context.save();
      context.imageSmoothingQuality = "high";
      context.scale(image.width, image.height);
      context.transform(...getCanvasUprightMatrix(image.orientation));
      context.drawImage(bitmap, 0, 0, 1, 1);
      context.restore();
    });
  } finally {
    bitmap.close();
  }
}
