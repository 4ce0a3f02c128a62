import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PDF,
  type PdfObject,
} from "@libpdf/core";
import { concatBytes } from "../../concatBytes";
import { getPdfSource } from "./openPdfObjects";
import { findInherited, getResolver, pickEntries } from "./readObjects";
import { Rewriter } from "./serializeRewrite";

export const INHERITED_PAGE_KEYS = [
  "Resources",
  "MediaBox",
  "CropBox",
  "Rotate",
];

const DISPLAY_PAGE_KEYS = ["Type", "Contents", "Annots", "Group", "UserUnit"];
const DISPLAY_FORM_KEYS = ["DA", "DR", "NeedAppearances", "Q"];
/** Has no object streams, which would only cost time here. */
const EXCERPT_VERSION = "1.4";

/**
 * Returns an unencrypted file with what it takes to display some consecutive
 * pages. It is for rendering in memory: links to other pages are null.
 */
export function saveExcerpt(
  pdf: PDF,
  firstPageIndex: number,
  pageCount: number,
): Uint8Array {
  const sourcePages = pdf.getPages().map(({ dict }) => dict);
  const pageTree = PdfDict.of({ Type: PdfName.Pages });
  const pageTreeRef = pdf.register(pageTree);
  const pageRefs = sourcePages
    .slice(firstPageIndex, firstPageIndex + pageCount)
    .map((sourcePage) => {
      const page = pickEntries(sourcePage, DISPLAY_PAGE_KEYS);
      for (const key of INHERITED_PAGE_KEYS) {
        const value = findInherited(pdf, sourcePage, key);
        if (value) page.set(key, value);
      }
      page.set("Parent", pageTreeRef);
      return pdf.register(page);
    });
  pageTree.set("Kids", new PdfArray(pageRefs));
  pageTree.set("Count", PdfNumber.of(pageRefs.length));

  const catalog = pickEntries(pdf.getCatalog(), [
    "Type",
    "OCProperties",
    "NeedsRendering",
  ]);
  catalog.set("Pages", pageTreeRef);
  const form = pdf.getCatalog().getDict("AcroForm", getResolver(pdf));
  if (form) catalog.set("AcroForm", pickEntries(form, DISPLAY_FORM_KEYS));

  const rewriter = new Rewriter(pdf, {
    sourceBytes: getPdfSource(pdf).bytes,
    trailer: PdfDict.of({ Root: pdf.register(catalog) }),
    omittedObjects: new Set<PdfObject>(sourcePages),
  });
  return concatBytes([...rewriter.serializeFile(EXCERPT_VERSION)]);
}
