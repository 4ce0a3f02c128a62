import { clamp } from "@sheaf/common/clamp";
import type { Point } from "@sheaf/common/geometry/types";
import {
  isConvexQuadrilateral,
  type Quadrilateral,
} from "@sheaf/common/toPdf/ScanPage";
import { extractDocument, scanDocument } from "scanic";
import type { Raster } from "../../messaging/Raster";

/** A smaller outline is more likely a table or a picture on a page that fills the photo. */
const MIN_PAPER_COVERAGE = 0.15;
const MIN_CONFIDENCE = 0.5;

interface StraightenParams {
  photo: Raster;
  corners: Quadrilateral;
  quarterTurns: number;
}

/** scanic ignores alpha, so transparent pixels would turn black. */
function toOpaqueImageData({ buffer, width }: Raster): ImageData {
  const pixels = new Uint8ClampedArray(buffer);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const transparency = 1 - pixels[offset + 3]! / 255;
    if (transparency === 0) continue;
    for (let index = offset; index < offset + 3; index++)
      pixels[index] = pixels[index]! + (255 - pixels[index]!) * transparency;
    pixels[offset + 3] = 255;
  }
  return new ImageData(pixels, width);
}

function getArea([first, second, third, fourth]: Quadrilateral): number {
  const diagonalCrossProduct =
    (third.x - first.x) * (fourth.y - second.y) -
    (third.y - first.y) * (fourth.x - second.x);
  return diagonalCrossProduct / 2;
}

export async function detectCorners(
  photo: Raster,
): Promise<Quadrilateral | null> {
  const result = await scanDocument(toOpaqueImageData(photo));
  if (!result.corners || (result.confidence ?? 0) < MIN_CONFIDENCE) return null;
  const { topLeft, topRight, bottomRight, bottomLeft } = result.corners;
  const corners = [topLeft, topRight, bottomRight, bottomLeft].map(
    ({ x, y }) => ({
      x: clamp(x / photo.width, 0, 1),
      y: clamp(y / photo.height, 0, 1),
    }),
  ) as Quadrilateral;
  const isPaper =
    isConvexQuadrilateral(corners) && getArea(corners) >= MIN_PAPER_COVERAGE;
  return isPaper ? corners : null;
}

export async function straightenPage({
  photo,
  corners,
  quarterTurns,
}: StraightenParams): Promise<Raster> {
  // Each clockwise turn makes the previous corner the top left.
  const getCorner = (index: number): Point => {
    const { x, y } = corners.at(index - quarterTurns)!;
    return { x: x * photo.width, y: y * photo.height };
  };
  const { output, message } = await extractDocument(
    toOpaqueImageData(photo),
    {
      topLeft: getCorner(0),
      topRight: getCorner(1),
      bottomRight: getCorner(2),
      bottomLeft: getCorner(3),
    },
    { output: "imagedata" },
  );
  if (!(output instanceof ImageData)) throw new Error(message);
  const { width, height, data } = output;
  return { width, height, buffer: data.buffer };
}
