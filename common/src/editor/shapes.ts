import { WHITE } from "../color/namedColors";
import { getBoundingRect, getRectCenter } from "../geometry/rects";
import type { Point, Rect } from "../geometry/types";
import type { EditOpOf } from "./EditOp";
import {
  getArrowPath,
  getEllipsePath,
  getFreehandPath,
  getPolylinePath,
  getRectPath,
} from "./paths";

const CHECK_STROKE_RATIO = 0.12;
const RULE_THICKNESS_RATIO = 0.07;
const STRIKEOUT_POSITION_RATIO = 0.55;

/** What both react-native-svg and the PDF writer draw for a vector EditOp. */
export interface Shape {
  /** SVG path data in displayed page points. */
  path: string;
  color: string;
  /** Null fills the path. A stroke has round caps and joins. */
  strokeWidth: number | null;
  /** Whether the colour is multiplied with the page, which keeps text black. */
  isMultiplied?: boolean;
}

export type ShapeOp = EditOpOf<"ink" | "highlight" | "whiteout" | "check">;

function getInkPath({
  points,
  shape,
  strokeWidth,
}: Omit<EditOpOf<"ink">["payload"], "color">): string {
  "worklet";
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) return "";
  switch (shape) {
    case "freehand":
      return getFreehandPath(points);
    case "line":
      return getPolylinePath([start, end]);
    case "arrow":
      return getArrowPath(start, end, strokeWidth);
    case "rectangle":
      return getRectPath(getBoundingRect([start, end]));
    case "ellipse":
      return getEllipsePath(getBoundingRect([start, end]));
  }
}

/** Returns the text areas that a highlight without freehand points marks. */
export function getHighlightRects({
  rect,
  payload,
}: EditOpOf<"highlight">): Rect[] {
  "worklet";
  return payload.lineRects.length > 0 ? payload.lineRects : [rect];
}

function getHighlightShape(editOp: EditOpOf<"highlight">): Shape {
  "worklet";
  const { style, color, points, strokeWidth } = editOp.payload;
  const isMultiplied = style === "highlight";
  if (points.length > 0)
    return { path: getFreehandPath(points), color, strokeWidth, isMultiplied };
  const paths = getHighlightRects(editOp).map((rect) => {
    if (style === "highlight") return getRectPath(rect);
    const h = rect.h * RULE_THICKNESS_RATIO;
    const offset =
      style === "underline"
        ? rect.h - h
        : rect.h * STRIKEOUT_POSITION_RATIO - h / 2;
    return getRectPath({ x: rect.x, y: rect.y + offset, w: rect.w, h });
  });
  return { path: paths.join(""), color, strokeWidth: null, isMultiplied };
}

/** The mark fills the largest square at the centre of `rect`. */
function getCheckShape({
  rect,
  payload: { mark, color },
}: EditOpOf<"check">): Shape {
  "worklet";
  const center = getRectCenter(rect);
  const side = Math.min(rect.w, rect.h);
  const strokeWidth = side * CHECK_STROKE_RATIO;
  const getPoint = (x: number, y: number): Point => ({
    x: center.x + x * side,
    y: center.y + y * side,
  });
  switch (mark) {
    case "tick": {
      const points = [
        getPoint(-0.33, 0.04),
        getPoint(-0.1, 0.29),
        getPoint(0.33, -0.29),
      ];
      return { path: getPolylinePath(points), color, strokeWidth };
    }
    case "cross": {
      const path =
        getPolylinePath([getPoint(-0.28, -0.28), getPoint(0.28, 0.28)]) +
        getPolylinePath([getPoint(0.28, -0.28), getPoint(-0.28, 0.28)]);
      return { path, color, strokeWidth };
    }
    case "dot": {
      const bounds = getBoundingRect([
        getPoint(-0.28, -0.28),
        getPoint(0.28, 0.28),
      ]);
      return { path: getEllipsePath(bounds), color, strokeWidth: null };
    }
  }
}

export function getShape(editOp: ShapeOp): Shape {
  "worklet";
  switch (editOp.type) {
    case "ink": {
      const { color, strokeWidth } = editOp.payload;
      return { path: getInkPath(editOp.payload), color, strokeWidth };
    }
    case "highlight":
      return getHighlightShape(editOp);
    case "whiteout":
      return {
        path: getRectPath(editOp.rect),
        color: editOp.payload.color ?? WHITE,
        strokeWidth: null,
      };
    case "check":
      return getCheckShape(editOp);
  }
}
