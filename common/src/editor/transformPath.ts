import type { Matrix } from "../geometry/matrix";

/** Transforms SVG path data whose commands are absolute and whose points are written "x y". */
export function transformPath(
  path: string,
  [a, b, c, d, e, f]: Matrix,
  decimalCount = 2,
): string {
  "worklet";
  const precision = 10 ** decimalCount;
  const roundValue = (value: number): number =>
    Math.round(value * precision) / precision;
  return path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, xText, yText) => {
    const [x, y] = [Number(xText), Number(yText)];
    return `${roundValue(a * x + c * y + e)} ${roundValue(b * x + d * y + f)}`;
  });
}
