import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { useEffect, useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { applyDrag, type Drag } from "../../editor/model/dragging";
import {
  findDragAction,
  getDistanceToFrame,
  type DragAction,
} from "../../editor/model/handles";
import { NO_GUIDES, type Guides } from "../../editor/model/snapping";
import { TOUCH_METRICS } from "../../editor/model/touchMetrics";
import { useOriginalHold } from "../hooks/useOriginalHold";
import type { MarkObject } from "./Mark";

/** The mark under the fingers, and the snap guides that it touches. */
export interface LiveMark {
  object: MarkObject;
  guides: Guides;
}

interface MarkTouch {
  object: MarkObject;
  action: DragAction;
  start: Point;
}

interface MarkGestureOptions {
  /** The picture, in the pixels of the view that takes the touches. */
  rect: Rect;
  objects: MarkObject[];
  selected: MarkObject | undefined;
  canRotate: boolean;
  /** Called with null for a tap beside every mark. */
  onSelect(object: MarkObject | null): void;
  onMove(object: MarkObject): void;
  onDrop(object: MarkObject, isResized: boolean): void;
}

interface MarkGesture {
  gesture: ComposedGesture;
  liveMark: SharedValue<LiveMark | null>;
  showsOriginal: boolean;
}

function findTouch(
  objects: MarkObject[],
  selected: MarkObject | undefined,
  start: Point,
): MarkTouch | null {
  "worklet";
  const action = selected && findDragAction(selected, start, 1);
  if (selected && action && action.kind !== "move")
    return { object: selected, action, start };
  const object = findNearest(
    objects,
    (candidate) => getDistanceToFrame(candidate, start),
    TOUCH_METRICS.targetRadius,
  );
  return object && { object, action: { kind: "move" }, start };
}

/** One finger drags a mark or its handles, two fingers scale the selected one, and a hold elsewhere shows the original. */
export function useMarkGesture({
  rect,
  objects,
  selected,
  canRotate,
  onSelect,
  onMove,
  onDrop,
}: MarkGestureOptions): MarkGesture {
  const liveMark = useSharedValue<LiveMark | null>(null);
  const touch = useSharedValue<MarkTouch | null>(null);
  const pinchedObject = useSharedValue<MarkObject | null>(null);
  const snap = {
    targets: [],
    pageSize: { width: rect.w, height: rect.h },
    tolerance: TOUCH_METRICS.snapDistance,
  };

  // The live mark stays until the props have caught up with it.
  const [dropCount, setDropCount] = useState(0);
  const objectsJson = JSON.stringify(objects);
  useEffect(() => {
    if (!touch.get() && !pinchedObject.get()) liveMark.set(null);
  }, [liveMark, touch, pinchedObject, objectsJson, dropCount]);

  const handleDrop = (object: MarkObject, isResized: boolean): void => {
    onDrop(object, isResized);
    setDropCount((count) => count + 1);
  };
  const showDrag = (drag: Drag, action: DragAction): void => {
    "worklet";
    const { object, guides } = applyDrag(drag, action);
    liveMark.set({ object: object as MarkObject, guides });
    scheduleOnRN(onMove, object as MarkObject);
  };
  const dropMark = (): void => {
    "worklet";
    const object = liveMark.get()?.object;
    if (!object) return;
    const isResized =
      pinchedObject.get() !== null || touch.get()?.action.kind === "resize";
    liveMark.set({ object, guides: NO_GUIDES });
    touch.set(null);
    pinchedObject.set(null);
    scheduleOnRN(handleDrop, object, isResized);
  };

  const pan = Gesture.Pan()
    .minDistance(TOUCH_METRICS.dragSlop)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const found = findTouch(objects, selected, {
        x: x - rect.x,
        y: y - rect.y,
      });
      touch.set(found?.action.kind === "rotate" && !canRotate ? null : found);
    })
    .onStart(() => {
      const object = touch.get()?.object;
      if (object) scheduleOnRN(onSelect, object);
    })
    .onUpdate(({ x, y }) => {
      const current = touch.get();
      if (!current || pinchedObject.get()) return;
      showDrag(
        {
          object: current.object,
          start: current.start,
          current: { x: x - rect.x, y: y - rect.y },
          snap,
        },
        current.action,
      );
    })
    .onEnd(() => {
      if (touch.get()) dropMark();
    })
    .onFinalize(() => {
      touch.set(null);
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      pinchedObject.set(selected ?? null);
    })
    .onUpdate(({ scale }) => {
      const start = pinchedObject.get();
      if (!start) return;
      const { w, h } = start.rect;
      const factor = Math.min(scale, rect.w / w);
      const object = {
        ...start,
        rect: createCenteredRect(
          getRectCenter(start.rect),
          w * factor,
          h * factor,
        ),
      };
      liveMark.set({ object, guides: NO_GUIDES });
      scheduleOnRN(onMove, object);
    })
    .onEnd(() => {
      if (pinchedObject.get()) dropMark();
    })
    .onFinalize(() => {
      pinchedObject.set(null);
    });

  const tap = Gesture.Tap()
    .maxDistance(TOUCH_METRICS.dragSlop)
    .onEnd(({ x, y }) => {
      const found = findTouch(objects, selected, {
        x: x - rect.x,
        y: y - rect.y,
      });
      scheduleOnRN(onSelect, found?.object ?? null);
    });

  const { isHeld, holdGesture } = useOriginalHold(() => {
    "worklet";
    return !touch.get();
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch, holdGesture), tap),
    liveMark,
    showsOriginal: isHeld,
  };
}
