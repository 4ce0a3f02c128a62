import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT } from "../../../app/theme/tokens";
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
  return (
    <View style={styles.row}>
      {children && !error ? (
        children
      ) : (
        <FieldMessage isCentered hint={hint} error={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
