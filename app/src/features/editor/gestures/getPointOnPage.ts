import type { Point } from "@sheaf/common/geometry/types";
import { getPageSize } from "../../../common/pageCanvas/canvasLayout";
import {
  getLivePlacement,
  type CanvasMotion,
} from "../../../common/pageCanvas/CanvasMotion";
import { toPagePoint } from "../../../common/pageCanvas/viewport";
import { clampPointToPage } from "../model/objectGeometry";

/** Converts `canvasPoint` to page points, clamped to the page. */
export function getPointOnPage(
  motion: CanvasMotion,
  pageIndex: number,
  canvasPoint: Point,
): Point {
  "worklet";
  return clampPointToPage(
    toPagePoint(getLivePlacement(motion, pageIndex), canvasPoint),
    getPageSize(motion.layout.get(), pageIndex),
  );
}
