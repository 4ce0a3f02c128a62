import type { Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { applyOpacity } from "../../../app/theme/palettes";
import { createStylesHook } from "../../../app/theme/theme";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { getSelectedRects } from "../services/TextSelection";
import type { ViewerProps } from "../services/Viewer";

/** Marks a page's search matches, spoken sentence and selected text. */
export function PageHighlights({
  viewer,
  pageIndex,
  scale,
}: ViewerProps & PageOverlay): ReactElement {
  const styles = useStyles();
  const { search, player, selectionStore } = viewer;
  const isOnPage = (item: { pageIndex: number }): boolean =>
    item.pageIndex === pageIndex;
  const matches = useStore(
    search.store,
    useShallow((state) => state.matches.filter(isOnPage)),
  );
  const currentMatch = useStore(search.store, (state) => state.currentMatch);
  const sentence = useStore(player.store, (state) => state.sentence);
  const { selection } = useStore(selectionStore);

  const renderMarks = (
    kind: keyof typeof styles,
    marks: readonly { rects: Rect[] }[],
  ): ReactElement[] =>
    marks
      .flatMap(({ rects }) => rects)
      .map((rect, index) => (
        <View
          key={index}
          testID={`highlight-${kind}`}
          style={[styles[kind], getOverlayRectStyle(rect, scale)]}
        />
      ));

  return (
    <>
      {renderMarks(
        "match",
        matches.filter((match) => match !== currentMatch),
      )}
      {renderMarks(
        "currentMatch",
        matches.filter((match) => match === currentMatch),
      )}
      {sentence && renderMarks("sentence", sentence.parts.filter(isOnPage))}
      {selection &&
        isOnPage(selection) &&
        renderMarks("selection", [{ rects: getSelectedRects(selection) }])}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { borderRadius: 2, backgroundColor: applyOpacity(colors.match, 0.45) },
  currentMatch: {
    borderRadius: 2,
    backgroundColor: applyOpacity(colors.currentMatch, 0.35),
    boxShadow: `0 0 0 1.5px ${colors.currentMatch}`,
  },
  sentence: {
    borderRadius: 2,
    backgroundColor: applyOpacity(colors.primaryOnPaper, 0.2),
  },
  selection: { backgroundColor: applyOpacity(colors.primaryOnPaper, 0.28) },
}));
