import { createUuid } from "@sheaf/common/model/createUuid";
import type { Blank } from "@sheaf/common/queries/editorQueries";
import type { EditorObject } from "../model/EditorObject";
import { changeObjects, getObjects, setSelection } from "../state/actions";
import type { Editor } from "../state/Editor";
import type { TypingSelection } from "../state/editorStore";
import { fitTextBox, widenTextBox } from "./fitTextBox";
import { shrinkToFit } from "./shrinkToFit";
import { getFitArea, restyleText } from "./textPlacement";

type TextObject = EditorObject<"text">;

function createTyping(object: TextObject): TypingSelection {
  return {
    kind: "typing",
    object,
    mergeKey: createUuid(),
    initialCaretIndex: object.payload.text.length,
    untouchedReplacement: null,
    isInBlank: false,
    fitArea: null,
  };
}

export function startTyping(
  editor: Editor,
  object: TextObject,
  blank?: Blank,
): void {
  setSelection(editor, {
    ...createTyping(object),
    isInBlank: blank !== undefined,
    fitArea:
      blank?.kind === "ruledLine" ? getFitArea(object, blank.rect) : null,
  });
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
  changeTypedText(editor, {});
}

/** Stores `changes` at once, so that a busy engine cannot lose a keystroke, and fits the box afterwards. */
export function changeTypedText(
  editor: Editor,
  changes: Partial<TextObject["payload"]>,
): void {
  const { store, canvas } = editor;
  const { selection: previous } = store.getState();
  if (previous?.kind !== "typing") return;
  const { mergeKey } = previous;
  const object = restyleText(previous.object, changes);
  const { text, replacedArea } = object.payload;
  const fitArea = changes.fontSize ? null : previous.fitArea;
  const typing = { ...previous, object, fitArea };
  const isEmpty = text.trim() === "" && !replacedArea;
  const storeObject = (sized: TextObject): void =>
    changeObjects(
      editor,
      isEmpty
        ? { removedIds: [object.id], mergeKey }
        : { upserts: [sized], mergeKey },
    );
  const findStored = (): EditorObject | undefined =>
    getObjects(editor).find(({ id }) => id === object.id);

  store.setState({ selection: typing });
  storeObject(widenTextBox(object, canvas.getPageSize(object.page - 1)));
  const unmeasured = findStored();

  editor.enqueueTask(async () => {
    if (findStored() !== unmeasured) return;
    const fitted = await (fitArea
      ? shrinkToFit(editor, object, fitArea)
      : fitTextBox(editor, object));
    if (findStored() !== unmeasured) return;
    storeObject(fitted);
    if (store.getState().selection === typing)
      store.setState({ selection: { ...typing, object: fitted } });
  });
}
