import fc from "fast-check";
import { listGaps, matchSequences } from "./matchSequences";

const createWords = (prefix, length) =>
  Array.from({ length }, (_, index) => `${prefix}${index}`);

test("matches pair equal items and increase in both sequences", () => {
  const sequence = fc.array(fc.integer({ min: 0, max: 30 }).map(String), {
    maxLength: 900,
    size: "max",
  });

  fc.assert(
    fc.property(sequence, sequence, (original, revised) =>
      matchSequences({ original, revised }).every(
        (match, index, matches) =>
          original[match.original] === revised[match.revised] &&
          match.original > (matches[index - 1]?.original ?? -1) &&
          match.revised > (matches[index - 1]?.revised ?? -1),
      ),
    ),
    { numRuns: 15 },
  );
});

test("an insertion of 5,000 items is one gap", () => {
  const original = createWords("word", 2000);
  const revised = [
    ...original.slice(0, 700),
    ...createWords("new", 5000),
    ...original.slice(700),
  ];
  const sequences = { original, revised };

  expect(listGaps(matchSequences(sequences), sequences)).toEqual([
    { original: { start: 700, end: 700 }, revised: { start: 700, end: 5700 } },
  ]);
});
