import { createDataView, readAscii } from "../bytes/binary";
import { concatBytes } from "../bytes/concatBytes";

const SCREEN_DESCRIPTOR_END = 13;
const SCREEN_FLAGS_OFFSET = 10;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION = 0x21;
const IMAGE = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
/** The application extensions that hold the loop count and the colour profile. */
const RENDERING_APPLICATIONS = ["NETSCAPE2.0", "ICCRGBG1012"];

function getPaletteBytes(flags: number): number {
  return flags & 0x80 ? 3 * (2 << (flags & 7)) : 0;
}

/** Throws a RangeError if a block is truncated. */
function readGif(bytes: Uint8Array): {
  header: Uint8Array;
  blocks: Uint8Array[];
} {
  const view = createDataView(bytes);
  let offset =
    SCREEN_DESCRIPTOR_END + getPaletteBytes(view.getUint8(SCREEN_FLAGS_OFFSET));
  const header = bytes.subarray(0, offset);
  const blocks: Uint8Array[] = [];
  while (bytes[offset] === IMAGE || bytes[offset] === EXTENSION) {
    const start = offset;
    if (bytes[start] === IMAGE) {
      offset += IMAGE_DESCRIPTOR_BYTES;
      offset += getPaletteBytes(view.getUint8(offset - 1)) + 1;
    } else offset += 2;
    while (view.getUint8(offset) > 0) offset += view.getUint8(offset) + 1;
    blocks.push(bytes.subarray(start, ++offset));
  }
  return { header, blocks };
}

export function isAnimatedGif(bytes: Uint8Array): boolean {
  return readGif(bytes).blocks.filter(([type]) => type === IMAGE).length > 1;
}

/** Drops comments and XMP, and keeps every frame. */
export function stripGifMetadata(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const { header, blocks } = readGif(bytes);
  const keptBlocks = blocks.filter(
    (block) =>
      block[0] === IMAGE ||
      block[1] === GRAPHIC_CONTROL_LABEL ||
      RENDERING_APPLICATIONS.some(
        (name) => readAscii(block, 3, name.length) === name,
      ),
  );
  return concatBytes([header, ...keptBlocks, Uint8Array.of(TRAILER)]);
}
