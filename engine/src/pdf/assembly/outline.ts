import type { Bookmark } from "@sheaf/common/pages/planSplit";
import { memoize } from "../../memoization/memoize";
import { decodeText } from "../syntax/textStrings";
import {
  createDictionary,
  Dictionary,
  toIndirectObject,
  type IndirectObject,
} from "../syntax/values";
import { retargetActions } from "./actions";
import { findDestination } from "./destinations";
import type { Excerpt } from "./Excerpt";
import type { Source, SourcePage } from "./Source";

interface OutlineItem {
  dictionary: Dictionary;
  page: SourcePage | undefined;
  children: OutlineItem[];
}

function findTargetPage(
  source: Source,
  item: Dictionary,
): SourcePage | undefined {
  const action = item.getDictionary("A");
  const target =
    action?.getName("S") === "GoTo" ? action.get("D") : item.get("Dest");
  return findDestination(source, target)?.page;
}

const readOutline = memoize((source: Source): OutlineItem[] => {
  const visitedItems = new Set<Dictionary>();
  function readChildren(parent: Dictionary | undefined): OutlineItem[] {
    const items: OutlineItem[] = [];
    let dictionary = parent?.getDictionary("First");
    while (dictionary && !visitedItems.has(dictionary)) {
      visitedItems.add(dictionary);
      items.push({
        dictionary,
        page: findTargetPage(source, dictionary),
        children: readChildren(dictionary),
      });
      dictionary = dictionary.getDictionary("Next");
    }
    return items;
  }
  return readChildren(source.catalog.getDictionary("Outlines"));
});

function toBookmark({ dictionary, page, children }: OutlineItem): Bookmark {
  const title = dictionary.getString("Title");
  return {
    title: title ? decodeText(title) : "",
    pageIndex: page?.index ?? null,
    children: children.map(toBookmark),
  };
}

export function readBookmarks(source: Source): Bookmark[] {
  return readOutline(source).map(toBookmark);
}

/** The children of an omitted item move up a level. An item with no page follows its children, or else its parent. */
function copyItems(
  excerpt: Excerpt,
  items: OutlineItem[],
  isParentKept: boolean,
): OutlineItem[] {
  const copies: OutlineItem[] = [];
  for (const item of items) {
    const isKept = item.page ? excerpt.pages.has(item.page) : isParentKept;
    if (!isKept && item.children.length === 0) continue;
    const children = copyItems(excerpt, item.children, isKept);
    const isGroup = !item.page && item.children.length > 0;
    if (isGroup ? children.length === 0 : !isKept) {
      for (const child of children) copies.push(child);
      continue;
    }
    const dictionary = new Dictionary(item.dictionary);
    retargetActions(excerpt, dictionary);
    copies.push({ ...item, dictionary, children });
  }
  return copies;
}

/** Links `items` under `parent`, and returns the number of descendants that `parent` shows. */
function linkItems(
  parent: Dictionary,
  parentObject: IndirectObject,
  items: OutlineItem[],
): number {
  const linked = items.map((item) => ({
    ...item,
    object: toIndirectObject(item.dictionary),
  }));
  let visibleCount = items.length;
  linked.forEach(({ dictionary, object, children }, index) => {
    dictionary
      .set("Parent", parentObject)
      .set("Prev", linked[index - 1]?.object ?? null)
      .set("Next", linked[index + 1]?.object ?? null);
    visibleCount += linkItems(dictionary, object, children);
  });
  const isClosed = (parent.getNumber("Count") ?? 0) < 0;
  parent
    .set("First", linked[0]?.object ?? null)
    .set("Last", linked.at(-1)?.object ?? null)
    .set("Count", (isClosed ? -visibleCount : visibleCount) || null);
  return isClosed ? 0 : visibleCount;
}

export function createOutline(
  excerpts: readonly Excerpt[],
): IndirectObject | undefined {
  const items = excerpts.flatMap((excerpt) =>
    copyItems(excerpt, readOutline(excerpt.source), true),
  );
  if (items.length === 0) return undefined;
  const root = createDictionary({ Type: "Outlines" });
  const rootObject = toIndirectObject(root);
  linkItems(root, rootObject, items);
  return rootObject;
}
