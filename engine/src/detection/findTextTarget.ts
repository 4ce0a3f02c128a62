import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import {
  containsCenter,
  getDistanceToRect,
  getRectCenter,
} from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import type {
  TapParams,
  TextTarget,
} from "@sheaf/common/queries/editorQueries";
import type { PdfDocument } from "../pdf/PdfDocument";
import { readStyledPageText } from "../pdf/text/readPageText";
import { findBlank } from "./findBlank";
import { findSmallSquare } from "./findCheckBox";
import { findEnclosures } from "./findEnclosures";
import { createInkMasks, type InkMask } from "./InkMask";
import { rasterizeRegion } from "./rasterizeRegion";
import { listTextCells, type TextCell } from "./textCells";
import { toReplaceableText } from "./toReplaceableText";

// Lengths are in points.
const STRIP_WIDTH = 1600;
const STRIP_HEIGHT = 72;
const MAX_TEXT_DISTANCE = 3;
/** Many Chinese, Japanese and Korean letters contain a square. */
const CASELESS_LETTER = /\p{Lo}/u;

function findPrintedTarget(mask: InkMask, point: Point): TextTarget | null {
  const enclosures = findEnclosures(mask);
  const blank = findBlank(mask, enclosures, point);
  if (blank?.kind === "comb") return blank;
  const rect = findSmallSquare(mask, enclosures, point);
  return rect ? { kind: "checkBox", rect } : blank;
}

function isInsideLetter(box: Rect, cells: readonly TextCell[]): boolean {
  return cells.some(
    ({ text, rect }) => containsCenter(rect, box) && CASELESS_LETTER.test(text),
  );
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
  const target =
    findPrintedTarget(masks.dark, point) ??
    findPrintedTarget(masks.faint, point);
  if (target?.kind === "comb") return target;
  const cells = listTextCells(
    readStyledPageText(document, pageIndex),
    masks.dark,
  );
  const isBox = target?.kind === "checkBox";
  if (isBox && !isInsideLetter(target.rect, cells)) return target;
  const blank = isBox ? null : target;
  const cell = findCell(cells, point, blank ? 0 : MAX_TEXT_DISTANCE);
  const { width } = document.getPageSize(pageIndex);
  return cell
    ? {
        kind: "existingText",
        line: await toReplaceableText(cell, cells, width),
      }
    : blank;
}
