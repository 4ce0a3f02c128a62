import fc from "fast-check";
import { createObject } from "./EditorObject";
import { createHistory, MAX_UNDO_DEPTH, reduceHistory } from "./history";

const UNDO = { type: "undo" };
const REDO = { type: "redo" };

function createCheck(id, x = 0) {
  const rect = { x, y: 0, w: 10, h: 10 };
  return { ...createObject({ type: "check", page: 1, rect, payload: {} }), id };
}

function createUpsert(id, x, mergeKey?) {
  return { type: "change", upserts: [createCheck(id, x)], mergeKey };
}

function applyActions(actions, history = createHistory([])) {
  return actions.reduce(reduceHistory, history);
}

const anyId = fc.constantFrom("a", "b", "c");
const anyMergeKey = fc.constantFrom(undefined, "typing", "slider");
const anyActions = fc.array(
  fc.oneof(
    fc
      .tuple(anyId, fc.nat(3), anyMergeKey)
      .map((args) => createUpsert(...args)),
    fc.record({
      type: fc.constant("change"),
      removedIds: fc.array(anyId),
      mergeKey: anyMergeKey,
    }),
    fc.constantFrom(UNDO, REDO),
  ),
  { maxLength: 60, size: "max" },
);

function checkEveryHistory(check) {
  fc.assert(fc.property(anyActions, (actions) => check(applyActions(actions))));
}

test("undoing everything empties the document, and redoing as often restores it", () => {
  checkEveryHistory((history) => {
    const undone = applyActions(
      history.past.map(() => UNDO),
      history,
    );
    const redone = applyActions(
      history.past.map(() => REDO),
      undone,
    );

    expect(undone.objects).toEqual([]);
    expect(redone).toEqual({ ...history, mergeKey: null });
  });
});

test("every undo step changes something", () => {
  checkEveryHistory(({ past, objects, future }) => {
    const snapshots = [...past, objects, ...future];

    snapshots
      .slice(1)
      .forEach((snapshot, index) =>
        expect(snapshot).not.toEqual(snapshots[index]),
      );
  });
});

test("a new change is undone by one step and leaves nothing to redo", () => {
  checkEveryHistory((history) => {
    const changed = applyActions([createUpsert("new", 0)], history);

    expect(changed.future).toEqual([]);
    expect(applyActions([UNDO], changed).objects).toBe(history.objects);
  });
});

test("changes with one merge key are one undo step", () => {
  const history = applyActions(
    [1, 2, 3].map((x) => createUpsert("a", x, "typing")),
  );

  expect(history.objects).toEqual([createCheck("a", 3)]);
  expect(history.past).toEqual([[]]);
});

test("the latest 200 of 250 changes can be undone", () => {
  const changes = Array.from({ length: 250 }, (_, index) =>
    createUpsert(`${index}`, 0),
  );

  const history = applyActions([...changes, ...changes.map(() => UNDO)]);

  expect(history.objects).toHaveLength(250 - MAX_UNDO_DEPTH);
});

test("an updated object keeps its stacking order unless it is also removed", () => {
  const history = applyActions([createUpsert("a", 0), createUpsert("b", 0)]);
  const getIds = (action) =>
    applyActions([action], history).objects.map(({ id }) => id);

  expect(getIds(createUpsert("a", 1))).toEqual(["a", "b"]);
  expect(getIds({ ...createUpsert("a", 0), removedIds: ["a"] })).toEqual([
    "b",
    "a",
  ]);
});
