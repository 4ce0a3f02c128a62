import { PdfDict, PdfName, type PdfRef, type PdfStream } from "@libpdf/core";
import { isWidgetChecked } from "@sheaf/common/forms/fieldValues";
import { getMarkShape } from "@sheaf/common/forms/widgetShapes";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import { findAppearance } from "../../../pdf/annotations/readAnnotations";
import {
  OFF_STATE,
  type AcroField,
  type AcroWidget,
} from "../../../pdf/forms/AcroField";
import { findAppearanceStates } from "../../../pdf/forms/readWidgets";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { readBox } from "../../../pdf/objects/readPageGeometry";
import { transformOperators } from "../../../pdf/writing/operators";
import {
  createAppearance,
  formatShapes,
  getUprightRect,
} from "./createAppearance";
import { readOperators, rewriteAppearance } from "./rewriteAppearance";

const TEXT_OBJECT = /\bBT\b[^]*?\bET\b/g;

/** Returns a copy of `appearance` whose mark is a path, or null if it already is one. */
function replaceGlyphMark(
  pdf: ObjectModel,
  { style }: AcroWidget,
  appearance: PdfStream,
): PdfRef | null {
  const box = readBox(pdf, appearance.get("BBox"));
  const operators = readOperators(pdf, appearance);
  const frame = operators.replace(TEXT_OBJECT, "");
  if (!box || frame === operators) return null;
  const mark = transformOperators(
    [1, 0, 0, -1, 0, box[1] + box[3]],
    formatShapes([getMarkShape(style, toBoxRect(box))]),
  );
  return rewriteAppearance(pdf, appearance, `q\n${frame}\nQ\n${mark}`);
}

/**
 * Shows `field.value` on a check box or radio button. The author's frame is kept,
 * but not a mark that is a glyph: its font is seldom embedded, and the editor previews a path.
 */
export function drawToggle(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): void {
  const { dict, onState, style } = widget;
  const isChecked = isWidgetChecked(widget, field.value);
  dict.set("AS", PdfName.of(isChecked ? onState : OFF_STATE));

  const states = new PdfDict(findAppearanceStates(pdf, dict));
  const appearance = isChecked ? findAppearance(pdf, dict) : null;
  if (appearance) {
    const replacement = replaceGlyphMark(pdf, widget, appearance.stream);
    if (replacement) states.set(onState, replacement);
  } else if (isChecked || !states.has(onState)) {
    const mark = formatShapes([getMarkShape(style, getUprightRect(widget))]);
    states.set(onState, createAppearance(pdf, field, widget, mark));
    states.set(OFF_STATE, createAppearance(pdf, field, widget, ""));
  }
  // Poppler draws no state if /N is an indirect object, as macOS Preview writes it.
  dict.set("AP", PdfDict.of({ N: states }));
}
