import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface FileRowProps {
  thumbnail: ReactNode;
  name: string;
  caption: string;
  onPress?(): void;
  /** The trailing actions. */
  children?: ReactNode;
}

export function FileRow({
  thumbnail,
  name,
  caption,
  onPress,
  children,
}: FileRowProps): ReactElement {
  const summary = (
    <>
      {thumbnail}
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 12,
  },
  labels: { flex: 1 },
});
