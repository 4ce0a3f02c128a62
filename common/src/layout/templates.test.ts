import fc from "fast-check";
import { createTextArbitrary } from "../../../tests/support/arbitraries";
import { fillTemplate, formatNumeral } from "./templates";

test("a file name that looks like a token or a replacement pattern stays text", () => {
  expect(fillTemplate("{file} {page}", { file: "{page} $&", page: "3" })).toBe(
    "{page} $& 3",
  );
});

test("braces around an unknown name are kept", () => {
  expect(fillTemplate("{draft} {page}", { page: "1" })).toBe("{draft} 1");
});

test.each([
  [4, "lowerRoman", "iv"],
  [1994, "upperRoman", "MCMXCIV"],
  [0, "upperRoman", "0"],
  [4000, "upperRoman", "4000"],
])("%i in %s is %s", (value, style, expected) => {
  expect(formatNumeral(value, style)).toBe(expected);
});

test("any file name replaces its token unchanged", () => {
  fc.assert(
    fc.property(
      createTextArbitrary(["{page}", "$&", "$1", ..."{}a"]),
      (file) => {
        expect(fillTemplate("{file}: {page}", { file, page: "7" })).toBe(
          `${file}: 7`,
        );
      },
    ),
  );
});
