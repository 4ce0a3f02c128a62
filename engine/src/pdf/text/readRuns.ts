import type { Ptr } from "@embedpdf/engine-runtime";
import { formatHexColor } from "@sheaf/common/formatHexColor";
import { transformPoint } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import { groupConsecutive } from "@sheaf/common/groupConsecutive";
import type { TextRun, TextStyle } from "@sheaf/common/text/PageText";
import { readOutputs, readUtf8 } from "../readOutputs";
import type { PositionedGlyph } from "./buildPageText";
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

function readStyle({ runtime }: TextPage, textObject: Ptr): TextStyle {
  const { fn } = runtime;
  const font = fn.FPDFTextObj_GetFont(textObject);
  const fontName = readUtf8(runtime, (buffer, byteCount) =>
    fn.FPDFFont_GetBaseFontName(font, buffer, byteCount),
  ).replace(SUBSET_PREFIX, "");
  const flags = Math.max(0, fn.FPDFFont_GetFlags(font));
  const renderMode = fn.FPDFTextObj_GetTextRenderMode(textObject);
  const [red = 0, green = 0, blue = 0] = readOutputs(runtime, "i32", 4, (at) =>
    fn.FPDFPageObj_GetFillColor(textObject, at(0), at(1), at(2), at(3)),
  );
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
  const { runtime, pointer } = textPage;
  const stylesByObject = new Map<Ptr, TextStyle>();
  const stylesByJson = new Map<string, TextStyle>();
  return (characterIndex) => {
    const object = runtime.fn.FPDFText_GetTextObject(pointer, characterIndex);
    let style = stylesByObject.get(object);
    if (!style) {
      const newStyle = readStyle(textPage, object);
      const json = JSON.stringify(newStyle);
      style = stylesByJson.get(json) ?? newStyle;
      stylesByJson.set(json, style);
      stylesByObject.set(object, style);
    }
    return style;
  };
}

function readOrigin({ runtime, pointer }: TextPage, index: number): Point {
  const [x = 0, y = 0] = readOutputs(runtime, "f64", 2, (at) =>
    runtime.fn.FPDFText_GetCharOrigin(pointer, index, at(0), at(1)),
  );
  return { x, y };
}

export function readRuns(
  textPage: TextPage,
  text: string,
  glyphsByLine: readonly PositionedGlyph[][],
): TextRun[] {
  const toDisplay = getPdfToDisplayMatrix(textPage.geometry);
  const getStyle = createStyleReader(textPage);
  const groups = glyphsByLine.flatMap((line) =>
    groupConsecutive(
      line.map(({ glyph, start }) => ({
        glyph,
        start,
        style: getStyle(glyph.characterIndex),
      })),
      (previous, { glyph, style }) =>
        previous.style === style && previous.glyph.fontSize === glyph.fontSize,
    ),
  );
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
