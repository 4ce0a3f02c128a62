import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { ColorName } from "../../app/theme/palettes";
import { useAppTheme } from "../../app/theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value that replaces `color`, such as a category's. */
  tintColor?: string;
}

/** A decorative glyph: the control that contains it carries the label. */
export function Icon({
  name,
  size = 24,
  color = "text",
  tintColor,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
    />
  );
}
