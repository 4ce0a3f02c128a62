import {
  getMaxFontSize,
  getTextInset,
} from "@sheaf/common/forms/fieldTextMetrics";
import { LINE_HEIGHT_RATIO } from "@sheaf/common/text/textStyle";
import type { TextStyle } from "react-native";
import { getCombSpacing } from "../../editor/text/getCombSpacing";
import type { FieldTarget } from "./fieldTargets";

/** Sizes a TextInput to lie on a widget, whose top-left corner is its origin. `scale` is in pixels per point. */
export function getInputStyle(
  { field, widget: { rect, style, textAngle } }: FieldTarget,
  fittedFontSize: number | undefined,
  scale: number,
): TextStyle {
  const [width, height] = textAngle % 180 ? [rect.h, rect.w] : [rect.w, rect.h];
  const fontSize = fittedFontSize ?? getMaxFontSize(field, style, height);
  const inset = getTextInset(style) * scale;
  const inputStyle: TextStyle = {
    left: ((rect.w - width) / 2) * scale,
    top: ((rect.h - height) / 2) * scale,
    width: width * scale,
    height: height * scale,
    transform: [{ rotate: `${textAngle}deg` }],
    paddingLeft: inset,
    // The caret needs room after text that was shrunk to fill the line.
    paddingRight: style.align === "left" && !field.isMultiline ? 0 : inset,
    fontSize: fontSize * scale,
    textAlign: style.align,
    color: style.color,
  };
  if (field.isComb && field.maxLength) {
    const cellWidth = width / field.maxLength;
    const { spacing, indent } = getCombSpacing(cellWidth, fontSize);
    return {
      ...inputStyle,
      width: (width + cellWidth / 2) * scale,
      paddingLeft: indent * scale,
      paddingRight: 0,
      letterSpacing: spacing * scale,
      textAlign: "left",
    };
  }
  if (!field.isMultiline) return inputStyle;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO * scale;
  const paddingTop = Math.min(inset, (height * scale - lineHeight) / 2);
  return { ...inputStyle, lineHeight, paddingTop, textAlignVertical: "top" };
}
