import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";

/** A file's name in a toolbar row. It is shortened before its neighbors are. */
export function FileNameCaption({ name }: { name: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.name}
    >
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
