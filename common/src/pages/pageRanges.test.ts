import fc from "fast-check";
import { formatPageRanges } from "./formatPageRanges";
import { parsePageRanges, parsePageSelection } from "./pageRanges";

test.each([
  "1-3,5,8-",
  " 1 - 3 , 5 , 8 - ",
  "1–3, 5, 8—10",
  "1-3,5,8-10,",
  "1-3; 5; 8-",
  "-3 5 8-",
  "１－３，５，８－",
])("%j names pages 1 to 3, 5 and 8 to 10", (text) => {
  expect(parsePageRanges(text, 10)).toEqual([
    { startPage: 1, endPage: 3 },
    { startPage: 5, endPage: 5 },
    { startPage: 8, endPage: 10 },
  ]);
});

test.each([
  [" , ", "PAGE_RANGES_EMPTY"],
  ["abc", "PAGE_RANGES_MALFORMED"],
  ["1-2-3", "PAGE_RANGES_MALFORMED"],
  ["1.5", "PAGE_RANGES_MALFORMED"],
  ["-", "PAGE_RANGES_MALFORMED"],
  ["0", "PAGE_RANGES_MALFORMED"],
  ["2-15", "PAGE_OUT_OF_RANGE"],
  ["11-", "PAGE_OUT_OF_RANGE"],
  ["7-3", "PAGE_RANGE_REVERSED"],
])("%j fails with %s", (text, code) => {
  expect(() => parsePageRanges(text, 10)).toThrow(
    expect.objectContaining({ code }),
  );
});

test("a blank selection names every page", () => {
  expect(parsePageSelection(" ", 3)).toEqual([0, 1, 2]);
});

test("a selection keeps the typed order without duplicates", () => {
  expect(parsePageSelection("3,1-3", 3)).toEqual([2, 0, 1]);
});

test("any text gives indexes within the document or a ToolError", () => {
  const text = fc.stringOf(fc.constantFrom(..."0123456789-–, x"));
  fc.assert(
    fc.property(text, (value) => {
      try {
        return parsePageSelection(value, 40).every(
          (index) => index >= 0 && index < 40,
        );
      } catch (error) {
        return error.name === "ToolError";
      }
    }),
    { numRuns: 2000 },
  );
});

test("any formatted page list parses back to the same list", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(11), { minLength: 1 }), (pageIndexes) => {
      expect(parsePageSelection(formatPageRanges(pageIndexes), 12)).toEqual(
        pageIndexes,
      );
    }),
  );
});
