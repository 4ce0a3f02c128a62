import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";

/** A line of guidance over the pages. Touches pass through it. */
export function Hint({
  text,
  isWarning,
}: {
  text: string;
  isWarning?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.hint, isWarning && styles.warning]}>
      <AppText
        variant="tile"
        color={isWarning ? "warning" : "onOverlay"}
        align="center"
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hint: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.badge,
    backgroundColor: colors.overlay,
    pointerEvents: "none",
  },
  warning: { backgroundColor: colors.warningContainer },
}));
