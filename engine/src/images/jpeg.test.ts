import fc from "fast-check";
import {
  createMutationArbitrary,
  createTruncationArbitrary,
} from "../../../tests/support/arbitraries";
import {
  createMarkedPicture,
  createOrientedJpeg,
} from "../../../tests/support/createPictures";
import { getOutcome } from "../../../tests/support/getOutcome";
import { readJpegColorInfo, readJpegSegments, stripJpegMetadata } from "./jpeg";

const { bytes: PHOTO } = createOrientedJpeg(6);

test("stripping removes any EXIF data and anything after the image", () => {
  const expected = new Uint8Array(createMarkedPicture("jpeg").bytes);
  fc.assert(
    fc.property(fc.string(), fc.uint8Array(), (exifText, trailer) => {
      const { bytes } = createOrientedJpeg(6, exifText);

      expect(stripJpegMetadata(Buffer.concat([bytes, trailer]))).toEqual(
        expected,
      );
    }),
  );
});

test("a JPEG truncated at any length fails with a RangeError", () => {
  fc.assert(
    fc.property(createTruncationArbitrary(PHOTO), (bytes) => {
      expect(getOutcome(() => readJpegSegments(bytes))).toBe("RangeError");
    }),
  );
});

test("any corrupted JPEG is read or fails with a RangeError", () => {
  fc.assert(
    fc.property(createMutationArbitrary(PHOTO), (bytes) => {
      expect(["parsed", "RangeError"]).toContain(
        getOutcome(() => readJpegColorInfo(bytes)),
      );
    }),
  );
});
