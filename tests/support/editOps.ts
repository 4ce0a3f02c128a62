import { createCanvas } from "@napi-rs/canvas";
import { expect } from "./engineTest";
import { findPixelBounds, isRed } from "./pixels";
import { renderPdfPage } from "./readPdf";

const RENDER_SCALE = 3;

export const RED = "#ff0000";

export function createEditOp(type, rect, payload = {}, page = 1) {
  return { type, page, rect, payload };
}

/** Returns an input file that `draw(context)` paints. It is red by default. */
export function createPicture(
  name,
  width,
  height,
  draw = (context) => context.fillRect(0, 0, width, height),
) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = RED;
  draw(context);
  return {
    name,
    bytes: canvas.toBuffer(name.endsWith(".png") ? "image/png" : "image/jpeg"),
  };
}

/** Returns the bounds, in displayed points, of what pdf.js draws in red. */
export async function findRedRect(bytes, options = {}) {
  const bounds = findPixelBounds(
    await renderPdfPage(bytes, { scale: RENDER_SCALE, ...options }),
    isRed,
  );
  return (
    bounds &&
    Object.fromEntries(
      Object.entries(bounds).map(([key, value]) => [key, value / RENDER_SCALE]),
    )
  );
}

export function expectWithinOnePoint(actual, expected) {
  for (const key of Object.keys(expected)) {
    expect(
      Math.abs(actual?.[key] - expected[key]),
      `${key} of ${JSON.stringify(actual)}`,
    ).toBeLessThanOrEqual(1);
  }
}
