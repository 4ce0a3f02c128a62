import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import type { Point, Size } from "@sheaf/common/geometry/types";
import {
  FREE_SPACE_RATIOS,
  LINE_HEIGHT_RATIO,
} from "@sheaf/common/text/textStyle";
import type { TextStyle } from "react-native";
import { getWrapWidth } from "./fitTextBox";
import { getCombSpacing } from "./getCombSpacing";

// In font sizes.
/** Room for the letters that the engine has not measured yet. */
const GROWTH_ALLOWANCE = 2.5;
const AVERAGE_ADVANCE = 0.5;
/** The monospaced font's own metrics put its baseline this far above the engine's. */
const MONOSPACE_BASELINE_SHIFT = 0.07;

/** Returns the `origin` in page points and the `style` with which a TextInput matches the saved text. */
export function getInputLayout(
  object: EditOpOf<"text">,
  pageSize: Size,
  scale: number,
): { origin: Point; style: TextStyle } {
  const { rect, payload } = object;
  const { fontFamily, fontSize, color, align, cellWidth } = payload;
  const { spacing, indent } = getCombSpacing(cellWidth, fontSize);
  // The box lags behind the text while the engine loads a font.
  const lines = payload.text.split("\n");
  const estimatedWidth =
    Math.max(...lines.map((line) => line.length)) * fontSize * AVERAGE_ADVANCE;
  const height = Math.max(rect.h, lines.length * fontSize * LINE_HEIGHT_RATIO);
  const roomyWidth =
    Math.max(rect.w, estimatedWidth) + fontSize * GROWTH_ALLOWANCE;
  const width = cellWidth
    ? roomyWidth
    : Math.min(roomyWidth, getWrapWidth(object, pageSize));
  return {
    origin: {
      x: rect.x + indent + (rect.w - width) * FREE_SPACE_RATIOS[align],
      y:
        rect.y +
        (fontFamily === "mono" ? fontSize * MONOSPACE_BASELINE_SHIFT : 0),
    },
    style: {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale) + 1,
      fontSize: fontSize * scale,
      lineHeight: fontSize * scale * LINE_HEIGHT_RATIO,
      letterSpacing: spacing * scale,
      textAlign: align,
      color,
    },
  };
}
