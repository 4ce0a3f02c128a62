import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { listRadioButtons, type ChoiceGroupProps } from "./Choice";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value>(
  props: ChoiceGroupProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {listRadioButtons(props).map(({ isSelected, ...button }) => (
        <Touchable
          key={button.key}
          role="radio"
          aria-checked={isSelected}
          disabled={button.isDisabled}
          onPress={button.onPress}
          style={styles.target}
        >
          <View
            style={[
              styles.segment,
              isSelected && styles.selected,
              button.isDisabled && styles.disabled,
            ]}
          >
            <AppText
              variant={isSelected ? "bodyStrong" : "bodyMedium"}
              color={isSelected ? "text" : "textSecondary"}
              align="center"
              style={styles.label}
            >
              {button.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADII.badge,
    backgroundColor: colors.canvas,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: 11,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  disabled: { opacity: 0.45 },
  label: { fontSize: 14 },
}));
