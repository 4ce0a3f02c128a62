import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { memoize } from "../../memoization/memoize";
import { readKeyedTree } from "../syntax/keyedTrees";
import { toDictionary, type Dictionary, type PdfValue } from "../syntax/values";
import type { Source, SourcePage } from "./Source";

/** A structure element, or a reference to marked content or to an object. */
export interface StructureNode {
  value: PdfValue;
  parent: StructureNode | null;
  /** The position in reading order. */
  order: number;
}

export function isStructureElement(
  dictionary: Dictionary | undefined,
): boolean {
  return dictionary?.has("S") ?? false;
}

/** Reads a source's tag tree once, so that each output visits only the tags of its own pages. */
export const indexStructure = memoize((source: Source) => {
  const root = source.catalog.getDictionary("StructTreeRoot");
  /** By page, or by the annotation that the leaf refers to. */
  const leavesByOwner = new Map<
    SourcePage | PdfValue | undefined,
    StructureNode[]
  >();
  const visitedNodes = new Set<Dictionary>();
  let nodeCount = 0;
  // An empty element, such as a blank table cell, may name no page.
  let lastPage = source.pages[0];

  function visitNode(
    value: PdfValue,
    parent: StructureNode | null,
    parentPage: PdfValue | undefined,
  ): void {
    const dictionary = toDictionary(value);
    if (value === null || (dictionary && visitedNodes.has(dictionary))) return;
    if (dictionary) visitedNodes.add(dictionary);
    const node = { value, parent, order: nodeCount++ };
    const page = dictionary?.get("Pg") ?? parentPage;
    const children = dictionary?.getArray("K") ?? [];
    for (const child of children) visitNode(child, node, page);
    if (children.length > 0) return;

    if (page) lastPage = source.findPage(page);
    const isAnnotationReference = dictionary?.getDictionary("Obj")?.has("Rect");
    appendToGroup(
      leavesByOwner,
      isAnnotationReference ? dictionary?.get("Obj") : lastPage,
      node,
    );
  }

  for (const child of root?.getArray("K") ?? [])
    visitNode(child, null, undefined);
  return {
    root,
    leavesByOwner,
    parentTree: readKeyedTree(root?.getDictionary("ParentTree"), "Nums"),
  };
});
