import fc from "fast-check";
import { createMutationArbitrary } from "../../../tests/support/arbitraries";
import { getOutcome } from "../../../tests/support/getOutcome";
import { stripGifMetadata } from "./gif";

/** One white pixel. */
const PICTURE = Uint8Array.from(
  Buffer.from("R0lGODlhAQABAIAAAP///wAAACwAAAAAAQABAAACAkQBADs=", "base64"),
);
const COMMENT_INTRODUCER = [0x21, 0xfe];

test("stripping removes any comment", () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ minLength: 1 })), (blocks) => {
      const comment = blocks.flatMap((block) => [block.length, ...block]);
      const bytes = Uint8Array.of(
        ...PICTURE.subarray(0, -1),
        ...COMMENT_INTRODUCER,
        ...comment,
        0,
        PICTURE.at(-1),
      );

      expect(stripGifMetadata(bytes)).toEqual(PICTURE);
    }),
  );
});

test("any corrupted GIF is read or fails with a RangeError", () => {
  fc.assert(
    fc.property(createMutationArbitrary(PICTURE), (bytes) => {
      expect(["parsed", "RangeError"]).toContain(
        getOutcome(() => stripGifMetadata(bytes)),
      );
    }),
  );
});
