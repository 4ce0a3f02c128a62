import { Paragraph, type IParagraphOptions } from "docx";
import { toTwips } from "../units";

/** In points. */
export const MIN_SPACER_HEIGHT = 1;

/** A table has no spacing of its own, and Word joins two tables that touch. */
export function createSpacer(
  height: number,
  options?: IParagraphOptions,
): Paragraph {
  return new Paragraph({
    ...options,
    spacing: {
      line: toTwips(Math.max(MIN_SPACER_HEIGHT, height)),
      lineRule: "exact",
    },
  });
}
