import type { ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import type { ColorName } from "../../app/theme/palettes";
import { useAppTheme } from "../../app/theme/theme";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
  text: { background: "transparent", foreground: "primary" },
  destructive: { background: "error", foreground: "onError" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** A 44-point pill, for headers and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const foreground = isDisabled
    ? "textSecondary"
    : VARIANT_COLORS[variant].foreground;
  const background =
    isDisabled && variant !== "text"
      ? "border"
      : VARIANT_COLORS[variant].background;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === "text" && styles.text,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? "bodyStrong" : "button"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADII.card,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
  },
  text: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
