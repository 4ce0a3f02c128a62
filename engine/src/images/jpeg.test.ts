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

test.each([
  ["a comment", 0xfe, "Adobe Stock, licensed to Ann"],
  ["an APP13 segment", 0xed, "Adobe_Photoshop2.5: Ann"],
])(
  "stripping removes %s that starts like a colour segment",
  (_, marker, text) => {
    const { bytes } = createMarkedPicture("jpeg");
    const annotated = Buffer.concat([
      Buffer.of(0xff, 0xd8, 0xff, marker, 0, text.length + 2),
      Buffer.from(text),
      bytes.subarray(2),
    ]);

    expect(stripJpegMetadata(annotated)).toEqual(new Uint8Array(bytes));
  },
);

test("stripping removes a JFIF thumbnail", () => {
  const { bytes } = createMarkedPicture("jpeg");
  const thumbnail = Buffer.of(1, 1, 0xff, 0, 0);
  const previewed = Buffer.concat([
    bytes.subarray(0, 18),
    thumbnail,
    bytes.subarray(20),
  ]);
  previewed.writeUInt16BE(14 + thumbnail.length, 4);

  expect(stripJpegMetadata(previewed)).toEqual(new Uint8Array(bytes));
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
