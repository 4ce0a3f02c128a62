import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { SHADE_OPACITY } from "../../../common/cropBox/CropBox";

const THIRDS = ["33.33%", "66.67%"] as const;
const CIRCLE_PATH = "M1 0a1 1 0 0 0 0 2a1 1 0 0 0 0-2z";

/** The thirds grid inside a crop box. */
export function ThirdsGrid(): ReactElement {
  const styles = useStyles();
  return (
    <>
      {THIRDS.map((left) => (
        <View key={left} style={[styles.line, styles.vertical, { left }]} />
      ))}
      {THIRDS.map((top) => (
        <View key={top} style={[styles.line, styles.horizontal, { top }]} />
      ))}
    </>
  );
}

/** Dims the corners of a square crop box. */
export function CircleMask(): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <>
      <Svg aria-hidden viewBox="0 0 2 2" width="100%" height="100%">
        <Path
          d={`M0 0h2v2H0z${CIRCLE_PATH}`}
          fillRule="evenodd"
          fill={colors.overlay}
          opacity={SHADE_OPACITY}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    position: "absolute",
    opacity: 0.6,
    backgroundColor: colors.paper,
    boxShadow: `0 0 1px ${colors.overlay}`,
  },
  vertical: { width: 1, height: "100%" },
  horizontal: { width: "100%", height: 1 },
  ring: {
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.paper,
  },
}));
