import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type { RuledLine } from "@sheaf/common/queries/editorQueries";
import { clampRectToPage } from "../../editor/model/objectGeometry";

/** The size of a signature written by hand, as fractions of the page's shorter side. */
const MAX_WIDTH_RATIO = 0.24;
const MAX_HEIGHT_RATIO = 0.055;
/** The fraction of a signature's height that hangs below the line it is written on. */
const DESCENDER_RATIO = 0.18;
const FIELD_PADDING_RATIO = 0.04;

/** Where the user asked to sign. */
export type SignatureTarget = { pageIndex: number } & (
  | { kind: "field"; rect: Rect }
  | ({ kind: "line"; line: RuledLine } & Point)
  | ({ kind: "point" } & Point)
);

export function getBaselineY({ y, h }: Rect): number {
  return y + h * (1 - DESCENDER_RATIO);
}

/** The signature is as large as the field allows, and starts at its left edge. */
function placeInField(outline: Size, field: Rect): Rect {
  const padding = Math.min(field.w, field.h) * FIELD_PADDING_RATIO;
  const bounds = inflateRect(field, -padding);
  return { ...fitInRect(outline, bounds), x: bounds.x };
}

function placeOnLine(outline: Size, line: RuledLine, bounds: Rect): Rect {
  const { w, h } = fitInRect(outline, {
    ...bounds,
    w: Math.min(bounds.w, line.width),
  });
  const x = clamp(
    bounds.x + (bounds.w - w) / 2,
    line.x,
    line.x + line.width - w,
  );
  return { x, y: line.y - h * (1 - DESCENDER_RATIO), w, h };
}

/** Returns the rectangle of a new signature, with the proportions of `outline`. */
export function getSignatureRect(
  outline: Size,
  target: SignatureTarget,
  pageSize: Size,
): Rect {
  if (target.kind === "field") return placeInField(outline, target.rect);
  const side = Math.min(pageSize.width, pageSize.height);
  const bounds = createCenteredRect(
    target,
    side * MAX_WIDTH_RATIO,
    side * MAX_HEIGHT_RATIO,
  );
  return clampRectToPage(
    target.kind === "line"
      ? placeOnLine(outline, target.line, bounds)
      : fitInRect(outline, bounds),
    pageSize,
  );
}
