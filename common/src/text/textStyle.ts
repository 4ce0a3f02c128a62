export const TEXT_FONT_FAMILIES = ["sans", "serif", "mono"] as const;
export const SIGNATURE_FONT_FAMILIES = [
  "dancingScript",
  "greatVibes",
  "caveat",
] as const;
/** Same metrics as Calibri and Cambria. */
const OFFICE_FONT_FAMILIES = ["carlito", "caladea"] as const;

export const FONT_FAMILIES = [
  ...TEXT_FONT_FAMILIES,
  ...OFFICE_FONT_FAMILIES,
  ...SIGNATURE_FONT_FAMILIES,
] as const;
export type FontFamily = (typeof FONT_FAMILIES)[number];

export const TEXT_ALIGNMENTS = ["left", "center", "right"] as const;
export type TextAlignment = (typeof TEXT_ALIGNMENTS)[number];

/** The distance between baselines, in font sizes, for every font. */
export const LINE_HEIGHT_RATIO = 1.2;

/** The distance from the top of a line to its baseline, in font sizes. */
export const BASELINE_RATIO = 0.94;

/** The width of a monospaced character, in font sizes. */
export const MONOSPACE_ADVANCE = 0.6;

export interface FontStyle {
  fontFamily: FontFamily;
  bold?: boolean;
  italic?: boolean;
}

export interface TextStyle extends FontStyle {
  fontSize: number;
  align?: TextAlignment;
}

/** Sets text on one line, one character to a cell. */
export interface CombOptions {
  cellWidth?: number | null;
  /** Cells that the text skips. */
  printedCellIndexes?: readonly number[];
}

export function isSignatureFont(fontFamily: FontFamily): boolean {
  return SIGNATURE_FONT_FAMILIES.some((family) => family === fontFamily);
}

/** Returns the engine asset that holds a style's font. Signature fonts have one style. */
export function getFontAssetName({
  fontFamily,
  bold,
  italic,
}: FontStyle): string {
  if (isSignatureFont(fontFamily)) return `${fontFamily}.ttf`;
  return `${fontFamily}${bold ? "Bold" : ""}${italic ? "Italic" : ""}.ttf`;
}

/** The fraction of a box's free width that lies left of the text. */
export const FREE_SPACE_RATIOS: Record<TextAlignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};
