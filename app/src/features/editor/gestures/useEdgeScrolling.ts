import { clamp } from "@sheaf/common/math/clamp";
import { useCallback, useEffect } from "react";
import {
  useFrameCallback,
  type FrameInfo,
  type SharedValue,
} from "react-native-reanimated";
import { scrollBy } from "../../../common/pageCanvas/CanvasMotion";
import type { TouchHandler } from "../../../common/pageCanvas/TouchHandler";
import { useEditor } from "../state/Editor";
import type { ActiveDrag } from "./createDragHandler";

/** In pixels. */
const EDGE_WIDTH = 40;
const MAX_PIXELS_PER_MS = 0.7;

/** Returns -1 to 1: how deep `position` is in the edge at `min` or at `max`. */
function getEdgeDepth(position: number, min: number, max: number): number {
  "worklet";
  const overshoot =
    position - clamp(position, min + EDGE_WIDTH, max - EDGE_WIDTH);
  return clamp(overshoot / EDGE_WIDTH, -1, 1);
}

/** Scrolls while an object is held at an edge of the canvas, so that it can reach any page. */
export function useEdgeScrolling(
  activeDrag: SharedValue<ActiveDrag | null>,
  dragHandler: TouchHandler | undefined,
): void {
  const { store, canvas } = useEditor();
  const { motion } = canvas;

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      "worklet";
      const drag = activeDrag.get();
      if (drag?.action.kind !== "move") return;
      const { width, height, insets } = motion.layout.get();
      const step = (timeSincePreviousFrame ?? 0) * MAX_PIXELS_PER_MS;
      const x = step * getEdgeDepth(drag.finger.x, 0, width);
      const y =
        step *
        getEdgeDepth(drag.finger.y, insets.top, height - insets.bottom / 2);
      if (x === 0 && y === 0) return;
      scrollBy(motion, { x, y });
      dragHandler?.onMove(drag.finger);
    },
    [activeDrag, dragHandler, motion],
  );
  const { setActive } = useFrameCallback(scrollAtEdge, false);

  useEffect(
    () =>
      store.subscribe(({ draggedId }, previous) => {
        if (draggedId !== previous.draggedId) setActive(draggedId !== null);
      }),
    [store, setActive],
  );
}
