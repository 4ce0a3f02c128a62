import fc from "fast-check";
import {
  createMutationArbitrary,
  createTruncationArbitrary,
} from "../../../tests/support/arbitraries";
import { createMarkedPicture } from "../../../tests/support/createPictures";
import { getOutcome } from "../../../tests/support/getOutcome";
import { readPngChunks, stripPngMetadata } from "./png";

const PICTURE = new Uint8Array(createMarkedPicture("png").bytes);
const END_CHUNK_BYTES = 12;

function insertChunk(type, payload) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(payload.length);
  const checksum = Buffer.alloc(4);
  return Buffer.concat([
    PICTURE.subarray(0, -END_CHUNK_BYTES),
    length,
    Buffer.from(type),
    payload,
    checksum,
    PICTURE.subarray(-END_CHUNK_BYTES),
  ]);
}

test("stripping removes any text, EXIF or private chunk", () => {
  const chunkType = fc.constantFrom("tEXt", "iTXt", "eXIf", "tIME", "prVt");
  fc.assert(
    fc.property(chunkType, fc.uint8Array(), (type, payload) => {
      expect(stripPngMetadata(insertChunk(type, payload))).toEqual(PICTURE);
    }),
  );
});

test("a PNG truncated before its last chunk fails with a RangeError", () => {
  const truncation = createTruncationArbitrary(
    PICTURE.subarray(0, -END_CHUNK_BYTES),
  );
  fc.assert(
    fc.property(truncation, (bytes) => {
      expect(getOutcome(() => readPngChunks(bytes))).toBe("RangeError");
    }),
  );
});

test("any corrupted PNG is read or fails with a RangeError", () => {
  fc.assert(
    fc.property(createMutationArbitrary(PICTURE), (bytes) => {
      expect(["parsed", "RangeError"]).toContain(
        getOutcome(() => readPngChunks(bytes)),
      );
    }),
  );
});
