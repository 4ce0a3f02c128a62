import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import type { ChoiceGroupProps } from "./Choice";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={choice.isDisabled}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && styles.selected,
                choice.isDisabled && styles.disabled,
              ]}
            >
              <AppText
                variant={isSelected ? "bodyStrong" : "bodyMedium"}
                color={isSelected ? "text" : "textSecondary"}
                align="center"
                style={styles.label}
              >
                {choice.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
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
