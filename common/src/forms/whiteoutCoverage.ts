import type { EditOp } from "../editor/EditOp";
import { getArea, inflateRect, intersectRects } from "../geometry/rects";
import type { Rect } from "../geometry/types";
import { isEmptyValue, isWidgetChecked } from "./fieldValues";
import { isToggleField, type FormField, type FormWidget } from "./FormField";
import type { FieldValue } from "./formValuePayload";

const MIN_CONTROL_OVERLAP = 0.5;
/** In points. A value can lie anywhere inside this border. */
const BORDER_WIDTH = 1;

/** Whether the overlap is half of the field or link at `bounds`, or half of `rect`. */
export function isControlCovered(bounds: Rect, rect: Rect): boolean {
  const overlap = intersectRects(bounds, rect);
  const smallerArea = Math.min(getArea(bounds), getArea(rect));
  return (
    overlap !== null && getArea(overlap) >= MIN_CONTROL_OVERLAP * smallerArea
  );
}

function showsContent(
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
): boolean {
  if (isToggleField(field)) return isWidgetChecked(widget, value);
  return field.kind === "list" || !isEmptyValue(value);
}

/**
 * Whether a white-out in `editOps` covers `widget`, or reaches the `value` that it shows.
 * A value that is entered after a white-out lies on top of it.
 */
export function isWidgetRemoved(
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
  editOps: readonly EditOp[],
): boolean {
  const valueBounds = inflateRect(widget.rect, -BORDER_WIDTH);
  let isValueReached = false;
  for (const editOp of editOps) {
    if (
      editOp.type === "formValue" &&
      editOp.payload.fieldName === field.name
    ) {
      isValueReached = false;
    } else if (
      editOp.type === "whiteout" &&
      editOp.page === widget.pageIndex + 1
    ) {
      if (isControlCovered(widget.rect, editOp.rect)) return true;
      isValueReached ||= intersectRects(valueBounds, editOp.rect) !== null;
    }
  }
  return isValueReached && showsContent(field, widget, value);
}
