import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { PagePoint } from "./canvasLayout";
import { getLivePlacement } from "./CanvasMotion";
import type { PageCanvasController } from "./PageCanvasController";
import { toCanvasPoint } from "./viewport";

interface PageAnchorProps extends PagePoint {
  canvas: PageCanvasController;
  children: ReactNode;
}

/**
 * A child of PageCanvas whose top-left corner follows a point of a page. It
 * takes touches and is never scaled, which keeps a TextInput's caret right.
 */
export function PageAnchor({
  canvas: { motion },
  pageIndex,
  x,
  y,
  children,
}: PageAnchorProps): ReactElement {
  const position = useAnimatedStyle(() => {
    const point = toCanvasPoint(getLivePlacement(motion, pageIndex), { x, y });
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });
  return (
    <Animated.View testID="page-anchor" style={[styles.anchor, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, top: 0, pointerEvents: "box-none" },
});
