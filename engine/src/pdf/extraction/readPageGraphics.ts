import { formatHexColor } from "@sheaf/common/color/formatHexColor";
import { transformRect } from "@sheaf/common/geometry/matrix";
import {
  getPdfToDisplayMatrix,
  toDisplayedRect,
} from "@sheaf/common/geometry/pageTransform";
import {
  containsRect,
  getBoundingRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { hashBytes } from "../../bytes/hashBytes";
import type { PageGraphics } from "../../structure/PageContent";
import { readColor } from "../objectStyles";
import {
  IMAGE_OBJECT,
  PATH_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { hasPatternFill, readDrawMode, readPolylines } from "../pathObjects";
import type { PdfDocument } from "../PdfDocument";
import type { TextPage } from "../text/TextPage";
import { getPaintedObjects } from "./getPaintedObjects";
import { readPixelSize, readRawData } from "./imageObjects";
import { readClippedBounds } from "./readClippedBounds";

/** In points. */
const MAX_RULING_THICKNESS = 3;
const MAX_EDGE_SLANT = 1.5;
const HAIRLINE_WIDTH = 0.2;
const MAX_CHANNEL = 255;
/** The colour that PDFium reports for a tiling pattern. */
const PATTERN_PLACEHOLDER_COLOR = "#bfbfbf";

function isThin({ w, h }: Rect, maxThickness: number): boolean {
  return Math.min(w, h) <= maxThickness;
}

function listEdges(polyline: readonly Point[]): Rect[] {
  return polyline
    .slice(1)
    .map((point, index) => getBoundingRect([polyline[index]!, point]));
}

/** A CSS border is often filled as one rectangle inside another. */
function isFrame([first, second, third]: readonly Rect[]): boolean {
  if (!first || !second || third) return false;
  const encloses = (outer: Rect, inner: Rect): boolean =>
    containsRect(inflateRect(outer, HAIRLINE_WIDTH), inner);
  return (
    !isThin(first, MAX_RULING_THICKNESS) &&
    (encloses(first, second) || encloses(second, first))
  );
}

/** Returns the colour as it looks on white paper. */
function readFillColor({ runtime }: OpenPage, { pointer }: PageObject): string {
  const [red = 0, green = 0, blue = 0, alpha = 0] = readColor(
    runtime,
    pointer,
    "FPDFPageObj_GetFillColor",
  );
  return formatHexColor(
    [red, green, blue].map((value) =>
      Math.round(MAX_CHANNEL - ((MAX_CHANNEL - value) * alpha) / MAX_CHANNEL),
    ),
  );
}

/** Sorts what a page draws, other than text, into rulings, fills, curves and images. */
export function readPageGraphics(
  document: PdfDocument,
  textPage: TextPage,
): PageGraphics {
  const { runtime, page: pointer, geometry } = textPage;
  const page = { runtime, pointer };
  const toDisplay = getPdfToDisplayMatrix(geometry);
  const pageRect = toDisplayedRect(geometry.cropBox, geometry);
  const graphics: PageGraphics = {
    rulings: [],
    fills: [],
    curves: [],
    images: [],
  };

  function toVisibleRects(bounds: Rect | null): Rect[] {
    const rect =
      bounds && intersectRects(transformRect(bounds, toDisplay), pageRect);
    return rect ? [rect] : [];
  }

  function addRuling(bounds: Rect): void {
    graphics.rulings.push(
      ...toVisibleRects(inflateRect(bounds, HAIRLINE_WIDTH / 2)),
    );
  }

  function addFill(path: PageObject, bounds: Rect): void {
    if (isThin(bounds, MAX_RULING_THICKNESS)) return addRuling(bounds);
    const color = readFillColor(page, path);
    if (color === PATTERN_PLACEHOLDER_COLOR && hasPatternFill(document, path))
      return;
    for (const rect of toVisibleRects(bounds))
      graphics.fills.push({ rect, color });
  }

  function addPath(path: PageObject): void {
    const polylines = readPolylines(page, path);
    const edges = polylines?.flatMap(listEdges) ?? [];
    if (!polylines || !edges.every((edge) => isThin(edge, MAX_EDGE_SLANT))) {
      graphics.curves.push(...toVisibleRects(readClippedBounds(page, path)));
      return;
    }
    const { fillMode, isStroked } = readDrawMode(runtime, path.pointer);
    if (isStroked) edges.forEach(addRuling);
    const rects = fillMode ? polylines.map(getBoundingRect) : [];
    if (!isFrame(rects)) for (const rect of rects) addFill(path, rect);
  }

  function addImage(image: PageObject): void {
    const { width, height } = readPixelSize(page, image);
    const { w, h } = transformRect(image.bounds, toDisplay);
    const pixelsPerPoint = Math.sqrt((width * height) / (w * h));
    for (const rect of toVisibleRects(readClippedBounds(page, image)))
      graphics.images.push({
        rect,
        pixelsPerPoint,
        hash: hashBytes(readRawData(page, image)),
      });
  }

  for (const object of getPaintedObjects(textPage).graphics) {
    if (object.type === PATH_OBJECT) addPath(object);
    if (object.type === IMAGE_OBJECT) addImage(object);
  }
  return graphics;
}
