import type { IParagraphOptions } from "docx";
import type { TextBlock } from "../../../structure/DocumentModel";
import { getMainStyle, getText, isRightToLeft } from "../../../structure/spans";
import { toTwips } from "../units";

/** Word's single line spacing, in font sizes. */
const SINGLE_PITCH = 1.18;

/** `gapAbove` is the blank space that the PDF has over the block, in points. */
export function getParagraphProperties(
  { kind, spans, format }: TextBlock,
  gapAbove: number,
): IParagraphOptions {
  const { fontSize } = getMainStyle(spans);
  const { alignment, indent, firstLineIndent, linePitch, tabStops } = format;
  const pitch = Math.max(linePitch ?? 0, SINGLE_PITCH * fontSize);
  const spacing = {
    before: toTwips(Math.max(0, gapAbove - (pitch - fontSize))),
    ...(linePitch !== null &&
      ({ line: toTwips(linePitch), lineRule: "atLeast" } as const)),
  };
  if (kind === "aside") return { spacing };
  const wordAlignment = alignment === "justify" ? "both" : alignment;
  // Word mirrors "left" and "right" in a right-to-left paragraph.
  if (isRightToLeft(getText(spans)))
    return {
      spacing,
      bidirectional: true,
      alignment: alignment === "right" ? undefined : wordAlignment,
    };
  return {
    spacing,
    alignment: wordAlignment,
    indent: {
      left: toTwips(indent),
      [firstLineIndent < 0 ? "hanging" : "firstLine"]: toTwips(
        Math.abs(firstLineIndent),
      ),
    },
    tabStops: tabStops.map((stop) => ({
      type: stop.alignment,
      position: toTwips(stop.position),
    })),
  };
}
