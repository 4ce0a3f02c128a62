import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity } from "../../app/theme/palettes";
import { useAppTheme } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { Icon, type IconName } from "./Icon";

const FILL_OPACITY = 0.13;

/** `tintColor` defaults to the primary colour. */
export function IconBadge({
  icon,
  tintColor,
}: {
  icon: IconName;
  tintColor?: string;
}): ReactElement {
  const { colors } = useAppTheme();
  const color = tintColor ?? colors.primary;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: applyOpacity(color, FILL_OPACITY) },
      ]}
    >
      <Icon name={icon} tintColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.badge,
  },
});
