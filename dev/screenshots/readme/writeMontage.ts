import fs from "node:fs/promises";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { DEFAULT_VARIANT } from "../variants";

const { width: SCREEN_WIDTH, height: SCREEN_HEIGHT } = DEFAULT_VARIANT;
const SCREEN_RADIUS = 46;
const BEZEL_WIDTH = 9;
const MARGIN = 24;
const CUTOUT = { y: 11, width: 108, height: 30 };
const PIXELS_PER_POINT = 1.25;
const WEBP_QUALITY = 86;

function drawPhone(context, screenshot) {
  context.beginPath();
  context.roundRect(
    -BEZEL_WIDTH,
    -BEZEL_WIDTH,
    SCREEN_WIDTH + 2 * BEZEL_WIDTH,
    SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    SCREEN_RADIUS + BEZEL_WIDTH,
  );
  context.fill();
  context.stroke();

  context.beginPath();
  context.roundRect(0, 0, SCREEN_WIDTH, SCREEN_HEIGHT, SCREEN_RADIUS);
  context.clip();
  context.drawImage(screenshot, 0, 0, SCREEN_WIDTH, SCREEN_HEIGHT);

  context.beginPath();
  context.roundRect(
    (SCREEN_WIDTH - CUTOUT.width) / 2,
    CUTOUT.y,
    CUTOUT.width,
    CUTOUT.height,
    CUTOUT.height / 2,
  );
  context.fill();
}

/** Writes `screenshots` (PNG bytes) as a row of phones on a transparent WEBP. */
export async function writeMontage(outputUrl, screenshots) {
  const cellWidth = SCREEN_WIDTH + 2 * MARGIN;
  const canvas = createCanvas(
    cellWidth * screenshots.length * PIXELS_PER_POINT,
    (SCREEN_HEIGHT + 2 * MARGIN) * PIXELS_PER_POINT,
  );
  const context = canvas.getContext("2d");
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.imageSmoothingQuality = "high";
  context.fillStyle = "#05070d";
  context.strokeStyle = "#64748b";
  context.lineWidth = 2;
  for (const [index, screenshot] of screenshots.entries()) {
    context.save();
    context.translate(index * cellWidth + MARGIN, MARGIN);
    drawPhone(context, await loadImage(screenshot));
    context.restore();
  }
  await fs.writeFile(outputUrl, await canvas.encode("webp", WEBP_QUALITY));
}
