import { createCanvas, loadImage } from "@napi-rs/canvas";

/** Returns the ImageData of an encoded image. */
export async function decodeImage(bytes) {
  const image = await loadImage(Buffer.from(bytes));
  const context = createCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

/** Returns `[red, green, blue, alpha]`. */
export function getPixel({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [data[offset], data[offset + 1], data[offset + 2], data[offset + 3]];
}

/** Returns the bounding rectangle of the pixels that match, or null. */
export function findPixelBounds({ data, width, height }, isMatch) {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isMatch(getPixel({ data, width }, x, y), x, y)) continue;
      [left, top] = [Math.min(left, x), Math.min(top, y)];
      [right, bottom] = [Math.max(right, x + 1), y + 1];
    }
  }
  return right > left
    ? { x: left, y: top, w: right - left, h: bottom - top }
    : null;
}

export const isBlack = ([red]) => red < 100;

/** Includes the anti-aliased edge of a red shape. */
export const isRed = ([red, green]) => green < 160 && red > green + 80;

export const isSolidRed = ([red, green, blue]) =>
  red > 180 && green < 90 && blue < 90;
