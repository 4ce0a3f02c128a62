import { findWord } from "@sheaf/common/geometry/findNearest";
import { getLineRects } from "./wordSelection";

/** Each line has three words, 30 points apart. */
function createWords(...lineOrigins) {
  return lineOrigins
    .flatMap(([x, y], lineStart) =>
      [0, 30, 60].map((dx) => ({
        lineStart,
        rect: { x: x + dx, y, w: 25, h: 10 },
      })),
    )
    .map((word, index) => ({ ...word, index }));
}

function selectWords(words, from, to) {
  return getLineRects(
    words,
    findWord(words, from, 5),
    findWord(words, to, Infinity),
  );
}

const TWO_COLUMNS = createWords([0, 0], [0, 20], [200, 0], [200, 20]);

test("a drag down one column marks whole words and leaves the other column alone", () => {
  expect(selectWords(TWO_COLUMNS, { x: 40, y: 5 }, { x: 10, y: 25 })).toEqual([
    { x: 30, y: 0, w: 55, h: 10 },
    { x: 0, y: 20, w: 25, h: 10 },
  ]);
});

test("a drag from the foot of a column continues at the top of the next", () => {
  expect(selectWords(TWO_COLUMNS, { x: 70, y: 25 }, { x: 240, y: 5 })).toEqual([
    { x: 60, y: 20, w: 25, h: 10 },
    { x: 200, y: 0, w: 55, h: 10 },
  ]);
});

test("a backward drag along a table row skips the rows stored between its cells", () => {
  expect(selectWords(TWO_COLUMNS, { x: 210, y: 5 }, { x: 70, y: 5 })).toEqual([
    { x: 60, y: 0, w: 25, h: 10 },
    { x: 200, y: 0, w: 25, h: 10 },
  ]);
});
