import fc from "fast-check";
import { formatQuantity, parseQuantity } from "./quantities";

test.each([
  ["1,5", "en", 1.5],
  ["1.5", "es", 1.5],
  ["1,500", "en", 1500],
  ["1,500", "es", 1.5],
  ["1.500", "es", 1500],
  ["0,125", "en", 0.125],
  ["1.234,5", "en", 1234.5],
  ["1 234 567", "en", 1_234_567],
  ["−40", "en", -40],
  ["1,25e-13", "es", 1.25e-13],
  ["1,2,3", "en", NaN],
  ["", "en", NaN],
])("%j typed in %s is %d", (text, locale, expected) => {
  expect(parseQuantity(text, locale)).toBe(expected);
});

test.each([
  [0.1 + 0.2, "0.3"],
  [1_099_511_627_776, "1,099,511,627,776"],
  [1.25e-13, "1.25e-13"],
])("%d is displayed as %j", (value, expected) => {
  expect(formatQuantity(value, "en")).toBe(expected);
});

test("a displayed result parses back to its value", () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom("en", "es"),
      (thousandths, locale) =>
        parseQuantity(formatQuantity(thousandths / 1000, locale), locale) ===
        thousandths / 1000,
    ),
    { numRuns: 500 },
  );
});
