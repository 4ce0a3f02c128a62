import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import {
  containsPoint,
  getDistanceToRect,
  getRectCenter,
} from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import type {
  RuledLine,
  TapParams,
  TextTarget,
} from "@sheaf/common/queries/editorQueries";
import type { PdfDocument } from "../pdf/PdfDocument";
import { readStyledPageText } from "../pdf/text/readPageText";
import { findComb } from "./findComb";
import { findEnclosures, type Enclosure } from "./findEnclosures";
import { findRuledLine } from "./findRuledLine";
import { createInkMasks, type InkMask, type InkMasks } from "./InkMask";
import { rasterizeRegion } from "./rasterizeRegion";
import { listTextCells, type TextCell } from "./textCells";
import { toReplaceableText } from "./toReplaceableText";

// Lengths are in points.
const STRIP_WIDTH = 1600;
const STRIP_HEIGHT = 72;
const MAX_TEXT_DISTANCE = 3;
const MIN_BOX_SIDE = 8;
const MIN_BOX_FILL_RATIO = 0.97;

/** Returns the bottom edge of the empty box around `point`, such as a white field on a tint. */
function findBoxBottom(
  enclosures: readonly Enclosure[],
  point: Point,
): RuledLine | null {
  const box = enclosures.find(
    ({ rect, fillRatio }) =>
      containsPoint(rect, point) &&
      Math.min(rect.w, rect.h) >= MIN_BOX_SIDE &&
      fillRatio >= MIN_BOX_FILL_RATIO,
  );
  return box
    ? { x: box.rect.x, y: box.rect.y + box.rect.h, width: box.rect.w }
    : null;
}

function findBlankInMask(mask: InkMask, point: Point): TextTarget | null {
  const enclosures = findEnclosures(mask);
  const comb = findComb(mask, enclosures, point);
  if (comb) return { kind: "comb", ...comb };
  const line = findBoxBottom(enclosures, point) ?? findRuledLine(mask, point);
  return line && { kind: "ruledLine", line };
}

function findBlank({ dark, faint }: InkMasks, point: Point): TextTarget | null {
  return findBlankInMask(dark, point) ?? findBlankInMask(faint, point);
}

/** The boxes of tightly set lines overlap, so the nearest centre line wins. */
function findCell(
  cells: readonly TextCell[],
  point: Point,
  maxDistance: number,
): TextCell | null {
  return findNearest(
    cells.filter(({ rect }) => getDistanceToRect(point, rect) <= maxDistance),
    ({ rect }) => Math.abs(getRectCenter(rect).y - point.y),
    Infinity,
  );
}

/** A blank to fill in wins over nearby text, but not over text that the tap lands on. */
export async function findTextTarget(
  document: PdfDocument,
  { pageIndex, point }: TapParams,
): Promise<TextTarget | null> {
  const strip = createCenteredRect(point, STRIP_WIDTH, STRIP_HEIGHT);
  const raster = rasterizeRegion(document, pageIndex, strip);
  if (!raster) return null;
  const masks = createInkMasks(raster);
  const blank = findBlank(masks, point);
  if (blank?.kind === "comb") return blank;
  const cells = listTextCells(
    readStyledPageText(document, pageIndex),
    masks.dark,
  );
  const cell = findCell(cells, point, blank ? 0 : MAX_TEXT_DISTANCE);
  return cell
    ? { kind: "existingText", line: await toReplaceableText(cell, cells) }
    : blank;
}
