import { strToU8 } from "fflate";
import { scanContent } from "../../pdf/content/scanContent";
import { createCompressedStream } from "../../pdf/syntax/filters";
import {
  createDictionary,
  Stream,
  toDictionary,
  toIndirectObject,
  type Dictionary,
  type IndirectObject,
  type PdfValue,
} from "../../pdf/syntax/values";
import { tryDecodeStream } from "./restorePage";

const PICTURE_PAGE_WIDTH = 595;

export function hasType(value: PdfValue, type: string): boolean {
  return toDictionary(value)?.getName("Type") === type;
}

function listTreePages(
  node: PdfValue,
  visited: Set<Dictionary>,
): (IndirectObject | null)[] {
  const dictionary = toDictionary(node);
  if (!dictionary) return [null];
  if (visited.has(dictionary)) return [];
  visited.add(dictionary);
  if (!dictionary.has("Kids")) return [toIndirectObject(node)];
  return dictionary
    .getArray("Kids")
    .flatMap((kid) => listTreePages(kid, visited));
}

function createPicturePage(
  image: IndirectObject,
  { dictionary }: Stream,
): Dictionary {
  const width = PICTURE_PAGE_WIDTH;
  const aspectRatio =
    (dictionary.getNumber("Height") || 1) /
    (dictionary.getNumber("Width") || 1);
  const height = Math.ceil(width * aspectRatio);
  const content = strToU8(`${width} 0 0 ${height} 0 0 cm /Picture Do`);
  return createDictionary({
    MediaBox: [0, 0, width, height],
    Resources: createDictionary({
      XObject: createDictionary({ Picture: image }),
    }),
    Contents: toIndirectObject(createCompressedStream({}, content)),
  });
}

/** Many programs write the page objects last, so a truncated file has only their text and pictures. */
function createPageFromStream(object: IndirectObject): Dictionary | null {
  const stream = object.value;
  if (!(stream instanceof Stream)) return null;
  const subtype = stream.dictionary.getName("Subtype");
  if (subtype === "Image") return createPicturePage(object, stream);
  const isContent = !["Type", "Subtype", "Length1", "N"].some((key) =>
    stream.dictionary.has(key),
  );
  const content = isContent && tryDecodeStream(stream);
  const hasText =
    content && scanContent(content).some(({ category }) => category === "Font");
  return hasText ? createDictionary({ Contents: object }) : null;
}

function createPagesFromStreams(
  objects: readonly IndirectObject[],
): IndirectObject[] {
  const masks = new Set(
    objects.flatMap((object) =>
      ["SMask", "Mask"].map((key) => toDictionary(object)?.get(key)),
    ),
  );
  return objects
    .filter((object) => !masks.has(object))
    .map(createPageFromStream)
    .filter((page) => page !== null)
    .map(toIndirectObject);
}

/** Returns the pages in the page tree's order, then those that a damaged tree has lost. */
export function findPages(
  objects: readonly IndirectObject[],
  pageTree: PdfValue,
): IndirectObject[] {
  const visited = new Set<Dictionary>();
  const treePages = listTreePages(pageTree, visited);
  // In an intact tree, any other page object was deleted on purpose.
  const isIntact = treePages.length > 0 && !treePages.includes(null);
  const orphanedNodes = isIntact
    ? []
    : ["Pages", "Page"].flatMap((type) =>
        objects.filter((object) => hasType(object, type)),
      );
  const pages = treePages
    .concat(orphanedNodes.flatMap((node) => listTreePages(node, visited)))
    .filter((page) => page !== null);
  return pages.length > 0 ? pages : createPagesFromStreams(objects);
}
