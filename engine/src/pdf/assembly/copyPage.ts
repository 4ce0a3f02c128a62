import { normalizeRotation } from "@sheaf/common/geometry/pageTransform";
import {
  createDictionary,
  toDictionary,
  toIndirectObject,
  type Dictionary,
  type IndirectObject,
  type PdfValue,
} from "../syntax/values";
import { hasTarget, retargetActions } from "./actions";
import { isSignedField } from "./copyFields";
import type { Excerpt, ObjectCopy } from "./Excerpt";
import { prunePageResources } from "./pruneResources";
import type { SourcePage } from "./Source";

/** Article beads, an application's private data and presentation steps can describe other pages. */
const CROSS_PAGE_KEYS = [
  "B",
  "PieceInfo",
  "PresSteps",
  "SeparationInfo",
  "DPart",
];

/** A digital signature covers the source's bytes and would show as forged, so only its picture is kept. */
function copySignatureAppearance(widget: Dictionary): IndirectObject[] {
  const [left, , right] = widget.getArray("Rect");
  if (!widget.has("AP") || left === right) return [];
  const stamp = createDictionary({
    Subtype: "Stamp",
    Rect: widget.get("Rect"),
    AP: widget.get("AP"),
    F: widget.get("F"),
  });
  return [toIndirectObject(stamp)];
}

function copyAnnotation(
  excerpt: Excerpt,
  annotation: PdfValue,
): IndirectObject[] {
  const original = toDictionary(annotation);
  if (!original) return [];
  if (isSignedField(original))
    return copySignatureAppearance(original).flatMap((stamp) =>
      copyAnnotation(excerpt, stamp),
    );
  const copy = excerpt.copyObject(toIndirectObject(annotation));
  retargetActions(excerpt, copy.dictionary);
  if (
    original.getName("Subtype") === "Link" &&
    hasTarget(original) &&
    !hasTarget(copy.dictionary)
  )
    return [];
  excerpt.annotations.add(copy);
  return [copy.object];
}

/** Copies a page with its annotations, except the links to omitted pages. */
export function copyPage(
  excerpt: Excerpt,
  page: SourcePage,
  degrees: number,
): ObjectCopy {
  if (excerpt.omitsPages)
    prunePageResources(page.dictionary, excerpt.usedResources);
  const copy = excerpt.copyObject(page.object);
  const { dictionary } = copy;
  if (excerpt.omitsPages || excerpt.isRepeat)
    CROSS_PAGE_KEYS.forEach((key) => dictionary.delete(key));
  if (degrees !== 0)
    dictionary.set(
      "Rotate",
      normalizeRotation((dictionary.getNumber("Rotate") ?? 0) + degrees),
    );
  retargetActions(excerpt, dictionary);

  const annotations = dictionary
    .getArray("Annots")
    .flatMap((annotation) => copyAnnotation(excerpt, annotation));
  dictionary.set("Annots", annotations.length > 0 ? annotations : null);
  return copy;
}
