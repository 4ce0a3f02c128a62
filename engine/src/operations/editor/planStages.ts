import type { DrawnOp, EditOp, EditOpOf } from "@sheaf/common/editor/EditOp";
import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getHighlightRects, getShape } from "@sheaf/common/editor/shapes";
import {
  getBoundingRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { ContentRemoval } from "../../pdf/removal/ContentRemoval";
import { getImageBounds } from "./drawImage";

export interface Addition {
  editOp: DrawnOp;
  isAnnotation: boolean;
}

/** The removals are applied first, and the additions are drawn on the result. */
export interface Stage {
  removals: ContentRemoval[];
  additions: Addition[];
}

interface Footprint {
  editOp: DrawnOp;
  rects: Rect[];
}

export function isMarkup(
  editOp: EditOp,
): editOp is EditOpOf<"highlight" | "ink"> {
  return editOp.type === "highlight" || editOp.type === "ink";
}

export function getPaintedRects(editOp: DrawnOp): Rect[] {
  if (editOp.type === "image") return [getImageBounds(editOp)];
  if (!isMarkup(editOp)) return [editOp.rect];
  const { path, strokeWidth } = getShape(editOp);
  if (editOp.type === "highlight" && strokeWidth === null)
    return getHighlightRects(editOp);
  return getPathPolylines(path).flatMap((points) =>
    points.map((_, index) =>
      inflateRect(
        getBoundingRect(points.slice(index, index + 2)),
        editOp.payload.strokeWidth / 2,
      ),
    ),
  );
}

function isOverlapping(first: Footprint, second: Footprint): boolean {
  return (
    first.editOp.page === second.editOp.page &&
    first.rects.some((rect) =>
      second.rects.some((other) => intersectRects(rect, other)),
    )
  );
}

/**
 * Readers draw annotations above all page content, so markup is flattened where a
 * later object must hide it. Text and marks show through a multiplied highlight anyway.
 */
function canStayAnnotation(
  footprint: Footprint,
  laterFootprints: readonly Footprint[],
): boolean {
  if (!isMarkup(footprint.editOp)) return false;
  const isInk = footprint.editOp.type === "ink";
  return !laterFootprints.some((later) => {
    const isOpaque =
      later.editOp.type === "whiteout" || later.editOp.type === "image";
    return (
      (isInk ? !isMarkup(later.editOp) : isOpaque) &&
      isOverlapping(footprint, later)
    );
  });
}

function getReplacedTextRemovals(editOps: readonly EditOp[]): ContentRemoval[] {
  return editOps.flatMap((editOp) => {
    const area = editOp.type === "text" && editOp.payload.replacedArea;
    return area
      ? { pageIndex: area.page - 1, rect: area.rect, scope: "text" }
      : [];
  });
}

/**
 * Splits edits into stages, usually one. A white-out over an earlier addition
 * starts another, so that it removes that addition instead of only hiding it.
 */
export function planStages(editOps: readonly DrawnOp[]): Stage[] {
  const footprints = editOps.map((editOp) => ({
    editOp,
    rects: getPaintedRects(editOp),
  }));
  let stage: Stage = {
    removals: getReplacedTextRemovals(editOps),
    additions: [],
  };
  const stages = [stage];
  footprints.forEach((footprint, index) => {
    const { editOp } = footprint;
    if (editOp.type === "whiteout") {
      const coversAddition = footprints
        .slice(index - stage.additions.length, index)
        .some(
          (earlier) =>
            earlier.editOp.type !== "whiteout" &&
            isOverlapping(earlier, footprint),
        );
      if (coversAddition) {
        stage = { removals: [], additions: [] };
        stages.push(stage);
      }
      stage.removals.push({
        pageIndex: editOp.page - 1,
        rect: editOp.rect,
        scope: "all",
      });
    }
    stage.additions.push({
      editOp,
      isAnnotation: canStayAnnotation(footprint, footprints.slice(index + 1)),
    });
  });
  return stages;
}
