import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const TEXT_VARIANTS = {
  tabTitle: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.1,
  },
  button: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  bodyStrong: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 15,
    lineHeight: 20,
  },
  bodyMedium: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 15,
    lineHeight: 20,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  tile: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Larger system text sizes are capped here, so that controls keep their labels. */
export const MAX_FONT_SCALE = 1.5;

export const SCREEN_MARGIN = 16;
export const SECTION_GAP = 16;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_SHEET_WIDTH = 640;
export const RADII = {
  small: 6,
  badge: 14,
  card: 16,
  sheet: 28,
  pill: 999,
} as const;
export const MOTION_DURATION_MS = 200;

/** Centres content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
  paddingHorizontal: SCREEN_MARGIN,
} as const;
