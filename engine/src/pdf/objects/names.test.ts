import fc from "fast-check";
import { createTextArbitrary } from "../../../../tests/support/arbitraries";
import { decodeName, encodeName } from "./names";

test("a UTF-8 name is decoded", () => {
  expect(decodeName("S\xc3\xad")).toBe("Sí");
});

test("the bytes of any name survive decoding and encoding", () => {
  const byteOrderMark = "\xef\xbb\xbf";
  const wordJoiner = "\xe2\x81\xa0";
  const binary = createTextArbitrary([
    byteOrderMark,
    wordJoiner,
    ..."S\xc3\xad\xed\xcb",
  ]);
  fc.assert(
    fc.property(binary, (expected) => {
      expect(encodeName(decodeName(expected))).toBe(expected);
    }),
  );
});
