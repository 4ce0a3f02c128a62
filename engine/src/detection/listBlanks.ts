import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import type { Blank } from "@sheaf/common/queries/editorQueries";
import { sortByRows } from "../forms/sortByReadingOrder";
import type { PdfDocument } from "../pdf/PdfDocument";
import { findBlank, hasLabel, isEmptyBox } from "./findBlank";
import { findEnclosures, type Enclosure } from "./findEnclosures";
import { createInkMasks, type InkMask } from "./InkMask";
import { listDottedLineProbes, listSolidLineProbes } from "./lineProbes";
import { rasterizeRegion } from "./rasterizeRegion";

/** An A4 page at the resolution of a tap. */
const MAX_PIXEL_COUNT = 4_600_000;
/** In points. */
const BORDER_TOLERANCE = 3;

function listBoxCenters(enclosures: readonly Enclosure[]): Point[] {
  return enclosures.filter(isEmptyBox).map(({ rect }) => getRectCenter(rect));
}

/** Dots that lead to a blank on their right are not a blank themselves. */
function isLeader({ x, y }: Point, blanks: readonly Blank[]): boolean {
  return blanks.some(
    ({ rect }) => rect.x > x && containsPoint(rect, { x: rect.x, y }),
  );
}

/** The top of a table, or the paper beside a heading in its cell, can be written on but asks for nothing. */
function isDecoration(
  blank: Blank,
  mask: InkMask,
  enclosures: readonly Enclosure[],
): boolean {
  if (blank.kind === "comb") return false;
  const { x, y, w, h } = blank.rect;
  const isOnLine = (edgeY: number): boolean =>
    Math.abs(edgeY - y - h) <= BORDER_TOLERANCE;
  const column = enclosures
    .map(({ rect }) => rect)
    .filter((cell) => cell.x < x + w && cell.x + cell.w > x);
  const ownCell = column.find((cell) => isOnLine(cell.y + cell.h));
  if (!ownCell) return column.some((cell) => isOnLine(cell.y));
  return ownCell.w > w + 2 * BORDER_TOLERANCE || hasLabel(mask, blank.rect);
}

export function listBlanks(document: PdfDocument, pageIndex: number): Blank[] {
  const pageRect = toOriginRect(document.getPageSize(pageIndex));
  const raster = rasterizeRegion(
    document,
    pageIndex,
    pageRect,
    MAX_PIXEL_COUNT,
  );
  if (!raster) return [];
  const blanks: Blank[] = [];
  const isListed = (point: Point): boolean =>
    blanks.some(({ rect }) => containsPoint(rect, point));

  function addBlanks(
    mask: InkMask,
    enclosures: Enclosure[],
    probes: Point[],
  ): void {
    for (const point of probes) {
      const blank = !isListed(point) && findBlank(mask, enclosures, point);
      if (
        blank &&
        !isListed(getRectCenter(blank.rect)) &&
        !isDecoration(blank, mask, enclosures)
      )
        blanks.push(blank);
    }
  }

  const { dark, faint } = createInkMasks(raster);
  const darkEnclosures = findEnclosures(dark);
  const faintEnclosures = findEnclosures(faint);
  addBlanks(dark, darkEnclosures, listBoxCenters(darkEnclosures));
  addBlanks(dark, darkEnclosures, listSolidLineProbes(dark));
  addBlanks(faint, faintEnclosures, listBoxCenters(faintEnclosures));
  addBlanks(
    dark,
    darkEnclosures,
    listDottedLineProbes(dark).filter((probe) => !isLeader(probe, blanks)),
  );
  return sortByRows(blanks);
}
