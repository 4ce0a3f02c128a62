import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { createStylesHook } from "../../../app/theme/theme";
import {
  getLivePlacement,
  type CanvasMotion,
} from "../../../common/pageCanvas/CanvasMotion";
import { toCanvasRect } from "../../../common/pageCanvas/viewport";
import type { LiveBox } from "../hooks/useBoxDrawing";

interface MarkProps {
  style: StyleProp<ViewStyle>;
  /** A match that the user has chosen not to redact. */
  isKept?: boolean;
}

/** Translucent, so that the user can still check what it covers. */
export function Mark({ style, isKept }: MarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[style, styles.outline, isKept && styles.kept]}>
      {!isKept && <View style={styles.fill} />}
    </View>
  );
}

interface LiveMarkProps {
  motion: CanvasMotion;
  liveBox: SharedValue<LiveBox | null>;
}

/** The box under the finger. */
export function LiveMark({ motion, liveBox }: LiveMarkProps): ReactElement {
  const styles = useStyles();
  const frame = useAnimatedStyle(() => {
    const box = liveBox.get();
    const { x, y, w, h } = box
      ? toCanvasRect(getLivePlacement(motion, box.pageIndex), box.rect)
      : { x: 0, y: 0, w: 0, h: 0 };
    return { left: x, top: y, width: w, height: h };
  });
  return <Animated.View style={[styles.live, frame]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.guide },
  fill: { flex: 1, backgroundColor: colors.onPaper, opacity: 0.45 },
  kept: { borderStyle: "dashed", borderColor: colors.primaryOnPaper },
  live: {
    position: "absolute",
    backgroundColor: colors.primaryOnPaper,
    opacity: 0.4,
    pointerEvents: "none",
  },
}));
