import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { ReactElement } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import { toCanvasRect } from "../../../common/pageCanvas/viewport";
import type { Guides } from "../model/snapping";
import { useEditor } from "../state/Editor";
import { useSelectionStyles } from "./selectionStyles";

/** One pixel that a transform stretches, so that a drag needs no layout. */
export function SnapGuide({ axis }: { axis: keyof Guides }): ReactElement {
  const styles = useSelectionStyles();
  const { liveEdit, canvas } = useEditor();
  const { motion } = canvas;
  const position = useAnimatedStyle(() => {
    const edit = liveEdit.get();
    const guide = edit?.guides[axis];
    if (!guide) return { opacity: 0 };
    const rect = toCanvasRect(
      getLivePlacement(motion, edit.object.page - 1),
      guide,
    );
    const { x, y } = getRectCenter(rect);
    return {
      opacity: 1,
      transform: [
        { translateX: x - 0.5 },
        { translateY: y - 0.5 },
        { scaleX: rect.w + 1 },
        { scaleY: rect.h + 1 },
      ],
    };
  });
  return (
    <Animated.View
      testID="snap-guide"
      style={[styles.outline, styles.guide, position]}
    />
  );
}
