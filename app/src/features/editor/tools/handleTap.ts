import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import { containsPoint } from "@sheaf/common/geometry/rects";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import {
  activateField,
  findTappedField,
} from "../../forms/state/handleFieldTap";
import { isDrawnOnPage, type EditorObject } from "../model/EditorObject";
import { getDistanceToObject } from "../model/hitTesting";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { getObjects, selectObject, setSelection } from "../state/actions";
import { selectAnnotationAt } from "../state/annotations";
import type { Editor } from "../state/Editor";
import { getSelectedObject } from "../state/editorStore";
import { handleTextTap } from "../text/handleTextTap";
import { startTyping } from "../text/typing";
import { getActiveTool } from "./editorTools";

function findTappedObject(editor: Editor, tap: PagePoint): EditorObject | null {
  const isPlacing = getActiveTool(editor.store.getState())?.onTap !== undefined;
  const tolerance = isPlacing
    ? TOUCH_METRICS.placementTolerance
    : TOUCH_METRICS.selectionTolerance;
  // To a tool that places objects, white-out is paper to write on.
  const candidates = getObjects(editor).filter(
    (object) =>
      isDrawnOnPage(object, tap.pageIndex) &&
      !(isPlacing && object.type === "whiteout"),
  );
  return findNearest(
    candidates,
    (object) => getDistanceToObject(object, tap),
    tolerance / editor.canvas.getPlacement(tap.pageIndex).scale,
  );
}

async function dispatchTap(editor: Editor, tap: PagePoint): Promise<void> {
  const state = editor.store.getState();
  const tool = getActiveTool(state);
  if (tool?.id === "pen") return;

  const object = findTappedObject(editor, tap);
  if (object?.type === "text" && object === getSelectedObject(state))
    return startTyping(editor, object);
  if (object) return selectObject(editor, object);

  const field = findTappedField(editor, tap);
  if (field) return activateField(editor, field);

  const isOnPage = containsPoint(
    toOriginRect(editor.canvas.getPageSize(tap.pageIndex)),
    tap,
  );
  const onTap = tool ? tool.onTap : handleTextTap;
  if (isOnPage && onTap) return onTap(editor, tap);
  if (!(await selectAnnotationAt(editor, tap))) setSelection(editor, null);
}

/** A tap goes to an added object first, then to a form field, and then to the active tool. */
export function handleTap(editor: Editor, tap: PagePoint): void {
  editor.enqueueTask(() => dispatchTap(editor, tap));
}

/** Only the Text tool and no tool wait for a possible double tap, and never on an object or a field. */
export function isTapImmediate(editor: Editor, tap: PagePoint): boolean {
  const { activeToolId } = editor.store.getState();
  return (
    (activeToolId !== null && activeToolId !== "text") ||
    findTappedObject(editor, tap) !== null ||
    findTappedField(editor, tap) !== null
  );
}
