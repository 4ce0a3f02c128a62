import { useFocusEffect } from "@react-navigation/native";
import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import {
  getRangeRectsQuery,
  type TextMatch,
} from "@sheaf/common/queries/textQueries";
import { useCallback, useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";
import { usePageCanvas } from "../../../common/pageCanvas/usePageCanvas";
import { showErrorSnackbar } from "../../../common/snackbar/showErrorSnackbar";
import type { EngineClient } from "../../../services/engine/EngineClient";
import type { ToolViewProps } from "../../tools/ToolView";
import {
  getLastPageIndex,
  saveLastPageIndex,
} from "../services/readingPositionsStore";
import { createViewer, type Viewer } from "../services/Viewer";

/** Makes the canvas follow the search and the speech, and remembers its page. Returns the cleanup. */
function connectCanvas(
  { file, canvas, search, player }: Viewer,
  engine: EngineClient,
): () => void {
  function revealText(pageIndex: number, rects: readonly Rect[]): void {
    if (rects.length > 0) canvas.revealRect(pageIndex, getUnionRect(rects));
  }

  async function revealMatch(match: TextMatch): Promise<void> {
    const { pageIndex, range } = match;
    const rects = await engine.runQuery(getRangeRectsQuery, file, {
      pageIndex,
      ranges: [range],
    });
    if (search.store.getState().currentMatch === match)
      revealText(pageIndex, rects.flat());
  }

  const unsubscribers = [
    search.store.subscribe(({ currentMatch }, previous) => {
      if (currentMatch && currentMatch !== previous.currentMatch)
        revealMatch(currentMatch).catch(showErrorSnackbar);
    }),
    player.store.subscribe(({ part }, previous) => {
      if (part && part !== previous.part)
        revealText(part.pageIndex, part.rects);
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

  useEffect(() => connectCanvas(viewer, services.engine), [viewer, services]);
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
