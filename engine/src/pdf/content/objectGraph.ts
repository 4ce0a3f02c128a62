import {
  PdfArray,
  PdfDict,
  PdfStream,
  type PdfObject,
  type PdfRef,
} from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver, resolveObject } from "../objects/readObjects";

export type PdfContainer = PdfDict | PdfArray;

/** Returns the dictionary or stream at a path of keys. */
export function getChild(
  pdf: ObjectModel,
  dict: PdfDict | undefined,
  ...keys: string[]
): PdfDict | undefined {
  return keys.reduce((parent, key) => {
    const child = resolveObject(pdf, parent?.get(key));
    return child instanceof PdfDict ? child : undefined;
  }, dict);
}

/** Returns the values of `dict` that are dictionaries or streams. */
export function getChildren(
  pdf: ObjectModel,
  dict: PdfDict | undefined,
): PdfDict[] {
  return [...(dict ?? [])]
    .map(([, value]) => resolveObject(pdf, value))
    .filter((child) => child instanceof PdfDict);
}

export function isImage(pdf: ObjectModel, object: PdfObject): boolean {
  return (
    object instanceof PdfStream &&
    object.getName("Subtype", getResolver(pdf))?.value === "Image"
  );
}

/**
 * Returns every dictionary, stream and array that a rewrite would save.
 * `redirectRef` returns the objects to visit in place of a reference's target.
 */
export function listContainers(
  pdf: ObjectModel,
  redirectRef: (ref: PdfRef) => PdfRef[] = (ref) => [ref],
): PdfContainer[] {
  const containers = new Set<PdfContainer>();
  const addObject = (object: PdfObject | null | undefined): void => {
    if (object instanceof PdfDict || object instanceof PdfArray)
      containers.add(object);
  };
  const addValue = (value: PdfObject | undefined): void => {
    if (value?.type !== "ref") return addObject(value);
    for (const ref of redirectRef(value)) addObject(pdf.getObject(ref));
  };
  addValue(pdf.getCatalog());
  addValue(pdf.trailer.get("Info"));
  for (const container of containers) {
    if (container instanceof PdfArray) container.toArray().forEach(addValue);
    else for (const [, value] of container) addValue(value);
  }
  return [...containers];
}

/** Replaces each direct value of `containers` for which `getReplacement` returns one. */
export function replaceValues(
  containers: readonly PdfContainer[],
  getReplacement: (value: PdfObject) => PdfObject | undefined,
): void {
  for (const container of containers) {
    if (container instanceof PdfArray) {
      container.toArray().forEach((value, index) => {
        const replacement = getReplacement(value);
        if (replacement) container.set(index, replacement);
      });
      continue;
    }
    for (const [key, value] of container) {
      const replacement = getReplacement(value);
      if (replacement) container.set(key, replacement);
    }
  }
}

export function clearDict(dict: PdfDict): void {
  for (const key of [...dict.keys()]) dict.delete(key);
}
