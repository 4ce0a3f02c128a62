import { LINE_HEIGHT_RATIO } from "../text/textStyle";
import type { FormField, WidgetStyle } from "./FormField";

const TEXT_PADDING = 2;
const MAX_AUTO_LINE_FONT_SIZE = 18;
const MAX_AUTO_BLOCK_FONT_SIZE = 12;

export function getBorderWidth(style: WidgetStyle): number {
  return style.borderColor ? style.borderWidth : 0;
}

/** Returns the distance from a widget's edge to its text. */
export function getTextInset(style: WidgetStyle): number {
  return getBorderWidth(style) + TEXT_PADDING;
}

/** Returns the size of a short value. A value that would overflow is drawn smaller. */
export function getMaxFontSize(
  field: FormField,
  style: WidgetStyle,
  widgetHeight: number,
): number {
  const maxAutoSize =
    field.isMultiline || field.kind === "list"
      ? MAX_AUTO_BLOCK_FONT_SIZE
      : MAX_AUTO_LINE_FONT_SIZE;
  const innerHeight = Math.max(
    widgetHeight - 2 * getBorderWidth(style),
    widgetHeight / 2,
  );
  return Math.min(
    style.fontSize || maxAutoSize,
    innerHeight / LINE_HEIGHT_RATIO,
  );
}
