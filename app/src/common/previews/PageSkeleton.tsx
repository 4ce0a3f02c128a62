import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "../components/Skeleton";
import { TextSkeleton } from "../components/TextSkeleton";

/** The placeholder of a page's content. It fills its parent. */
export function PageSkeleton(): ReactElement {
  return (
    <View style={styles.content}>
      <TextSkeleton style={styles.block} />
      <Skeleton style={styles.block} />
      <TextSkeleton style={styles.block} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: "space-between", margin: "10%" },
  block: { height: "28%" },
});
