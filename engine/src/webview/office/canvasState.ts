import { parseHexColor } from "@sheaf/common/color/parseHexColor";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import type { TextItem } from "../../operations/toPdf/office/Drawing";
import { formatOperator } from "../../pdf/writing/operators";
import { parseCanvasFont } from "./fontSubstitution";

const LINE_CAPS = ["butt", "round", "square"];
const LINE_JOINS = ["miter", "round", "bevel"];

interface SolidPaint {
  color: number[];
  opacity: number;
}

export function readMatrix(context: CanvasRenderingContext2D): Matrix {
  const { a, b, c, d, e, f } = context.getTransform();
  return [a, b, c, d, e, f];
}

/** Returns how far a shadow reaches beyond its shape, in canvas pixels. */
export function getShadowExtent(context: CanvasRenderingContext2D): number {
  const { shadowBlur, shadowOffsetX, shadowOffsetY } = context;
  return 2 * shadowBlur + Math.hypot(shadowOffsetX, shadowOffsetY);
}

/** Returns null for a gradient, a pattern or a shadow, which plain operators cannot paint. */
export function readSolidPaint(
  context: CanvasRenderingContext2D,
  style: CanvasRenderingContext2D["fillStyle"],
): SolidPaint | null {
  if (typeof style !== "string" || getShadowExtent(context) > 0) return null;
  // A canvas normalizes every colour to #rrggbb or rgba().
  if (style.startsWith("#"))
    return { color: parseHexColor(style), opacity: context.globalAlpha };
  const channels = (style.match(/[\d.]+/g) ?? []).map(Number);
  return {
    color: channels.slice(0, 3).map((channel) => channel / 255),
    opacity: context.globalAlpha * (channels[3] ?? 1),
  };
}

/** Returns the line's width in canvas pixels, and the operators that set its style. */
export function readLineStyle(context: CanvasRenderingContext2D): {
  width: number;
  operators: string;
} {
  const [a, b, c, d] = readMatrix(context);
  const scale = Math.sqrt(Math.abs(a * d - b * c));
  const width = context.lineWidth * scale;
  const dashes = context
    .getLineDash()
    .map((length) => (length * scale).toFixed(2));
  return {
    width,
    operators:
      formatOperator([width], "w") +
      `${LINE_CAPS.indexOf(context.lineCap)} J ${LINE_JOINS.indexOf(context.lineJoin)} j [${dashes.join(" ")}] ` +
      formatOperator([context.lineDashOffset * scale], "d"),
  };
}

/** Returns the distance from the current text baseline down to the alphabetic one. */
function measureBaselineOffset(context: CanvasRenderingContext2D): number {
  const { textBaseline } = context;
  if (textBaseline === "alphabetic") return 0;
  const ascent = context.measureText("x").actualBoundingBoxAscent;
  context.textBaseline = "alphabetic";
  const offset = context.measureText("x").actualBoundingBoxAscent - ascent;
  context.textBaseline = textBaseline;
  return offset;
}

/** Describes what `fillText` would draw with these arguments. */
export function readTextPlacement(
  context: CanvasRenderingContext2D,
  ...[text, x, y, maxWidth = Infinity]: Parameters<CanvasText["fillText"]>
): Omit<TextItem, "kind" | "bounds" | "clip" | keyof SolidPaint> {
  const isRightToLeft = context.direction === "rtl";
  const letterSpacing = parseFloat(context.letterSpacing) || 0;
  // A WebKit without letterSpacing stores it as a plain property, which measureText ignores.
  const unmeasuredWidth = Object.hasOwn(context, "letterSpacing")
    ? letterSpacing * [...text].length
    : 0;
  const width = Math.min(
    context.measureText(text).width + unmeasuredWidth,
    maxWidth,
  );
  const anchorRatio = {
    left: 0,
    center: 0.5,
    right: 1,
    start: isRightToLeft ? 1 : 0,
    end: isRightToLeft ? 0 : 1,
  }[context.textAlign];
  const left = x - width * anchorRatio;
  const baseline = y + measureBaselineOffset(context);
  const cssFont = context.font;
  return {
    text,
    width,
    cssFont,
    style: parseCanvasFont(cssFont),
    direction: isRightToLeft ? "rtl" : "ltr",
    letterSpacing,
    matrix: multiplyMatrices([1, 0, 0, 1, left, baseline], readMatrix(context)),
  };
}
