import fc from "fast-check";
import { createTruncationArbitrary } from "../../../tests/support/arbitraries";
import { createMarkedPicture } from "../../../tests/support/createPictures";
import { getOutcome } from "../../../tests/support/getOutcome";
import { findWebpExif, stripWebpMetadata } from "./webp";

const PICTURE = new Uint8Array(createMarkedPicture("webp").bytes);
const RIFF_HEADER_BYTES = 8;

function appendChunk(type, payload) {
  const length = Buffer.alloc(4);
  length.writeUInt32LE(payload.length);
  const padding = Buffer.alloc(payload.length % 2);
  const bytes = Buffer.concat([
    PICTURE,
    Buffer.from(type),
    length,
    payload,
    padding,
  ]);
  bytes.writeUInt32LE(bytes.length - RIFF_HEADER_BYTES, 4);
  return new Uint8Array(bytes);
}

test("an EXIF chunk of any length is found", () => {
  fc.assert(
    fc.property(fc.uint8Array(), (exif) => {
      expect(findWebpExif(appendChunk("EXIF", exif))).toEqual(exif);
    }),
  );
});

test("stripping removes any EXIF, XMP or private chunk", () => {
  const chunkType = fc.constantFrom("EXIF", "XMP ", "PSAI");
  fc.assert(
    fc.property(chunkType, fc.uint8Array(), (type, payload) => {
      expect(stripWebpMetadata(appendChunk(type, payload))).toEqual(PICTURE);
    }),
  );
});

test("a WEBP truncated at any length fails with a RangeError", () => {
  fc.assert(
    fc.property(createTruncationArbitrary(PICTURE), (bytes) => {
      expect(getOutcome(() => stripWebpMetadata(bytes))).toBe("RangeError");
    }),
  );
});
