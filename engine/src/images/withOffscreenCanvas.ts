import type { Size } from "@sheaf/common/geometry/types";

/** Runs `action` with a temporary canvas, in a worker. */
export async function withOffscreenCanvas<Result>(
  { width, height }: Size,
  action: (
    context: OffscreenCanvasRenderingContext2D,
  ) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context)
    throw new Error(`no 2D context for canvas of ${width}x${height}`);
  try {
    return await action(context);
  } finally {
    // iOS counts a canvas against its memory limit until it is resized.
    canvas.width = canvas.height = 1;
  }
}
