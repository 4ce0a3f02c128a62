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
  /** A leaf's page, or the annotation that it refers to. */
  owner: SourcePage | PdfValue | undefined;
  /** Whether the node and all below it belong to one page and suit any output unchanged. */
  isSelfContained: boolean;
}

export function isStructureElement(
  dictionary: Dictionary | undefined,
): boolean {
  return dictionary?.has("S") ?? false;
}

function hasHeaders(attributes: PdfValue): boolean {
  return !!toDictionary(attributes)?.getArray("Headers").length;
}

/** Ids are renamed in a merge, and a tagged stream or annotation gets a new key in the parent tree. */
function needsEditing(dictionary: Dictionary, parent: StructureNode): boolean {
  return (
    dictionary.has("ID") ||
    dictionary.has("Obj") ||
    dictionary.has("Stm") ||
    dictionary.getArray("A").some(hasHeaders) ||
    (isStructureElement(dictionary) && dictionary.get("P") !== parent.value)
  );
}

/**
 * Reads a source's tag tree once, so that each output visits only the tags of
 * its own pages. A self-contained subtree counts as one leaf.
 */
export const indexStructure = memoize((source: Source) => {
  const root = source.catalog.getDictionary("StructTreeRoot");
  const leaves: StructureNode[] = [];
  const visitedNodes = new Set<Dictionary>();
  let nodeCount = 0;
  // An empty element, such as a blank table cell, may name no page.
  let lastPage = source.pages[0];

  function visitNode(
    value: PdfValue,
    parent: StructureNode | null,
    parentPage: PdfValue | undefined,
  ): StructureNode | null {
    const dictionary = toDictionary(value);
    if (value === null || (dictionary && visitedNodes.has(dictionary)))
      return null;
    if (dictionary) visitedNodes.add(dictionary);
    const node: StructureNode = {
      value,
      parent,
      order: nodeCount++,
      owner: undefined,
      isSelfContained:
        !!parent && !(dictionary && needsEditing(dictionary, parent)),
    };
    const page = dictionary?.get("Pg") ?? parentPage;
    const children = dictionary?.getArray("K") ?? [];
    for (const child of children) {
      const childNode = visitNode(child, node, page);
      node.owner ??= childNode?.owner;
      node.isSelfContained &&=
        !!childNode?.owner &&
        childNode.isSelfContained &&
        childNode.owner === node.owner;
    }

    if (children.length === 0) {
      if (page) lastPage = source.findPage(page);
      const isAnnotationReference = dictionary
        ?.getDictionary("Obj")
        ?.has("Rect");
      node.owner = isAnnotationReference ? dictionary?.get("Obj") : lastPage;
      leaves.push(node);
    } else if (node.isSelfContained) {
      leaves.splice(-children.length, children.length, node);
    }
    return node;
  }

  for (const child of root?.getArray("K") ?? [])
    visitNode(child, null, undefined);
  const leavesByOwner = new Map<StructureNode["owner"], StructureNode[]>();
  for (const leaf of leaves) appendToGroup(leavesByOwner, leaf.owner, leaf);
  return {
    root,
    leavesByOwner,
    parentTree: readKeyedTree(root?.getDictionary("ParentTree"), "Nums"),
  };
});
