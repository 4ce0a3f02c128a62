import {
  createDictionary,
  resolveValue,
  toDictionary,
  type Dictionary,
  type PdfValue,
} from "../syntax/values";
import type { Excerpt } from "./Excerpt";
import { isPageBound } from "./isPageBound";

const GROUP_LIST_KEYS = ["OFF", "Order", "RBGroups", "Locked", "AS"];

/** Returns the objects and containers that an excerpt's pages and annotations reach. */
function findReachableValues(excerpt: Excerpt): Set<PdfValue> {
  const owners = [...excerpt.pages].map(({ object }) =>
    excerpt.copyObject(object),
  );
  const values = new Set(
    [...owners, ...excerpt.annotations].flatMap(({ dictionary }) => [
      ...dictionary.values(),
    ]),
  );
  for (const value of values) {
    const resolved = resolveValue(value);
    if (isPageBound(resolved)) continue;
    for (const item of Array.isArray(resolved)
      ? resolved
      : (toDictionary(resolved)?.values() ?? []))
      values.add(item);
  }
  return values;
}

/** Filters a list of groups. It can nest, and a nested list can start with a label. */
function filterGroups(
  items: PdfValue[],
  keptGroups: Set<PdfValue>,
): PdfValue[] {
  return items.flatMap((item): PdfValue[] => {
    const resolved = resolveValue(item);
    if (!Array.isArray(resolved))
      return keptGroups.has(item) || !toDictionary(resolved) ? [item] : [];
    const nested = filterGroups(resolved, keptGroups);
    return nested.some((child) => keptGroups.has(child) || Array.isArray(child))
      ? [nested]
      : [];
  });
}

/** Returns an excerpt's groups as OCGs, beside their default configuration for a base state of ON. */
function copyConfiguration(excerpt: Excerpt): Dictionary[] {
  const properties = excerpt.source.catalog.getDictionary("OCProperties");
  if (!properties) return [];
  const reachable = excerpt.omitsPages ? findReachableValues(excerpt) : null;
  const groups = new Set(
    properties
      .getArray("OCGs")
      .filter((group) => reachable?.has(group) ?? true),
  );
  const defaults = properties.getDictionary("D");
  const getGroups = (key: string, owner = defaults): PdfValue[] =>
    filterGroups(owner?.getArray(key) ?? [], groups);

  const visibleGroups = new Set(getGroups("ON"));
  const isHiddenByDefault = defaults?.getName("BaseState") === "OFF";
  const usages = (defaults?.getArray("AS") ?? []).flatMap(
    (usage) => toDictionary(usage) ?? [],
  );
  return [
    createDictionary({
      OCGs: [...groups],
      OFF: isHiddenByDefault
        ? [...groups].filter((group) => !visibleGroups.has(group))
        : getGroups("OFF"),
      Order: getGroups("Order"),
      RBGroups: getGroups("RBGroups"),
      Locked: getGroups("Locked"),
      AS: usages.map((usage) =>
        createDictionary({
          ...Object.fromEntries(usage),
          OCGs: getGroups("OCGs", usage),
        }),
      ),
    }),
  ];
}

/** Returns the OCProperties: the layers that the pages use, each visible or hidden as before. */
export function createOptionalContent(
  excerpts: readonly Excerpt[],
): Dictionary | undefined {
  const configurations = excerpts.flatMap(copyConfiguration);
  const concatLists = (key: string): PdfValue[] =>
    configurations.flatMap((configuration) => configuration.getArray(key));
  const groups = concatLists("OCGs");
  if (groups.length === 0) return undefined;
  return createDictionary({
    OCGs: groups,
    D: createDictionary(
      Object.fromEntries(GROUP_LIST_KEYS.map((key) => [key, concatLists(key)])),
    ),
  });
}
