import { PdfDict } from "@libpdf/core";
import { isToggleField } from "@sheaf/common/forms/FormField";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import { layoutFieldValue } from "../../../forms/layoutFieldValue";
import type { AcroField, AcroWidget } from "../../../pdf/forms/AcroField";
import { getWidgetGeometry } from "../../../pdf/forms/getWidgetGeometry";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import {
  formatFillColor,
  transformOperators,
} from "../../../pdf/writing/operators";
import type { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { assertNoMissingCharacters } from "../../../text/layoutText";
import { createAppearance, formatShapes } from "./createAppearance";
import { drawToggle } from "./drawToggle";

async function drawValue(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
  textWriter: PdfTextWriter,
): Promise<void> {
  const { dict, style } = widget;
  const size = getDisplayedSize(getWidgetGeometry(widget));
  const { texts, shapes } = await layoutFieldValue(field, style, size);
  let operators = formatShapes(shapes) + formatFillColor(style.color);
  for (const { layout, x, y } of texts) {
    assertNoMissingCharacters(layout);
    const text = textWriter.writeText(layout);
    operators += transformOperators([1, 0, 0, 1, x, y], text);
  }
  const resources = { Font: textWriter.fontResources };
  const normal = createAppearance(pdf, field, widget, operators, resources);
  dict.set("AP", PdfDict.of({ N: normal }));
}

/** Makes every widget of `field` show `field.value` in any reader. */
export async function drawField(
  pdf: ObjectModel,
  field: AcroField,
  textWriter: PdfTextWriter,
): Promise<void> {
  for (const widget of field.widgets) {
    if (isToggleField(field)) drawToggle(pdf, field, widget);
    else if (widget.rect.w > 0) await drawValue(pdf, field, widget, textWriter);
    else widget.dict.delete("AP");
  }
}
