import { expect } from "./engineTest";
import { createPicture } from "./imageFixtures";
import { findPixelBounds, isRed } from "./pixels";
import { renderPdfPage } from "./readPdf";

const RENDER_SCALE = 3;

export const RED = "#ff0000";

export function createEditOp(type, rect, payload = {}, page = 1) {
  return { type, page, rect, payload };
}

/** Returns the PNG or JPEG `name`. `paint` starts with a red fill style, and by default fills the picture. */
export function createRedPicture(
  name,
  width,
  height,
  paint = (context) => context.fillRect(0, 0, width, height),
) {
  const format = name.endsWith(".png") ? "png" : "jpeg";
  const { bytes } = createPicture(format, width, height, (context) => {
    context.fillStyle = RED;
    paint(context);
  });
  return { name, bytes };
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
