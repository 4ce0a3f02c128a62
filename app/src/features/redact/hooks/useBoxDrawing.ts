import { getBoundingRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { RedactRegion } from "@sheaf/common/tools/privacy/redactTool";
import { useMemo } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  getLivePlacement,
  locateLivePoint,
  type CanvasMotion,
} from "../../../common/pageCanvas/CanvasMotion";
import type { TouchHandler } from "../../../common/pageCanvas/TouchHandler";
import { getPointOnPage } from "../../editor/gestures/getPointOnPage";

/** In pixels. A smaller box is a tap or an unintended drag. */
const MIN_BOX_SIDES = { short: 3, long: 10 };

export interface LiveBox {
  pageIndex: number;
  start: Point;
  rect: Rect;
}

/** `onDraw` must be stable. */
export function useBoxDrawing(
  motion: CanvasMotion,
  onDraw: (region: RedactRegion) => void,
): { liveBox: SharedValue<LiveBox | null>; touchHandler: TouchHandler } {
  const liveBox = useSharedValue<LiveBox | null>(null);
  const touchHandler = useMemo(
    (): TouchHandler => ({
      onStart: (canvasPoint) => {
        "worklet";
        const { pageIndex } = locateLivePoint(motion, canvasPoint);
        const start = getPointOnPage(motion, pageIndex, canvasPoint);
        liveBox.set({ pageIndex, start, rect: getBoundingRect([start]) });
        return true;
      },
      onMove: (canvasPoint) => {
        "worklet";
        const box = liveBox.get();
        if (!box) return;
        const end = getPointOnPage(motion, box.pageIndex, canvasPoint);
        liveBox.set({ ...box, rect: getBoundingRect([box.start, end]) });
      },
      onEnd: () => {
        "worklet";
        const box = liveBox.get();
        if (!box) return false;
        liveBox.set(null);
        const { pageIndex, rect } = box;
        const { scale } = getLivePlacement(motion, pageIndex);
        const isBox =
          Math.min(rect.w, rect.h) * scale >= MIN_BOX_SIDES.short &&
          Math.max(rect.w, rect.h) * scale >= MIN_BOX_SIDES.long;
        if (isBox) scheduleOnRN(onDraw, { page: pageIndex + 1, rect });
        return isBox;
      },
      onCancel: () => {
        "worklet";
        liveBox.set(null);
      },
    }),
    [motion, liveBox, onDraw],
  );
  return { liveBox, touchHandler };
}
