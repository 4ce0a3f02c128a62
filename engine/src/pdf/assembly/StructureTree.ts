import { createKeyedTree, type TreeEntries } from "../syntax/keyedTrees";
import {
  ByteString,
  createDictionary,
  Dictionary,
  IndirectObject,
  mapReferences,
  resolveValue,
  Stream,
  toDictionary,
  toIndirectObject,
  type PdfValue,
} from "../syntax/values";
import type { Excerpt, ObjectCopy } from "./Excerpt";
import { getSpanningTree } from "./getSpanningTree";
import {
  indexStructure,
  isStructureElement,
  type StructureNode,
} from "./indexStructure";

/** These describe all of an element's content, including what is on an omitted page. */
const SUMMARY_KEYS = ["ActualText", "Alt", "E", "T", "AF"];
const PARENT_TREE_KEYS = ["StructParents", "StructParent"];

interface CopiedNode {
  value: PdfValue;
  isComplete: boolean;
}

/** Returns the leaves in the source's reading order, unless the pages were reordered. */
function listLeaves(excerpt: Excerpt): StructureNode[] {
  const { leavesByOwner } = indexStructure(excerpt.source);
  const compareOrder = (first: StructureNode, second: StructureNode): number =>
    first.order - second.order;
  const keptAnnotations = new Set<PdfValue>(
    [...excerpt.annotations].map(({ original }) => original),
  );
  const pages = [...excerpt.pages];
  const leaves = pages.flatMap((page) => {
    const annotations = page.dictionary
      .getArray("Annots")
      .filter((annotation) => keptAnnotations.has(annotation));
    return [page, ...annotations]
      .flatMap((owner) => leavesByOwner.get(owner) ?? [])
      .sort(compareOrder);
  });
  const isReordered = pages.some(
    (page, index) => page.index < (pages[index - 1]?.index ?? 0),
  );
  return isReordered ? leaves : leaves.sort(compareOrder);
}

/** Returns the tagged forms and images, which have a key in the parent tree as pages do. */
function listTaggedStreams(leaves: StructureNode[]): IndirectObject[] {
  return leaves
    .map(({ value }) => toDictionary(value))
    .map((reference) => reference?.get("Stm") ?? reference?.get("Obj"))
    .filter(
      (target): target is IndirectObject =>
        target instanceof IndirectObject && target.value instanceof Stream,
    );
}

/** Table cells name their headers by id, and one program gives the same ids in every file. */
function appendToIds(element: Dictionary, suffix: string): void {
  const renameId = (value: PdfValue | undefined): PdfValue => {
    const id = resolveValue(value);
    return id instanceof ByteString ? new ByteString(id.binary + suffix) : null;
  };
  const renameHeaders = (value: PdfValue): PdfValue => {
    const attributes = toDictionary(value);
    return attributes?.has("Headers")
      ? new Dictionary(attributes).set(
          "Headers",
          attributes.getArray("Headers").map(renameId),
        )
      : value;
  };
  element.set("ID", renameId(element.get("ID")));
  if (element.has("A"))
    element.set("A", element.getArray("A").map(renameHeaders));
}

function keepSubtree(excerpt: Excerpt, value: PdfValue): void {
  const dictionary = toDictionary(value);
  if (!dictionary) return;
  // A repeat replaces the references in a direct array only.
  const children = dictionary.getResolved("K");
  if (Array.isArray(children)) dictionary.set("K", children);
  if (value instanceof IndirectObject) excerpt.keepObject(value);
  for (const child of dictionary.getArray("K")) keepSubtree(excerpt, child);
}

/** The output's tag tree, which screen readers use. */
export class StructureTree {
  readonly rootObject = new IndirectObject(() => this.createRoot());
  private readonly sourceRoots: Dictionary[] = [];
  private readonly elements: PdfValue[] = [];
  private readonly parentTree: TreeEntries = new Map();
  private readonly elementsById: TreeEntries = new Map();

