import { containsPoint, inflateRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { Blank, RuledLine } from "@sheaf/common/queries/editorQueries";
import { isSmallSquare } from "./findCheckBox";
import { findComb } from "./findComb";
import type { Enclosure } from "./findEnclosures";
import { findRuledLine } from "./findRuledLine";
import type { InkMask } from "./InkMask";

// Lengths are in points.
const MIN_BOX_SIDE = 8;
/** The height above a rule that counts as its blank. */
const BLANK_HEIGHT = 8;
/** Ink further inside a box is a label. */
const BOX_MARGIN = 1;
const MIN_BOX_FILL_RATIO = 0.97;

export function isEmptyBox({ rect, fillRatio }: Enclosure): boolean {
  return (
    Math.min(rect.w, rect.h) >= MIN_BOX_SIDE &&
    fillRatio >= MIN_BOX_FILL_RATIO &&
    !isSmallSquare(rect)
  );
}

export function hasLabel(mask: InkMask, rect: Rect): boolean {
  return mask.hasInk(inflateRect(rect, -BOX_MARGIN));
}

function getBottomEdge({ x, y, w, h }: Rect): RuledLine {
  return { x, y: y + h, width: w };
}

/** Returns the comb, the empty box or the ruled line in which a tap at `point` writes. */
export function findBlank(
  mask: InkMask,
  enclosures: readonly Enclosure[],
  point: Point,
): Blank | null {
  const comb = findComb(mask, enclosures, point);
  if (comb) return isSmallSquare(comb.rect) ? null : { kind: "comb", ...comb };
  const box = enclosures.find(
    (enclosure) =>
      containsPoint(enclosure.rect, point) && isEmptyBox(enclosure),
  );
  const line = box ? getBottomEdge(box.rect) : findRuledLine(mask, point);
  if (!line) return null;
  const hasFullHeight = box && !hasLabel(mask, box.rect);
  const h = hasFullHeight ? box.rect.h : BLANK_HEIGHT;
  const rect = { x: line.x, y: line.y - h, w: line.width, h };
  return { kind: "ruledLine", line, rect };
}
