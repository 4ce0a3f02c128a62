import { getPageTextQuery } from "@sheaf/common/queries/textQueries";
import { useEffect } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import type { PageCanvasState } from "../../../common/pageCanvas/PageCanvasController";
import { listWords, type Word } from "../model/wordSelection";
import { useEditor, type Editor } from "../state/Editor";

export type WordsByPage = SharedValue<Record<number, Word[]>>;

/** A page whose text cannot be read has no words, and is highlighted freehand. */
export function fetchWords(editor: Editor, pageIndex: number): Promise<Word[]> {
  return editor.queries
    .runQuery(getPageTextQuery, { pageIndex })
    .then(listWords, () => []);
}

/** Keeps the words of the mounted pages on the UI thread while `isEnabled`. */
export function useWordsByPage(isEnabled: boolean): WordsByPage {
  const editor = useEditor();
  const wordsByPage = useSharedValue<Record<number, Word[]>>({});

  useEffect(() => {
    if (!isEnabled) return;
    const pages = new Map<number, Word[]>();

    async function loadWords(pageIndex: number): Promise<void> {
      pages.set(pageIndex, []);

      pages.set(pageIndex, await fetchWords(editor, pageIndex));
      wordsByPage.set(Object.fromEntries(pages));
    }

    function loadMountedPages({
      firstMountedIndex: first,
      lastMountedIndex: last,
      isSettled,
    }: PageCanvasState): void {
      if (!isSettled) return;
      for (const pageIndex of pages.keys()) {
        if (pageIndex < first || pageIndex > last) pages.delete(pageIndex);
      }
      for (let pageIndex = first; pageIndex <= last; pageIndex++) {
        if (!pages.has(pageIndex)) void loadWords(pageIndex);
      }
    }

    loadMountedPages(editor.canvas.store.getState());
    return editor.canvas.store.subscribe(loadMountedPages);
  }, [editor, wordsByPage, isEnabled]);

  return wordsByPage;
}
