import { findWord } from "@sheaf/common/geometry/findNearest";
import { getBoundingRect, getUnionRect } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import { HighlightControls } from "../controls/HighlightControls";
import { useToolStyle } from "../controls/useToolStyle";
import { UNPLACED, type Drawing } from "../gestures/createDrawingHandler";
import type { WordsByPage } from "../hooks/useWordsByPage";
import { createObject, withPayload } from "../model/EditorObject";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { getLineRects } from "../model/wordSelection";
import { changeObjects } from "../state/actions";
import type { Editor } from "../state/Editor";
import type { ToolStyles } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

/** In points. */
const FREEHAND_WIDTHS = { highlight: 14, underline: 1.5, strikeout: 1.5 };

export function createHighlightDrawing(
  editor: Editor,
  style: ToolStyles["highlight"],
  wordsByPage: WordsByPage,
): Drawing {
  const template = createObject({
    ...UNPLACED,
    type: "highlight",
    payload: style,
  });
  return {
    template,
    buildObject: ({
      pageIndex,
      scale,
      sizeFactor,
      start,
      end,
      points,
      isDrag,
    }) => {
      "worklet";
      if (!isDrag) return null;
      const page = pageIndex + 1;
      const words = wordsByPage.get()[pageIndex] ?? [];
      const anchor = findWord(
        words,
        start,
        TOUCH_METRICS.wordSnapDistance / scale,
      );
      const focus = findWord(words, end, Infinity);
      if (anchor && focus) {
        const lineRects = getLineRects(words, anchor, focus);
        return withPayload<"highlight">(
          { ...template, page, rect: getUnionRect(lineRects) },
          { lineRects },
        );
      }
      const strokeWidth = FREEHAND_WIDTHS[style.style] * sizeFactor;
      return withPayload<"highlight">(
        { ...template, page, rect: getBoundingRect(points) },
        { points, strokeWidth },
      );
    },
    onFinish: (object) => changeObjects(editor, { upserts: [object] }),
  };
}

function HighlightBar(): ReactElement {
  return <HighlightControls {...useToolStyle("highlight")} />;
}

export const highlightTool: EditorTool = {
  id: "highlight",
  icon: "marker",
  Bar: HighlightBar,
};
