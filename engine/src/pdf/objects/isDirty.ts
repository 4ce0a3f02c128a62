import { PdfArray, PdfDict, type PdfObject } from "@libpdf/core";

/** Whether an object or a direct child of it has changed since it was parsed. */
export function isDirty(object: PdfObject): boolean {
  if (object instanceof PdfArray)
    return object.dirty || object.toArray().some(isDirty);
  if (object instanceof PdfDict)
    return object.dirty || [...object].some(([, value]) => isDirty(value));
  return false;
}
