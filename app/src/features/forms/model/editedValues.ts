import { areValuesEqual, isEmptyValue } from "@sheaf/common/forms/fieldValues";
import type { FormField } from "@sheaf/common/forms/FormField";
import type { FieldValue } from "@sheaf/common/forms/formValuePayload";
import type { EditorObject } from "../../editor/model/EditorObject";
import type { Change } from "../../editor/model/history";
import type { FieldTarget } from "./fieldTargets";

/** The values that differ from the file's, by field name. */
export type EditedValues = ReadonlyMap<string, FieldValue>;

export function getEditedValues(
  objects: readonly EditorObject[],
): EditedValues {
  return new Map(
    objects.flatMap(({ type, payload }) =>
      type === "formValue" ? [[payload.fieldName, payload.value] as const] : [],
    ),
  );
}

export function getFieldValue(
  values: EditedValues,
  field: FormField,
): FieldValue {
  return values.get(field.name) ?? field.value;
}

/** A field has at most one object, and none while it has the file's value. It moves above earlier white-outs. */
export function createValueChange(
  { field, widget }: FieldTarget,
  value: FieldValue,
): Change {
  const id = `field:${field.name}`;
  if (areValuesEqual(value, field.value)) return { removedIds: [id] };
  const { pageIndex, rect } = widget;
  const payload = { fieldName: field.name, value };
  return {
    removedIds: [id],
    upserts: [{ id, type: "formValue", page: pageIndex + 1, rect, payload }],
  };
}

/** Whether the file's own appearance of `field` would show through an edited value. */
export function hasVisibleContent(field: FormField): boolean {
  return field.kind === "list" || !isEmptyValue(field.value);
}

/** Whether the editor draws `field` itself, because the page image does not show its value. */
export function isRedrawn(values: EditedValues, field: FormField): boolean {
  return field.needsAppearance || values.has(field.name);
}

/** Returns the redrawn fields whose widgets the page images must leave out. */
export function listOverwrittenFields(
  fields: readonly FormField[],
  objects: readonly EditorObject[],
): FormField[] {
  const values = getEditedValues(objects);
  return fields.filter(
    (field) => isRedrawn(values, field) && hasVisibleContent(field),
  );
}
