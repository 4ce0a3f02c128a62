import type { Point } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import {
  isConvexQuadrilateral,
  type Quadrilateral,
} from "@sheaf/common/toPdf/ScanPage";
import { extractDocument, scanDocument, type DetectionOptions } from "scanic";
import type { Raster } from "../../messaging/Raster";
import { withCanvas } from "../canvasImages";
import { estimatePaperRatio } from "../scanning/estimatePaperRatio";
import { measureEdgeSupport } from "../scanning/measureEdgeSupport";

/** A smaller outline is more likely a table or a picture on a page that fills the photo. */
const MIN_PAPER_COVERAGE = 0.15;
/** In pixels. scanic reduces a thinner picture to no width. */
const MIN_PHOTO_SIDE = 16;
/** A table's frame scores under 0.4, because it has paper on both sides. */
const MIN_EDGE_SUPPORT = 0.7;
/** A share of the diagonal. The detector's outline lies just outside the paper. */
const CORNER_INSET = 0.016;
/** From strong edges only to scanic's adaptive thresholds. */
const DETECTION_PASSES: DetectionOptions[] = [
  { lowThreshold: 75, highThreshold: 200, maxProcessingDimension: 500 },
  { lowThreshold: 50, highThreshold: 150 },
  {},
];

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

function getQuadrilateralArea([
  first,
  second,
  third,
  fourth,
]: Quadrilateral): number {
  const diagonalCrossProduct =
    (third.x - first.x) * (fourth.y - second.y) -
    (third.y - first.y) * (fourth.x - second.x);
  return diagonalCrossProduct / 2;
}

async function findOutline(
  photo: ImageData,
  options: DetectionOptions,
): Promise<Quadrilateral | null> {
  const result = await scanDocument(photo, options);
  if (!result.corners) return null;
  const { topLeft, topRight, bottomRight, bottomLeft } = result.corners;
  const corners = [topLeft, topRight, bottomRight, bottomLeft].map(
    ({ x, y }, index, points) => {
      const opposite = points.at(index - 2)!;
      return {
        x: clamp((x + (opposite.x - x) * CORNER_INSET) / photo.width, 0, 1),
        y: clamp((y + (opposite.y - y) * CORNER_INSET) / photo.height, 0, 1),
      };
    },
  ) as Quadrilateral;
  const isPlausible =
    isConvexQuadrilateral(corners) &&
    getQuadrilateralArea(corners) >= MIN_PAPER_COVERAGE;
  return isPlausible ? corners : null;
}

/** scanic's confidence rates only an outline's shape, so each candidate is checked against the pixels. */
export async function detectCorners(
  raster: Raster,
): Promise<Quadrilateral | null> {
  if (Math.min(raster.width, raster.height) < MIN_PHOTO_SIDE) return null;
  const photo = toOpaqueImageData(raster);
  let bestCorners: Quadrilateral | null = null;
  let bestSupport = MIN_EDGE_SUPPORT;
  for (const options of DETECTION_PASSES) {
    const corners = await findOutline(photo, options);
    const support = corners ? measureEdgeSupport(photo, corners) : 0;
    if (support === 1) return corners;
    if (support > bestSupport) [bestCorners, bestSupport] = [corners, support];
  }
  return bestCorners;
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
  const pixelCorners = {
    topLeft: getCorner(0),
    topRight: getCorner(1),
    bottomRight: getCorner(2),
    bottomLeft: getCorner(3),
  };
  const { output, message } = await extractDocument(
    toOpaqueImageData(photo),
    pixelCorners,
    { output: "canvas" },
  );
  if (!(output instanceof HTMLCanvasElement)) throw new Error(message);

  // scanic takes the page's proportions from its foreshortened sides.
  const ratio = estimatePaperRatio(pixelCorners, photo);
  const width = Math.round(Math.sqrt(output.width * output.height * ratio));
  const height = Math.round(width / ratio);
  return withCanvas({ width, height }, (context) => {
    context.drawImage(output, 0, 0, width, height);
    output.width = output.height = 0;
    const { buffer } = context.getImageData(0, 0, width, height).data;
    return { width, height, buffer };
  });
}
