import type { Ptr } from "@embedpdf/engine-runtime";
import { createMarkReader } from "./createMarkReader";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

/** PDFium reports a syllable's /ActualText again for a vowel or tone mark that it sorts after the next letter. */
export function omitRepeatedActualText(
  textPage: TextPage,
  glyphs: readonly Glyph[],
): Glyph[] {
  const { runtime, pointer } = textPage;
  const readMark = createMarkReader(textPage);
  const firstObjectByMark = new Map<Ptr, Ptr>();
  return glyphs.filter(({ characterIndex, followsSpace }, index) => {
    const object = runtime.fn.FPDFText_GetTextObject(pointer, characterIndex);
    const mark = readMark(object);
    if (!mark) return true;
    if (!firstObjectByMark.has(mark)) firstObjectByMark.set(mark, object);
    if (firstObjectByMark.get(mark) === object) return true;
    const next = glyphs[index + 1];
    if (next) next.followsSpace ||= followsSpace;
    return false;
  });
}
