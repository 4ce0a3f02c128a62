import type { Point, Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import {
  isConvexQuadrilateral,
  type Quadrilateral,
} from "@sheaf/common/toPdf/ScanPage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { playHaptic } from "../../../common/haptics";

export const CORNER_INDEXES = [0, 1, 2, 3] as const;
export type CornerIndex = (typeof CORNER_INDEXES)[number];

const CORNER_NAMES = [
  "topLeft",
  "topRight",
  "bottomRight",
  "bottomLeft",
] as const;
const TARGET_SIZE = 56;
/** A screen reader's steps, as fractions of the photo. */
const NUDGES = {
  left: { x: -0.02, y: 0 },
  right: { x: 0.02, y: 0 },
  up: { x: 0, y: -0.02 },
  down: { x: 0, y: 0.02 },
};
type NudgeName = keyof typeof NUDGES;

export interface CornerDrag {
  /** Where the photo is shown. */
  frame: Rect;
  liveCorners: SharedValue<Quadrilateral>;
  draggedIndex: SharedValue<CornerIndex | null>;
}

interface CornerHandleProps extends CornerDrag {
  index: CornerIndex;
  onChange(corners: Quadrilateral): void;
}

/** Keeps the corner on the photo, and ignores a move that would fold the outline. */
function moveCorner(
  corners: Quadrilateral,
  index: CornerIndex,
  start: Point,
  offset: Point,
): Quadrilateral {
  "worklet";
  const moved: Quadrilateral = [...corners];
  moved[index] = {
    x: clamp(start.x + offset.x, 0, 1),
    y: clamp(start.y + offset.y, 0, 1),
  };
  return isConvexQuadrilateral(moved) ? moved : corners;
}

export function CornerHandle({
  frame,
  liveCorners,
  draggedIndex,
  index,
  onChange,
}: CornerHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = useSharedValue({ x: 0, y: 0 });

  const pan = Gesture.Pan()
    .minDistance(0)
    .onStart(() => {
      "worklet";
      start.set(liveCorners.get()[index]);
      draggedIndex.set(index);
      scheduleOnRN(playHaptic, "impact");
    })
    .onUpdate(({ translationX, translationY }) => {
      "worklet";
      const offset = { x: translationX / frame.w, y: translationY / frame.h };
      liveCorners.set(
        moveCorner(liveCorners.get(), index, start.get(), offset),
      );
    })
    .onEnd(() => {
      "worklet";
      draggedIndex.set(null);
      scheduleOnRN(onChange, liveCorners.get());
    });

  const position = useAnimatedStyle(() => {
    const { x, y } = liveCorners.get()[index];
    return {
      transform: [
        { translateX: frame.x + x * frame.w },
        { translateY: frame.y + y * frame.h },
      ],
    };
  });

  function nudgeCorner(name: NudgeName): void {
    const corners = liveCorners.get();
    onChange(moveCorner(corners, index, corners[index], NUDGES[name]));
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`toPdf.scan.cornerNames.${CORNER_NAMES[index]}`)}
        accessibilityActions={(Object.keys(NUDGES) as NudgeName[]).map(
          (name) => ({ name, label: t(`toPdf.scan.nudges.${name}`) }),
        )}
        onAccessibilityAction={({ nativeEvent }) =>
          nudgeCorner(nativeEvent.actionName as NudgeName)
        }
        style={[styles.target, position]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    position: "absolute",
    left: -TARGET_SIZE / 2,
    top: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  knob: {
    width: 24,
    height: 24,
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.primaryOnPaper,
    backgroundColor: colors.paper,
    boxShadow: `0 1px 4px ${colors.backdrop}`,
  },
}));
