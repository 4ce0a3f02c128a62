import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import type { ColorName } from "../../app/theme/palettes";
import { useAppTheme } from "../../app/theme/theme";
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from "../../app/theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
