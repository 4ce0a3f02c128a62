import { createCanvas } from "@napi-rs/canvas";
import { crc32 } from "node:zlib";
import { decodeImage, getPixel, isSolidRed } from "./pixels";

const TIFF_TYPES = { ascii: 2, short: 3, long: 4, rational: 5 };
const PNG_HEADER_BYTES = 33;
const ORIENTATION_TAG = 0x0112;
const GPS_POINTER_TAG = 0x8825;

/** `paint` receives the 2D context. */
export function createPicture(format, width, height, paint) {
  const canvas = createCanvas(width, height);
  paint(canvas.getContext("2d"));
  return { name: `picture.${format}`, bytes: canvas.encodeSync(format) };
}

export function createSolidPicture(
  color,
  format = "png",
  width = 400,
  height = 300,
) {
  return createPicture(format, width, height, (context) => {
    context.fillStyle = color;
    context.fillRect(0, 0, width, height);
  });
}

/** Returns an 800 × 600 gradient with repeatable grain, which compresses as a photo does. */
export function createGrainyPhoto(format) {
  return createPicture(format, 800, 600, (context) => {
    const image = context.createImageData(800, 600);
    for (let index = 0, seed = 1; index < 800 * 600; index++) {
      seed = (seed * 48271) % 0x7fffffff;
      const grain = seed % 24;
      image.data.set(
        [(index % 800) / 4 + grain, index / 2400 + grain, 120 + grain, 255],
        4 * index,
      );
    }
    context.putImageData(image, 0, 0);
  });
}

function encodeUint32s(...values) {
  return Buffer.from(Uint32Array.from(values).buffer);
}

/** Each entry is `[tag, type, count, bytes]`. The directory starts at `offset` of a little-endian TIFF. */
function encodeDirectory(entries, offset) {
  let valueOffset = offset + 2 + 12 * entries.length + 4;
  const longValues = [];
  const records = entries.map(([tag, type, count, bytes]) => {
    const header = encodeUint32s(tag + (type << 16), count);
    if (bytes.length <= 4) return Buffer.concat([header, bytes], 12);
    const pointer = encodeUint32s(valueOffset);
    longValues.push(bytes);
    valueOffset += bytes.length;
    return Buffer.concat([header, pointer]);
  });
  return Buffer.concat([
    Buffer.of(entries.length, 0),
    ...records,
    encodeUint32s(0),
    ...longValues,
  ]);
}

function createTextEntry(tag, text) {
  return [tag, TIFF_TYPES.ascii, text.length + 1, Buffer.from(`${text}\0`)];
}

/** Returns the EXIF of an Acme Snap 3, by default on 6 May 2024 at 40°30′ N, 3°45′ W. */
export function createExif({
  date = "2024:05:06 12:00:00",
  hasGpsFix = true,
} = {}) {
  const encodeAngle = (degrees, minutes) =>
    hasGpsFix
      ? encodeUint32s(degrees, 1, minutes, 1, 0, 1)
      : encodeUint32s(0, 1, 0, 1, 0, 1);
  const gpsDirectory = encodeDirectory(
    [
      createTextEntry(1, "N"),
      [2, TIFF_TYPES.rational, 3, encodeAngle(40, 30)],
      createTextEntry(3, "W"),
      [4, TIFF_TYPES.rational, 3, encodeAngle(3, 45)],
    ],
    8,
  );
  const mainOffset = 8 + gpsDirectory.length;
  const mainDirectory = encodeDirectory(
    [
      createTextEntry(0x010f, "Acme"),
      createTextEntry(0x0110, "Snap 3"),
      createTextEntry(0x0132, date),
      [GPS_POINTER_TAG, TIFF_TYPES.long, 1, encodeUint32s(8)],
    ],
    mainOffset,
  );
  return Buffer.concat([
    Buffer.from("Exif\0\0II*\0"),
    encodeUint32s(mainOffset),
    gpsDirectory,
    mainDirectory,
  ]);
}

export function addExifToJpeg({ name, bytes }, exif = createExif()) {
  const header = Buffer.of(0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2);
  return { name, bytes: Buffer.concat([header, exif, bytes.subarray(2)]) };
}

/** Inserts a chunk after the header. */
export function addChunkToPng({ name, bytes }, type, payload) {
  const content = Buffer.concat([Buffer.from(type), payload]);
  const chunk = [
    encodeUint32s(payload.length).reverse(),
    content,
    encodeUint32s(crc32(content)).reverse(),
  ];
  return {
    name,
    bytes: Buffer.concat([
      bytes.subarray(0, PNG_HEADER_BYTES),
      ...chunk,
      bytes.subarray(PNG_HEADER_BYTES),
    ]),
  };
}

export function addOrientationToPng(png, orientation) {
  const entry = [
    ORIENTATION_TAG,
    TIFF_TYPES.short,
    1,
    encodeUint32s(orientation),
  ];
  const exif = Buffer.concat([
    Buffer.from("II*\0"),
    encodeUint32s(8),
    encodeDirectory([entry], 8),
  ]);
  return addChunkToPng(png, "eXIf", exif);
}

/** Replaces the EOI marker with a Samsung trailer of one block, as in that camera's panoramas. */
export function toSamsungPanorama({ name, bytes }) {
  const block = Buffer.from(
    "\0\0\x01\x02\x05\0\0\0video\xff\x7f\0\x08secret",
    "latin1",
  );
  const directory = Buffer.concat([
    Buffer.from("SEFH"),
    encodeUint32s(101, 1, 0x02010000, block.length, block.length),
  ]);
  const footer = [encodeUint32s(directory.length), Buffer.from("SEFT")];
  return {
    name,
    bytes: Buffer.concat([bytes.subarray(0, -2), block, directory, ...footer]),
  };
}

/** Returns a 1 × 1 GIF with two frames and the comment "secret". */
export function createAnimatedGif() {
  const header = "474946383961 01000100800000 ff00000000ff";
  const comment = "21fe06 736563726574 00";
  const frame = "21f904000a000000 2c000000000100010000 0202440100";
  const hex = `${header}${comment}${frame}${frame}3b`.replaceAll(" ", "");
  return { name: "animation.gif", bytes: Buffer.from(hex, "hex") };
}

export function createTruncatedJpeg() {
  const { bytes } = createGrainyPhoto("jpeg");
  return { name: "damaged.jpg", bytes: bytes.subarray(0, 2000) };
}

export async function readSize(bytes) {
  const { width, height } = await decodeImage(bytes);
  return [width, height];
}

export async function readCenterPixel(bytes) {
  const image = await decodeImage(bytes);
  return getPixel(image, image.width / 2, image.height / 2);
}

/** Returns the name of the quarter of a picture that is red. */
export async function findRedQuarter(bytes) {
  const image = await decodeImage(bytes);
  const centers = {
    topLeft: [1, 1],
    topRight: [3, 1],
    bottomLeft: [1, 3],
    bottomRight: [3, 3],
  };
  return Object.entries(centers).find(([, [x, y]]) =>
    isSolidRed(getPixel(image, (x * image.width) / 4, (y * image.height) / 4)),
  )?.[0];
}
