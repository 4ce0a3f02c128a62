import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Rect } from "@sheaf/common/geometry/types";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";

/** Fills the space behind a page or picture, and renders its content once that space is measured. */
export function PreviewArea({
  children,
}: {
  children(bounds: Rect): ReactNode;
}): ReactElement {
  const styles = useStyles();
  const [bounds, setBounds] = useState<Rect>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one can measure as empty.
        if (layout.width > 0) setBounds(toOriginRect(layout));
      }}
      style={styles.stage}
    >
      {bounds && children(bounds)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: { flex: 1, overflow: "hidden", backgroundColor: colors.canvas },
}));
