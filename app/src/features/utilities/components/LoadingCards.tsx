import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../../app/theme/tokens";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { Skeleton } from "../../../common/components/Skeleton";

export function LoadingCards(): ReactElement {
  return (
    <>
      <Skeleton style={styles.card} />
      <ListSkeleton rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { height: 132, borderRadius: RADII.card },
});
