import { PdfDict } from "@libpdf/core";
import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { AcroField, AcroWidget } from "../../../pdf/forms/AcroField";
import { readFields } from "../../../pdf/forms/readFields";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { getResolver } from "../../../pdf/objects/readObjects";
import { createAppearance } from "./createAppearance";

function removeBackground(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): void {
  const { dict } = widget;
  // A copy, because widgets can share one.
  const characteristics = new PdfDict(dict.getDict("MK", getResolver(pdf)));
  characteristics.delete("BG");
  dict.set("MK", characteristics);
  const style = { ...widget.style, backgroundColor: null };
  const normal = createAppearance(pdf, field, { ...widget, style }, "");
  dict.set("AP", PdfDict.of({ N: normal }));
}

/** Makes the empty fields under signatures transparent, since readers draw widgets above the page. */
export function clearSignedWidgets(
  pdf: ObjectModel,
  signatures: readonly EditOpOf<"signature">[],
): void {
  const pageIndexes = new Set(signatures.map(({ page }) => page - 1));
  const pages = [...pageIndexes].flatMap((index) => pdf.getPage(index) ?? []);
  const hidesSignature = ({
    dict,
    style,
    pageIndex,
    rect,
  }: AcroWidget): boolean =>
    (style.backgroundColor !== null || dict.has("AP")) &&
    signatures.some(
      (signature) =>
        signature.page === pageIndex + 1 &&
        intersectRects(signature.rect, rect),
    );
  for (const field of readFields(pdf, pages)) {
    const isSignable = field.kind === "signature" || field.kind === "text";
    if (!isSignable || field.isReadOnly || !isEmptyValue(field.value)) continue;
    for (const widget of field.widgets.filter(hidesSignature))
      removeBackground(pdf, field, widget);
  }
}
