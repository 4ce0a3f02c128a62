import { parseHexColor } from "@sheaf/common/color/parseHexColor";
import { parsePath } from "@sheaf/common/editor/parsePath";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import { interpolatePoints } from "@sheaf/common/geometry/points";
import type { Point } from "@sheaf/common/geometry/types";
import { formatNumber } from "../syntax/formatTokens";

const PATH_OPERATORS = { M: "m", L: "l", Q: "c", C: "c", Z: "h" };
const OPERAND_PRECISION = 1e10;
const PATH_PRECISION = 1e3;

function roundNumber(value: number, precision: number): number {
  return Math.round(value * precision) / precision;
}

/** Omits the digits that are only floating-point error. */
export function formatOperand(value: number): string {
  return formatNumber(roundNumber(value, OPERAND_PRECISION));
}

export function formatOperator(
  operands: readonly number[],
  operator: string,
): string {
  return `${operands.map(formatOperand).join(" ")} ${operator}\n`;
}

export function formatFillColor(color: string): string {
  return formatOperator(parseHexColor(color), "rg");
}

/** Returns `operators` drawn through `matrix`, leaving the graphics state unchanged. */
export function transformOperators(matrix: Matrix, operators: string): string {
  return `q\n${formatOperator(matrix, "cm")}${operators}Q\n`;
}

function convertQuadraticToCubic(
  start: Point,
  [control = start, end = start]: readonly Point[],
): Point[] {
  return [
    interpolatePoints(start, control, 2 / 3),
    interpolatePoints(end, control, 2 / 3),
    end,
  ];
}

/** Converts SVG path data with absolute M, L, Q, C and Z commands to path operators. */
export function formatPath(path: string): string {
  let operators = "";
  let currentPoint: Point = { x: 0, y: 0 };
  for (const { command, points } of parsePath(path)) {
    const operands = (
      command === "Q" ? convertQuadraticToCubic(currentPoint, points) : points
    )
      .flatMap(({ x, y }) => [x, y])
      .map((value) => roundNumber(value, PATH_PRECISION));
    operators += formatOperator(operands, PATH_OPERATORS[command]);
    currentPoint = points.at(-1) ?? currentPoint;
  }
  return operators;
}

export function formatStrokeColor(color: string): string {
  return formatOperator(parseHexColor(color), "RG");
}
