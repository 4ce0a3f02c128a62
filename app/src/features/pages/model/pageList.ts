import { normalizeRotation } from "@sheaf/common/geometry/pageTransform";
import type { ListedPage } from "@sheaf/common/tools/assembly/pageTools";

export interface GridPage extends ListedPage {
  key: string;
}

export interface PageListState {
  pages: GridPage[];
  selectedKeys: ReadonlySet<string>;
  /** The state that Undo restores. */
  previous: PageListState | null;
  /** Makes the keys of new pages unique. */
  editCount: number;
}

type PageEdit =
  | { type: "rotate"; degrees: number }
  | { type: "duplicate" }
  | { type: "insertBlank" }
  | { type: "delete" }
  | { type: "move"; targetIndex: number }
  | { type: "reorder"; pages: GridPage[] };

export type PageListAction =
  | PageEdit
  | { type: "toggle"; key: string }
  | { type: "select"; indexes: readonly number[] }
  | { type: "undo" };

function selectIndexes(
  state: PageListState,
  indexes: readonly number[],
): PageListState {
  return {
    ...state,
    selectedKeys: new Set(
      indexes.flatMap((index) => state.pages[index]?.key ?? []),
    ),
  };
}

export function createPageList(
  pageCount: number,
  selectedIndexes: readonly number[] = [],
): PageListState {
  const pages = Array.from({ length: pageCount }, (_, index): GridPage => ({
    key: `page-${index}`,
    page: index + 1,
    isBlank: false,
    degrees: 0,
  }));
  return selectIndexes(
    { pages, selectedKeys: new Set(), previous: null, editCount: 0 },
    selectedIndexes,
  );
}

export function getSelectedIndexes({
  pages,
  selectedKeys,
}: PageListState): number[] {
  return pages.flatMap(({ key }, index) =>
    selectedKeys.has(key) ? index : [],
  );
}

function insertPages(
  pages: GridPage[],
  index: number,
  newPages: GridPage[],
): GridPage[] {
  return [...pages.slice(0, index), ...newPages, ...pages.slice(index)];
}

/** With no selection, Rotate turns every page and Insert blank appends. */
function editPages(state: PageListState, edit: PageEdit): GridPage[] {
  const { pages, selectedKeys, editCount } = state;
  const isSelected = ({ key }: GridPage): boolean => selectedKeys.has(key);
  const copyPage = (page: GridPage): GridPage => ({
    ...page,
    key: `${page.key}-${editCount}`,
  });
  const unselectedPages = pages.filter((page) => !isSelected(page));
  switch (edit.type) {
    case "rotate":
      return pages.map((page) =>
        isSelected(page) || selectedKeys.size === 0
          ? { ...page, degrees: normalizeRotation(page.degrees + edit.degrees) }
          : page,
      );
    case "duplicate":
      return pages.flatMap((page) =>
        isSelected(page) ? [page, copyPage(page)] : page,
      );
    case "insertBlank": {
      const precedingPage = pages.filter(isSelected).at(-1) ?? pages.at(-1);
      return pages.flatMap((page) =>
        page === precedingPage
          ? [page, { ...copyPage(page), isBlank: true }]
          : page,
      );
    }
    case "delete":
      return unselectedPages.length > 0 ? unselectedPages : pages;
    case "move":
      return insertPages(
        unselectedPages,
        edit.targetIndex,
        pages.filter(isSelected),
      );
    case "reorder":
      return edit.pages;
  }
}

function recordEdit(state: PageListState, edit: PageEdit): PageListState {
  const pages = editPages(state, edit);
  const isUnchanged =
    pages.length === state.pages.length &&
    pages.every((page, index) => page === state.pages[index]);
  if (isUnchanged) return state;
  const selectedKeys =
    edit.type === "delete" ? new Set<string>() : state.selectedKeys;
  return {
    pages,
    selectedKeys,
    previous: state,
    editCount: state.editCount + 1,
  };
}

export function reducePageList(
  state: PageListState,
  action: PageListAction,
): PageListState {
  switch (action.type) {
    case "toggle": {
      const selectedKeys = new Set(state.selectedKeys);
      if (!selectedKeys.delete(action.key)) selectedKeys.add(action.key);
      return { ...state, selectedKeys };
    }
    case "select":
      return selectIndexes(state, action.indexes);
    case "undo":
      return state.previous ?? state;
    default:
      return recordEdit(state, action);
  }
}
