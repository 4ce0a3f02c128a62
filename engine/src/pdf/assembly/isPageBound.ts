import { Dictionary, type DirectValue } from "../syntax/values";

const PAGE_BOUND_TYPES = new Set<unknown>([
  "Catalog",
  "Pages",
  "Page",
  "Annot",
  "StructTreeRoot",
  "StructElem",
]);

/**
 * Whether `value` is a page, belongs to particular pages, or leads to them.
 * The output has such an object only as an excerpt's copy, so that a stray
 * reference cannot bring an omitted page along.
 */
export function isPageBound(value: DirectValue): boolean {
  if (!(value instanceof Dictionary)) return false;
  // Type is optional in these three.
  const isAnnotation = value.has("Rect") && value.has("Subtype");
  const isStructureElement = value.has("K") && value.has("S") && value.has("P");
  const isField =
    value.has("FT") ||
    (value.has("T") && (value.has("Kids") || value.has("Parent")));
  return (
    isAnnotation ||
    isStructureElement ||
    isField ||
    PAGE_BOUND_TYPES.has(value.get("Type"))
  );
}
