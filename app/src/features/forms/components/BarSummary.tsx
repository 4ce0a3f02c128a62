import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";

interface BarSummaryProps {
  title: string;
  caption: string;
}

/** The text at the start of a floating bar. */
export function BarSummary({ title, caption }: BarSummaryProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="tile" color="textSecondary" numberOfLines={2}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: 11, paddingRight: 4, paddingVertical: 4 },
});
