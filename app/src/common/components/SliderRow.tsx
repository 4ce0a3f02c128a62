import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../app/theme/theme";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from "../../app/theme/tokens";
import { AppText } from "./AppText";

// Native sliders report 32-bit floats, such as 0.30000001.
const SIGNIFICANT_DIGITS = 6;

export interface ThemedSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** For a value whose neutral is the middle: the track is not filled. */
  isCentered?: boolean;
  onChange(value: number): void;
  onChangeEnd?(value: number): void;
}

export function ThemedSlider({
  label,
  value,
  min,
  max,
  step,
  isCentered,
  onChange,
  onChangeEnd,
}: ThemedSliderProps): ReactElement {
  const { colors } = useAppTheme();
  const roundValue = (rawValue: number): number =>
    Number(rawValue.toPrecision(SIGNIFICANT_DIGITS));
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      tapToSeek
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={(rawValue) => onChange(roundValue(rawValue))}
      onSlidingComplete={(rawValue) => onChangeEnd?.(roundValue(rawValue))}
      minimumTrackTintColor={
        isCentered ? colors.primaryContainer : colors.primary
      }
      maximumTrackTintColor={colors.primaryContainer}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}

/** A slider between its label and its formatted value, for a ListCard. */
export function SliderRow({
  valueText,
  ...sliderProps
}: ThemedSliderProps & { valueText: string }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyMedium" style={styles.label}>
        {sliderProps.label}
      </AppText>
      <ThemedSlider {...sliderProps} />
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
  },
  label: { minWidth: 76, maxWidth: "40%" },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 48, fontVariant: ["tabular-nums"] },
});
