import { createUuid } from "@sheaf/common/createUuid";
import type { EditorObject } from "../model/EditorObject";
import { changeObjects, setSelection } from "../state/actions";
import type { Editor } from "../state/Editor";
import { fitTextBox } from "./fitTextBox";

type TextObject = EditorObject<"text">;

export function startTyping(editor: Editor, object: TextObject): void {
  setSelection(editor, {
    kind: "typing",
    object,
    mergeKey: createUuid(),
    untouchedReplacement: null,
  });
}

/** Takes the page's own line off the page at once, so that the input does not overlap it. */
export function startReplacing(editor: Editor, object: TextObject): void {
  setSelection(editor, {
    kind: "typing",
    object,
    mergeKey: createUuid(),
    untouchedReplacement: object,
  });
  updateTypedObject(editor, object);
}

/** Shows `object` in the input at once, and stores it as soon as it is measured. */
export function updateTypedObject(editor: Editor, object: TextObject): void {
  const { store } = editor;
  const { selection: previous } = store.getState();
  if (previous?.kind !== "typing") return;
  const { mergeKey } = previous;
  const typing = { ...previous, object };
  store.setState({ selection: typing });

  editor.enqueueTask(async () => {
    const fitted = await fitTextBox(editor, object);
    const { text, replacedArea } = object.payload;
    const isEmpty = text.trim() === "" && !replacedArea;
    changeObjects(
      editor,
      isEmpty
        ? { removedIds: [object.id], mergeKey }
        : { upserts: [fitted], mergeKey },
    );
    if (store.getState().selection === typing)
      store.setState({ selection: { ...typing, object: fitted } });
  });
}
