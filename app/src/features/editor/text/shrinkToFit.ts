import {
  FREE_SPACE_RATIOS,
  LINE_HEIGHT_RATIO,
} from "@sheaf/common/text/textStyle";
import { withPayload, type EditorObject } from "../model/EditorObject";
import type { Editor } from "../state/Editor";
import { fitTextBox, measureText } from "./fitTextBox";
import { getLineTop, type FitArea } from "./textPlacement";

type TextObject = EditorObject<"text">;

/** The font sizes to try for a maximum of 12 points. Other maximums scale them. */
const FONT_SIZES = [12, 11, 10, 9, 8, 7] as const;

function getLineCapacity({ rect }: FitArea, fontSize: number): number {
  return Math.max(1, Math.floor(rect.h / (fontSize * LINE_HEIGHT_RATIO)));
}

/** The last line stands on the area's bottom edge. Only an area with room for several lines wraps the text. */
function placeInArea(
  object: TextObject,
  area: FitArea,
  lineCount: number,
): TextObject {
  const { fontSize, align } = object.payload;
  const { x, y, w, h } = area.rect;
  const containedLineCount = Math.min(
    lineCount,
    getLineCapacity(area, fontSize),
  );
  const hasAutoWidth = containedLineCount === 1;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const boxWidth = hasAutoWidth ? fontSize : w;
  const rect = {
    x: x + (w - boxWidth) * FREE_SPACE_RATIOS[align],
    y: getLineTop(y + h, fontSize) - (containedLineCount - 1) * lineHeight,
    w: boxWidth,
    h: containedLineCount * lineHeight,
  };
  return withPayload<"text">({ ...object, rect }, { hasAutoWidth });
}

/** Gives `object` the largest font size at which it stays inside `area`, or else the smallest. */
export async function shrinkToFit(
  editor: Editor,
  object: TextObject,
  area: FitArea,
): Promise<TextObject> {
  const typedLineCount = object.payload.text.split("\n").length;
  let placed = object;
  for (const size of FONT_SIZES) {
    const fontSize = (size * area.maxFontSize) / FONT_SIZES[0];
    const resized = withPayload<"text">(object, { fontSize });
    const layout = await measureText(editor, resized, area.rect.w);
    if (!layout) break;
    const lineCount = Math.max(
      1,
      Math.round(layout.height / (fontSize * LINE_HEIGHT_RATIO)),
    );
    placed = placeInArea(resized, area, lineCount);
    if (lineCount <= Math.max(typedLineCount, getLineCapacity(area, fontSize)))
      break;
  }
  return fitTextBox(editor, placed);
}
