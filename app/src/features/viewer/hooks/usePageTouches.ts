import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getDistanceToRect } from "@sheaf/common/geometry/rects";
import { getPageTextQuery } from "@sheaf/common/queries/textQueries";
import {
  getPageLinksQuery,
  type Destination,
} from "@sheaf/common/queries/viewerQueries";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useServices } from "../../../app/ServicesContext";
import { playHaptic } from "../../../common/haptics";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import type { CanvasGestureProps } from "../../../common/pageCanvas/useCanvasGesture";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { selectWord } from "../services/TextSelection";
import { scrollToDestination, type Viewer } from "../services/Viewer";
import { useOpenTool } from "./useOpenTool";

/** How far a finger may miss a link or a word, in pixels. */
const TOUCH_TOLERANCE = 12;

interface PageTouchHandlers {
  onWebLinkTap(url: string): void;
  onBackgroundTap(): void;
}

/** A tap follows a link, and a long press selects a word. */
export function usePageTouches(
  viewer: Viewer,
  handlers: PageTouchHandlers,
): CanvasGestureProps {
  const { t } = useTranslation();
  const { engine } = useServices();
  const openTool = useOpenTool(viewer);
  const { file, canvas, selectionStore } = viewer;
  const getTolerance = (pageIndex: number): number =>
    TOUCH_TOLERANCE / canvas.getPlacement(pageIndex).scale;

  function followInternalLink(
    source: PagePoint,
    destination: Destination,
  ): void {
    scrollToDestination(canvas, destination);
    showSnackbar({
      text: t("viewer.page", { page: destination.pageIndex + 1 }),
      action: {
        label: t("viewer.backToPage", { page: source.pageIndex + 1 }),
        onPress: () =>
          canvas.revealRect(source.pageIndex, {
            x: source.x,
            y: source.y,
            w: 0,
            h: 0,
          }),
      },
    });
  }

  const tapAction = useAsyncAction(async (point: PagePoint) => {
    if (selectionStore.getState().selection)
      return selectionStore.setState({ selection: null });
    Keyboard.dismiss();
    const { pageIndex } = point;
    const links = await engine.runQuery(getPageLinksQuery, file, { pageIndex });
    const link = findNearest(
      links,
      ({ rect }) => getDistanceToRect(point, rect),
      getTolerance(pageIndex),
    );
    if (!link) handlers.onBackgroundTap();
    else if ("url" in link) handlers.onWebLinkTap(link.url);
    else followInternalLink(point, link.destination);
  });

  const longPressAction = useAsyncAction(async (point: PagePoint) => {
    const { pageIndex } = point;
    const pageText = await engine.runQuery(getPageTextQuery, file, {
      pageIndex,
    });
    const selection = selectWord(pageText, point, getTolerance(pageIndex));
    selectionStore.setState({ selection });
    if (selection) playHaptic("tick");
    if (pageText.text === "") {
      showSnackbar({
        text: t("viewer.ocr.pageTitle"),
        action: {
          label: t("viewer.ocr.action"),
          onPress: () => openTool("ocr"),
        },
      });
    }
  });

  return {
    onTap: tapAction.run,
    onLongPress: longPressAction.run,
    isTapImmediate: () => selectionStore.getState().selection !== null,
  };
}
