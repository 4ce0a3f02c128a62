import {
  createCanvas,
  ImageData,
  loadImage,
  type Canvas,
} from "@napi-rs/canvas";
import type { ImageEncoding } from "@sheaf/common/images/imageTypes";

const HEIC_BRAND = /^ftyp(hei|hev|mif1|msf1)/;

async function decodeHeic(buffer: Buffer): Promise<Canvas> {
  // Its WASM module compiles at import, which most runs do not need.
  const { default: decode } = await import("heic-decode");
  const { data, width, height } = await decode({ buffer });
  const canvas = createCanvas(width, height);
  canvas.getContext("2d").putImageData(new ImageData(data, width), 0, 0);
  return canvas;
}

async function decodeWebFormat(bytes: Buffer): Promise<Canvas> {
  const image = await loadImage(bytes);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext("2d").drawImage(image, 0, 0);
  return canvas;
}

/** Stands in for the phone's image codecs. */
export async function convertImageBytes(
  bytes: Buffer,
  { format, quality }: ImageEncoding,
): Promise<Buffer> {
  const isHeic = HEIC_BRAND.test(bytes.toString("latin1", 4, 12));
  const canvas = await (isHeic ? decodeHeic(bytes) : decodeWebFormat(bytes));
  if (format === "png") return canvas.encode("png");
  return canvas.encode(
    format === "jpg" ? "jpeg" : format,
    Math.round(quality * 100),
  );
}
