import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfString,
  type PdfObject,
} from "@libpdf/core";
import type { ObjectModel, PageNode } from "../../../pdf/objects/ObjectModel";
import {
  createNumberArray,
  readNumbers,
} from "../../../pdf/objects/readObjects";
import type { PageLink } from "./Drawing";

/** Other schemes could open a local file or run a script in the reader. */
const SAFE_URL = /^(https?|mailto|tel):/i;
const NON_ASCII_RUN = /[^!-~]+/g;

/** Returns the annotation entry that opens `target`, or null if it is unsafe or missing. */
function createTargetEntry(
  pdf: ObjectModel,
  target: PageLink["target"],
): Record<string, PdfObject> | null {
  if ("url" in target) {
    const uri = target.url.replace(NON_ASCII_RUN, encodeURIComponent);
    const action = { S: PdfName.of("URI"), URI: PdfString.fromString(uri) };
    return SAFE_URL.test(uri) ? { A: PdfDict.of(action) } : null;
  }
  const page = pdf.getPage(target.pageIndex);
  return page ? { Dest: PdfArray.of(page.ref, PdfName.of("Fit")) } : null;
}

/** Call after every page exists, because a link can point forward. */
export function addLinks(
  pdf: ObjectModel,
  { dict }: PageNode,
  links: readonly PageLink[],
): void {
  const [, , , height = 0] = readNumbers(pdf, dict.get("MediaBox"));
  const annotations = links.flatMap(({ rect: { x, y, w, h }, target }) => {
    const targetEntry = createTargetEntry(pdf, target);
    if (!targetEntry) return [];
    return pdf.createDict({
      Type: PdfName.of("Annot"),
      Subtype: PdfName.of("Link"),
      Rect: createNumberArray([x, height - y - h, x + w, height - y]),
      Border: createNumberArray([0, 0, 0]),
      ...targetEntry,
    });
  });
  if (annotations.length > 0) dict.set("Annots", new PdfArray(annotations));
}
