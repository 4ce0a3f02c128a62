import type { Rect } from "@sheaf/common/geometry/types";
import { getRangeRectsQuery } from "@sheaf/common/queries/textQueries";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { applyOpacity } from "../../../app/theme/palettes";
import { createStylesHook } from "../../../app/theme/theme";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { getSelectedRects } from "../services/TextSelection";
import type { ViewerProps } from "../services/Viewer";

type HighlightProps = ViewerProps & PageOverlay;

interface RectMarksProps {
  kind: keyof ReturnType<typeof useStyles>;
  rects: readonly Rect[];
  scale: number;
}

function RectMarks({ kind, rects, scale }: RectMarksProps): ReactElement[] {
  const styles = useStyles();
  return rects.map((rect, index) => (
    <View
      key={index}
      testID={`highlight-${kind}`}
      style={[styles[kind], getOverlayRectStyle(rect, scale)]}
    />
  ));
}

function MatchMarks({
  viewer: { file, search },
  pageIndex,
  scale,
}: HighlightProps): ReactElement[] {
  const matches = useStore(
    search.store,
    useShallow((state) =>
      state.matches.filter((match) => match.pageIndex === pageIndex),
    ),
  );
  const currentMatch = useStore(search.store, (state) => state.currentMatch);
  const { data = [], isLoading } = useEngineQuery(
    getRangeRectsQuery,
    file,
    { pageIndex, ranges: matches.map(({ range }) => range) },
    matches.length > 0,
  );
  if (isLoading) return [];
  return matches.map((match, index) => (
    <RectMarks
      key={index}
      kind={match === currentMatch ? "currentMatch" : "match"}
      rects={data[index] ?? []}
      scale={scale}
    />
  ));
}

/** Marks a page's search matches, spoken sentence and selected text. */
export function PageHighlights(props: HighlightProps): ReactElement {
  const { viewer, pageIndex, scale } = props;
  const sentence = useStore(viewer.player.store, (state) => state.sentence);
  const spokenPart = sentence?.parts.find(
    (part) => part.pageIndex === pageIndex,
  );
  const { selection } = useStore(viewer.selectionStore);
  return (
    <>
      <MatchMarks {...props} />
      {spokenPart && (
        <RectMarks kind="sentence" rects={spokenPart.rects} scale={scale} />
      )}
      {selection?.pageIndex === pageIndex && (
        <RectMarks
          kind="selection"
          rects={getSelectedRects(selection)}
          scale={scale}
        />
      )}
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
