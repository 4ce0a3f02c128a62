import type { TextStyle } from "@sheaf/common/text/textStyle";
import { layoutText, type TextLayout } from "./layoutText";
import { loadFonts } from "./loadFonts";

/** Wraps at `maxWidth`, and aligns the lines within the longest one. */
export async function layoutFittedText(
  text: string,
  style: TextStyle,
  maxWidth: number,
): Promise<TextLayout> {
  const fonts = await loadFonts(style, text);
  const { width } = layoutText(text, fonts, { ...style, boxWidth: maxWidth });
  return layoutText(text, fonts, { ...style, boxWidth: width });
}
