import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useItemContext } from "react-native-sortables";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";

/** Outlines a card of a sortable list while it is dragged. */
export function DragOutline(): ReactElement {
  const styles = useStyles();
  const { activationAnimationProgress } = useItemContext();
  const fade = useAnimatedStyle(() => ({
    opacity: activationAnimationProgress.get(),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.outline, fade]} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.primary,
    pointerEvents: "none",
  },
}));
