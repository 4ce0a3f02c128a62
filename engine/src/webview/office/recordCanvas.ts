import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Size } from "@sheaf/common/geometry/types";
import type { DrawingItem } from "../../operations/toPdf/office/Drawing";
import { withCanvas } from "../canvasImages";
import { CanvasRecorder } from "./CanvasRecorder";
import { readLineStyle, readMatrix, readTextPlacement } from "./canvasState";
import type { ImageStore } from "./ImageStore";
import { PATH_METHOD_NAMES, PathRecorder } from "./PathRecorder";
import { getTextItemBounds } from "./textItems";

/** Canvas pixels per CSS pixel: 192 dpi for what must be rasterized. */
export const PIXEL_RATIO = 2;

type RectParameters = Parameters<CanvasRect["fillRect"]>;
type TextParameters = Parameters<CanvasText["fillText"]>;
type PathParameters = [pathOrRule?: Path2D | CanvasFillRule];

interface Recording {
  /** Includes what the clips hide, until `cropItems` removes it. */
  items: DrawingItem[];
  /** In pixels. The renderer chooses it, within the largest canvas. */
  canvasWidth: number;
}

/** Shadows the painting methods on this one context. Its state and text measurement stay native. */
function interceptCalls(
  context: CanvasRenderingContext2D,
  recorder: CanvasRecorder,
): void {
  const createPath = (): PathRecorder =>
    new PathRecorder(() => readMatrix(context));
  let path = createPath();

  function interceptMethod<Parameters extends unknown[]>(
    name: keyof CanvasRenderingContext2D,
    handleCall: (parameters: Parameters, callNative: () => void) => void,
  ): void {
    const nativeMethod = context[name] as (...parameters: Parameters) => void;
    Reflect.set(context, name, (...parameters: Parameters) =>
      handleCall(parameters, () => nativeMethod.apply(context, parameters)),
    );
  }
  function observeMethod<Parameters extends unknown[]>(
    name: keyof CanvasRenderingContext2D,
    handleCall: (parameters: Parameters) => void,
  ): void {
    interceptMethod<Parameters>(name, (parameters, callNative) => {
      callNative();
      handleCall(parameters);
    });
  }
  function createRectPath(parameters: RectParameters): PathRecorder {
    const rectPath = createPath();
    rectPath.rect(...parameters);
    return rectPath;
  }

  observeMethod("save", () => recorder.saveClip());
  observeMethod("restore", () => recorder.restoreClip());
  observeMethod("beginPath", () => (path = createPath()));
  for (const name of PATH_METHOD_NAMES)
    observeMethod(name, (parameters) =>
      Reflect.apply(path[name], path, parameters),
    );
  observeMethod<PathParameters>("clip", ([rule]) => {
    if (!(rule instanceof Path2D))
      recorder.clipToPath(path, rule === "evenodd");
  });

  interceptMethod<PathParameters>("fill", ([rule], callNative) =>
    rule instanceof Path2D
      ? recorder.rasterizeCall(callNative)
      : recorder.fillPath(path, rule === "evenodd", callNative, (x, y) =>
          context.isPointInPath(x, y, rule),
        ),
  );
  interceptMethod<PathParameters>("stroke", ([pathObject], callNative) =>
    pathObject
      ? recorder.rasterizeCall(callNative)
      : recorder.strokePath(path, callNative),
  );
  interceptMethod<RectParameters>("fillRect", (parameters, callNative) =>
    recorder.fillPath(createRectPath(parameters), false, callNative),
  );
  interceptMethod<RectParameters>("strokeRect", (parameters, callNative) =>
    recorder.strokePath(createRectPath(parameters), callNative),
  );
  interceptMethod<TextParameters>("fillText", (parameters, callNative) =>
    recorder.fillText(parameters, callNative),
  );
  interceptMethod<TextParameters>("strokeText", (parameters, callNative) => {
    const bounds = getTextItemBounds(readTextPlacement(context, ...parameters));
    recorder.rasterizeCall(
      callNative,
      inflateRect(bounds, readLineStyle(context).width),
    );
  });
  interceptMethod<[CanvasImageSource & Size, ...number[]]>(
    "drawImage",
    ([source, ...numbers], callNative) =>
      recorder.drawImage(source, numbers, callNative),
  );
}

/** Returns what `render` paints on a canvas, as items that a PDF can hold. */
export function recordCanvas(
  images: ImageStore,
  render: (canvas: HTMLCanvasElement) => Promise<void>,
): Promise<Recording> {
  return withCanvas({ width: 1, height: 1 }, async (context) => {
    const recorder = new CanvasRecorder(context, images);
    interceptCalls(context, recorder);
    await render(context.canvas);
    return { items: recorder.items, canvasWidth: context.canvas.width };
  });
}
