import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import { useState, type ReactElement, type ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { getLivePlacement, type CanvasMotion } from "./CanvasMotion";
import { toCanvasRect } from "./viewport";

/** In pixels. */
const TARGET_GAP = 18;
const EDGE_MARGIN = 8;

export interface CanvasMenuProps {
  motion: CanvasMotion;
  /** A shared value that is truthy during a gesture. */
  activeGesture: { get(): unknown };
  pageIndex: number;
  /** What the menu must not cover. */
  rects: Rect[];
  children: ReactNode;
}

/** Floats above its target, or below it at the top of the canvas. It hides during a gesture. */
export function CanvasMenu({
  motion,
  activeGesture,
  pageIndex,
  rects,
  children,
}: CanvasMenuProps): ReactElement {
  const styles = useStyles();
  const [menuWidth, setMenuWidth] = useState(0);
  const bounds = getUnionRect(rects);

  const position = useAnimatedStyle(() => {
    const { width, height, insets } = motion.layout.get();
    const target = toCanvasRect(getLivePlacement(motion, pageIndex), bounds);
    const above = target.y - TARGET_GAP - MIN_TOUCH_SIZE;
    const below = Math.min(
      target.y + target.h + TARGET_GAP,
      height - insets.bottom - MIN_TOUCH_SIZE,
    );
    const x = clamp(
      target.x + (target.w - menuWidth) / 2,
      EDGE_MARGIN,
      width - menuWidth - EDGE_MARGIN,
    );
    return {
      opacity: menuWidth > 0 && !activeGesture.get() ? 1 : 0,
      transform: [
        { translateX: x },
        { translateY: above >= EDGE_MARGIN ? above : below },
      ],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setMenuWidth(nativeEvent.layout.width)}
      style={[styles.menu, position]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  menu: {
    position: "absolute",
    left: 0,
    top: 0,
    flexDirection: "row",
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADII.badge,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
