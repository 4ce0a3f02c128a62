import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../app/theme/tokens";
import { Chip } from "./Chip";
import type { ChoiceGroupProps } from "./Choice";

interface ChipGroupProps<Value> extends ChoiceGroupProps<Value> {
  /** One row that scrolls under the screen margins, instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isScrollable ? styles.inset : styles.wrapping]}
    >
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          isDisabled={choice.isDisabled}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: 8 },
  wrapping: { flexWrap: "wrap" },
  inset: { paddingHorizontal: SCREEN_MARGIN },
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
});
