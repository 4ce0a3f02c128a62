import { getPolylinePath } from "@sheaf/common/editor/paths";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { createOutline } from "@sheaf/common/signatures/createOutline";
import type { SignatureOutline } from "@sheaf/common/signatures/signaturePayload";
import { contours } from "d3-contour";
import simplify from "simplify-js";
import type { Raster } from "../messaging/Raster";
import { measureInk, type InkMap } from "./measureInk";
import {
  selectSignatureRegions,
  type InkRegion,
} from "./selectSignatureRegions";

/** Paper texture and sensor noise stay under this density. */
const NOISE_DENSITY = 0.14;
const MIN_INK_PIXEL_COUNT = 60;
/** The quantile of inked pixels that stands for the middle of a stroke. */
const STROKE_QUANTILE = 0.95;
/** A stroke's edge, as a fraction of its middle. The rules of notebook paper are fainter. */
const EDGE_RATIO = 0.42;
/** Handwriting crosses a row of pixels far less often than a photo's texture or a printed page. */
const MAX_EDGES_PER_ROW = 60;
const SIMPLIFY_TOLERANCE_PIXELS = 0.2;
/** Ten times an elaborate signature. Five must fit in the 2 MB that Android allows a stored value. */
const MAX_PATH_LENGTH = 200_000;

/** Returns the density at the edge of the strokes, or null if there is no ink. */
function findEdgeDensity({ densities }: InkMap): number | null {
  const inked = densities.filter((density) => density > NOISE_DENSITY).sort();
  if (inked.length < MIN_INK_PIXEL_COUNT) return null;
  const strokeDensity = inked[Math.floor(inked.length * STROKE_QUANTILE)]!;
  return Math.max(NOISE_DENSITY, strokeDensity * EDGE_RATIO);
}

function countEdges({ densities }: InkMap, edgeDensity: number): number {
  let edgeCount = 0;
  let wasInk = false;
  for (const density of densities) {
    const isInk = density >= edgeDensity;
    if (isInk !== wasInk) edgeCount++;
    wasInk = isInk;
  }
  return edgeCount;
}

function traceRegions(ink: InkMap, edgeDensity: number): InkRegion[] {
  const { coordinates } = contours()
    .size([ink.width, ink.height])
    .contour(Array.from(ink.densities), edgeDensity);
  return coordinates.map((polygon) => {
    const rings = polygon.map((ring) =>
      ring.map(([x = 0, y = 0]) => ({ x, y })),
    );
    return { rings, rect: getBoundingRect(rings.flat()) };
  });
}

/** Converts a photo of a signature to its outline, or returns null if it shows none. */
export function traceSignature(raster: Raster): SignatureOutline | null {
  const ink = measureInk(raster);
  const edgeDensity = findEdgeDensity(ink);
  if (edgeDensity === null) return null;
  if (countEdges(ink, edgeDensity) > MAX_EDGES_PER_ROW * ink.height)
    return null;
  const path = selectSignatureRegions(traceRegions(ink, edgeDensity), ink)
    .flatMap(({ rings }) => rings)
    .map((ring) => simplify(ring, SIMPLIFY_TOLERANCE_PIXELS, true))
    .map((ring) => `${getPolylinePath(ring)}Z`)
    .join("");
  return path.length > MAX_PATH_LENGTH ? null : createOutline(path);
}
