import type { Size } from "@sheaf/common/geometry/types";
import { deflateBytes } from "../../bytes/deflateBytes";
import { encodeCanvasJpeg } from "../../images/encodeCanvasJpeg";
import { encodeCmykJpeg } from "../../images/encodeCmykJpeg";
import { encodeJbig2 } from "../../images/encodeJbig2";
import { encodeMozjpeg } from "../../images/encodeMozjpeg";
import { filterChannels } from "../../images/filterChannels";
import { withOffscreenCanvas } from "../../images/withOffscreenCanvas";
import { BYTES_PER_PIXEL, type Raster } from "../../messaging/Raster";
import { rasterizePage } from "../../pdf/rasterizePage";
import { withDocument } from "../../pdf/withDocument";
import { ditherRaster, hasHalftone } from "./halftones";
import type { ImageKind } from "./listImages";
import { binarizeRaster, isBlank, isGray } from "./rasterAnalysis";

/** JPEG noise in a mask shows as a halo, so it must save this much to be chosen. */
const MIN_LOSSY_MASK_GAIN = 3;
const MIN_MASK_QUALITY = 75;

interface ScaledBitmap {
  bitmap: ImageBitmap;
  size: Size;
}

interface EncodeRequest {
  /** A bitmap, which is closed, or a result of `createImagePdf`. */
  source: ScaledBitmap | ArrayBuffer;
  kind: ImageKind;
  quality: number;
  /** The web view's encoder is many times faster than MozJPEG, and its files larger. */
  prefersSpeed: boolean;
  isLossless?: boolean;
  allowsBlank?: boolean;
}

interface EncodedSamples {
  filter: "DCTDecode" | "FlateDecode" | "JBIG2Decode";
  componentCount: number;
  bytes: Uint8Array;
}

export type RecompressedImage = EncodedSamples & Size;

async function encodeSoftMask(
  raster: Raster,
  quality: number,
): Promise<EncodedSamples> {
  const lossless = await deflateBytes(filterChannels(raster, [0]));
  const lossy = await encodeMozjpeg(raster, {
    quality: Math.max(quality, MIN_MASK_QUALITY),
    isGray: true,
  });
  return lossless.length > MIN_LOSSY_MASK_GAIN * lossy.length
    ? { filter: "DCTDecode", componentCount: 1, bytes: lossy }
    : { filter: "FlateDecode", componentCount: 1, bytes: lossless };
}

function listChannels(raster: Raster, kind: ImageKind): number[] {
  if (kind === "cmyk") return [0, 1, 2, 3];
  return isGray(raster) ? [0] : [0, 1, 2];
}

async function encodeSamples(
  raster: Raster,
  { kind, quality, prefersSpeed, isLossless }: EncodeRequest,
): Promise<EncodedSamples> {
  if (kind === "bilevel") {
    const bits = hasHalftone(raster)
      ? ditherRaster(raster)
      : binarizeRaster(raster);
    const bytes = encodeJbig2(bits, raster);
    return { filter: "JBIG2Decode", componentCount: 1, bytes };
  }
  if (isLossless) {
    const channels = listChannels(raster, kind);
    const bytes = await deflateBytes(filterChannels(raster, channels));
    return { filter: "FlateDecode", componentCount: channels.length, bytes };
  }
  if (kind === "softMask") return encodeSoftMask(raster, quality);
  if (kind === "cmyk") {
    const bytes = await encodeCmykJpeg(raster, quality);
    return { filter: "DCTDecode", componentCount: 4, bytes };
  }
  if (prefersSpeed) {
    const bytes = await encodeCanvasJpeg(raster, quality / 100);
    return { filter: "DCTDecode", componentCount: 3, bytes };
  }
  const options = { quality, isGray: isGray(raster) };
  return {
    filter: "DCTDecode",
    componentCount: options.isGray ? 1 : 3,
    bytes: await encodeMozjpeg(raster, options),
  };
}

/** The second page of a CMYK image becomes the fourth channel. */
function rasterizeImagePdf(pdfBuffer: ArrayBuffer): Promise<Raster> {
  const options = { pixelsPerPoint: 1, maxPixelCount: Infinity };
  return withDocument(new Uint8Array(pdfBuffer), null, (document) => {
    const raster = rasterizePage(document, 0, options);
    if (document.pageCount === 1) return raster;
    const samples = new Uint8Array(raster.buffer);
    const black = new Uint8Array(rasterizePage(document, 1, options).buffer);
    for (let offset = 0; offset < samples.length; offset += BYTES_PER_PIXEL)
      samples[offset + 3] = black[offset]!;
    return raster;
  });
}

function scaleBitmap({ bitmap, size }: ScaledBitmap): Promise<Raster> {
  return withOffscreenCanvas(size, (context) => {
    context.imageSmoothingQuality = "high";
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    bitmap.close();
    const { data } = context.getImageData(0, 0, size.width, size.height);
    return { ...size, buffer: data.buffer };
  });
}

/** Runs in a pool worker. Returns null if PDFium cannot decode the image. */
export async function encodeImage(
  request: EncodeRequest,
): Promise<RecompressedImage | null> {
  const { source } = request;
  const raster =
    source instanceof ArrayBuffer
      ? await rasterizeImagePdf(source)
      : await scaleBitmap(source);
  // PDFium draws nothing, and reports no error, for an image that it cannot decode.
  if (!request.allowsBlank && isBlank(raster)) return null;
  const { width, height } = raster;
  return { width, height, ...(await encodeSamples(raster, request)) };
}
