import { createObject } from "./EditorObject";
import { groupByStackingLevel } from "./stacking";

function getGroupedTypes(...placements) {
  const objects = placements.map(([type, x]) =>
    createObject({
      type,
      page: 1,
      rect: { x, y: 0, w: 10, h: 10 },
      payload: {},
    }),
  );
  return groupByStackingLevel(objects).map((group) =>
    group.map(({ type }) => type),
  );
}

test("objects that do not hide a highlight share two groups in any order", () => {
  expect(
    getGroupedTypes(
      ["highlight", 0],
      ["check", 0],
      ["highlight", 0],
      ["whiteout", 50],
    ),
  ).toEqual([
    ["check", "whiteout"],
    ["highlight", "highlight"],
  ]);
});

test("a white-out hides the highlight under it, but not what is added on top", () => {
  expect(
    getGroupedTypes(
      ["highlight", 0],
      ["whiteout", 5],
      ["check", 12],
      ["highlight", 12],
    ),
  ).toEqual([[], ["highlight"], ["whiteout", "check"], ["highlight"]]);
});
