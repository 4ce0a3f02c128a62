import { clamp } from "@sheaf/common/clamp";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import type { RuledLine } from "@sheaf/common/queries/editorQueries";

/** The size of a signature written by hand on a Letter page, in points. */
const HANDWRITTEN_SIZE: Size = { width: 160, height: 40 };
const LETTER_WIDTH = 612;
/** The fraction of a signature's height that hangs below the line it is written on. */
const DESCENDER_RATIO = 0.18;
const FIELD_PADDING = 1;

function fitSize(outline: Size, bounds: Size): Pick<Rect, "w" | "h"> {
  const scale = Math.min(
    bounds.width / outline.width,
    bounds.height / outline.height,
  );
  return { w: outline.width * scale, h: outline.height * scale };
}

/** Scans and photos often have pages several times the size of the paper. */
export function getPaperScale({ width, height }: Size): number {
  return Math.max(1, Math.min(width, height) / LETTER_WIDTH);
}

function getHandwrittenSize(pageSize: Size, maxWidth: number): Size {
  const scale = getPaperScale(pageSize);
  return {
    width: Math.min(HANDWRITTEN_SIZE.width * scale, maxWidth),
    height: Math.min(HANDWRITTEN_SIZE.height * scale, pageSize.height),
  };
}

export function placeAtPoint(
  outline: Size,
  point: Point,
  pageSize: Size,
): Rect {
  const bounds = getHandwrittenSize(pageSize, pageSize.width);
  const { w, h } = fitSize(outline, bounds);
  return { x: point.x - w / 2, y: point.y - h / 2, w, h };
}

export function placeOnLine(
  outline: Size,
  line: RuledLine,
  centerX: number,
  pageSize: Size,
): Rect {
  const { w, h } = fitSize(outline, getHandwrittenSize(pageSize, line.width));
  const x = clamp(centerX - w / 2, line.x, line.x + line.width - w);
  return { x, y: line.y - h * (1 - DESCENDER_RATIO), w, h };
}

/** The signature is as large as the field allows, and starts at its left edge. */
export function placeInField(outline: Size, field: Rect): Rect {
  const padding = Math.min(FIELD_PADDING, field.w / 4, field.h / 4);
  const { w, h } = fitSize(outline, {
    width: field.w - 2 * padding,
    height: field.h - 2 * padding,
  });
  return { x: field.x + padding, y: field.y + (field.h - h) / 2, w, h };
}
