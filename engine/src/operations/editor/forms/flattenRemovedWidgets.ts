import type { EditOp } from "@sheaf/common/editor/EditOp";
import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { isWidgetRemoved } from "@sheaf/common/forms/whiteoutCoverage";
import { AppearancePainter } from "../../../pdf/annotations/flattenAnnotations";
import { removeAnnotations } from "../../../pdf/annotations/removeAnnotations";
import { readFields } from "../../../pdf/forms/readFields";
import { writeFieldValue } from "../../../pdf/forms/writeFieldValue";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { fillForm } from "./fillForm";

/**
 * Turns the widgets that white-outs remove into page content, of which only the covered
 * part is then erased. Returns the indexes of their pages.
 */
export async function flattenRemovedWidgets(
  pdf: ObjectModel,
  editOps: readonly EditOp[],
): Promise<Set<number>> {
  if (!editOps.some(({ type }) => type === "whiteout")) return new Set();
  const targets = readFields(pdf).flatMap((field) =>
    field.widgets
      .filter((widget) => isWidgetRemoved(field, widget, field.value, editOps))
      .map((widget) => ({ field, widget })),
  );
  if (targets.some(({ field }) => field.needsAppearance))
    await fillForm(pdf, [], { precedesFlattening: false });

  const painter = new AppearancePainter(pdf);
  for (const { field, widget } of targets) {
    painter.paintAnnotations(pdf.getPage(widget.pageIndex)!.dict, [
      widget.dict,
    ]);
    // The group's other buttons stay, and with them its /V.
    if (field.kind === "radioGroup" && isWidgetChecked(widget, field.value))
      writeFieldValue(pdf, field, "");
  }
  const dicts = new Set(targets.map(({ widget }) => widget.dict));
  removeAnnotations(pdf, (annotation) => dicts.has(annotation));
  return new Set(targets.map(({ widget }) => widget.pageIndex));
}
