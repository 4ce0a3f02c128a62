import type { ToolCategory } from "@sheaf/common/tools/toolIds";

/** Colours that do not change with the theme: paper is white in both. */
const FIXED_COLORS = {
  paper: "#ffffff",
  paperLine: "#cbd5e1",
  onPaper: "#0f172a",
  /** Selection outlines and handles drawn over a page. */
  primaryOnPaper: "#7c3aed",
  /** Snap guides drawn over a page. */
  guide: "#e11d48",
  /** Search results marked on a page. */
  match: "#facc15",
  currentMatch: "#f97316",
  brandStart: "#6d28d9",
  brandEnd: "#a855f7",
  onBrand: "#ffffff",
  /** Behind labels that float over a page or a photo. */
  /** Translucent, so that it shows on the canvas and on paper too. */
  skeleton: "rgba(100, 116, 139, 0.22)",
  overlay: "rgba(15, 23, 42, 0.8)",
  onOverlay: "#ffffff",
  transparent: "transparent",
};

export const LIGHT_PALETTE = {
  ...FIXED_COLORS,
  background: "#f8fafc",
  surface: "#ffffff",
  tint: "#f5f3ff",
  primary: "#7c3aed",
  onPrimary: "#ffffff",
  primaryContainer: "#ede9fe",
  text: "#0f172a",
  textSecondary: "#586880",
  border: "#e2e8f0",
  canvas: "#e8ecf2",
  success: "#15803d",
  successContainer: "#dcfce7",
  error: "#c81e1e",
  onError: "#ffffff",
  errorContainer: "#fee2e2",
  warning: "#92400e",
  warningContainer: "#fef3c7",
  backdrop: "rgba(15, 23, 42, 0.48)",
  shadow: "rgba(15, 23, 42, 0.14)",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: "#0f172a",
  surface: "#1e293b",
  tint: "#241f47",
  primary: "#c084fc",
  onPrimary: "#1e1035",
  primaryContainer: "#3b2a6b",
  text: "#e2e8f0",
  textSecondary: "#94a3b8",
  border: "#2b394f",
  canvas: "#080d1a",
  success: "#34d399",
  successContainer: "#0b3b2e",
  error: "#f87171",
  onError: "#2a0a0d",
  errorContainer: "#451a1f",
  warning: "#fbbf24",
  warningContainer: "#3d2e0a",
  backdrop: "rgba(2, 6, 16, 0.7)",
  shadow: "rgba(0, 0, 0, 0.45)",
};

export const CATEGORY_COLORS: Record<
  "light" | "dark",
  Record<ToolCategory, string>
> = {
  light: {
    pdfTools: "#e11d48",
    editAndSign: "#7c3aed",
    convertToPdf: "#2563eb",
    convertFromPdf: "#0d9488",
    readAndListen: "#d97706",
    image: "#c026d3",
    utilities: "#475569",
  },
  dark: {
    pdfTools: "#fb7185",
    editAndSign: "#c084fc",
    convertToPdf: "#60a5fa",
    convertFromPdf: "#2dd4bf",
    readAndListen: "#fbbf24",
    image: "#e879f9",
    utilities: "#94a3b8",
  },
};

/** The label of a file that has no preview. It is printed on paper, so both themes share it. */
export const FILE_TYPE_COLORS = {
  pdf: "#e11d48",
  document: "#2563eb",
  spreadsheet: "#15803d",
  presentation: "#c2410c",
  other: "#475569",
};

/** Returns a `#rrggbb` colour with an `opacity` from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
