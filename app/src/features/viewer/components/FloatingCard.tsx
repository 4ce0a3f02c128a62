import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { createStylesHook } from "../../../app/theme/theme";
import { MOTION_DURATION_MS, RADII } from "../../../app/theme/tokens";

const MAX_WIDTH = 440;

/** The frame of the bars that float at the bottom of the Viewer. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  card: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
