import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCREEN_MARGIN } from "../../app/theme/tokens";
import { useIsWideScreen } from "../hooks/useIsWideScreen";
import { Chip } from "./Chip";
import { listRadioButtons, type ChoiceGroupProps } from "./Choice";

interface ChipGroupProps<Value> extends ChoiceGroupProps<Value> {
  /** One row that scrolls under the screen margins, instead of wrapping. A wide screen has no edge there, so it wraps. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  isScrollable,
  ...props
}: ChipGroupProps<Value>): ReactElement {
  const isWideScreen = useIsWideScreen();
  const scrolls = isScrollable && !isWideScreen;
  const group = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.row, scrolls ? styles.inset : styles.wrapping]}
    >
      {listRadioButtons(props).map(({ key, ...button }) => (
        <Chip key={key} {...button} />
      ))}
    </View>
  );
  if (!scrolls) return group;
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
