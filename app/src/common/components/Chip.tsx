import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps extends ButtonAction {
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  isDisabled,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "primary" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
  chip: {
    minHeight: 35,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: 0.45 },
}));
