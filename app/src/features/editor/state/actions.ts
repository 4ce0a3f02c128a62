import type { Rect } from "@sheaf/common/geometry/types";
import type { EditorObject, ObjectType } from "../model/EditorObject";
import {
  reduceHistory,
  type Change,
  type HistoryAction,
} from "../model/history";
import type { Editor } from "./Editor";
import type { EditorToolId, Selection, TypingSelection } from "./editorStore";

export function getObjects(editor: Editor): readonly EditorObject[] {
  return editor.store.getState().history.objects;
}

export function getObjectRects(
  editor: Editor,
  type: ObjectType,
  pageIndex: number,
): Rect[] {
  return getObjects(editor)
    .filter((object) => object.type === type && object.page === pageIndex + 1)
    .map(({ rect }) => rect);
}

function dispatchAction(editor: Editor, action: HistoryAction): void {
  editor.store.setState(({ history }) => ({
    history: reduceHistory(history, action),
  }));
}

/** Adds, replaces and removes objects as one undo step. */
export function changeObjects(editor: Editor, change: Change): void {
  dispatchAction(editor, { type: "change", ...change });
}

function discardUntouchedReplacement(
  editor: Editor,
  { object, mergeKey, untouchedReplacement }: TypingSelection,
): void {
  if (
    JSON.stringify(object.payload) !==
    JSON.stringify(untouchedReplacement?.payload)
  )
    return;
  editor.enqueueTask(() =>
    changeObjects(editor, { removedIds: [object.id], mergeKey }),
  );
}

export function setSelection(
  editor: Editor,
  selection: Selection | null,
): void {
  const previous = editor.store.getState().selection;
  if (previous?.kind === "typing")
    discardUntouchedReplacement(editor, previous);
  editor.store.setState({ selection });
}

export function selectObject(editor: Editor, { id }: EditorObject): void {
  setSelection(editor, { kind: "object", id });
}

/** Adds or replaces `object`, and selects it. */
export function placeObject(editor: Editor, object: EditorObject): void {
  changeObjects(editor, { upserts: [object] });
  selectObject(editor, object);
}

export function setActiveTool(
  editor: Editor,
  activeToolId: EditorToolId | null,
): void {
  setSelection(editor, null);
  editor.store.setState({ activeToolId, isErasing: false });
}

/** Runs an `edit` that removes page content, after asking once if the file is digitally signed. */
export function confirmRemoval(editor: Editor, edit: () => void): void {
  const { allowsSignatureInvalidation } = editor.store.getState();
  if (allowsSignatureInvalidation || !editor.file.hasDigitalSignature) edit();
  else editor.store.setState({ unconfirmedRemoval: edit });
}

/** Also brings the affected object into view. */
export function stepHistory(editor: Editor, type: "undo" | "redo"): void {
  setSelection(editor, null);
  editor.enqueueTask(() => {
    const before = new Set(getObjects(editor));
    dispatchAction(editor, { type });
    const after = new Set(getObjects(editor));
    const affected = [...after, ...before].find(
      (object) => before.has(object) !== after.has(object),
    );
    if (affected) editor.canvas.revealRect(affected.page - 1, affected.rect);
  });
}
