import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";

export const MAX_BAR_WIDTH = 440;

interface FloatingBarProps {
  /** Fills the width of the screen, instead of fitting its controls. */
  isWide?: boolean;
  children: ReactNode;
}

/** A row of controls that floats over the pages. It scrolls on a narrow screen. */
export function FloatingBar({
  isWide,
  children,
}: FloatingBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, isWide && styles.wide]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.controls}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** A floating row that does not scroll, for content that shrinks instead. */
export function FloatingPanel({
  isWide,
  children,
}: FloatingBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles.panel, isWide && styles.wide]}>
      {children}
    </View>
  );
}

/** Spaces the chips of a FloatingBar. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().chips}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    maxWidth: "100%",
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  panel: { flexDirection: "row", alignItems: "center", padding: 3 },
  wide: { width: MAX_BAR_WIDTH },
  scroller: { flexGrow: 0, borderRadius: RADII.card },
  controls: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
    padding: 3,
  },
  chips: { flexDirection: "row", gap: 8, paddingHorizontal: 5 },
}));
