import { PdfStream, type PdfRef } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { decodeStream } from "../../../pdf/objects/readObjects";

export function readOperators(pdf: ObjectModel, appearance: PdfStream): string {
  return strFromU8(decodeStream(pdf, appearance), true);
}

/** Adds a copy of `appearance` that draws `operators`. Other widgets can share the original. */
export function rewriteAppearance(
  pdf: ObjectModel,
  appearance: PdfStream,
  operators: string,
): PdfRef {
  const copy = new PdfStream(appearance, strToU8(operators, true));
  copy.delete("Filter");
  copy.delete("DecodeParms");
  return pdf.register(copy);
}
