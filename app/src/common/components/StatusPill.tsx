import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TONES, type Tone } from "./tones";

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({
  label,
  tone,
  icon,
}: StatusPillProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
