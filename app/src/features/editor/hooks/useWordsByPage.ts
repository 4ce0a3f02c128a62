import { getPageTextQuery } from "@sheaf/common/queries/textQueries";
import { useEffect } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useServices } from "../../../app/ServicesContext";
import type { PageCanvasState } from "../../../common/pageCanvas/PageCanvasController";
import { listWords, type Word } from "../model/wordSelection";
import { useEditor } from "../state/Editor";

export type WordsByPage = SharedValue<Record<number, Word[]>>;

/** Keeps the words of the mounted pages on the UI thread while `isEnabled`. */
export function useWordsByPage(isEnabled: boolean): WordsByPage {
  const { engine } = useServices();
  const { canvas, file } = useEditor();
  const wordsByPage = useSharedValue<Record<number, Word[]>>({});

  useEffect(() => {
    if (!isEnabled) return;
    const pages = new Map<number, Word[]>();

    async function loadWords(pageIndex: number): Promise<void> {
      pages.set(pageIndex, []);
      const pageText = await engine.runQuery(getPageTextQuery, file, {
        pageIndex,
      });
      pages.set(pageIndex, listWords(pageText));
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
        // A page whose text cannot be read is highlighted freehand.
        if (!pages.has(pageIndex)) loadWords(pageIndex).catch(() => undefined);
      }
    }

    loadMountedPages(canvas.store.getState());
    return canvas.store.subscribe(loadMountedPages);
  }, [engine, canvas, file, wordsByPage, isEnabled]);

  return wordsByPage;
}
