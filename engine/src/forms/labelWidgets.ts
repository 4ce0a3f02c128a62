import { isToggleField } from "@sheaf/common/forms/FormField";
import type { PageText } from "@sheaf/common/text/PageText";
import type { AcroField } from "../pdf/forms/AcroField";
import { findPhrases, findPrintedLabel } from "./findPrintedLabel";

/** Turns `form[0].homeAddress_line1[0]` into "home Address line1". */
function formatFieldName(name: string): string {
  return name
    .slice(name.lastIndexOf(".") + 1)
    .replace(/\[\d+\]/g, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ");
}

/** Labels each widget of a page by its tooltip, else by the text printed beside it, else by its name. */
export function labelWidgets(
  fields: AcroField[],
  pageIndex: number,
  pageText: PageText,
): Record<number, string> {
  const phrases = findPhrases(pageText);
  const entries = fields.flatMap((field) =>
    field.widgets
      .filter((widget) => widget.pageIndex === pageIndex && widget.isVisible)
      .map(({ annotationIndex, rect }) => ({ field, annotationIndex, rect })),
  );
  const widgetRects = entries.map(({ rect }) => rect);
  return Object.fromEntries(
    entries.map(({ field, annotationIndex, rect }) => {
      const target = { rect, isToggle: isToggleField(field) };
      const printedLabel = findPrintedLabel(target, phrases, widgetRects);
      // A radio group's tooltip is shared, so it cannot tell its buttons apart.
      const label =
        field.kind === "radioGroup"
          ? printedLabel || field.description
          : field.description || printedLabel;
      return [annotationIndex, label || formatFieldName(field.name)];
    }),
  );
}
