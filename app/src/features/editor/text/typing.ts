import { createUuid } from "@sheaf/common/model/createUuid";
import type { EditorObject } from "../model/EditorObject";
import { changeObjects, setSelection } from "../state/actions";
import type { Editor } from "../state/Editor";
import type { TypingSelection } from "../state/editorStore";
import { fitTextBox } from "./fitTextBox";

type TextObject = EditorObject<"text">;

function createTyping(object: TextObject): TypingSelection {
  return {
    kind: "typing",
    object,
    mergeKey: createUuid(),
    initialCaretIndex: object.payload.text.length,
    untouchedReplacement: null,
  };
}

export function startTyping(editor: Editor, object: TextObject): void {
  setSelection(editor, createTyping(object));
}

/** Estimates which word of one line is at `x`, and returns the index after it. */
function findWordEnd(
  { rect, payload: { text } }: TextObject,
  x: number,
): number {
  const spaceIndex = text.indexOf(
    " ",
    Math.floor((text.length * (x - rect.x)) / rect.w),
  );
  return spaceIndex < 0 ? text.length : spaceIndex;
}

/** Takes the page's own line off the page at once, so that the input does not overlap it. */
export function startReplacing(
  editor: Editor,
  object: TextObject,
  tapX: number,
): void {
  const initialCaretIndex = findWordEnd(object, tapX);
  setSelection(editor, {
    ...createTyping(object),
    initialCaretIndex,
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
    const { selection } = store.getState();
    const isSuperseded =
      selection !== typing &&
      selection?.kind === "typing" &&
      selection.mergeKey === mergeKey;
    if (isSuperseded) return;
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
