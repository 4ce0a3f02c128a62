import { UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import type { Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import {
  getCenteredBox,
  getCropRegion,
  type CropRatio,
} from "@sheaf/common/tools/images/framingTools";
import { ALPHA_CHANNEL } from "../../images/hasTransparency";
import type { Raster } from "../../messaging/Raster";
import type { ImageRequest } from "./bindImageTool";
import { decodeAtFullSize } from "./imageFiles";

/** Multiplies alpha by the fraction of each pixel that lies inside the circle, in place. */
function maskCircle(square: Raster): Raster {
  const samples = new Uint8ClampedArray(square.buffer);
  const pixels = new Uint32Array(square.buffer);
  const radius = square.width / 2;
  let index = 0;
  for (let y = 0.5 - radius; y < radius; y++) {
    for (let x = 0.5 - radius; x < radius; x++, index++) {
      const coverage = clamp(radius + 0.5 - Math.sqrt(x * x + y * y), 0, 1);
      // The colour is cleared too, or removing the alpha channel would reveal the corners.
      if (coverage === 0) pixels[index] = 0;
      else if (coverage < 1) samples[index * 4 + ALPHA_CHANNEL]! *= coverage;
    }
  }
  return square;
}

export function cropImage({
  image,
  options: { box, ratio },
  context,
}: ImageRequest<{ box: Rect | null; ratio: CropRatio }>): Promise<Raster> {
  return decodeAtFullSize(
    image,
    context,
    getCropRegion(box ?? getCenteredBox(ratio, image), image),
  );
}

export async function cropCircle({
  image,
  options: { box },
  context,
}: ImageRequest<{ box: Rect | null }>): Promise<Raster> {
  const { x, y, w, h } = getCropRegion(box ?? UNIT_SQUARE, image);
  const side = Math.min(w, h);
  const square = {
    x: x + Math.floor((w - side) / 2),
    y: y + Math.floor((h - side) / 2),
    w: side,
    h: side,
  };
  return maskCircle(await decodeAtFullSize(image, context, square));
}
