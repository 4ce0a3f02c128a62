import type { PdfRef } from "@libpdf/core";
import { createUnchangedLookup } from "../objects/createUnchangedLookup";
import type { ObjectModel } from "../objects/ObjectModel";
import { listContainers, type PdfContainer } from "./objectGraph";

/**
 * Like `listContainers`, but may omit the dictionaries and arrays in which none
 * of `names` occurs. That leaves most of a tagged file unparsed.
 */
export function listContainersWithNames(
  pdf: ObjectModel,
  names: ReadonlySet<string>,
): PdfContainer[] {
  const findUnchanged = createUnchangedLookup(pdf);
  const visitedNumbers = new Set<number>();
  let hasIndirectName = false;

  function skipIrrelevantObjects(startRef: PdfRef): PdfRef[] {
    if (startRef.objectNumber > pdf.lastSourceNumber) return [startRef];
    const refs: PdfRef[] = [];
    const pendingNumbers = [startRef.objectNumber];
    for (const objectNumber of pendingNumbers) {
      if (visitedNumbers.has(objectNumber)) continue;
      visitedNumbers.add(objectNumber);
      const unchanged = findUnchanged(objectNumber);
      if (
        unchanged &&
        !unchanged.isStream &&
        !unchanged.names.some((name) => names.has(name))
      ) {
        for (const reference of unchanged.references)
          pendingNumbers.push(reference);
        continue;
      }
      const ref = pdf.getRef(objectNumber);
      const object = pdf.getObject(ref);
      hasIndirectName ||= object?.type === "name" && names.has(object.value);
      refs.push(ref);
    }
    return refs;
  }

  const containers = listContainers(pdf, skipIrrelevantObjects);
  return hasIndirectName ? listContainers(pdf) : containers;
}
