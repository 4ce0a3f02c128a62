import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { transformRect, type Matrix } from "@sheaf/common/geometry/matrix";
import {
  formatFillColor,
  transformOperators,
} from "../../pdf/writing/operators";
import type { PdfTextWriter } from "../../pdf/writing/PdfTextWriter";
import { assertNoMissingCharacters, layoutText } from "../../text/layoutText";
import { loadFonts } from "../../text/loadFonts";
import { getTextBounds } from "../../text/textOutline";
import type { Drawing } from "./Drawing";

/** Returns null for blank text. */
export async function drawText(
  { rect, payload }: EditOpOf<"text">,
  textWriter: PdfTextWriter,
): Promise<Drawing | null> {
  const fonts = await loadFonts(payload, payload.text);
  const layout = layoutText(payload.text, fonts, {
    ...payload,
    boxWidth: rect.w,
  });
  assertNoMissingCharacters(layout);
  const bounds = getTextBounds(layout);
  if (!bounds) return null;
  const matrix: Matrix = [1, 0, 0, 1, rect.x, rect.y];
  return {
    operators: transformOperators(
      matrix,
      formatFillColor(payload.color) + textWriter.writeText(layout),
    ),
    bounds: transformRect(bounds, matrix),
    resources: { Font: textWriter.fontResources },
  };
}
