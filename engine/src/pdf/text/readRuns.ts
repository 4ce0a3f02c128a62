import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { formatHexColor } from "@sheaf/common/color/formatHexColor";
import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { TextRun, TextStyle } from "@sheaf/common/text/PageText";
import { readFontName } from "../objectStyles";
import type { PositionedGlyph } from "./buildPageText";
import { getTextStateReader, type TextState } from "./getTextStateReader";
import type { Glyph } from "./readGlyphs";
import { readOrigin } from "./readOrigin";
import { INVISIBLE_RENDER_MODE, type TextPage } from "./TextPage";

/** In font sizes. A superscript or subscript is shifted further. */
export const MAX_BASELINE_SHIFT = 0.12;

const FIXED_PITCH_FLAG = 1 << 0;
const SERIF_FLAG = 1 << 1;
const ITALIC_FLAG = 1 << 6;
const FILL_AND_STROKE_MODE = 2;

// Many producers write wrong descriptor flags, so the name decides first.
const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const BOLD_NAME = /bold|black|heavy|demi|-medi(ital)?$|^(cm|sf)bx/i;
const ITALIC_NAME = /ital|oblique|-(bold)?it$|^(cm|sf)ti/i;
const MONOSPACE_NAME = /mono(?!type)|courier|consol|cousine|menlo|^(cm|sf)tt/i;
const SANS_NAME =
  /sans|arial|arimo|helvet|calibri|carlito|verdana|tahoma|gothic|grotes|myriad|frutiger|univers|futura|segoe|roboto/i;
const SERIF_NAME =
  /serif|times|tinos|roman|georgia|cambria|garamond|nimbusrom|minion|palat|melior|caslon|baskerv|bookman|centur|charter|caladea|^cmr|^(cm|sf)(rm|mi|ti|sy|bx|sl)/i;
const CASED_LETTERS = /^\p{LC}+$/u;

function readStyle(
  { runtime }: TextPage,
  { font, renderMode, channels: [red = 0, green = 0, blue = 0] }: TextState,
): TextStyle {
  const { fn } = runtime;
  const fontName = readFontName(runtime, font).replace(SUBSET_PREFIX, "");
  const flags = Math.max(0, fn.FPDFFont_GetFlags(font));
  return {
    fontName,
    isBold: BOLD_NAME.test(fontName) || renderMode === FILL_AND_STROKE_MODE,
    isItalic: ITALIC_NAME.test(fontName) || (flags & ITALIC_FLAG) !== 0,
    isSerif:
      !SANS_NAME.test(fontName) &&
      (SERIF_NAME.test(fontName) || (flags & SERIF_FLAG) !== 0),
    isMonospace:
      MONOSPACE_NAME.test(fontName) || (flags & FIXED_PITCH_FLAG) !== 0,
    color: formatHexColor([red, green, blue]),
    isInvisible: renderMode === INVISIBLE_RENDER_MODE,
  };
}

/** Returns a function from a character index to its style. Equal styles are one object. */
function createStyleReader(
  textPage: TextPage,
): (characterIndex: number) => TextStyle {
  const getState = getTextStateReader(textPage);
  const stylesByObject = new Map<TextState, TextStyle>();
  const stylesByJson = new Map<string, TextStyle>();
  // Browsers write every letter as an object of its own.
  const stylesByState = new Map<string, TextStyle>();

  function internStyle(style: TextStyle): TextStyle {
    const json = JSON.stringify(style);
    if (!stylesByJson.has(json)) stylesByJson.set(json, style);
    return stylesByJson.get(json) ?? style;
  }

  return (characterIndex) => {
    const state = getState(characterIndex);
    let style = stylesByObject.get(state);
    if (!style) {
      const key = `${state.font} ${state.renderMode} ${state.channels}`;
      style = stylesByState.get(key) ?? internStyle(readStyle(textPage, state));
      stylesByState.set(key, style);
      stylesByObject.set(state, style);
    }
    return style;
  };
}

/** A style costs several calls to read, so a word whose ends agree is not read letter by letter. */
function continuesWord(
  previous: PositionedGlyph,
  { glyph }: PositionedGlyph,
): boolean {
  return (
    !glyph.followsSpace && CASED_LETTERS.test(previous.glyph.text + glyph.text)
  );
}

/** Compares glyphs of one font and size. An accent or a descender moves only one edge of a box. */
function isBaselineShifted(
  previous: Glyph,
  { rect, angle, fontSize }: Glyph,
): boolean {
  const topShift = rect.y - previous.rect.y;
  const bottomShift = topShift + rect.h - previous.rect.h;
  return (
    angle === 0 &&
    topShift * bottomShift > 0 &&
    Math.min(Math.abs(topShift), Math.abs(bottomShift)) >
      MAX_BASELINE_SHIFT * fontSize
  );
}

export function readRuns(
  textPage: TextPage,
  text: string,
  glyphsByLine: readonly PositionedGlyph[][],
): TextRun[] {
  const getStyle = createStyleReader(textPage);
  const groups = glyphsByLine.flatMap((line) =>
    groupConsecutive(
      groupConsecutive(line, continuesWord).flatMap((word) => {
        const firstStyle = getStyle(word[0].glyph.characterIndex);
        const isUniform =
          getStyle((word.at(-1) ?? word[0]).glyph.characterIndex) ===
          firstStyle;
        return word.map(({ glyph, start }) => ({
          glyph,
          start,
          style: isUniform ? firstStyle : getStyle(glyph.characterIndex),
        }));
      }),
      (previous, { glyph, style }) =>
        previous.style === style &&
        previous.glyph.fontSize === glyph.fontSize &&
        !isBaselineShifted(previous.glyph, glyph),
    ),
  );
  return groups.map((group) => {
    const [{ glyph, start, style }] = group;
    const last = group.at(-1) ?? group[0];
    const end = last.start + last.glyph.text.length;
    return {
      ...style,
      start,
      end,
      text: text.slice(start, end),
      rect: getUnionRect(group.map((item) => item.glyph.rect)),
      fontSize: glyph.fontSize,
      origin: readOrigin(textPage, glyph.characterIndex),
    };
  });
}
