import { parsePath } from "../editor/parsePath";
import { transformPath } from "../editor/transformPath";
import { getBoundingRect } from "../geometry/rects";
import type { SignatureOutline } from "./signaturePayload";

/** Whole units at this size are finer than a printer's dot on a page-wide signature. */
const OUTLINE_SIDE_UNITS = 8000;

/** Trims the margins of a filled `path`. Returns null if it has no area. */
export function createOutline(path: string): SignatureOutline | null {
  const { x, y, w, h } = getBoundingRect(
    parsePath(path).flatMap(({ points }) => points),
  );
  if (!(w > 0 && h > 0)) return null;
  const scale = OUTLINE_SIDE_UNITS / Math.max(w, h);
  return {
    path: transformPath(path, [scale, 0, 0, scale, -x * scale, -y * scale], 0),
    width: Math.ceil(w * scale),
    height: Math.ceil(h * scale),
  };
}
