import type { Rect, Size } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import type { EncodedImage } from "../../images/loadImage";
import type { Raster } from "../../messaging/Raster";
import { withCanvas } from "../canvasImages";
import { withImagePainter } from "../withImagePainter";

const MAX_STRIP_HEIGHT = 8192;

interface DecodeParams {
  image: EncodedImage;
  region: Rect;
  size: Size;
}

/** Scales `region` to `size` in horizontal strips, so `size` may exceed the largest canvas. */
export function decodeRegion({
  image,
  region,
  size: { width, height },
}: DecodeParams): Promise<Raster> {
  const stripHeight = Math.min(
    height,
    MAX_STRIP_HEIGHT,
    Math.floor(MAX_CANVAS_PIXELS / width),
  );
  return withImagePainter(image, (paintImage) =>
    withCanvas({ width, height: stripHeight }, (context) => {
      function readStrip(top: number): ImageData["data"] {
        context.resetTransform();
        context.clearRect(0, 0, width, stripHeight);
        context.transform(width / region.w, 0, 0, height / region.h, 0, -top);
        context.translate(-region.x, -region.y);
        paintImage(context);
        const rowCount = Math.min(stripHeight, height - top);
        return context.getImageData(0, 0, width, rowCount).data;
      }

      if (stripHeight === height)
        return { width, height, buffer: readStrip(0).buffer };
      const pixels = new Uint8ClampedArray(width * height * 4);
      for (let top = 0; top < height; top += stripHeight)
        pixels.set(readStrip(top), top * width * 4);
      return { width, height, buffer: pixels.buffer };
    }),
  );
}

export function decodeBitmap(file: ArrayBuffer): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([file]));
}
