import { isToggleField } from "@sheaf/common/forms/FormField";
import type { Rect } from "@sheaf/common/geometry/types";
import type { WidgetLabel } from "@sheaf/common/queries/formQueries";
import type { PageText } from "@sheaf/common/text/PageText";
import type { AcroField } from "../pdf/forms/AcroField";
import { findColumnTop } from "./findColumnTop";
import { findPhrases, hasWord } from "./findPhrases";
import { findPrintedLabel } from "./findPrintedLabel";

/** Turns `form[0].homeAddress_line1[0]` into "home Address line1". */
function formatFieldName(name: string): string {
  const partialNames = name.replace(/\[\d+\]/g, "").split(".");
  const isIndexed = /^\d+$/.test(partialNames.at(-1) ?? "");
  return partialNames
    .slice(isIndexed ? -2 : -1)
    .join(" ")
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ");
}

/** Labels each widget of a page by its tooltip, else by the text printed beside it, else by its name. */
export function labelWidgets(
  fields: AcroField[],
  pageIndex: number,
  pageText: PageText,
): Record<number, WidgetLabel> {
  const entries = fields.flatMap((field) =>
    field.widgets
      .filter((widget) => widget.pageIndex === pageIndex && widget.isVisible)
      .map((widget, _, [first = widget]) => ({ field, widget, first })),
  );
  const widgetRects = entries.map(({ widget }) => widget.rect);
  const phrases = findPhrases(pageText, widgetRects);
  const findLabel = (rect: Rect, isToggle: boolean): string | null =>
    findPrintedLabel({ rect, isToggle }, phrases, widgetRects);

  return Object.fromEntries(
    entries.map(({ field, widget, first }) => {
      const isRadio = field.kind === "radioGroup";
      // A radio group's question precedes its first button.
      const printedLabel = isRadio
        ? findLabel(first.rect, false)
        : findLabel(
            findColumnTop(widget.rect, phrases, widgetRects) ?? widget.rect,
            isToggleField(field),
          );
      const label = hasWord(field.description)
        ? field.description.replace(/\s+/g, " ")
        : (printedLabel ?? formatFieldName(field.name));
      const caption = isRadio
        ? (findLabel(widget.rect, true) ?? widget.exportValue)
        : null;
      return [widget.annotationIndex, { label, caption }];
    }),
  );
}
