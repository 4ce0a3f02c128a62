import { useFocusEffect } from "@react-navigation/native";
import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";
import { usePageCanvas } from "../../../common/pageCanvas/usePageCanvas";
import type { ToolViewProps } from "../../tools/ToolView";
import {
  getLastPageIndex,
  saveLastPageIndex,
} from "../services/readingPositionsStore";
import { createViewer, type Viewer } from "../services/Viewer";

/** Makes the canvas follow the search and the speech, and remembers its page. Returns the cleanup. */
function connectCanvas({ file, canvas, search, player }: Viewer): () => void {
  function revealText(
    target: { pageIndex: number; rects: Rect[] } | null,
  ): void {
    if (target?.rects.length)
      canvas.revealRect(target.pageIndex, getUnionRect(target.rects));
  }
  const unsubscribers = [
    search.store.subscribe(({ currentMatch }, previous) => {
      if (currentMatch !== previous.currentMatch) revealText(currentMatch);
    }),
    player.store.subscribe(({ part }, previous) => {
      if (part !== previous.part) revealText(part);
    }),
    canvas.store.subscribe(({ isSettled, currentPageIndex }) => {
      if (isSettled) saveLastPageIndex(file, currentPageIndex);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useViewer(
  { tool, file, params }: ToolViewProps,
  pageSizes: readonly Size[],
): Viewer {
  const services = useServices();
  const canvas = usePageCanvas(pageSizes);
  const [viewer] = useState(() => {
    canvas.scrollToPage(
      Math.min(
        params.pageIndex ?? getLastPageIndex(file),
        pageSizes.length - 1,
      ),
    );
    return createViewer(services, file, canvas);
  });
  const { search, player } = viewer;

  useEffect(() => connectCanvas(viewer), [viewer]);
  useEffect(() => {
    if (tool.id === "listen")
      player.playFromPage(canvas.store.getState().currentPageIndex);
    return () => {
      player.closePlayer();
      search.closeSearch();
    };
  }, [tool, canvas, player, search]);
  useFocusEffect(useCallback(() => () => player.pausePlayback(), [player]));

  return viewer;
}
