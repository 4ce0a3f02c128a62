import { listAnnotations } from "../../pdf/annotations/readAnnotations";
import { getChild } from "../../pdf/content/objectGraph";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { findHiddenItems } from "../hiddenData/findHiddenItems";

/** The rich-text copy of /Contents, and the overlay of an unapplied redaction. */
const ANNOTATION_KEYS = ["RC", "RO"];

/** Removes what can hold a term in a form that no search finds. Returns the count of attached files. */
export function removeUnsearchedData(pdf: ObjectModel): number {
  const { attachments, scripts, metadataStreams } = findHiddenItems(pdf);
  for (const items of [attachments, scripts, metadataStreams]) items.remove();
  getChild(pdf, pdf.getCatalog(), "Names")?.delete("Templates");
  for (const annotation of listAnnotations(pdf))
    for (const key of ANNOTATION_KEYS) annotation.delete(key);
  return attachments.count;
}
