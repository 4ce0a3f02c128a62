import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook, useAppTheme } from "../../app/theme/theme";
import { RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { TONES, type Tone } from "./tones";

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonAction;
}

/** An inline message with an optional next step. */
export function Notice({
  tone,
  title,
  message,
  icon = TONES[tone].icon,
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={foreground} />
        <AppText variant="bodyStrong" color={foreground} style={styles.title}>
          {title}
        </AppText>
      </View>
      {message ? <AppText style={styles.message}>{message}</AppText> : null}
      {action && (
        <Button isCompact variant="tonal" style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: { gap: 6, padding: 14, borderRadius: RADII.card },
  heading: { flexDirection: "row", gap: 8 },
  title: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: "flex-start",
    marginTop: 4,
    backgroundColor: colors.surface,
  },
}));
