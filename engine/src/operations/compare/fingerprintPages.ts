import {
  PdfArray,
  PdfDict,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import { strToU8 } from "fflate";
import { hashBytes } from "../../bytes/hashBytes";
import {
  getSubtype,
  readAnnotations,
} from "../../pdf/annotations/readAnnotations";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { findInherited } from "../../pdf/objects/readObjects";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import {
  serializeObject,
  type SerializeHooks,
} from "../../pdf/objects/serializeObject";

/** These do not affect what is drawn. */
const IGNORED_KEYS = new Set([
  "Kids",
  "Length",
  "StructParent",
  "StructParents",
]);

/** Returns a hash of all that each page draws. Pages with equal hashes need no parsing or rendering. */
export function fingerprintPages(pdf: ObjectModel): string[] {
  const pages = pdf.getPages();
  // A reference to a page, as annotations have, is not followed.
  const hashByObjectNumber = new Map(
    pages.map(({ ref }) => [ref.objectNumber, "page"]),
  );
  const hooks: SerializeHooks = {
    formatRef: hashReferencedObject,
  };

  function describeObject(object: PdfObject | null | undefined): string {
    if (object instanceof PdfArray)
      return `[${object.toArray().map(describeObject).join(" ")}]`;
    if (!(object instanceof PdfDict))
      return object ? serializeObject(object, hooks) : "";
    const entries = [...object]
      .filter(([key]) => !IGNORED_KEYS.has(key.value))
      .map(([key, value]) => `/${key.value} ${describeObject(value)}`);
    return `<<${entries.sort().join("")}>>${object instanceof PdfStream ? hashBytes(object.data) : ""}`;
  }

  function hashReferencedObject(ref: PdfRef): string {
    if (!hashByObjectNumber.has(ref.objectNumber)) {
      hashByObjectNumber.set(ref.objectNumber, "cycle");
      hashByObjectNumber.set(
        ref.objectNumber,
        hashBytes(strToU8(describeObject(pdf.getObject(ref)), true)),
      );
    }
    return hashByObjectNumber.get(ref.objectNumber) ?? "";
  }

  const layers = describeObject(pdf.getCatalog().get("OCProperties"));
  return pages.map(({ dict: page }) => {
    const annotations = readAnnotations(pdf, page).filter(
      (annotation) => getSubtype(pdf, annotation) !== "Link",
    );
    const objects = [
      page.get("Contents"),
      findInherited(pdf, page, "Resources"),
      ...annotations,
    ];
    const description = [
      layers,
      JSON.stringify(readPageGeometry(pdf, page)),
      ...objects.map(describeObject),
    ];
    return hashBytes(strToU8(description.join("\n"), true));
  });
}
