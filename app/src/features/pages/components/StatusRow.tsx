import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import {
  FieldMessage,
  type FieldMessageProps,
} from "../../../common/components/FieldMessage";

/** The line above the grid's actions: an error, else `children`, else a hint. Its height does not change with them. */
export function StatusRow({
  error,
  hint,
  children,
}: FieldMessageProps & { children?: ReactNode }): ReactElement {
  const content = children || (
    <AppText variant="caption" color="textSecondary" align="center">
      {hint}
    </AppText>
  );
  return (
    <View style={[styles.row, !error && styles.centered]}>
      {error ? <FieldMessage error={error} /> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, marginTop: 2, justifyContent: "center" },
  centered: { alignItems: "center" },
});
