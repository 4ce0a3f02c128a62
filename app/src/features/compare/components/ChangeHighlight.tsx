import type { Version } from "@sheaf/common/compare/Comparison";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity, LIGHT_PALETTE } from "../../../app/theme/palettes";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { VERSION_TONES } from "./ChangeSelection";

const FILL_OPACITY = 0.2;

interface ChangeHighlightProps {
  version: Version;
  rect: Rect;
  scale: number;
  isCurrent: boolean;
}

export function ChangeHighlight({
  version,
  rect,
  scale,
  isCurrent,
}: ChangeHighlightProps): ReactElement {
  // Paper is white in both themes.
  const color = LIGHT_PALETTE[VERSION_TONES[version]];
  return (
    <View
      style={[
        getOverlayRectStyle(inflateRect(rect, 1), scale),
        styles.highlight,
        isCurrent && styles.current,
        {
          borderColor: color,
          backgroundColor: applyOpacity(color, FILL_OPACITY),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { borderRadius: 2 },
  current: { borderWidth: 1.5 },
});
