import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../app/theme/palettes";
import { CONTROL_HEIGHT } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "style"
> {
  title: string;
  description?: string;
  /** The current value of a setting, at the trailing edge. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  iconColor = "primary",
  leading,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      {leading}
      <View style={styles.labels}>
        <AppText variant={description ? "bodyStrong" : "bodyMedium"}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-right" size={22} color="textSecondary" />
      )}
    </>
  );
  const rowStyle = [styles.row, isDisabled && styles.disabled, style];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: "50%" },
  disabled: { opacity: 0.5 },
});
