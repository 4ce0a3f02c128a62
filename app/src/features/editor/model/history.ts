import type { EditorObject } from "./EditorObject";

export const MAX_UNDO_DEPTH = 200;

type Objects = readonly EditorObject[];

/** Snapshots share their unchanged objects, so an entry costs one array. */
export interface History {
  past: readonly Objects[];
  objects: Objects;
  future: readonly Objects[];
  /** That of the latest change, while more changes can join its undo step. */
  mergeKey: string | null;
}

export interface Change {
  /** Each replaces the object with its id, or is added on top. */
  upserts?: Objects;
  /** Applied before `upserts`, so an object in both moves to the top. */
  removedIds?: readonly string[];
  /** Consecutive changes with the same key are one undo step. */
  mergeKey?: string;
}

export type HistoryAction =
  ({ type: "change" } & Change) | { type: "undo" } | { type: "redo" };

export function createHistory(objects: Objects): History {
  return { past: [], objects, future: [], mergeKey: null };
}

export function areObjectsEqual(first: Objects, second: Objects): boolean {
  return (
    first.length === second.length &&
    first.every(
      (object, index) =>
        object === second[index] ||
        JSON.stringify(object) === JSON.stringify(second[index]),
    )
  );
}

function applyChange(objects: Objects, change: Change): Objects {
  const objectsById = new Map(objects.map((object) => [object.id, object]));
  for (const id of change.removedIds ?? []) objectsById.delete(id);
  for (const object of change.upserts ?? []) objectsById.set(object.id, object);
  return [...objectsById.values()];
}

function recordChange(history: History, change: Change): History {
  const objects = applyChange(history.objects, change);
  if (areObjectsEqual(objects, history.objects)) return history;

  const previous = history.past.at(-1);
  if (previous && change.mergeKey === history.mergeKey) {
    // Typing a word and deleting it again leaves no step to undo.
    return areObjectsEqual(objects, previous)
      ? { ...createHistory(previous), past: history.past.slice(0, -1) }
      : { ...history, objects };
  }
  return {
    past: [...history.past, history.objects].slice(-MAX_UNDO_DEPTH),
    objects,
    future: [],
    mergeKey: change.mergeKey ?? null,
  };
}

export function reduceHistory(
  history: History,
  action: HistoryAction,
): History {
  const { past, objects, future } = history;
  const previous = past.at(-1);
  const [next, ...later] = future;
  switch (action.type) {
    case "change":
      return recordChange(history, action);
    case "undo":
      if (!previous) return history;
      return {
        past: past.slice(0, -1),
        objects: previous,
        future: [objects, ...future],
        mergeKey: null,
      };
    case "redo":
      if (!next) return history;
      return {
        past: [...past, objects],
        objects: next,
        future: later,
        mergeKey: null,
      };
  }
}
