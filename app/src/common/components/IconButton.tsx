import type { ReactElement } from "react";
import type { ColorName } from "../../app/theme/palettes";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  /** When defined, the button is a toggle. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isChecked && styles.checked,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={size} color={isChecked ? "primary" : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.badge,
  },
  checked: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.28 },
}));
