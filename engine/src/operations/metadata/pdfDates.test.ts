import fc from "fast-check";
import { formatPdfDate, parsePdfDate } from "./pdfDates";

test.each([
  ["D:20240229233005-05'30'", "2024-03-01T05:00:05.000Z"],
  ["D:20240229233005Z00'00'", "2024-02-29T23:30:05.000Z"],
  ["D:202402", "2024-02-01T00:00:00.000Z"],
  ["yesterday", null],
])("%s is %s", (text, expected) => {
  expect(parsePdfDate(text).toJSON()).toBe(expected);
});

test("any second survives formatting and parsing", () => {
  fc.assert(
    fc.property(fc.nat(), (seconds) => {
      const date = new Date(1000 * seconds);

      expect(parsePdfDate(formatPdfDate(date))).toEqual(date);
    }),
  );
});
