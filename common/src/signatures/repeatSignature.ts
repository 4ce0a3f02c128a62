import type { EditOpOf } from "../editor/EditOp";
import type { Size } from "../geometry/types";
import { clamp } from "../math/clamp";

/** Keeps the distance to the nearer edge, so initials stay in their corner on pages of any size. */
function anchorOffset(
  offset: number,
  length: number,
  sourceLength: number,
  targetLength: number,
): number {
  const isNearStart = offset + length / 2 <= sourceLength / 2;
  const anchored = isNearStart ? offset : offset + targetLength - sourceLength;
  return clamp(anchored, 0, Math.max(0, targetLength - length));
}

/** Returns the copy of a repeated signature that belongs on `pageIndex`. */
export function repeatSignature(
  editOp: EditOpOf<"signature">,
  pageIndex: number,
  getPageSize: (pageIndex: number) => Size,
): EditOpOf<"signature"> {
  const source = getPageSize(editOp.page - 1);
  const target = getPageSize(pageIndex);
  const { rect } = editOp;
  const scale = Math.min(1, target.width / rect.w, target.height / rect.h);
  const [w, h] = [rect.w * scale, rect.h * scale];
  const x = anchorOffset(rect.x, w, source.width, target.width);
  const y = anchorOffset(rect.y, h, source.height, target.height);
  return { ...editOp, page: pageIndex + 1, rect: { x, y, w, h } };
}
