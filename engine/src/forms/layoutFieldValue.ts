import type { Shape } from "@sheaf/common/editor/shapes";
import {
  getBorderWidth,
  getMaxFontSize,
  getTextInset,
} from "@sheaf/common/forms/fieldTextMetrics";
import { getValueText, listValues } from "@sheaf/common/forms/fieldValues";
import type { FormField, WidgetStyle } from "@sheaf/common/forms/FormField";
import { fillRects } from "@sheaf/common/forms/widgetShapes";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import {
  FREE_SPACE_RATIOS,
  LINE_HEIGHT_RATIO,
} from "@sheaf/common/text/textStyle";
import { layoutText, type TextLayout } from "../text/layoutText";
import { loadFonts, type FontSet } from "../text/loadFonts";

/** Acrobat's colour for the selected rows of a list. */
const SELECTION_COLOR = "#99c1da";
const PASSWORD_CHARACTER = "•";
const SHRINK_STEP_RATIO = 0.94;
const MIN_FONT_SIZE = 1;

export interface PlacedText extends Point {
  layout: TextLayout;
}

/** In the widget's own upright space: from its top-left corner, with y down. */
interface FieldLayout {
  texts: PlacedText[];
  /** Drawn behind `texts`. */
  shapes: Shape[];
}

interface TextFrame extends Size {
  style: WidgetStyle;
  fontSize: number;
  /** The area inside the border. */
  innerRect: Rect;
  textInset: number;
  textWidth: number;
}

function layoutLine(
  text: string,
  fonts: FontSet,
  { style, fontSize, textInset, textWidth }: TextFrame,
  row: Rect,
): PlacedText {
  let layout = layoutText(text, fonts, { fontSize });
  if (layout.width > textWidth) {
    const fittedSize = (fontSize * textWidth) / layout.width;
    layout = layoutText(text, fonts, { fontSize: fittedSize });
  }
  return {
    layout,
    x: textInset + (textWidth - layout.width) * FREE_SPACE_RATIOS[style.align],
    y: row.y + (row.h - layout.height) / 2,
  };
}

function layoutParagraphs(
  text: string,
  fonts: FontSet,
  { style, fontSize, innerRect, textInset, textWidth, height }: TextFrame,
): PlacedText {
  const options = { boxWidth: textWidth, align: style.align };
  let layout = layoutText(text, fonts, { ...options, fontSize });
  while (layout.height > innerRect.h && layout.fontSize > MIN_FONT_SIZE) {
    // Wrapped text covers an area that is proportional to its size squared.
    const areaRatio = Math.sqrt(innerRect.h / layout.height);
    const nextSize = layout.fontSize * Math.min(SHRINK_STEP_RATIO, areaRatio);
    layout = layoutText(text, fonts, { ...options, fontSize: nextSize });
  }
  const y = Math.min(textInset, (height - layout.height) / 2);
  return { layout, x: textInset, y };
}

function layoutComb(
  text: string,
  fonts: FontSet,
  { style, fontSize, width, height }: TextFrame,
  cellCount: number,
): PlacedText {
  const cellWidth = width / cellCount;
  const layout = layoutText(text, fonts, {
    fontSize: Math.min(fontSize, cellWidth * LINE_HEIGHT_RATIO),
    cellWidth,
  });
  const freeCellCount = Math.round((width - layout.width) / cellWidth);
  return {
    layout,
    x: Math.floor(freeCellCount * FREE_SPACE_RATIOS[style.align]) * cellWidth,
    y: (height - layout.height) / 2,
  };
}

/** Shows the rows that fit, scrolled to the first selected one. */
async function layoutList(
  { options, value }: FormField,
  frame: TextFrame,
): Promise<FieldLayout> {
  const { innerRect } = frame;
  const values = listValues(value);
  const rowHeight = frame.fontSize * LINE_HEIGHT_RATIO;
  const rowCount = Math.max(1, Math.floor(innerRect.h / rowHeight));
  const topIndex = clamp(
    options.findIndex((option) => values.includes(option.value)),
    0,
    Math.max(0, options.length - rowCount),
  );
  const rows = options
    .slice(topIndex, topIndex + rowCount)
    .map((option, index) => ({
      ...option,
      rect: { ...innerRect, y: innerRect.y + index * rowHeight, h: rowHeight },
    }));
  const fonts = await loadFonts(
    frame.style,
    rows.map(({ label }) => label).join(""),
  );
  return {
    texts: rows.map(({ label, rect }) => layoutLine(label, fonts, frame, rect)),
    shapes: rows
      .filter((row) => values.includes(row.value))
      .map(({ rect }) => fillRects([rect], SELECTION_COLOR)),
  };
}

function createTextFrame(
  field: FormField,
  style: WidgetStyle,
  { width, height }: Size,
): TextFrame {
  const borderWidth = Math.min(getBorderWidth(style), height / 4);
  const textInset = Math.min(getTextInset(style), width / 8);
  return {
    width,
    height,
    style,
    fontSize: getMaxFontSize(field, style, height),
    innerRect: inflateRect(toOriginRect({ width, height }), -borderWidth),
    textInset,
    textWidth: width - 2 * textInset,
  };
}

function layoutValueText(
  field: FormField,
  text: string,
  fonts: FontSet,
  frame: TextFrame,
): PlacedText {
  if (field.isComb && field.maxLength)
    return layoutComb(text, fonts, frame, field.maxLength);
  return field.isMultiline
    ? layoutParagraphs(text, fonts, frame)
    : layoutLine(text, fonts, frame, frame.innerRect);
}

/** Lays out the value of a text or choice field. Text shrinks to fit, since clipped text would not print. */
export async function layoutFieldValue(
  field: FormField,
  style: WidgetStyle,
  size: Size,
): Promise<FieldLayout> {
  const frame = createTextFrame(field, style, size);
  if (field.kind === "list") return layoutList(field, frame);
  const valueText = getValueText(field, field.value);
  const text = field.isPassword
    ? PASSWORD_CHARACTER.repeat([...valueText].length)
    : valueText;
  const fonts = await loadFonts(style, text);
  return { texts: [layoutValueText(field, text, fonts, frame)], shapes: [] };
}
