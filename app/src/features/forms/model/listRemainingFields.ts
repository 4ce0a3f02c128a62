import type { FormField } from "@sheaf/common/forms/FormField";
import { isWidgetRemoved } from "@sheaf/common/forms/whiteoutCoverage";
import type { EditorObject } from "../../editor/model/EditorObject";
import { getEditedValues, getFieldValue } from "./editedValues";

/** Returns `fields` without the widgets that white-outs remove. A field that loses none is the same object. */
export function listRemainingFields(
  fields: readonly FormField[],
  objects: readonly EditorObject[],
): readonly FormField[] {
  if (!objects.some(({ type }) => type === "whiteout")) return fields;
  const values = getEditedValues(objects);
  return fields.flatMap((field) => {
    const value = getFieldValue(values, field);
    const widgets = field.widgets.filter(
      (widget) => !isWidgetRemoved(field, widget, value, objects),
    );
    if (widgets.length === field.widgets.length) return field;
    return widgets.length > 0 ? { ...field, widgets } : [];
  });
}
