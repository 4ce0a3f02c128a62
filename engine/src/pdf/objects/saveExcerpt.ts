import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
} from "@libpdf/core";
import { concatBytes } from "../../bytes/concatBytes";
import { findAcroForm } from "../forms/fieldEntries";
import { INHERITED_PAGE_KEYS } from "../pageDefaults";
import type { ObjectModel } from "./ObjectModel";
import { findInherited, pickEntries } from "./readObjects";
import { Rewriter } from "./Rewriter";

const DISPLAY_PAGE_KEYS = ["Type", "Contents", "Annots", "Group", "UserUnit"];
const DISPLAY_FORM_KEYS = ["DA", "DR", "NeedAppearances", "Q"];
/** Has no object streams, which would only cost time here. */
const EXCERPT_VERSION = "1.4";

export interface SavedExcerpt {
  bytes: Uint8Array;
  /** By object number in the excerpt. */
  sourceRefs: Map<number, PdfRef>;
}

/** Returns the entries that decide how a page looks, inherited ones included. */
export function copyDisplayEntries(
  pdf: ObjectModel,
  sourcePage: PdfDict,
): PdfDict {
  const page = pickEntries(sourcePage, DISPLAY_PAGE_KEYS);
  for (const key of INHERITED_PAGE_KEYS) {
    const value = findInherited(pdf, sourcePage, key);
    if (value) page.set(key, value);
  }
  return page;
}

/** Saves results of `copyDisplayEntries` as an unencrypted file. */
export function savePageCopies(
  pdf: ObjectModel,
  pages: readonly PdfDict[],
  form?: PdfDict,
): SavedExcerpt {
  const pageTreeRef = pdf.register(
    PdfDict.of({
      Type: PdfName.Pages,
      Kids: new PdfArray(pages.map((page) => pdf.register(page))),
      Count: PdfNumber.of(pages.length),
    }),
  );
  for (const page of pages) page.set("Parent", pageTreeRef);
  const catalog = pickEntries(pdf.getCatalog(), [
    "Type",
    "OCProperties",
    "NeedsRendering",
  ]);
  catalog.set("Pages", pageTreeRef);
  if (form) catalog.set("AcroForm", pickEntries(form, DISPLAY_FORM_KEYS));

  const sourceRefs = new Map<number, PdfRef>();
  const rewriter = new Rewriter(pdf, {
    trailer: PdfDict.of({ Root: pdf.register(catalog) }),
    omittedObjects: new Set(pdf.getPages().map(({ dict }) => dict)),
    onRenumber: (ref, objectNumber) => sourceRefs.set(objectNumber, ref),
  });
  const bytes = concatBytes([...rewriter.serializeFile(EXCERPT_VERSION)]);
  return { bytes, sourceRefs };
}

/**
 * Returns an unencrypted file with what it takes to display some consecutive
 * pages. It is for rendering in memory: links to other pages are null.
 */
export function saveExcerpt(
  pdf: ObjectModel,
  firstPageIndex: number,
  pageCount: number,
): Uint8Array {
  const pages = pdf
    .getPages()
    .slice(firstPageIndex, firstPageIndex + pageCount)
    .map(({ dict }) => copyDisplayEntries(pdf, dict));
  return savePageCopies(pdf, pages, findAcroForm(pdf)).bytes;
}
