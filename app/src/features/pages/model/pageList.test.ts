import { createPageList, getSelectedIndexes, reducePageList } from "./pageList";

function applyActions(selectedIndexes, ...actions) {
  return actions.reduce(reducePageList, createPageList(4, selectedIndexes));
}

function getPageNumbers({ pages }) {
  return pages.map(({ page, isBlank }) => (isBlank ? "blank" : page));
}

test("a moved selection starts at the target index and keeps its order", () => {
  expect(
    getPageNumbers(applyActions([3, 0], { type: "move", targetIndex: 1 })),
  ).toEqual([2, 1, 4, 3]);
});

test("each copy follows its original and has its own key", () => {
  const state = applyActions(
    [0, 2],
    { type: "duplicate" },
    { type: "duplicate" },
  );

  expect(getPageNumbers(state)).toEqual([1, 1, 1, 2, 3, 3, 3, 4]);
  expect(new Set(state.pages.map(({ key }) => key)).size).toBe(8);
});

test("a blank page follows the selection", () => {
  expect(getPageNumbers(applyActions([0, 1], { type: "insertBlank" }))).toEqual(
    [1, 2, "blank", 3, 4],
  );
});

test("with no selection, a blank page is appended", () => {
  expect(getPageNumbers(applyActions([], { type: "insertBlank" }))).toEqual([
    1,
    2,
    3,
    4,
    "blank",
  ]);
});

test("rotating left gives the selected pages 270 degrees", () => {
  const { pages } = applyActions([1], { type: "rotate", degrees: -90 });

  expect(pages.map(({ degrees }) => degrees)).toEqual([0, 270, 0, 0]);
});

test("deleting every page changes nothing", () => {
  expect(applyActions([0, 1, 2, 3], { type: "delete" })).toEqual(
    createPageList(4, [0, 1, 2, 3]),
  );
});

test("undo restores the deleted pages and their selection", () => {
  const state = applyActions([1, 2], { type: "delete" }, { type: "undo" });

  expect(getPageNumbers(state)).toEqual([1, 2, 3, 4]);
  expect(getSelectedIndexes(state)).toEqual([1, 2]);
});

test("a move to the same position is no undo step", () => {
  expect(
    applyActions([1], { type: "move", targetIndex: 1 }).previous,
  ).toBeNull();
});
