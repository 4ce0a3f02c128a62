import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export interface FieldMessageProps {
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function FieldMessage({
  hint,
  error,
  isCentered,
}: FieldMessageProps & { isCentered?: boolean }): ReactElement | null {
  if (!error)
    return hint ? (
      <AppText
        variant="caption"
        color="textSecondary"
        align={isCentered ? "center" : undefined}
      >
        {hint}
      </AppText>
    ) : null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.row, isCentered && styles.centered]}
    >
      <Icon name="alert-circle-outline" size={17} color="error" />
      <AppText variant="caption" color="error" style={styles.text}>
        {error}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  centered: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
