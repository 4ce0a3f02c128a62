import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import type { Blank } from "@sheaf/common/queries/editorQueries";
import { sortByRows } from "../forms/sortByReadingOrder";
import type { PdfDocument } from "../pdf/PdfDocument";
import { findBlank, hasLabel, isEmptyBox } from "./findBlank";
import { findEnclosures, type Enclosure } from "./findEnclosures";
import { createInkMasks, type InkMask } from "./InkMask";
import { rasterizeRegion } from "./rasterizeRegion";

/** An A4 page at the resolution of a tap. */
const MAX_PIXEL_COUNT = 4_600_000;
// Lengths are in points.
const PROBE_SPACING = 12;
const MIN_RULE_LENGTH = 24;
const BORDER_TOLERANCE = 3;

/** Returns points just above every horizontal line. */
function listRuleProbes(mask: InkMask): Point[] {
  const probes: Point[] = [];
  const spacing = Math.max(1, mask.toPixelCount(PROBE_SPACING));
  const minLength = mask.toPixelCount(MIN_RULE_LENGTH);
  for (let y = 0; y < mask.height; y++) {
    for (let x = 0; x < mask.width; x += spacing) {
      if (mask.isInk(x, y - 1)) continue;
      const length =
        mask.measureInkRun(x, y, -1, 0) + mask.measureInkRun(x, y, 1, 0);
      if (length <= minLength) continue;
      const edge = mask.toPageRect({ x, y, w: 0, h: 0 });
      probes.push({ x: edge.x, y: edge.y - BORDER_TOLERANCE });
    }
  }
  return probes;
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

  function addBlanks(mask: InkMask, ruleProbes: Point[]): void {
    const enclosures = findEnclosures(mask);
    const boxCenters = enclosures
      .filter(isEmptyBox)
      .map(({ rect }) => getRectCenter(rect));
    for (const point of [...boxCenters, ...ruleProbes]) {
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
  addBlanks(dark, listRuleProbes(dark));
  addBlanks(faint, []);
  return sortByRows(blanks);
}