  constructor(excerpts: readonly Excerpt[]) {
    for (const excerpt of excerpts) this.addExcerpt(excerpt);
  }

  get isEmpty(): boolean {
    return this.elements.length === 0;
  }

  private addExcerpt(excerpt: Excerpt): void {
    const { root } = indexStructure(excerpt.source);
    const leaves = root ? listLeaves(excerpt) : [];
    if (root) this.sourceRoots.push(root);
    const tree = getSpanningTree(leaves, ({ parent }) => parent);
    for (const node of tree.get(null) ?? [])
      this.elements.push(
        this.copyNode(excerpt, tree, node, this.rootObject).value,
      );

    const contentOwners = [
      ...[...excerpt.pages].map(({ object }) => object),
      ...listTaggedStreams(leaves),
    ];
    const owners = new Set([
      ...contentOwners.map((object) => excerpt.copyObject(object)),
      ...excerpt.annotations,
    ]);
    for (const owner of owners) this.addParentEntry(excerpt, owner);
  }

  private copyNode(
    excerpt: Excerpt,
    tree: Map<StructureNode | null, StructureNode[]>,
    node: StructureNode,
    parent: IndirectObject,
  ): CopiedNode {
    if (!isStructureElement(toDictionary(node.value)))
      return { value: resolveValue(node.value), isComplete: true };
    if (node.isSelfContained) {
      keepSubtree(excerpt, node.value);
      return { value: node.value, isComplete: true };
    }

    const { object, dictionary } = excerpt.copyObject(
      toIndirectObject(node.value),
    );
    const children = (tree.get(node) ?? []).map((child) =>
      this.copyNode(excerpt, tree, child, object),
    );
    const isComplete =
      children.length === dictionary.getArray("K").length &&
      children.every((child) => child.isComplete);
    if (!isComplete && excerpt.omitsPages)
      SUMMARY_KEYS.forEach((key) => dictionary.delete(key));
    dictionary.set("P", parent).set(
      "K",
      children.map(({ value }) => value),
    );

    if (this.sourceRoots.length > 1)
      appendToIds(dictionary, `_${this.sourceRoots.length}`);
    const id = dictionary.getString("ID");
    if (id) this.elementsById.set(id.binary, object);
    return { value: object, isComplete };
  }

  private addParentEntry(excerpt: Excerpt, { dictionary }: ObjectCopy): void {
    for (const key of PARENT_TREE_KEYS.filter((candidate) =>
      dictionary.has(candidate),
    )) {
      const entry = indexStructure(excerpt.source).parentTree.get(
        dictionary.getNumber(key) ?? -1,
      );
      dictionary.set(key, entry ? this.parentTree.size : null);
      if (!entry) continue;
      const parents = Array.isArray(resolveValue(entry))
        ? resolveValue(entry)
        : entry;
      const copies = mapReferences(
        parents,
        (element) => excerpt.findOutputObject(element) ?? null,
      );
      this.parentTree.set(this.parentTree.size, toIndirectObject(copies));
    }
  }

  private mergeMaps(key: string): Dictionary {
    // Reversed, so that the first source's definition wins.
    return new Dictionary(
      this.sourceRoots
        .flatMap((root) => [...(root.getDictionary(key) ?? [])])
        .reverse(),
    );
  }

  private createRoot(): Dictionary {
    return createDictionary({
      Type: "StructTreeRoot",
      K: this.elements,
      ParentTree: createKeyedTree(this.parentTree, "Nums"),
      ParentTreeNextKey: this.parentTree.size,
      IDTree: createKeyedTree(this.elementsById, "Names"),
      RoleMap: this.mergeMaps("RoleMap"),
      ClassMap: this.mergeMaps("ClassMap"),
      Namespaces: [
        ...new Set(
          this.sourceRoots.flatMap((root) => root.getArray("Namespaces")),
        ),
      ],
    });
  }
}
