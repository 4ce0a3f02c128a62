import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { playHaptic } from "../../../common/haptics";
import { getPageSize } from "../../../common/pageCanvas/canvasLayout";
import {
  getLivePlacement,
  locateLivePoint,
} from "../../../common/pageCanvas/CanvasMotion";
import type { TouchHandler } from "../../../common/pageCanvas/TouchHandler";
import { toPagePoint } from "../../../common/pageCanvas/viewport";
import { applyDrag, type DragResult } from "../model/dragging";
import {
  isDrawnOnPage,
  isShape,
  type EditorObject,
} from "../model/EditorObject";
import {
  findDragAction,
  isSmallObject,
  type DragAction,
} from "../model/handles";
import { getObjectBounds } from "../model/objectGeometry";
import { NO_GUIDES } from "../model/snapping";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { getObjects } from "../state/actions";
import type { Editor } from "../state/Editor";
import { updateObject } from "../state/objectActions";
import { clearEndedEdit } from "./LiveEdit";

export interface ActiveDrag {
  action: DragAction;
  /** Where the finger landed, in points on the object's page. */
  start: Point;
  /** Where it is now, in canvas pixels. */
  finger: Point;
  hasMoved: boolean;
}

function getSnapTargetsByPage(
  editor: Editor,
  draggedId: string,
): Record<number, Rect[]> {
  const targets: Record<number, Rect[]> = {};
  for (const object of getObjects(editor)) {
    const pageIndex = object.page - 1;
    if (object.id !== draggedId && isDrawnOnPage(object, pageIndex))
      (targets[pageIndex] ??= []).push(getObjectBounds(object));
  }
  return targets;
}

function hasNewSnap(
  previous: DragResult,
  { guides, isRotationSnapped }: DragResult,
): boolean {
  "worklet";
  const { vertical, horizontal } = guides;
  return Boolean(
    (vertical && vertical.x !== previous.guides.vertical?.x) ||
    (horizontal && horizontal.y !== previous.guides.horizontal?.y) ||
    (isRotationSnapped && !previous.isRotationSnapped),
  );
}

/** Moves, resizes and rotates the selected `object`. */
export function createDragHandler(
  editor: Editor,
  activeDrag: SharedValue<ActiveDrag | null>,
  object: EditorObject,
): TouchHandler {
  const { liveEdit, store } = editor;
  const { motion } = editor.canvas;
  const targetsByPage = getSnapTargetsByPage(editor, object.id);

  const liftObject = (): void => {
    playHaptic("impact");
    store.setState({ draggedId: object.id });
  };

  const dropObject = (dropped: EditorObject): void => {
    updateObject(editor, dropped);
    editor.enqueueTask(() => {
      store.setState({ draggedId: null });
      clearEndedEdit(liveEdit);
    });
  };

  const showDrag = ({ action, start, finger }: ActiveDrag): void => {
    "worklet";
    const isMove = action.kind === "move";
    const pageIndex = isMove
      ? locateLivePoint(motion, finger).pageIndex
      : object.page - 1;
    const placement = getLivePlacement(motion, pageIndex);
    const snap = {
      targets: targetsByPage[pageIndex] ?? [],
      pageSize: getPageSize(motion.layout.get(), pageIndex),
      tolerance: TOUCH_METRICS.snapDistance / placement.scale,
    };
    const current = toPagePoint(placement, finger);
    const result = applyDrag(
      { object: { ...object, page: pageIndex + 1 }, start, current, snap },
      action,
    );
    const previous = liveEdit.get();
    if (previous && hasNewSnap(previous, result))
      scheduleOnRN(playHaptic, "tick");
    const needsLoupe = !isMove || isSmallObject(object, placement.scale);
    liveEdit.set({
      ...result,
      focus: needsLoupe ? result.focus : null,
      isRedrawn: !isMove && isShape(object),
      hasEnded: false,
    });
  };

  const endDrag = (isCancelled: boolean): boolean => {
    "worklet";
    const edit = activeDrag.get()?.hasMoved && liveEdit.get();
    activeDrag.set(null);
    if (!edit) return false;
    const dropped = isCancelled ? object : edit.object;
    liveEdit.set({
      ...edit,
      object: dropped,
      guides: NO_GUIDES,
      focus: null,
      hasEnded: true,
    });
    scheduleOnRN(dropObject, dropped);
    return true;
  };

  return {
    onStart: (finger) => {
      "worklet";
      const placement = getLivePlacement(motion, object.page - 1);
      const start = toPagePoint(placement, finger);
      const action = findDragAction(object, start, placement.scale);
      activeDrag.set(action && { action, start, finger, hasMoved: false });
      return action !== null;
    },
    onMove: (finger) => {
      "worklet";
      const drag = activeDrag.get();
      if (!drag) return;
      if (!drag.hasMoved) {
        if (
          Math.hypot(finger.x - drag.finger.x, finger.y - drag.finger.y) <=
          TOUCH_METRICS.dragSlop
        )
          return;
        scheduleOnRN(liftObject);
      }
      const moved = { ...drag, finger, hasMoved: true };
      activeDrag.set(moved);
      showDrag(moved);
    },
    onEnd: () => {
      "worklet";
      return endDrag(false);
    },
    onCancel: () => {
      "worklet";
      endDrag(true);
    },
  };
}
