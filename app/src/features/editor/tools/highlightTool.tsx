import { findWord } from "@sheaf/common/geometry/findNearest";
import { getBoundingRect, getUnionRect } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import { HighlightControls } from "../controls/HighlightControls";
import { useToolStyle } from "../controls/useToolStyle";
import {
  UNPLACED,
  type Drawing,
  type Stroke,
} from "../gestures/createDrawingHandler";
import { fetchWords, type WordsByPage } from "../hooks/useWordsByPage";
import {
  createObject,
  withPayload,
  type EditorObject,
} from "../model/EditorObject";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { getLineRects, type Word } from "../model/wordSelection";
import { changeObjects } from "../state/actions";
import type { Editor } from "../state/Editor";
import type { ToolStyles } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

/** In points. */
const FREEHAND_WIDTHS = { highlight: 14, underline: 1.5, strikeout: 1.5 };

function buildHighlight(
  template: EditorObject<"highlight">,
  stroke: Stroke,
  words: readonly Word[],
): EditorObject {
  "worklet";
  const { pageIndex, scale, sizeFactor, start, end, points } = stroke;
  const page = pageIndex + 1;
  const anchor = findWord(words, start, TOUCH_METRICS.wordSnapDistance / scale);
  const focus = findWord(words, end, Infinity);
  if (anchor && focus) {
    const lineRects = getLineRects(words, anchor, focus);
    return withPayload<"highlight">(
      { ...template, page, rect: getUnionRect(lineRects) },
      { lineRects },
    );
  }
  const strokeWidth = FREEHAND_WIDTHS[template.payload.style] * sizeFactor;
  return withPayload<"highlight">(
    { ...template, page, rect: getBoundingRect(points) },
    { points, strokeWidth },
  );
}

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
    buildObject: (stroke) => {
      "worklet";
      const words = wordsByPage.get()[stroke.pageIndex] ?? [];
      return stroke.isDrag ? buildHighlight(template, stroke, words) : null;
    },
    // A quick stroke can end before the page's words have loaded.
    async onFinish({ id }, stroke) {
      const words = await fetchWords(editor, stroke.pageIndex);
      changeObjects(editor, {
        upserts: [buildHighlight({ ...template, id }, stroke, words)],
      });
    },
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
