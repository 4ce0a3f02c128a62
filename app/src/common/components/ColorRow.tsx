import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { ColorSwatches } from "./ColorSwatches";

/** Colour swatches beside their label, for a ListCard. */
export function ColorRow(
  props: ComponentProps<typeof ColorSwatches>,
): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="bodyMedium" style={styles.label}>
        {props.label}
      </AppText>
      <ColorSwatches {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    padding: 4,
  },
  label: { paddingLeft: 10, paddingVertical: 6 },
});
