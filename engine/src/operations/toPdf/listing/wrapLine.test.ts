import fc from "fast-check";
import { wrapLine } from "./wrapLine";

test("a line breaks after its last space that fits", () => {
  expect(wrapLine("one two three", 7, 0)).toEqual(["one two ", "three"]);
});

test("a word longer than a row is divided", () => {
  expect(wrapLine("  abcdefgh", 4, 0)).toEqual(["  ab", "cdef", "gh"]);
});

test("hangingIndent shortens the rows after the first", () => {
  expect(wrapLine("abcdefgh", 4, 2)).toEqual(["abcd", "ef", "gh"]);
});

test("a tab advances to the next multiple of eight columns", () => {
  expect(wrapLine("a\tbcd\te", 80, 0)).toEqual(["a       bcd     e"]);
});

test("rows keep every character within columnCount", () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[ab ]{0,60}$/),
      fc.integer({ min: 1, max: 9 }),
      (line, columnCount) => {
        const rows = wrapLine(line, columnCount, 0);

        expect(rows.join("")).toBe(line.trimEnd());
        for (const row of rows)
          expect(row.trimEnd().length).toBeLessThanOrEqual(columnCount);
      },
    ),
  );
});
