import type { Matrix } from "@sheaf/common/geometry/matrix";
import { formatNumber } from "../objects/serializeObject";

const PATH_SEGMENT = /([MLQCZ])([^MLQCZ]*)/g;
const NUMBER = /-?[\d.]+/g;
const PATH_OPERATORS: Record<string, string> = {
  M: "m",
  L: "l",
  Q: "c",
  C: "c",
  Z: "h",
};

export function formatOperator(
  operands: readonly number[],
  operator: string,
): string {
  return `${operands.map(formatNumber).join(" ")} ${operator}\n`;
}

/** Returns the red, green and blue of `#rrggbb`, each from 0 to 1. */
export function parseColor(color: string): number[] {
  return [1, 3, 5].map(
    (index) => parseInt(color.slice(index, index + 2), 16) / 255,
  );
}

export function formatFillColor(color: string): string {
  return formatOperator(parseColor(color), "rg");
}

/** Returns `operators` drawn through `matrix`, leaving the graphics state unchanged. */
export function transformOperators(matrix: Matrix, operators: string): string {
  return `q\n${formatOperator(matrix, "cm")}${operators}Q\n`;
}

function convertQuadraticToCubic(
  [startX = 0, startY = 0]: readonly number[],
  [controlX = 0, controlY = 0, endX = 0, endY = 0]: readonly number[],
): number[] {
  const getControl = (x: number, y: number): number[] => [
    (x + 2 * controlX) / 3,
    (y + 2 * controlY) / 3,
  ];
  return [...getControl(startX, startY), ...getControl(endX, endY), endX, endY];
}

/** Converts SVG path data with absolute M, L, Q, C and Z commands to path operators. */
export function formatPath(path: string): string {
  let operators = "";
  let currentPoint: number[] = [];
  for (const [, command = "", operandText = ""] of path.matchAll(
    PATH_SEGMENT,
  )) {
    const operands = (operandText.match(NUMBER) ?? []).map(Number);
    operators += formatOperator(
      command === "Q"
        ? convertQuadraticToCubic(currentPoint, operands)
        : operands,
      PATH_OPERATORS[command] ?? "",
    );
    currentPoint = operands.slice(-2);
  }
  return operators;
}
