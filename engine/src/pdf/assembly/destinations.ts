import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { memoize } from "../../memoization/memoize";
import {
  createKeyedTree,
  readKeyedTree,
  type TreeEntries,
} from "../syntax/keyedTrees";
import {
  ByteString,
  Dictionary,
  resolveValue,
  type PdfValue,
} from "../syntax/values";
import type { Excerpt } from "./Excerpt";
import type { Source, SourcePage } from "./Source";

export interface Destination {
  page: SourcePage;
  /** The fit type and its parameters. */
  view: PdfValue[];
}

function parseExplicitDestination(
  source: Source,
  value: PdfValue,
): Destination | undefined {
  const resolved = resolveValue(value);
  const array =
    resolved instanceof Dictionary ? resolved.getResolved("D") : resolved;
  if (!Array.isArray(array)) return undefined;
  const [target, ...view] = array;
  const page =
    typeof target === "number" ? source.pages[target] : source.findPage(target);
  return page && { page, view };
}

const getNamedDestinations = memoize((source: Source) => {
  const { catalog } = source;
  const entries = [
    ...(catalog.getDictionary("Dests") ?? []),
    ...readKeyedTree(
      catalog.getDictionary("Names")?.getDictionary("Dests"),
      "Names",
    ),
  ];
  const byName = new Map<string | number, Destination>();
  const byPage = new Map<SourcePage, [string | number, Destination][]>();
  for (const [name, value] of entries) {
    const destination = parseExplicitDestination(source, value);
    if (!destination) continue;
    byName.set(name, destination);
    appendToGroup(byPage, destination.page, [name, destination]);
  }
  return { byName, byPage };
});

/** Resolves a named or an explicit destination. */
export function findDestination(
  source: Source,
  value: PdfValue | undefined,
): Destination | undefined {
  const resolved = resolveValue(value);
  const name = resolved instanceof ByteString ? resolved.binary : resolved;
  return typeof name === "string"
    ? getNamedDestinations(source).byName.get(name)
    : parseExplicitDestination(source, resolved);
}

export function toDestinationArray({ page, view }: Destination): PdfValue[] {
  return [page.object, ...view];
}

/** Only links from outside use these names, so the first of two equal names wins. */
export function createDestinationTree(
  excerpts: readonly Excerpt[],
): Dictionary | undefined {
  const entries: TreeEntries = new Map();
  for (const page of excerpts.flatMap(({ pages }) => [...pages])) {
    for (const [name, destination] of getNamedDestinations(
      page.source,
    ).byPage.get(page) ?? []) {
      if (!entries.has(name))
        entries.set(name, toDestinationArray(destination));
    }
  }
  return createKeyedTree(entries, "Names");
}
