import type { ToolCategory } from "@sheaf/common/tools/toolIds";
import { StyleSheet } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from "react-native-paper";
import {
  CATEGORY_COLORS,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from "./palettes";
import { FONT_FAMILIES } from "./tokens";

export interface AppTheme extends MD3Theme {
  colors: MD3Theme["colors"] & Palette;
  categoryColors: Record<ToolCategory, string>;
  /** A `boxShadow` for bars and cards that float over content. */
  floatingShadow: string;
}

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.medium,
        fontWeight: "normal",
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      onPrimaryContainer: palette.primary,
      surfaceVariant: palette.primaryContainer,
      outline: palette.textSecondary,
      outlineVariant: palette.border,
      // A snackbar is dark in both themes, since it can cover white paper.
      inverseSurface: DARK_PALETTE.surface,
      inverseOnSurface: DARK_PALETTE.text,
      inversePrimary: DARK_PALETTE.primary,
    },
    categoryColors: CATEGORY_COLORS[base.dark ? "dark" : "light"],
    floatingShadow: `0 6px 20px ${palette.shadow}`,
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme().dark ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme, and returns the hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
