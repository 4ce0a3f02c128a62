import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../../app/theme/theme";
import { CONTROL_HEIGHT } from "../../app/theme/tokens";
import { useSnackbarOffset } from "../snackbar/useSnackbarOffset";
import { AppText } from "./AppText";

/** The frame of a screen above the tab bar. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  useSnackbarOffset(useBottomTabBarHeight());
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

export function TabTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="tabTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  titleRow: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
  },
}));
