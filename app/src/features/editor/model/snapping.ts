import { getUnionRect, transposeRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";

const ROTATION_STEP_DEGREES = 45;
const ROTATION_SNAP_DEGREES = 5;

export interface SnapContext {
  /** The bounds of the page's other objects. */
  targets: readonly Rect[];
  pageSize: Size;
  /** In points. */
  tolerance: number;
}

/** Lines to draw: `vertical` has no width and `horizontal` no height. */
export interface Guides {
  vertical: Rect | null;
  horizontal: Rect | null;
}

export const NO_GUIDES: Guides = { vertical: null, horizontal: null };

function snapAlongX(
  rect: Rect,
  { targets, pageSize, tolerance }: SnapContext,
): { offset: number; guide: Rect | null } {
  "worklet";
  let offset = 0;
  let guide: Rect | null = null;
  const evaluateAlignment = (
    sourceX: number,
    x: number,
    target: Rect,
  ): void => {
    const distance = Math.abs(x - sourceX);
    if (guide ? distance >= Math.abs(offset) : distance > tolerance) return;
    offset = x - sourceX;
    guide = { ...getUnionRect([rect, target]), x, w: 0 };
  };

  const centerLine = { x: pageSize.width / 2, y: 0, w: 0, h: pageSize.height };
  evaluateAlignment(rect.x + rect.w / 2, centerLine.x, centerLine);
  for (const edgeX of [rect.x, rect.x + rect.w]) {
    evaluateAlignment(edgeX, centerLine.x, centerLine);
    for (const target of targets) {
      evaluateAlignment(edgeX, target.x, target);
      evaluateAlignment(edgeX, target.x + target.w, target);
    }
  }
  return { offset, guide };
}

/** Returns the move that aligns `rect` with the nearest edge or the page's centre, on each axis. */
export function snapRect(
  rect: Rect,
  context: SnapContext,
): { offset: Point; guides: Guides } {
  "worklet";
  const { targets, pageSize, tolerance } = context;
  const alongX = snapAlongX(rect, context);
  const alongY = snapAlongX(transposeRect(rect), {
    targets: targets.map(transposeRect),
    pageSize: { width: pageSize.height, height: pageSize.width },
    tolerance,
  });
  return {
    offset: { x: alongX.offset, y: alongY.offset },
    guides: {
      vertical: alongX.guide,
      horizontal: alongY.guide && transposeRect(alongY.guide),
    },
  };
}

/** Returns whole degrees from 0 to 359. */
export function snapRotation(degrees: number): {
  rotation: number;
  isSnapped: boolean;
} {
  "worklet";
  const step =
    Math.round(degrees / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES;
  const isSnapped = Math.abs(degrees - step) <= ROTATION_SNAP_DEGREES;
  const rotation =
    (((isSnapped ? step : Math.round(degrees)) % 360) + 360) % 360;
  return { rotation, isSnapped };
}
