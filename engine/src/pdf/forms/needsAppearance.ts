import type { PDF } from "@libpdf/core";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import { getResolver } from "../objects/readObjects";
import type { AcroField } from "./AcroField";
import { findAcroForm } from "./fieldEntries";

/** Whether the file leaves it to the reader to draw `field`. */
export function needsAppearance(
  pdf: PDF,
  field: Pick<AcroField, "kind" | "value" | "widgets">,
): boolean {
  if (field.kind === "signature") return false;
  const areAllStale = findAcroForm(pdf)?.getBool(
    "NeedAppearances",
    getResolver(pdf),
  )?.value;
  const hasContent = !isEmptyValue(field.value) || field.kind === "list";
  return field.widgets.some(
    ({ dict, style }) =>
      (areAllStale || !dict.has("AP")) &&
      (hasContent || style.backgroundColor || style.borderColor),
  );
}
