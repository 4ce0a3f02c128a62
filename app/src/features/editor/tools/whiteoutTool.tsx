import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { getBoundingRect, getRectCenter } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import { useToolStyle } from "../controls/useToolStyle";
import { WhiteoutControls } from "../controls/WhiteoutControls";
import { UNPLACED, type Drawing } from "../gestures/createDrawingHandler";
import { createObject } from "../model/EditorObject";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { placeObject } from "../state/actions";
import type { Editor } from "../state/Editor";
import type { ToolStyles } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

/** A level swipe covers a line of text, like correction tape. In points. */
const TAPE_WIDTH = 12;

export function createWhiteoutDrawing(
  editor: Editor,
  style: ToolStyles["whiteout"],
): Drawing {
  const template = createObject({
    ...UNPLACED,
    type: "whiteout",
    payload: style,
  });
  return {
    template,
    hasLoupe: true,
    buildObject: ({ pageIndex, scale, sizeFactor, start, end, isDrag }) => {
      "worklet";
      if (!isDrag) return null;
      const box = getBoundingRect([start, end]);
      const getSide = (length: number): number =>
        length * scale < TOUCH_METRICS.dragSlop
          ? TAPE_WIDTH * sizeFactor
          : length;
      const rect = createCenteredRect(
        getRectCenter(box),
        getSide(box.w),
        getSide(box.h),
      );
      return { ...template, page: pageIndex + 1, rect };
    },
    onFinish: (object) => placeObject(editor, object),
  };
}

function WhiteoutBar(): ReactElement {
  return <WhiteoutControls {...useToolStyle("whiteout")} />;
}

export const whiteoutTool: EditorTool = {
  id: "whiteout",
  icon: "eraser",
  Bar: WhiteoutBar,
};
