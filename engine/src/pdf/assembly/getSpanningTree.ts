import { appendToGroup } from "@sheaf/common/collections/appendToGroup";

/**
 * Returns the smallest tree that contains `leaves`, as children by parent, with
 * the roots under null. Its cost depends on the result, not on the whole tree.
 */
export function getSpanningTree<Node>(
  leaves: Iterable<Node>,
  getParent: (node: Node) => Node | null,
): Map<Node | null, Node[]> {
  const childrenByParent = new Map<Node | null, Node[]>();
  const visitedNodes = new Set<Node>();
  for (const leaf of leaves) {
    for (
      let node: Node | null = leaf;
      node && !visitedNodes.has(node);
      node = getParent(node)
    ) {
      visitedNodes.add(node);
      appendToGroup(childrenByParent, getParent(node), node);
    }
  }
  return childrenByParent;
}
