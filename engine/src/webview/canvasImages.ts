import type { Size } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import { getDataUrlPayload } from "./base64";
import type { PageTask } from "./PageTask";

/** The formats that the canvas of every supported web view can encode. */
export type CanvasFormat = "jpg" | "png";

const PREVIEW_QUALITY = 0.9;

/** Runs `action` with a temporary canvas. */
export async function withCanvas<Result>(
  { width, height }: Size,
  action: (context: CanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  if (width * height > MAX_CANVAS_PIXELS) {
    throw new Error(`canvas of ${width}x${height} exceeds MAX_CANVAS_PIXELS`);
  }
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  // willReadFrequently keeps the bitmap off the GPU, which saves a readback.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context)
    throw new Error(`no 2D context for canvas of ${width}x${height}`);
  try {
    return await action(context);
  } finally {
    // iOS counts a canvas against its memory limit until it is resized to zero.
    canvas.width = canvas.height = 0;
  }
}

/** Writes a screen-sized canvas in one message: toDataURL already yields the bridge's base64. */
export async function writeCanvasPreview(
  canvas: HTMLCanvasElement,
  format: CanvasFormat,
  task: PageTask,
): Promise<PreviewImage> {
  const base64 = getDataUrlPayload(
    canvas.toDataURL(MIME_TYPES[format], PREVIEW_QUALITY),
  );
  const { fileId } = await task.callHost("createFile", {
    extension: format,
    base64,
  });
  return { fileId, width: canvas.width, height: canvas.height };
}
