import type { FormField, FormWidget } from "./FormField";
import type { FieldValue } from "./formValuePayload";

/** Returns the texts or export values that `value` holds. */
export function listValues(value: FieldValue): string[] {
  return typeof value === "boolean"
    ? []
    : [value].flat().filter((item) => item !== "");
}

export function isEmptyValue(value: FieldValue): boolean {
  return value !== true && listValues(value).join("").trim() === "";
}

export function areValuesEqual(first: FieldValue, second: FieldValue): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function isWidgetChecked(
  widget: FormWidget,
  value: FieldValue,
): boolean {
  return value === true || value === widget.exportValue;
}

/** Returns what a text field or drop-down displays for `value`. */
export function getValueText(field: FormField, value: FieldValue): string {
  const [text = ""] = listValues(value);
  return field.options.find((option) => option.value === text)?.label ?? text;
}
