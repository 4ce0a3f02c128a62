import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import type { FormField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import { createUuid } from "@sheaf/common/model/createUuid";
import { getFieldLabelsQuery } from "@sheaf/common/queries/formQueries";
import { playHaptic } from "../../../common/haptics";
import {
  changeObjects,
  getObjects,
  setSelection,
} from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";
import {
  createValueChange,
  getEditedValues,
  getFieldValue,
} from "../model/editedValues";
import { findAdjacentTarget, type FieldTarget } from "../model/fieldTargets";
import { getRemainingFields } from "./getRemainingFields";
import { revealField } from "./revealField";

function getCurrentValue(editor: Editor, field: FormField): FieldValue {
  return getFieldValue(getEditedValues(getObjects(editor)), field);
}

export async function fetchFieldLabel(
  editor: Editor,
  { widget: { pageIndex, annotationIndex } }: FieldTarget,
): Promise<string> {
  const labels = await editor.queries.fetchResult(getFieldLabelsQuery, {
    pageIndex,
  });
  return labels[annotationIndex]?.label ?? "";
}

export function setFieldValue(
  editor: Editor,
  target: FieldTarget,
  value: FieldValue,
  mergeKey?: string,
): void {
  changeObjects(editor, { ...createValueChange(target, value), mergeKey });
}

export function setFormLock(editor: Editor, isLocked: boolean): void {
  const id = "lockForm";
  if (!isLocked) return changeObjects(editor, { removedIds: [id] });
  // Undo and a continued draft scroll to an edit's position.
  const { pageIndex, ...center } = editor.canvas.locateCenter();
  const rect = { ...center, w: 0, h: 0 };
  changeObjects(editor, {
    upserts: [{ id, type: "lockForm", page: pageIndex + 1, rect, payload: {} }],
  });
}

export function focusField(
  editor: Editor,
  { field, widget }: FieldTarget,
  showsOptions = false,
): void {
  const mergeKey = createUuid();
  setSelection(editor, {
    kind: "field",
    field,
    widget,
    mergeKey,
    showsOptions,
  });
}

export function toggleWidget(editor: Editor, target: FieldTarget): void {
  const { field, widget } = target;
  const turnsOn = !isWidgetChecked(widget, getCurrentValue(editor, field));
  const exportValue = turnsOn ? widget.exportValue : "";
  setFieldValue(
    editor,
    target,
    field.kind === "checkBox" ? turnsOn : exportValue,
  );
  playHaptic("tick");
}

/** Focuses the field `offset` positions from `field` and brings it into view. Past either end, none stays focused. */
export function moveFocus(
  editor: Editor,
  field: FormField,
  offset: number,
): void {
  const target = findAdjacentTarget(getRemainingFields(editor), field, offset);
  if (!target) return setSelection(editor, null);
  focusField(editor, target);
  revealField(editor.canvas, target);
}
