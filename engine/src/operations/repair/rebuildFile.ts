import type { RepairReport } from "@sheaf/common/tools/privacy/repairTool";
import type { OutputPdf } from "../../pdf/syntax/FileSerializer";
import {
  createDictionary,
  Dictionary,
  toDictionary,
  toIndirectObject,
  type IndirectObject,
} from "../../pdf/syntax/values";
import { findPages, hasType } from "./findPages";
import { restorePage } from "./restorePage";

/** As wide as Letter and as tall as A4, so that neither is cut off. */
const FALLBACK_MEDIA_BOX = [0, 0, 612, 842];
const INFO_KEYS = ["Producer", "Creator", "Author"];

function findLastObject(
  objects: readonly IndirectObject[],
  isMatch: (dictionary: Dictionary) => boolean,
): IndirectObject | undefined {
  return objects
    .filter(({ value }) => value instanceof Dictionary && isMatch(value))
    .at(-1);
}

function createPageTree(pages: readonly IndirectObject[]): IndirectObject {
  const dictionaries = pages.map((page) => toDictionary(page)!);
  const sizedPage = dictionaries.find((page) => page.getResolved("MediaBox"));
  const mediaBox = sizedPage?.get("MediaBox") ?? FALLBACK_MEDIA_BOX;
  const tree = toIndirectObject(
    createDictionary({ Type: "Pages", Kids: [...pages], Count: pages.length }),
  );
  for (const page of dictionaries) {
    page.set("Type", "Page").set("Parent", tree);
    if (!page.getResolved("MediaBox")) page.set("MediaBox", mediaBox);
  }
  return tree;
}

export function isEncrypted(objects: readonly IndirectObject[]): boolean {
  return !!findLastObject(objects, (dictionary) =>
    ["Filter", "O", "U"].every((key) => dictionary.has(key)),
  );
}

/** Builds a document around whatever pages `objects` still hold. */
export function rebuildFile(objects: readonly IndirectObject[]): {
  file: OutputPdf;
  report: RepairReport;
} {
  const root =
    findLastObject(objects, (dictionary) => hasType(dictionary, "Catalog")) ??
    toIndirectObject(createDictionary({ Type: "Catalog" }));
  const info = findLastObject(
    objects,
    (dictionary) =>
      !dictionary.has("Subtype") &&
      INFO_KEYS.some((key) => dictionary.getString(key)),
  );
  const catalog = toDictionary(root)!;
  const linearization = findLastObject(objects, (dictionary) =>
    dictionary.has("Linearized"),
  );
  const declaredCount =
    catalog.getDictionary("Pages")?.getNumber("Count") ??
    toDictionary(linearization)?.getNumber("N") ??
    0;
  const pages = findPages(objects, catalog.get("Pages") ?? null);
  const conditions = pages.map((page) => restorePage(toDictionary(page)!));
  const lostPages = new Set(
    pages.filter((_, index) => conditions[index] === "lost"),
  );
  const keptPages = pages.filter((page) => !lostPages.has(page));
  catalog.set("Pages", createPageTree(keptPages));

  return {
    file: {
      version: "1.7",
      trailer: createDictionary({ Root: root, Info: info }),
      substituteObject: (object) =>
        object.value === null || lostPages.has(object) ? null : object,
    },
    report: {
      recoveredPageCount: keptPages.length,
      incompletePageCount: conditions.filter(
        (condition) => condition === "incomplete",
      ).length,
      lostPageCount: Math.max(declaredCount, pages.length) - keptPages.length,
    },
  };
}
