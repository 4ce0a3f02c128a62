import { PdfArray, PdfDict, type PdfObject } from "@libpdf/core";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { getChild, type PdfContainer } from "../../pdf/content/objectGraph";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  getResolver,
  readDicts,
  resolveObject,
} from "../../pdf/objects/readObjects";

type Entry = [key: PdfObject, destination: PdfObject];

function readName(pdf: ObjectModel, key: PdfObject | undefined): string {
  const name = resolveObject(pdf, key);
  if (name?.type === "string") return name.asString();
  return name?.type === "name" ? name.value : "";
}

function readTreeEntries(pdf: ObjectModel): Entry[] {
  const visited = new Set<PdfDict>();
  function readNode(node: PdfDict | undefined): Entry[] {
    if (!node || visited.has(node)) return [];
    visited.add(node);
    const items = node.getArray("Names", getResolver(pdf))?.toArray() ?? [];
    const entries = chunkItems(items, 2).filter(
      (pair): pair is Entry => pair.length === 2,
    );
    return entries.concat(readDicts(pdf, node.get("Kids")).flatMap(readNode));
  }
  return readNode(getChild(pdf, pdf.getCatalog(), "Names", "Dests"));
}

/** PDF has two tables of them: a name tree and, from its first version, a dictionary. */
function readEntries(pdf: ObjectModel): Entry[] {
  return [
    ...readTreeEntries(pdf),
    ...(getChild(pdf, pdf.getCatalog(), "Dests") ?? []),
  ];
}

export function listDestinationNames(pdf: ObjectModel): string[] {
  return readEntries(pdf).map(([key]) => readName(pdf, key));
}

/** Deletes the named destinations that match. Links and bookmarks that used them get the target itself. */
export function inlineDestinations(
  pdf: ObjectModel,
  containers: readonly PdfContainer[],
  isMatch: (name: string) => boolean,
): void {
  const targets = new Map<string, PdfObject>();
  for (const [key, value] of readEntries(pdf)) {
    const target = resolveObject(pdf, value);
    const name = readName(pdf, key);
    if (isMatch(name))
      targets.set(
        name,
        (target instanceof PdfDict && target.get("D")) || value,
      );
  }
  if (targets.size === 0) return;

  for (const owner of containers.filter((item) => item instanceof PdfDict)) {
    for (const key of ["Dest", "D"]) {
      const target = targets.get(readName(pdf, owner.get(key)));
      if (target) owner.set(key, target);
    }
  }
  const catalog = pdf.getCatalog();
  for (const name of targets.keys())
    getChild(pdf, catalog, "Dests")?.delete(name);
  const keptEntries = readTreeEntries(pdf).filter(
    ([key]) => !targets.has(readName(pdf, key)),
  );
  getChild(pdf, catalog, "Names")?.set(
    "Dests",
    PdfDict.of({ Names: new PdfArray(keptEntries.flat()) }),
  );
}
