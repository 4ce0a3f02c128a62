import type { Rect } from "@sheaf/common/geometry/types";
import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Defs, Path, Pattern, Svg } from "react-native-svg";
import { useAppTheme } from "../../app/theme/theme";

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard({ w, h }: Pick<Rect, "w" | "h">): ReactElement {
  const { colors } = useAppTheme();
  const patternId = useId();
  return (
    <Svg aria-hidden width={w} height={h} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={16}
          height={16}
          patternUnits="userSpaceOnUse"
        >
          <Path d="M0 0h16v16H0z" fill={colors.paper} />
          <Path d="M0 0h8v8H0zM8 8h8v8H8z" fill={colors.paperLine} />
        </Pattern>
      </Defs>
      <Path d={`M0 0h${w}v${h}H0z`} fill={`url(#${patternId})`} />
    </Svg>
  );
}
