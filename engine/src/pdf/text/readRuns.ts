import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { formatHexColor } from "@sheaf/common/color/formatHexColor";
import { transformPoint } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import type { TextRun, TextStyle } from "@sheaf/common/text/PageText";
import { readFontName } from "../objectStyles";
import { readOutputs } from "../readOutputs";
import type { PositionedGlyph } from "./buildPageText";
import { getTextStateReader, type TextState } from "./getTextStateReader";
import { INVISIBLE_RENDER_MODE, type TextPage } from "./TextPage";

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
  /serif|times|tinos|roman|georgia|cambria|garamond|^cm(r|bx)/i;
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

function isSameState(first: TextState, second: TextState): boolean {
  return (
    first.font === second.font &&
    first.renderMode === second.renderMode &&
    first.channels.every((value, index) => value === second.channels[index])
  );
}

/** Returns a function from a character index to its style. Equal styles are one object. */
function createStyleReader(
  textPage: TextPage,
): (characterIndex: number) => TextStyle {
  const getState = getTextStateReader(textPage);
  const stylesByJson = new Map<string, TextStyle>();
  // Browsers write every letter as an object of its own.
  const stylesByState = new Map<string, TextStyle>();

  function internStyle(style: TextStyle): TextStyle {
    const json = JSON.stringify(style);
    if (!stylesByJson.has(json)) stylesByJson.set(json, style);
    return stylesByJson.get(json) ?? style;
  }

  let last: { state: TextState; style: TextStyle } | undefined;
  return (characterIndex) => {
    const state = getState(characterIndex);
    if (last && isSameState(last.state, state)) return last.style;
    const key = `${state.font} ${state.renderMode} ${state.channels}`;
    const style =
      stylesByState.get(key) ?? internStyle(readStyle(textPage, state));
    stylesByState.set(key, style);
    last = { state, style };
    return style;
  };
}

function readOrigin({ runtime, pointer }: TextPage, index: number): Point {
  const [x = 0, y = 0] = readOutputs(runtime, "f64", 2, (getPointer) =>
    runtime.fn.FPDFText_GetCharOrigin(
      pointer,
      index,
      getPointer(0),
      getPointer(1),
    ),
  );
  return { x, y };
}

/** A style costs several calls to read, so a word whose ends agree is not read letter by letter. */
function listStyles(
  line: readonly PositionedGlyph[],
  getStyle: (characterIndex: number) => TextStyle,
): TextStyle[] {
  const styles: TextStyle[] = [];
  const isLetter = (index: number): boolean =>
    CASED_LETTERS.test(line[index]?.glyph.text ?? "");
  const getStyleAt = (index: number): TextStyle =>
    getStyle(line[index]!.glyph.characterIndex);
  while (styles.length < line.length) {
    const firstStyle = getStyleAt(styles.length);
    let end = styles.length + 1;
    if (isLetter(styles.length))
      while (isLetter(end) && !line[end]!.glyph.followsSpace) end++;
    const isUniform = getStyleAt(end - 1) === firstStyle;
    while (styles.length < end)
      styles.push(isUniform ? firstStyle : getStyleAt(styles.length));
  }
  return styles;
}

export function readRuns(
  textPage: TextPage,
  text: string,
  glyphsByLine: readonly PositionedGlyph[][],
): TextRun[] {
  const toDisplay = getPdfToDisplayMatrix(textPage.geometry);
  const getStyle = createStyleReader(textPage);
  const groups = glyphsByLine.flatMap((line) => {
    const styles = listStyles(line, getStyle);
    return groupConsecutive(
      line.map(({ glyph, start }, index) => ({
        glyph,
        start,
        style: styles[index]!,
      })),
      (previous, { glyph, style }) =>
        previous.style === style && previous.glyph.fontSize === glyph.fontSize,
    );
  });
  return groups.map((group) => {
    const [{ glyph, start, style }] = group;
    const last = group.at(-1) ?? group[0];
    const end = last.start + last.glyph.text.length;
    const origin = readOrigin(textPage, glyph.characterIndex);
    return {
      ...style,
      start,
      end,
      text: text.slice(start, end),
      rect: getUnionRect(group.map((item) => item.glyph.rect)),
      fontSize: glyph.fontSize,
      origin: transformPoint(origin, toDisplay),
    };
  });
}
