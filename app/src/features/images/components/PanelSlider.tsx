import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import {
  ThemedSlider,
  type ThemedSliderProps,
} from "../../../common/components/SliderRow";

interface PanelSliderProps extends ThemedSliderProps {
  valueText: string;
}

/** A slider as wide as the panel, under its label and value. */
export function PanelSlider({
  valueText,
  ...sliderProps
}: PanelSliderProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="bodyMedium">{sliderProps.label}</AppText>
        <AppText variant="bodyStrong" color="primary" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View style={styles.row}>
        <ThemedSlider {...sliderProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between" },
  value: { fontVariant: ["tabular-nums"] },
});
