import { isEmptyValue, isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import { findAppearance } from "../annotations/readAnnotations";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver } from "../objects/readObjects";
import type { AcroField, AcroWidget } from "./AcroField";
import { findAcroForm } from "./fieldEntries";

/** Whether the file leaves it to the reader to draw `field`. */
export function needsAppearance(
  pdf: ObjectModel,
  field: Pick<AcroField, "kind" | "value" | "widgets">,
): boolean {
  if (field.kind === "signature") return false;
  const areAllStale = findAcroForm(pdf)?.getBool(
    "NeedAppearances",
    getResolver(pdf),
  )?.value;
  const hasContent = !isEmptyValue(field.value) || field.kind === "list";
  // An unticked box often has an appearance for its on state only.
  const hasAppearance = (widget: AcroWidget): boolean =>
    isToggleField(field) && !isWidgetChecked(widget, field.value)
      ? widget.dict.has("AP")
      : findAppearance(pdf, widget.dict) !== null;
  return field.widgets.some(
    (widget) =>
      (hasContent ||
        widget.style.backgroundColor ||
        widget.style.borderColor) &&
      (areAllStale || !hasAppearance(widget)),
  );
}
