import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { createStylesHook } from "../../../app/theme/theme";
import { Icon } from "../../../common/components/Icon";
import { LocalImage } from "../../../common/previews/LocalImage";
import type { CornerDrag } from "./CornerHandle";

const RADIUS = 52;
const BORDER_WIDTH = 3;
const MAGNIFICATION = 2.5;
/** From the corner to the loupe's centre, clear of a fingertip. */
const DISTANCE = 96;

/** Magnifies the spot that the finger hides while it drags a corner. */
export function Loupe({
  frame,
  liveCorners,
  draggedIndex,
  imageUri,
}: CornerDrag & { imageUri: string }): ReactElement {
  const styles = useStyles();
  const width = frame.w * MAGNIFICATION;
  const height = frame.h * MAGNIFICATION;
  const corner = useDerivedValue(
    () => liveCorners.get()[draggedIndex.get() ?? 0],
  );

  const position = useAnimatedStyle(() => {
    const { x, y } = corner.get();
    return {
      opacity: draggedIndex.get() === null ? 0 : 1,
      transform: [
        {
          translateX: frame.x + x * frame.w + (x < 0.5 ? DISTANCE : -DISTANCE),
        },
        { translateY: Math.max(frame.y + y * frame.h - DISTANCE, RADIUS) },
      ],
    };
  });
  const photoOffset = useAnimatedStyle(() => ({
    transform: [
      { translateX: -corner.get().x * width },
      { translateY: -corner.get().y * height },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.loupe, position]}>
      <Animated.View style={[styles.photo, { width, height }, photoOffset]}>
        <LocalImage uri={imageUri} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Icon name="plus" size={28} color="primaryOnPaper" />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  loupe: {
    position: "absolute",
    left: -RADIUS,
    top: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.paper,
    backgroundColor: colors.canvas,
    boxShadow: `0 2px 10px ${colors.backdrop}`,
  },
  photo: {
    position: "absolute",
    left: RADIUS - BORDER_WIDTH,
    top: RADIUS - BORDER_WIDTH,
  },
}));
