import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListCard } from "./Card";
import { Skeleton } from "./Skeleton";

/** The placeholder of a ListCard whose rows are loading. */
export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={index % 2 ? styles.shortTitle : styles.longTitle} />
          <Skeleton style={styles.description} />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, padding: 14 },
  longTitle: { width: "64%", height: 13 },
  shortTitle: { width: "48%", height: 13 },
  description: { width: "30%", height: 10 },
});
