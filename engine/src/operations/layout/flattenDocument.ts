import { PdfDict } from "@libpdf/core";
import {
  getDisplayedSize,
  getDisplayToPdfMatrix,
  normalizeRotation,
  toPdfBox,
} from "@sheaf/common/geometry/pageTransform";
import type { FlattenOptions } from "@sheaf/common/tools/layout/annotationTools";
import { flattenAnnotations } from "../../pdf/annotations/flattenAnnotations";
import {
  getSubtype,
  listAnnotations,
} from "../../pdf/annotations/readAnnotations";
import { readWidgetStyle } from "../../pdf/forms/readWidgetStyle";
import { createFormXObject } from "../../pdf/objects/createFormXObject";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  createNumberArray,
  getResolver,
  readObjectText,
} from "../../pdf/objects/readObjects";
import { readBox } from "../../pdf/objects/readPageGeometry";
import {
  formatFillColor,
  transformOperators,
} from "../../pdf/writing/operators";
import { PdfTextWriter } from "../../pdf/writing/PdfTextWriter";
import { assertNoMissingCharacters, layoutText } from "../../text/layoutText";
import { loadFonts } from "../../text/loadFonts";
import { fillForm } from "../editor/forms/fillForm";

const DEFAULT_FONT_SIZE = 12;

async function drawTextBox(
  pdf: ObjectModel,
  annotation: PdfDict,
  writer: PdfTextWriter,
): Promise<void> {
  const box = readBox(pdf, annotation.get("Rect"));
  if (!box) return;
  // A text box's /Rotate keeps its text upright on a page with the same /Rotate.
  const degrees = annotation.getNumber("Rotate", getResolver(pdf))?.value ?? 0;
  const geometry = {
    cropBox: box,
    rotation: normalizeRotation(degrees),
    userUnit: 1,
  };
  const { width, height } = getDisplayedSize(geometry);
  const text = readObjectText(pdf, annotation.get("Contents"));
  const style = readWidgetStyle(pdf, annotation, "text");
  const layout = layoutText(text, await loadFonts(style, text), {
    fontSize: style.fontSize || DEFAULT_FONT_SIZE,
    boxWidth: width,
    align: style.align,
  });
  assertNoMissingCharacters(layout);
  const content = transformOperators(
    getDisplayToPdfMatrix(geometry),
    formatFillColor(style.color) + writer.writeText(layout),
  );
  // The box grows rather than cutting off the last lines.
  const fullBox = toPdfBox(
    { x: 0, y: 0, w: width, h: Math.max(height, layout.height) },
    geometry,
  );
  const appearance = createFormXObject(content, fullBox, {
    Resources: PdfDict.of({ Font: PdfDict.of(writer.fontResources) }),
  });
  annotation.set("Rect", createNumberArray(fullBox));
  annotation.set("AP", PdfDict.of({ N: pdf.register(appearance) }));
}

async function drawMissingTextAppearances(pdf: ObjectModel): Promise<void> {
  const writer = new PdfTextWriter(pdf);
  for (const annotation of listAnnotations(pdf))
    if (!annotation.has("AP") && getSubtype(pdf, annotation) === "FreeText")
      await drawTextBox(pdf, annotation, writer);
  writer.embedFonts();
}

/** Like `flattenAnnotations`, but first draws the field values and text boxes that have no appearance. */
export async function flattenDocument(
  pdf: ObjectModel,
  options: FlattenOptions = { flattensFields: true, flattensAnnotations: true },
): Promise<number> {
  if (options.flattensFields)
    await fillForm(pdf, [], { precedesFlattening: true });
  if (options.flattensAnnotations) await drawMissingTextAppearances(pdf);
  return flattenAnnotations(pdf, options);
}
