import fc from "fast-check";
import { formatSigningDate } from "./formatSigningDate";

const DATE = new Date(2027, 0, 8);

test.each([
  ["en-US", "Date", "Jan 8, 2027"],
  ["en-GB", "Date", "8 Jan 2027"],
  ["es-ES", "Fecha", "8 ene 2027"],
  ["en-GB", "Date (MM/DD/YYYY)", "01/08/2027"],
  ["en-US", "DATE SIGNED (YYYYMMDD)", "20270108"],
  ["en-US", "Fecha (dd-mm-aaaa)", "08-01-2027"],
  ["en-US", "m/d/yy", "1/8/27"],
  ["en-US", "d-mmm-yy", "Jan 8, 2027"],
])("in %s, the date for the label %s is %s", (locale, hint, expected) => {
  expect(formatSigningDate(DATE, locale, hint)).toBe(expected);
});

test("a hint's parts are filled in any order and with any separator", () => {
  const parts = fc.shuffledSubarray(
    [
      ["DD", "08"],
      ["MM", "01"],
      ["YYYY", "2027"],
    ],
    { minLength: 3 },
  );
  fc.assert(
    fc.property(
      parts,
      fc.constantFrom("/", "-", ".", ""),
      (pairs, separator) => {
        const hint = `Date (${pairs.map(([pattern]) => pattern).join(separator)})`;

        expect(formatSigningDate(new Date(2027, 0, 8), "en", hint)).toBe(
          pairs.map(([, digits]) => digits).join(separator),
        );
      },
    ),
  );
});
