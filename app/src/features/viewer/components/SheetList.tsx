import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const WINDOW_HEIGHT_FRACTION = 0.6;

/** A virtualized list for a Sheet, which is as tall as its content and so needs a height. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.list, { height }]}>
      <FlashList {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 } });
