import { PdfName, type PdfStream } from "@libpdf/core";
import { encodeJbig2 } from "../../images/encodeJbig2";
import type { ObjectModel } from "../objects/ObjectModel";
import { decodeStream, readFilters } from "../objects/readObjects";

/** A smaller image saves too little for the encoder's time. */
const MIN_IMAGE_BYTES = 16_000;
const MAX_PIXEL_COUNT = 64_000_000;

/** PDFium stores an edited black and white scan with Flate, at twice the size of lossless JBIG2. */
export function compactBilevelImage(pdf: ObjectModel, stream: PdfStream): void {
  const readNumber = (key: string): number => stream.getNumber(key)?.value ?? 0;
  const [width, height] = [readNumber("Width"), readNumber("Height")];
  const isBilevel =
    stream.getBool("ImageMask")?.value || readNumber("BitsPerComponent") === 1;
  if (!isBilevel || readFilters(pdf, stream).join() !== "FlateDecode") return;
  if (stream.data.length < MIN_IMAGE_BYTES || width * height > MAX_PIXEL_COUNT)
    return;
  const rows = decodeStream(pdf, stream);
  const stride = Math.ceil(width / 8);
  if (rows.length !== stride * height) return;

  // JBIG2Decode inverts each bit.
  const bits = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      bits[y * width + x] =
        (~rows[y * stride + (x >> 3)]! >> (7 - (x & 7))) & 1;
  }
  const bytes = encodeJbig2(bits, { width, height });
  if (bytes.length >= stream.data.length) return;
  stream.setData(bytes);
  stream.set("Filter", PdfName.of("JBIG2Decode"));
}
