import type { FormField, FormWidget } from "@sheaf/common/forms/FormField";

/** A field at one of the places where it is displayed. */
export interface FieldTarget {
  field: FormField;
  widget: FormWidget;
}

export function listPageTargets(
  fields: readonly FormField[],
  pageIndex: number,
): FieldTarget[] {
  return fields.flatMap((field) =>
    field.widgets
      .filter((widget) => widget.pageIndex === pageIndex)
      .map((widget) => ({ field, widget })),
  );
}

export function findFieldIndex(
  fields: readonly FormField[],
  { name }: FormField,
): number {
  return fields.findIndex((field) => field.name === name);
}

/** Returns the first widget of the field `offset` positions from `current`, or null past either end. */
export function findAdjacentTarget(
  fields: readonly FormField[],
  current: FormField,
  offset: number,
): FieldTarget | null {
  const field = fields[findFieldIndex(fields, current) + offset];
  const widget = field?.widgets[0];
  return field && widget ? { field, widget } : null;
}
