import { isChoiceField, isToggleField } from "@sheaf/common/forms/FormField";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import { containsPoint, getDistanceToRect } from "@sheaf/common/geometry/rects";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { TOUCH_METRICS } from "../../editor/model/touchMetrics";
import { getObjectRects } from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";
import { isSignatureLabel } from "../../signatures/model/labelPatterns";
import { requestSignature } from "../../signatures/state/signatureActions";
import { listPageTargets, type FieldTarget } from "../model/fieldTargets";
import { fetchFieldLabel, focusField, toggleWidget } from "./fieldActions";
import { getRemainingFields } from "./getRemainingFields";

/** A check box is a few pixels wide on an unzoomed page, so a near miss counts. */
export function findTappedField(
  editor: Editor,
  tap: PagePoint,
): FieldTarget | null {
  const { activeToolId } = editor.store.getState();
  const whiteoutRects = getObjectRects(editor, "whiteout", tap.pageIndex);
  if (whiteoutRects.some((rect) => containsPoint(rect, tap))) return null;
  const tolerance =
    activeToolId === null
      ? TOUCH_METRICS.selectionTolerance
      : TOUCH_METRICS.annotationTolerance;
  return findNearest(
    listPageTargets(getRemainingFields(editor), tap.pageIndex),
    ({ widget }) => getDistanceToRect(tap, widget.rect),
    tolerance / editor.canvas.getPlacement(tap.pageIndex).scale,
  );
}

/** Many forms use a text field as the line to sign on. */
async function takesSignature(
  editor: Editor,
  target: FieldTarget,
): Promise<boolean> {
  const { kind } = target.field;
  if (kind !== "text") return kind === "signature";
  return (
    editor.store.getState().activeToolId === "sign" &&
    isSignatureLabel(await fetchFieldLabel(editor, target))
  );
}

/** Signs the field, toggles it, opens its options or starts typing in it. */
export async function activateField(
  editor: Editor,
  target: FieldTarget,
): Promise<void> {
  const { field, widget } = target;
  if (await takesSignature(editor, target))
    return requestSignature(editor, { kind: "field", ...widget });
  if (isToggleField(field)) toggleWidget(editor, target);
  focusField(editor, target, isChoiceField(field));
}
