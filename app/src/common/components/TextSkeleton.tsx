import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Skeleton } from "./Skeleton";

const LINE_WIDTHS = ["50%", "100%", "92%", "100%", "68%"] as const;

/** The placeholder of a paragraph that is loading. `style` gives its height. */
export function TextSkeleton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[styles.lines, style]}>
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { justifyContent: "space-between" },
  line: { height: "10%" },
});
