import type { EditOpOf } from "../editor/EditOp";
import type { Shape } from "../editor/shapes";
import { transformPath } from "../editor/transformPath";
import type { Matrix } from "../geometry/matrix";

/** Maps a signature's outline onto its `rect`. */
export function getOutlineMatrix({
  rect,
  payload: { outline },
}: EditOpOf<"signature">): Matrix {
  "worklet";
  const { x, y, w, h } = rect;
  return [w / outline.width, 0, 0, h / outline.height, x, y];
}

export function getSignatureShape(editOp: EditOpOf<"signature">): Shape {
  "worklet";
  const { outline, color } = editOp.payload;
  const path = transformPath(outline.path, getOutlineMatrix(editOp));
  return { path, color, strokeWidth: null };
}
