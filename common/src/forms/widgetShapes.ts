import { getEllipsePath, getRectPath } from "../editor/paths";
import { getShape, type Shape } from "../editor/shapes";
import { createCenteredRect } from "../geometry/createRect";
import { getRectCenter, inflateRect } from "../geometry/rects";
import type { Rect } from "../geometry/types";
import type { FormField, WidgetStyle } from "./FormField";

const SQUARE_MARK_RATIO = 0.6;

export function fillRects(rects: Rect[], color: string): Shape {
  const path = rects.map((rect) => getRectPath(rect)).join("");
  return { path, color, strokeWidth: null };
}

function getCenteredSquare(rect: Rect, sideRatio: number): Rect {
  const side = Math.min(rect.w, rect.h) * sideRatio;
  return createCenteredRect(getRectCenter(rect), side, side);
}

function getBorderRects(
  { x, y, w, h }: Rect,
  { borderWidth, isUnderlined }: WidgetStyle,
  cellCount: number,
): Rect[] {
  const bottom = { x, y: y + h - borderWidth, w, h: borderWidth };
  if (isUnderlined) return [bottom];
  const sides = Array.from({ length: cellCount + 1 }, (_, index) => ({
    x: x + ((w - borderWidth) * index) / cellCount,
    y,
    w: borderWidth,
    h,
  }));
  return [bottom, { ...bottom, y }, ...sides];
}

function getRoundFrameShapes(rect: Rect, style: WidgetStyle): Shape[] {
  const { backgroundColor, borderColor, borderWidth } = style;
  const path = getEllipsePath(
    inflateRect(getCenteredSquare(rect, 1), -borderWidth / 2),
  );
  const shapes: Shape[] = [];
  if (backgroundColor)
    shapes.push({ path, color: backgroundColor, strokeWidth: null });
  if (borderColor)
    shapes.push({ path, color: borderColor, strokeWidth: borderWidth });
  return shapes;
}

export function isRoundWidget(field: FormField, style: WidgetStyle): boolean {
  return field.kind === "radioGroup" && style.mark === "dot";
}

/** Returns the background and border of a widget that occupies `rect`. */
export function getFrameShapes(
  field: FormField,
  style: WidgetStyle,
  rect: Rect,
): Shape[] {
  if (isRoundWidget(field, style)) return getRoundFrameShapes(rect, style);
  const { backgroundColor, borderColor } = style;
  const cellCount = (field.isComb && field.maxLength) || 1;
  const shapes: Shape[] = [];
  if (backgroundColor) shapes.push(fillRects([rect], backgroundColor));
  if (borderColor)
    shapes.push(fillRects(getBorderRects(rect, style, cellCount), borderColor));
  return shapes;
}

/** Returns the mark of a check box or radio button that is on. */
export function getMarkShape({ mark, color }: WidgetStyle, rect: Rect): Shape {
  return mark === "square"
    ? fillRects([getCenteredSquare(rect, SQUARE_MARK_RATIO)], color)
    : getShape({ type: "check", page: 1, rect, payload: { mark, color } });
}
