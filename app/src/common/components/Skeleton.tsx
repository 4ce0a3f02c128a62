import { useEffect, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createStylesHook } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for content that is loading. `style` gives its size. */
export function Skeleton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () =>
      opacity.set(
        withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
      ),
    [opacity],
  );
  return <Animated.View aria-hidden style={[styles.block, style, pulse]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  block: { borderRadius: RADII.small, backgroundColor: colors.skeleton },
}));
