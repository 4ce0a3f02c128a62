import { createUuid } from "@sheaf/common/model/createUuid";
import { withPayload, type EditorObject } from "../model/EditorObject";
import { keepOnPage, translateObject } from "../model/objectGeometry";
import { fitTextBox } from "../text/fitTextBox";
import { changeObjects, placeObject, setSelection } from "./actions";
import type { Editor } from "./Editor";

/** In pixels. */
const DUPLICATE_OFFSET = 16;

/** Replaces the object with the same id. Text is measured again first. */
export function updateObject(
  editor: Editor,
  object: EditorObject,
  mergeKey?: string,
): void {
  editor.enqueueTask(async () => {
    const fitted =
      object.type === "text" ? await fitTextBox(editor, object) : object;
    changeObjects(editor, { upserts: [fitted], mergeKey });
  });
}

export function duplicateObject(editor: Editor, object: EditorObject): void {
  const pageIndex = object.page - 1;
  const offset = DUPLICATE_OFFSET / editor.canvas.getPlacement(pageIndex).scale;
  const source =
    object.type === "text"
      ? withPayload<"text">(object, { replacedArea: null })
      : object;
  const copy = translateObject(
    { ...source, id: createUuid() },
    { x: offset, y: offset },
  );
  placeObject(editor, keepOnPage(copy, editor.canvas.getPageSize(pageIndex)));
}

export function bringObjectForward(editor: Editor, object: EditorObject): void {
  changeObjects(editor, { removedIds: [object.id], upserts: [object] });
}

export function deleteObject(editor: Editor, { id }: EditorObject): void {
  // A change that is still being measured would bring the object back.
  editor.enqueueTask(() => changeObjects(editor, { removedIds: [id] }));
  setSelection(editor, null);
}
