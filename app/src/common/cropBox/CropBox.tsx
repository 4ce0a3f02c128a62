import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type GestureType,
  type PanGesture,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStylesHook } from "../../app/theme/theme";
import { playHaptic } from "../haptics";
import { CropFrame } from "./CropFrame";
import {
  dragCropHandle,
  findCropHandle,
  HANDLE_HIT_SLOP,
  toFractionRect,
  toPixelRect,
  type CropHandle,
  type CropLimits,
} from "./cropGeometry";

export const SHADE_OPACITY = 0.6;
const SHADE_SIDES = ["top", "bottom", "left", "right"] as const;

interface CropBoxProps extends CropLimits {
  /** In fractions of `bounds`, which is the parent's size in pixels. */
  box: Rect;
  /** Called when a drag ends. */
  onChange(box: Rect): void;
  /** Gestures of an ancestor that a drag must not cancel. */
  simultaneousGestures?: GestureType[];
  /** Drawn inside the box. */
  children?: ReactNode;
}

function useCropGesture(
  liveBox: SharedValue<Rect>,
  { bounds, aspectRatio, simultaneousGestures = [], onChange }: CropBoxProps,
): PanGesture {
  const drag = useSharedValue<{
    handle: CropHandle;
    start: Point;
    startRect: Rect;
  } | null>(null);
  return Gesture.Pan()
    .minDistance(2)
    .simultaneousWithExternalGesture(...simultaneousGestures)
    .onBegin(({ x, y }) => {
      const startRect = toPixelRect(liveBox.get(), bounds);
      const handle = findCropHandle(startRect, {
        x: x - HANDLE_HIT_SLOP,
        y: y - HANDLE_HIT_SLOP,
      });
      drag.set(handle && { handle, start: { x, y }, startRect });
    })
    .onStart(() => {
      if (drag.get()) scheduleOnRN(playHaptic, "impact");
    })
    .onUpdate(({ x, y, numberOfPointers }) => {
      const current = drag.get();
      if (!current) return;
      // A second finger cancels the drag. With maxPointers(1), iOS would ignore it instead.
      if (numberOfPointers > 1) {
        liveBox.set(toFractionRect(current.startRect, bounds));
        drag.set(null);
        return;
      }
      const offset = { x: x - current.start.x, y: y - current.start.y };
      const rect = dragCropHandle(current.startRect, current.handle, offset, {
        bounds,
        aspectRatio,
      });
      liveBox.set(toFractionRect(rect, bounds));
    })
    .onEnd(() => {
      if (drag.get()) scheduleOnRN(onChange, liveBox.get());
    });
}

interface ShadeProps {
  side: (typeof SHADE_SIDES)[number];
  liveBox: SharedValue<Rect>;
  bounds: Size;
}

/** Dims one side of the box. Whole pixels leave no seam between two shades. */
function Shade({ side, liveBox, bounds }: ShadeProps): ReactElement {
  const styles = useStyles();
  const placement = useAnimatedStyle(() => {
    const { x, y, w, h } = toPixelRect(liveBox.get(), bounds);
    const top = Math.round(y);
    const bottom = Math.round(y + h);
    return {
      top: { left: 0, top: 0, width: bounds.width, height: top },
      bottom: {
        left: 0,
        top: bottom,
        width: bounds.width,
        height: Math.max(0, bounds.height - bottom),
      },
      left: { left: 0, top, width: x, height: bottom - top },
      right: {
        left: x + w,
        top,
        width: Math.max(0, bounds.width - x - w),
        height: bottom - top,
      },
    }[side];
  });
  return <Animated.View style={[styles.shade, placement]} />;
}

/** A box that is moved and resized over its parent. It takes touches up to HANDLE_HIT_SLOP outside the parent. */
export function CropBox(props: CropBoxProps): ReactElement {
  const { box, bounds, aspectRatio, onChange, children } = props;
  const styles = useStyles();
  const liveBox = useSharedValue(box);
  const gesture = useCropGesture(liveBox, props);
  useEffect(
    () => liveBox.set({ x: box.x, y: box.y, w: box.w, h: box.h }),
    [liveBox, box.x, box.y, box.w, box.h],
  );

  const frameStyle = useAnimatedStyle(() => {
    const { x, y, w, h } = toPixelRect(liveBox.get(), bounds);
    return { left: x, top: y, width: w, height: h };
  });

  function moveHandle(handle: CropHandle, offset: Point): void {
    const rect = dragCropHandle(toPixelRect(box, bounds), handle, offset, {
      bounds,
      aspectRatio,
    });
    onChange(toFractionRect(rect, bounds));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={bounds}>
          {SHADE_SIDES.map((side) => (
            <Shade key={side} side={side} liveBox={liveBox} bounds={bounds} />
          ))}
          <Animated.View testID="crop-box" style={[styles.frame, frameStyle]}>
            {children}
            <CropFrame box={box} onMoveHandle={moveHandle} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: {
    position: "absolute",
    left: -HANDLE_HIT_SLOP,
    top: -HANDLE_HIT_SLOP,
    padding: HANDLE_HIT_SLOP,
  },
  shade: {
    position: "absolute",
    backgroundColor: colors.overlay,
    opacity: SHADE_OPACITY,
  },
  frame: { position: "absolute" },
}));
