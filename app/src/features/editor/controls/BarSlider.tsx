import { createUuid } from "@sheaf/common/model/createUuid";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedSlider } from "../../../common/components/SliderRow";

interface BarSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number; step: number };
  onChange(value: number, mergeKey: string): void;
}

/** A slider whose every drag has a merge key of its own. */
export function BarSlider({
  label,
  value,
  range,
  onChange,
}: BarSliderProps): ReactElement {
  const [mergeKey, setMergeKey] = useState(createUuid);
  return (
    <View style={styles.slider}>
      <ThemedSlider
        {...range}
        label={label}
        value={value}
        onChange={(newValue) => onChange(newValue, mergeKey)}
        onChangeEnd={() => setMergeKey(createUuid())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexGrow: 1,
    flexDirection: "row",
    width: 64,
    paddingHorizontal: 4,
  },
});
