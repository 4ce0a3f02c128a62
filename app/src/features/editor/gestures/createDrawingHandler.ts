import { EMPTY_RECT } from "@sheaf/common/geometry/createRect";
import type { Point } from "@sheaf/common/geometry/types";
import { createUuid } from "@sheaf/common/model/createUuid";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getPageSize } from "../../../common/pageCanvas/canvasLayout";
import {
  getLivePlacement,
  locateLivePoint,
} from "../../../common/pageCanvas/CanvasMotion";
import type { TouchHandler } from "../../../common/pageCanvas/TouchHandler";
import type { EditorObject } from "../model/EditorObject";
import { NO_GUIDES } from "../model/snapping";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { setSelection } from "../state/actions";
import type { Editor } from "../state/Editor";
import { getSizeFactor } from "../state/toolStyles";
import { getPointOnPage } from "./getPointOnPage";
import { clearEndedEdit } from "./LiveEdit";

/** The path of one finger, in points on the page where it landed. */
export interface Stroke {
  pageIndex: number;
  /** Pixels per point. */
  scale: number;
  /** By which remembered sizes grow on this page. */
  sizeFactor: number;
  start: Point;
  end: Point;
  points: Point[];
  /** False for a tap. */
  isDrag: boolean;
}

/** The position of a template. */
export const UNPLACED = { page: 1, rect: EMPTY_RECT };

/** How a tool turns a stroke into an object. */
export interface Drawing {
  /** Has the id and the colour of every object that `buildObject` returns. */
  template: EditorObject;
  hasLoupe?: boolean;
  /** A worklet. Null draws nothing, so that the touch can be a tap. */
  buildObject(stroke: Stroke): EditorObject | null;
  onFinish(object: EditorObject, stroke: Stroke): Promise<void> | void;
}

export function createDrawingHandler(
  editor: Editor,
  activeStroke: SharedValue<Stroke | null>,
  { buildObject, hasLoupe, onFinish }: Drawing,
): TouchHandler {
  const { liveEdit } = editor;
  const { motion } = editor.canvas;

  const finishDrawing = (object: EditorObject, stroke: Stroke): void => {
    setSelection(editor, null);
    editor.enqueueTask(() => onFinish({ ...object, id: createUuid() }, stroke));
    editor.enqueueTask(() => clearEndedEdit(liveEdit));
  };

  const showStroke = (stroke: Stroke): void => {
    "worklet";
    const object = buildObject(stroke);
    const focus = hasLoupe ? stroke.end : null;
    activeStroke.set(stroke);
    liveEdit.set(
      object && {
        object,
        focus,
        guides: NO_GUIDES,
        isRedrawn: true,
        hasEnded: false,
      },
    );
  };

  return {
    onStart: (canvasPoint) => {
      "worklet";
      const { pageIndex } = locateLivePoint(motion, canvasPoint);
      const { scale } = getLivePlacement(motion, pageIndex);
      const start = getPointOnPage(motion, pageIndex, canvasPoint);
      const sizeFactor = getSizeFactor(
        getPageSize(motion.layout.get(), pageIndex),
      );
      showStroke({
        pageIndex,
        scale,
        sizeFactor,
        start,
        end: start,
        points: [start],
        isDrag: false,
      });
      return true;
    },
    onMove: (canvasPoint) => {
      "worklet";
      const stroke = activeStroke.get();
      if (!stroke) return;
      const end = getPointOnPage(motion, stroke.pageIndex, canvasPoint);
      const getPixelsFrom = ({ x, y }: Point): number =>
        Math.hypot(end.x - x, end.y - y) * stroke.scale;
      if (getPixelsFrom(stroke.end) < TOUCH_METRICS.strokeSampleDistance)
        return;
      const isDrag =
        stroke.isDrag || getPixelsFrom(stroke.start) > TOUCH_METRICS.dragSlop;
      showStroke({ ...stroke, end, isDrag, points: [...stroke.points, end] });
    },
    onEnd: () => {
      "worklet";
      const edit = liveEdit.get();
      const stroke = activeStroke.get();
      if (!edit || !stroke) return false;
      liveEdit.set({ ...edit, focus: null, hasEnded: true });
      scheduleOnRN(finishDrawing, edit.object, stroke);
      return true;
    },
    onCancel: () => {
      "worklet";
      liveEdit.set(null);
    },
  };
}
