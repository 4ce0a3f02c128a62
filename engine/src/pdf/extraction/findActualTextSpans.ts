import type { Ptr } from "@embedpdf/engine-runtime";
import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  filterLeafObjects,
  TEXT_OBJECT,
  type PageObject,
} from "../pageObjects";
import { createMarkReader } from "../text/createMarkReader";
import type { TextPage } from "../text/TextPage";
import { getPaintedObjects } from "./getPaintedObjects";

/** Returns, for each object that has /ActualText, the text objects that share it, in paint order. The list is empty for an object that is alone. */
export function findActualTextSpans(
  textPage: TextPage,
): Map<Ptr, PageObject[]> {
  const readMark = createMarkReader(textPage);
  const markedObjects = [...getPaintedObjects(textPage).paintOrder.keys()]
    .map((pointer) => ({ pointer, mark: readMark(pointer) }))
    .filter(({ mark }) => mark !== null);
  const spans = new Map<Ptr, PageObject[]>();
  const sharingPointers = new Set<Ptr>();
  for (const group of groupConsecutive(
    markedObjects,
    (previous, { mark }) => previous.mark === mark,
  )) {
    const span: PageObject[] = [];
    for (const { pointer } of group) {
      spans.set(pointer, span);
      if (group.length > 1) sharingPointers.add(pointer);
    }
  }
  if (sharingPointers.size === 0) return spans;
  for (const object of filterLeafObjects(
    { runtime: textPage.runtime, pointer: textPage.page },
    (type, pointer) => type === TEXT_OBJECT && sharingPointers.has(pointer),
  ))
    spans.get(object.pointer)!.push(object);
  return spans;
}
