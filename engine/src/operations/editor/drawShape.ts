import { PdfDict, PdfName } from "@libpdf/core";
import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import type { Shape } from "@sheaf/common/editor/shapes";
import { getBoundingRect, inflateRect } from "@sheaf/common/geometry/rects";
import {
  formatFillColor,
  formatOperator,
  formatPath,
  formatStrokeColor,
} from "../../pdf/writing/operators";
import type { Drawing } from "./Drawing";

const ROUND_CAPS_AND_JOINS = "1 J 1 j\n";

export function formatPaintedPath({ path, color, strokeWidth }: Shape): string {
  if (strokeWidth === null)
    return `${formatFillColor(color)}${formatPath(path)}f\n`;
  const strokeStyle =
    formatStrokeColor(color) + formatOperator([strokeWidth], "w");
  return `${strokeStyle}${ROUND_CAPS_AND_JOINS}${formatPath(path)}S\n`;
}

export function drawShape(shape: Shape): Drawing {
  const operators = formatPaintedPath(shape);
  const bounds = inflateRect(
    getBoundingRect(getPathPolylines(shape.path).flat()),
    (shape.strokeWidth ?? 0) / 2,
  );
  if (!shape.isMultiplied) return { operators, bounds, resources: {} };
  return {
    operators: `/Multiply gs\n${operators}`,
    bounds,
    resources: {
      ExtGState: { Multiply: PdfDict.of({ BM: PdfName.of("Multiply") }) },
    },
  };
}
