import {
  EMPTY_RECT,
  toOriginRect,
  UNIT_SQUARE,
} from "@sheaf/common/geometry/createRect";
import { multiplyMatrices, transformRect } from "@sheaf/common/geometry/matrix";
import {
  containsRect,
  getRectCorners,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { Clip, DrawingItem } from "../../operations/toPdf/office/Drawing";
import { formatOperator } from "../../pdf/writing/operators";
import {
  getShadowExtent,
  readLineStyle,
  readMatrix,
  readSolidPaint,
  readTextPlacement,
} from "./canvasState";
import { findEquation } from "./equationTexts";
import type { ImageStore } from "./ImageStore";
import { parseCanvasFont } from "./fontSubstitution";
import type { PathRecorder } from "./PathRecorder";
import { getTextItemBounds, removeHiddenCharacters } from "./textItems";

/** In canvas pixels. A thinner shape, such as a rule, cannot cover a character. */
const MIN_COVERING_SIZE = 6;
const OPAQUE_ALPHA = 255;
const STARTS_WITH_MARK = /^[\u0300-\u036f]/;

/** Makes the intercepted call on the real canvas. */
type NativePaint = () => void;

/** Collects painting calls as vector items. What PDF operators cannot express becomes a picture. */
export class CanvasRecorder {
  readonly items: DrawingItem[] = [];
  private clip: Clip | null = null;
  private readonly savedClips: (Clip | null)[] = [];

  constructor(
    private readonly context: CanvasRenderingContext2D,
    private readonly images: ImageStore,
  ) {}

  saveClip(): void {
    this.savedClips.push(this.clip);
  }

  restoreClip(): void {
    this.clip = this.savedClips.pop() ?? null;
  }

  clipToPath(path: PathRecorder, isEvenOdd: boolean): void {
    const { operators = "", isRectangular = true } = this.clip ?? {};
    this.clip = {
      operators: `${operators}${path.operators}${isEvenOdd ? "W*" : "W"} n\n`,
      bounds: this.getVisiblePart(path.bounds ?? EMPTY_RECT) ?? EMPTY_RECT,
      isRectangular: isRectangular && path.isRectangular,
    };
  }

  /** `containsPoint` tests the same path on the real canvas. */
  fillPath(
    path: PathRecorder,
    isEvenOdd: boolean,
    paintNatively: NativePaint,
    containsPoint: (x: number, y: number) => boolean = () => false,
  ): void {
    const { bounds } = path;
    const paint = readSolidPaint(this.context, this.context.fillStyle);
    if (!bounds) return;
    if (!paint) return this.rasterizeCall(paintNatively, bounds);
    if (paint.opacity === 1) {
      this.removeCoveredText(
        bounds,
        (core) =>
          path.isRectangular ||
          getRectCorners(core).every(({ x, y }) => containsPoint(x, y)),
      );
    }
    this.addItem({
      kind: "path",
      operators: `${formatOperator(paint.color, "rg")}${path.operators}${isEvenOdd ? "f*" : "f"}\n`,
      isWhite: paint.color.every((channel) => channel === 1),
      bounds,
      clip: this.clip,
      opacity: paint.opacity,
    });
  }

  strokePath(path: PathRecorder, paintNatively: NativePaint): void {
    if (!path.bounds) return;
    const paint = readSolidPaint(this.context, this.context.strokeStyle);
    const line = readLineStyle(this.context);
    const bounds = inflateRect(path.bounds, line.width / 2);
    if (!paint) return this.rasterizeCall(paintNatively, bounds);
    this.addItem({
      kind: "path",
      operators: `${formatOperator(paint.color, "RG")}${line.operators}${path.operators}S\n`,
      isWhite: paint.color.every((channel) => channel === 1),
      bounds,
      clip: this.clip,
      opacity: paint.opacity,
    });
  }

  fillText(
    parameters: Parameters<CanvasText["fillText"]>,
    paintNatively: NativePaint,
  ): void {
    const placement = readTextPlacement(this.context, ...parameters);
    const bounds = getTextItemBounds(placement);
    const paint = readSolidPaint(this.context, this.context.fillStyle);
    if (!paint) return this.rasterizeCall(paintNatively, bounds);
    const previous = this.items.at(-1);
    if (previous?.kind === "text" && STARTS_WITH_MARK.test(placement.text)) {
      // Word can put an accent in a run of its own, but it is only shaped together with its letter.
      previous.text += placement.text;
      previous.width += placement.width;
      previous.bounds = getTextItemBounds(previous);
      return;
    }
    this.addItem({
      kind: "text",
      color: paint.color,
      ...placement,
      bounds,
      clip: this.clip,
      opacity: paint.opacity,
    });
  }

  drawImage(
    source: CanvasImageSource & Size,
    numbers: number[],
    paintNatively: NativePaint,
  ): void {
    const toRect = ([
      x = 0,
      y = 0,
      w = source.width,
      h = source.height,
    ]: number[]): Rect => ({ x, y, w, h });
    const crop = toRect(numbers.slice(0, -4));
    const { x, y, w, h } = toRect(numbers.slice(-4));
    const matrix = multiplyMatrices(
      [w, 0, 0, h, x, y],
      readMatrix(this.context),
    );
    const bounds = transformRect(UNIT_SQUARE, matrix);
    if (!this.getVisiblePart(bounds)) return;
    // An <img> holds an SVG, whose nominal size says nothing about its detail.
    if (source instanceof HTMLImageElement || getShadowExtent(this.context) > 0)
      return this.rasterizeCall(paintNatively, bounds);

    const [a, b, c, d] = matrix;
    const { imageId, isOpaque } = this.images.addCrop(source, crop, {
      width: Math.hypot(a, b),
      height: Math.hypot(c, d),
    });
    const opacity = this.context.globalAlpha;
    if (isOpaque && opacity === 1 && a * b === 0)
      this.removeCoveredText(bounds, () => true);
    this.addItem({
      kind: "image",
      imageId,
      matrix,
      bounds,
      clip: this.clip,
      opacity,
    });
    this.addEquationText({ x, y, w, h });
  }

  /** The real canvas is otherwise blank, so it then holds just this call, clipped. */
  rasterizeCall(
    paintNatively: NativePaint,
    shapeBounds: Rect = this.getCanvasRect(),
  ): void {
    const { context } = this;
    const visible = this.getVisiblePart(
      inflateRect(shapeBounds, getShadowExtent(context)),
    );
    if (!visible) return;
    const [x, y] = [Math.floor(visible.x), Math.floor(visible.y)];
    const [w, h] = [Math.ceil(visible.w) + 1, Math.ceil(visible.h) + 1];
    paintNatively();
    const pixels = context.getImageData(x, y, w, h);
    context.putImageData(new ImageData(w, h), x, y);

    const bounds = { x, y, w, h };
    this.removeCoveredText(bounds, (core) =>
      getRectCorners(core).every((corner) => {
        const pixelIndex =
          Math.floor(corner.y - y) * w + Math.floor(corner.x - x);
        return pixels.data[pixelIndex * 4 + 3] === OPAQUE_ALPHA;
      }),
    );
    const { imageId } = this.images.addPixels(pixels);
    this.addItem({
      kind: "image",
      imageId,
      matrix: [w, 0, 0, h, x, y],
      bounds,
      clip: null,
      opacity: 1,
    });
  }

  /** Makes the equation that was drawn in `rect`, if any, searchable and selectable. */
  private addEquationText({ x, y, w, h }: Rect): void {
    const equation = findEquation({ width: w, height: h });
    if (!equation) return;
    const fontSize = w / equation.widthEm;
    const cssFont = `${fontSize}px serif`;
    const placement = {
      width: w,
      style: parseCanvasFont(cssFont),
      matrix: multiplyMatrices(
        [1, 0, 0, 1, x, y + equation.ascentEm * fontSize],
        readMatrix(this.context),
      ),
    };
    this.addItem({
      ...placement,
      kind: "text",
      text: equation.text,
      cssFont,
      color: null,
      direction: "ltr",
      letterSpacing: 0,
      bounds: getTextItemBounds(placement),
      clip: this.clip,
      opacity: 1,
    });
  }

  private getCanvasRect(): Rect {
    const { width, height } = this.context.canvas;
    return toOriginRect({ width, height });
  }

  private getVisiblePart(bounds: Rect): Rect | null {
    return intersectRects(bounds, this.clip?.bounds ?? this.getCanvasRect());
  }

  private addItem(item: DrawingItem): void {
    if (item.opacity > 0) this.items.push(item);
  }

  private removeCoveredText(
    shapeBounds: Rect,
    isCovered: (core: Rect) => boolean,
  ): void {
    const cover = this.getVisiblePart(shapeBounds);
    if (
      !cover ||
      Math.min(cover.w, cover.h) < MIN_COVERING_SIZE ||
      this.clip?.isRectangular === false
    )
      return;
    for (let index = this.items.length - 1; index >= 0; index--) {
      const item = this.items[index];
      if (item?.kind !== "text" || !intersectRects(item.bounds, cover))
        continue;
      if (item.clip && !intersectRects(item.clip.bounds, cover)) continue;
      this.items.splice(
        index,
        1,
        ...removeHiddenCharacters(
          item,
          (core) => containsRect(cover, core) && isCovered(core),
        ),
      );
    }
  }
}
