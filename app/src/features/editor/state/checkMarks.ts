import { containsCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { playHaptic } from "../../../common/haptics";
import { createObject } from "../model/EditorObject";
import {
  changeObjects,
  getObjects,
  selectObject,
  setSelection,
} from "./actions";
import type { Editor } from "./Editor";
import { useToolStylesStore } from "./toolStyles";

/** Fills `rect` with a check mark, or selects the one that it already has. */
export function markBox(editor: Editor, pageIndex: number, rect: Rect): void {
  const page = pageIndex + 1;
  const mark = getObjects(editor).find(
    (object) =>
      object.type === "check" &&
      object.page === page &&
      containsCenter(rect, object.rect),
  );
  if (mark) return selectObject(editor, mark);
  const payload = useToolStylesStore.getState().check;
  changeObjects(editor, {
    upserts: [createObject({ type: "check", page, rect, payload })],
  });
  setSelection(editor, null);
  playHaptic("tick");
}
