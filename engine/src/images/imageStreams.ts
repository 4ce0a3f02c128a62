import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfStream,
  PdfString,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import type { Size } from "@sheaf/common/geometry/types";
import { unzlibSync } from "fflate";
import { readAscii } from "../bytes/binary";
import { concatBytes } from "../bytes/concatBytes";
import type { ObjectModel } from "../pdf/objects/ObjectModel";
import { createNumberArray } from "../pdf/objects/readObjects";
import { readJpegColorInfo } from "./jpeg";
import { findChunkPayload, needsColorConversion, readPngChunks } from "./png";

/** An `ObjectModel`, or any other store of indirect objects. */
export type ObjectRegistry = Pick<ObjectModel, "register">;

type StreamEntries = Record<string, PdfObject>;

const COLOR_MODELS: Record<number, string> = { 1: "Gray", 3: "RGB", 4: "CMYK" };
const ICC_COLOR_MODEL_OFFSET = 16;
export const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
/** Each row starts with its PNG filter type. */
const PNG_PREDICTOR = 15;
const PNG_COLOR_TYPES = { gray: 0, rgb: 2, indexed: 3 };

export function registerImageStream(
  registry: ObjectRegistry,
  { width, height }: Size,
  entries: StreamEntries,
  data: Uint8Array,
): PdfRef {
  const commonEntries = {
    Type: PdfName.of("XObject"),
    Subtype: PdfName.of("Image"),
    Width: PdfNumber.of(width),
    Height: PdfNumber.of(height),
  };
  return registry.register(
    PdfStream.fromDict({ ...commonEntries, ...entries }, data),
  );
}

/** Describes zlib data of PNG-filtered rows. */
export function createFlateEntries(
  width: number,
  componentCount: number,
  bitsPerComponent: number,
): StreamEntries {
  return {
    Filter: PdfName.of("FlateDecode"),
    BitsPerComponent: PdfNumber.of(bitsPerComponent),
    DecodeParms: PdfDict.of({
      Predictor: PdfNumber.of(PNG_PREDICTOR),
      Columns: PdfNumber.of(width),
      Colors: PdfNumber.of(componentCount),
      BitsPerComponent: PdfNumber.of(bitsPerComponent),
    }),
  };
}

/** PDF readers ignore a profile inside image data, which would dull a Display P3 photo. */
export function createColorSpace(
  registry: ObjectRegistry,
  componentCount: number,
  iccProfile: Uint8Array = new Uint8Array(),
): PdfObject {
  const model = COLOR_MODELS[componentCount];
  const deviceSpace = PdfName.of(`Device${model}`);
  const profileModel = readAscii(iccProfile, ICC_COLOR_MODEL_OFFSET, 4).trim();
  if (profileModel !== model?.toUpperCase()) return deviceSpace;
  const profile = PdfStream.fromDict(
    { N: PdfNumber.of(componentCount), Alternate: deviceSpace },
    iccProfile,
  );
  return PdfArray.of(PdfName.of("ICCBased"), registry.register(profile));
}

/** Stores JPEG data unchanged. Returns null if it must be decoded instead. */
export function registerJpeg(
  registry: ObjectRegistry,
  bytes: Uint8Array,
  size: Size,
): PdfRef | null {
  const info = readJpegColorInfo(bytes);
  if (!info) return null;
  const entries: StreamEntries = {
    Filter: PdfName.of("DCTDecode"),
    BitsPerComponent: PdfNumber.of(8),
    ColorSpace: createColorSpace(
      registry,
      info.componentCount,
      info.iccProfile,
    ),
  };
  if (info.isInverted) entries.Decode = createNumberArray(INVERTED_CMYK_DECODE);
  return registerImageStream(registry, size, entries, bytes);
}

/** Stores PNG data unchanged. Returns null if it is interlaced, has transparency or needs a colour conversion. */
export function registerPng(
  registry: ObjectRegistry,
  bytes: Uint8Array,
  size: Size,
): PdfRef | null {
  const chunks = readPngChunks(bytes);
  const [bitDepth = 0, colorType = -1, , , isInterlaced] =
    findChunkPayload(chunks, "IHDR")?.subarray(8) ?? [];
  const isOpaque =
    Object.values(PNG_COLOR_TYPES).includes(colorType) &&
    !findChunkPayload(chunks, "tRNS");
  if (isInterlaced || !isOpaque || needsColorConversion(chunks)) return null;

  // The payload is a name, its terminator, a compression method, then zlib data.
  const profileChunk = findChunkPayload(chunks, "iCCP");
  let colorSpace = createColorSpace(
    registry,
    colorType === PNG_COLOR_TYPES.gray ? 1 : 3,
    profileChunk &&
      unzlibSync(profileChunk.subarray(profileChunk.indexOf(0) + 2)),
  );
  const palette = findChunkPayload(chunks, "PLTE");
  if (colorType === PNG_COLOR_TYPES.indexed && palette) {
    colorSpace = PdfArray.of(
      PdfName.of("Indexed"),
      colorSpace,
      PdfNumber.of(palette.length / 3 - 1),
      PdfString.fromBytes(palette),
    );
  }
  const componentCount = colorType === PNG_COLOR_TYPES.rgb ? 3 : 1;
  return registerImageStream(
    registry,
    size,
    {
      ...createFlateEntries(size.width, componentCount, bitDepth),
      ColorSpace: colorSpace,
    },
    concatBytes(
      chunks
        .filter(({ type }) => type === "IDAT")
        .map(({ payload }) => payload),
    ),
  );
}
