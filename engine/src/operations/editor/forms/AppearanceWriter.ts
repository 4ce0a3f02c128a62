import { PdfDict, PdfName, type PDF, type PdfRef } from "@libpdf/core";
import type { Shape } from "@sheaf/common/editor/shapes";
import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import { getFrameShapes, getMarkShape } from "@sheaf/common/forms/widgetShapes";
import {
  getDisplayedSize,
  getDisplayToPdfMatrix,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { layoutFieldValue } from "../../../forms/layoutFieldValue";
import {
  OFF_STATE,
  type AcroField,
  type AcroWidget,
} from "../../../pdf/forms/AcroField";
import { getWidgetGeometry } from "../../../pdf/forms/getWidgetGeometry";
import { findAppearanceStates } from "../../../pdf/forms/readWidgets";
import {
  formatFillColor,
  transformOperators,
} from "../../../pdf/writing/operators";
import type { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { assertNoMissingCharacters } from "../../../text/layoutText";
import { createFormXObject, type Drawing } from "../Drawing";
import { drawShape } from "../drawShape";

function getUprightRect(widget: AcroWidget): Rect {
  const { width, height } = getDisplayedSize(getWidgetGeometry(widget));
  return { x: 0, y: 0, w: width, h: height };
}

function formatShapes(shapes: Shape[]): string {
  return shapes.map((shape) => drawShape(shape).operators).join("");
}

/** Writes the appearance streams that readers display for fields. */
export class AppearanceWriter {
  constructor(
    private readonly pdf: PDF,
    private readonly textWriter: PdfTextWriter,
  ) {}

  /** Makes every widget of `field` show `field.value`. */
  async drawField(field: AcroField): Promise<void> {
    for (const widget of field.widgets) {
      if (isToggleField(field)) this.drawToggle(field, widget);
      else if (widget.rect.w > 0) await this.drawValue(field, widget);
      else widget.dict.delete("AP");
    }
  }

  /** Keeps the author's own marks where the file has them. */
  private drawToggle(field: AcroField, widget: AcroWidget): void {
    const { dict, onState, style } = widget;
    const isChecked = isWidgetChecked(widget, field.value);
    dict.set("AS", PdfName.of(isChecked ? onState : OFF_STATE));
    if (findAppearanceStates(this.pdf, dict)?.has(onState)) return;
    const mark = formatShapes([getMarkShape(style, getUprightRect(widget))]);
    const states = PdfDict.of({
      [onState]: this.createAppearance(field, widget, mark),
      [OFF_STATE]: this.createAppearance(field, widget, ""),
    });
    dict.set("AP", PdfDict.of({ N: states }));
  }

  private async drawValue(field: AcroField, widget: AcroWidget): Promise<void> {
    const { dict, style } = widget;
    const size = getDisplayedSize(getWidgetGeometry(widget));
    const { texts, shapes } = await layoutFieldValue(field, style, size);
    let operators = formatShapes(shapes) + formatFillColor(style.color);
    for (const { layout, x, y } of texts) {
      assertNoMissingCharacters(layout);
      const text = this.textWriter.writeText(layout);
      operators += transformOperators([1, 0, 0, 1, x, y], text);
    }
    const resources = { Font: this.textWriter.fontResources };
    const normal = this.createAppearance(field, widget, operators, resources);
    dict.set("AP", PdfDict.of({ N: normal }));
  }

  private createAppearance(
    field: AcroField,
    widget: AcroWidget,
    valueOperators: string,
    resources: Drawing["resources"] = {},
  ): PdfRef {
    const [left, bottom, right, top] = widget.box;
    const bounds = { x: 0, y: 0, w: right - left, h: top - bottom };
    const matrix = getDisplayToPdfMatrix({
      ...getWidgetGeometry(widget),
      cropBox: [0, 0, bounds.w, bounds.h],
    });
    const frame = getFrameShapes(field, widget.style, getUprightRect(widget));
    // The next editor of the field replaces only the part that is marked /Tx.
    const operators = `${transformOperators(matrix, formatShapes(frame))}/Tx BMC\n${transformOperators(matrix, valueOperators)}EMC\n`;
    return createFormXObject(this.pdf, { operators, bounds, resources });
  }
}
