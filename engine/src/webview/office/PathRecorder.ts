import { transformPoint, type Matrix } from "@sheaf/common/geometry/matrix";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";

const QUARTER_TURN = Math.PI / 2;
const FULL_TURN = 2 * Math.PI;

/** The methods of CanvasPath. */
export const PATH_METHOD_NAMES = [
  "moveTo",
  "lineTo",
  "bezierCurveTo",
  "quadraticCurveTo",
  "closePath",
  "rect",
  "roundRect",
  "arc",
  "arcTo",
  "ellipse",
] as const;

function getSweep(
  start: number,
  end: number,
  isCounterclockwise: boolean,
): number {
  const sign = isCounterclockwise ? -1 : 1;
  const sweep = sign * (end - start);
  if (sweep >= FULL_TURN) return sign * FULL_TURN;
  return sign * (((sweep % FULL_TURN) + FULL_TURN) % FULL_TURN);
}

/** Turns the calls that build a canvas path into PDF operators, in canvas pixels. */
export class PathRecorder {
  operators = "";
  private readonly points: Point[] = [];
  /** Before the transform. */
  private position: Point | null = null;

  constructor(private readonly getMatrix: () => Matrix) {}

  get bounds(): Rect | null {
    return this.points.length > 0 ? getBoundingRect(this.points) : null;
  }

  get isRectangular(): boolean {
    return (
      this.points.length === 4 &&
      this.points.every(({ x, y }, index, points) => {
        const previous = points.at(index - 1);
        return x === previous?.x || y === previous?.y;
      })
    );
  }

  moveTo(x: number, y: number): void {
    this.addSegment("m", { x, y });
  }

  lineTo(x: number, y: number): void {
    this.addSegment(this.position ? "l" : "m", { x, y });
  }

  bezierCurveTo(
    x1: number,
    y1: number,
    x2: number,
    y2: number,
    x: number,
    y: number,
  ): void {
    if (!this.position) this.moveTo(x1, y1);
    this.addSegment("c", { x: x1, y: y1 }, { x: x2, y: y2 }, { x, y });
  }

  quadraticCurveTo(
    controlX: number,
    controlY: number,
    x: number,
    y: number,
  ): void {
    const start = this.position ?? { x: controlX, y: controlY };
    this.bendTo(start, { x: controlX, y: controlY }, { x, y }, 2 / 3);
  }

  closePath(): void {
    if (this.position) this.operators += "h ";
  }

  rect(x: number, y: number, width: number, height: number): void {
    this.moveTo(x, y);
    this.lineTo(x + width, y);
    this.lineTo(x + width, y + height);
    this.lineTo(x, y + height);
    this.closePath();
  }

  roundRect(
    x: number,
    y: number,
    width: number,
    height: number,
    radii: number | number[] = 0,
  ): void {
    const radius = Math.min(...[radii].flat(), width / 2, height / 2);
    const [right, bottom] = [x + width, y + height];
    this.moveTo(x + width / 2, y);
    this.arcTo(right, y, right, bottom, radius);
    this.arcTo(right, bottom, x, bottom, radius);
    this.arcTo(x, bottom, x, y, radius);
    this.arcTo(x, y, right, y, radius);
    this.closePath();
  }

  arc(
    x: number,
    y: number,
    radius: number,
    start: number,
    end: number,
    isCounterclockwise = false,
  ): void {
    this.ellipse(x, y, radius, radius, 0, start, end, isCounterclockwise);
  }

  arcTo(
    x: number,
    y: number,
    nextX: number,
    nextY: number,
    radius: number,
  ): void {
    const previous = this.position ?? { x, y };
    const inAngle = Math.atan2(previous.y - y, previous.x - x);
    const outAngle = Math.atan2(nextY - y, nextX - x);
    const sweep = Math.PI - Math.acos(Math.cos(outAngle - inAngle));
    const distance = radius * Math.tan(sweep / 2);
    if (!(distance > 0) || sweep === Math.PI) return this.lineTo(x, y);
    const getTangentPoint = (angle: number): Point => ({
      x: x + distance * Math.cos(angle),
      y: y + distance * Math.sin(angle),
    });
    const start = getTangentPoint(inAngle);
    this.lineTo(start.x, start.y);
    const tension = ((4 / 3) * Math.tan(sweep / 4) * radius) / distance;
    this.bendTo(start, { x, y }, getTangentPoint(outAngle), tension);
  }

  ellipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    rotation: number,
    start: number,
    end: number,
    isCounterclockwise = false,
  ): void {
    const [cos, sin] = [Math.cos(rotation), Math.sin(rotation)];
    const fromUnitCircle: Matrix = [
      radiusX * cos,
      radiusX * sin,
      -radiusY * sin,
      radiusY * cos,
      x,
      y,
    ];
    const getPoint = (angle: number, tangentLength: number): Point =>
      transformPoint(
        {
          x: Math.cos(angle) - tangentLength * Math.sin(angle),
          y: Math.sin(angle) + tangentLength * Math.cos(angle),
        },
        fromUnitCircle,
      );
    const sweep = getSweep(start, end, isCounterclockwise);
    const curveCount = Math.ceil(Math.abs(sweep) / QUARTER_TURN);
    const step = sweep / curveCount;
    const tangentLength = (4 / 3) * Math.tan(step / 4);
    const first = getPoint(start, 0);
    this.lineTo(first.x, first.y);
    for (let index = 0; index < curveCount; index++) {
      const angle = start + index * step;
      this.addSegment(
        "c",
        getPoint(angle, tangentLength),
        getPoint(angle + step, -tangentLength),
        getPoint(angle + step, 0),
      );
    }
  }

  /** Adds a curve whose control points lie `tension` of the way from each end to `corner`. */
  private bendTo(
    start: Point,
    corner: Point,
    end: Point,
    tension: number,
  ): void {
    const getControl = ({ x, y }: Point): [number, number] => [
      x + (corner.x - x) * tension,
      y + (corner.y - y) * tension,
    ];
    this.bezierCurveTo(...getControl(start), ...getControl(end), end.x, end.y);
  }

  private addSegment(operator: string, ...points: Point[]): void {
    // A canvas ignores a call with a non-finite argument.
    if (!points.every(({ x, y }) => Number.isFinite(x + y))) return;
    const matrix = this.getMatrix();
    for (const point of points) {
      const { x, y } = transformPoint(point, matrix);
      this.points.push({ x, y });
      this.operators += `${x.toFixed(1)} ${y.toFixed(1)} `;
      this.position = point;
    }
    this.operators += `${operator} `;
  }
}
