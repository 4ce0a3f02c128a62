import { PdfDict, PdfNumber } from "@libpdf/core";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import { getChild } from "../content/objectGraph";
import type { ObjectModel } from "../objects/ObjectModel";
import { readArray, resolveObject } from "../objects/readObjects";
import { listLeafObjects, TEXT_OBJECT, type PageObject } from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import type { PageRemoval } from "./ContentRemoval";
import { getAreaCoverage } from "./coverage";
import { MIN_EXTENT } from "./eraseOutside";

const TEXT_KEYS = ["ActualText", "Alt", "E"];
const WHOLE_COVERAGE = 0.999;

/** Marked content whose words a tag repeats for screen readers. */
export interface DescribedContent {
  page: PdfDict | undefined;
  markedContentId: number;
  tags: PdfDict[];
}

export function listDescribedContent(pdf: ObjectModel): DescribedContent[] {
  const contents: DescribedContent[] = [];
  const visited = new Set<PdfDict>();
  function visitNode(
    node: PdfDict,
    outerPage: PdfDict | undefined,
    outerTags: PdfDict[],
  ): void {
    if (visited.has(node)) return;
    visited.add(node);
    const page = getChild(pdf, node, "Pg") ?? outerPage;
    const tags = TEXT_KEYS.some((key) => node.has(key))
      ? [...outerTags, node]
      : outerTags;
    const kids = node.get("K") ?? node.get("MCID");
    for (const kid of [resolveObject(pdf, kids), ...readArray(pdf, kids)]) {
      if (kid instanceof PdfDict) visitNode(kid, page, tags);
      else if (kid instanceof PdfNumber && tags.length > 0)
        contents.push({ page, markedContentId: kid.value, tags });
    }
  }
  const root = getChild(pdf, pdf.getCatalog(), "StructTreeRoot");
  if (root) visitNode(root, undefined, []);
  return contents;
}

function isAffected(
  { type, bounds }: PageObject,
  removal: PageRemoval,
): boolean {
  const area = inflateRect(bounds, MIN_EXTENT);
  const isText = type === TEXT_OBJECT;
  const rects = isText
    ? [...removal.all, ...removal.text, ...removal.diagonalText]
    : removal.all;
  return (
    rects.some((rect) => intersectRects(area, rect)) ||
    removal.outside.some(
      (box) => getAreaCoverage(area, box) <= (isText ? WHOLE_COVERAGE : 0),
    )
  );
}

/** Returns the marked-content ids of what `removal` is about to change. */
export function listAffectedContentIds(
  document: PdfDocument,
  removal: PageRemoval,
): number[] {
  const { runtime } = document;
  const listIds = ({ pointer, parent }: PageObject): number[] => [
    runtime.fn.FPDFPageObj_GetMarkedContentID(pointer),
    ...(parent ? listIds(parent) : []),
  ];
  return document.withPage(removal.pageIndex, (pointer) =>
    listLeafObjects({ runtime, pointer })
      .filter((leaf) => isAffected(leaf, removal))
      .flatMap(listIds),
  );
}

/** Deletes the descriptions of the content that has `affectedIds`. */
export function clearTagText(
  contents: readonly DescribedContent[],
  affectedIds: readonly number[],
): void {
  const tags = contents
    .filter(({ markedContentId }) => affectedIds.includes(markedContentId))
    .flatMap((content) => content.tags);
  for (const tag of tags) for (const key of TEXT_KEYS) tag.delete(key);
}
