import { PdfArray, PdfDict } from "@libpdf/core";
import { clearDict } from "../content/objectGraph";
import { findAcroForm } from "../forms/fieldEntries";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver, resolveObject } from "../objects/readObjects";
import {
  getSubtype,
  listAnnotations,
  readAnnotations,
} from "./readAnnotations";

/** Keeps the items of `owner[key]`, an array or one item, that are not `isRemoved`. Returns how many remain. */
function filterChildren(
  pdf: ObjectModel,
  owner: PdfDict,
  key: string,
  isRemoved: (child: PdfDict) => boolean,
): number {
  const value = owner.get(key);
  const resolved = resolveObject(pdf, value);
  if (!value || !resolved) return 0;
  const items = resolved instanceof PdfArray ? resolved.toArray() : [value];
  const keptItems = items.filter((item) => {
    const child = resolveObject(pdf, item);
    return !(child instanceof PdfDict && isRemoved(child));
  });
  if (keptItems.length < items.length) owner.set(key, new PdfArray(keptItems));
  return keptItems.length;
}

/** A field whose widgets are all removed is removed too, and joins `removed`. */
function pruneFields(pdf: ObjectModel, removed: Set<PdfDict>): void {
  const form = findAcroForm(pdf);
  if (!form) return;
  const visited = new Set<PdfDict>();
  const pruneField = (field: PdfDict): boolean => {
    if (!visited.has(field) && field.has("Kids")) {
      visited.add(field);
      if (filterChildren(pdf, field, "Kids", pruneField) === 0)
        removed.add(field);
    }
    return removed.has(field);
  };
  filterChildren(pdf, form, "Fields", pruneField);
  filterChildren(pdf, form, "CO", (field) => removed.has(field));
  // The /XFA entry holds a second copy of every value.
  form.delete("XFA");
  const hasWidgets = listAnnotations(pdf).some(
    (annotation) => getSubtype(pdf, annotation) === "Widget",
  );
  if (!hasWidgets) pdf.getCatalog().delete("AcroForm");
}

function pruneStructureTree(
  pdf: ObjectModel,
  removed: ReadonlySet<PdfDict>,
): void {
  const resolver = getResolver(pdf);
  const root = pdf.getCatalog().getDict("StructTreeRoot", resolver);
  const elements = new Set(root ? [root] : []);
  for (const element of elements) {
    filterChildren(pdf, element, "K", (child) => {
      const target = child.getDict("Obj", resolver);
      if (!target) elements.add(child);
      return target !== undefined && removed.has(target);
    });
  }
}

/**
 * Removes the matching annotations with their popups, from the pages, the field
 * tree and the tag tree. Returns how many matched. Save with a full rewrite.
 */
export function removeAnnotations(
  pdf: ObjectModel,
  isMatch: (annotation: PdfDict, pageIndex: number) => boolean,
): number {
  const pages = pdf.getPages().map(({ dict }) => dict);
  const removed = new Set(
    pages.flatMap((page, pageIndex) =>
      readAnnotations(pdf, page).filter((annotation) =>
        isMatch(annotation, pageIndex),
      ),
    ),
  );
  const matchCount = removed.size;
  if (matchCount === 0) return 0;

  for (const page of pages) {
    filterChildren(pdf, page, "Annots", (annotation) => {
      const parent = annotation.getDict("Parent", getResolver(pdf));
      if (parent && removed.has(parent)) removed.add(annotation);
      return removed.has(annotation);
    });
  }
  if (
    [...removed].some((annotation) => getSubtype(pdf, annotation) === "Widget")
  )
    pruneFields(pdf, removed);
  if ([...removed].some((dict) => dict.has("StructParent")))
    pruneStructureTree(pdf, removed);
  // An action or a reply can still refer to one, which would keep its data in the file.
  removed.forEach(clearDict);
  return matchCount;
}
