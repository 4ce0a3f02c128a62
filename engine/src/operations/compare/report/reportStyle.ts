import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type { Point } from "@sheaf/common/geometry/types";
import {
  formatFillColor,
  transformOperators,
} from "../../../pdf/writing/operators";
import type { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { layoutText } from "../../../text/layoutText";
import { loadFonts } from "../../../text/loadFonts";

export const SHEET_SIZE = getPaperSize("a4", "landscape");

export const REPORT_COLORS = {
  text: "#0f172a",
  secondaryText: "#586880",
  outline: "#cbd5e1",
  original: "#c81e1e",
  revised: "#15803d",
};

export interface Paragraph {
  text: string;
  fontSize: number;
  color: string;
  bold?: boolean;
}

interface TypesetParagraph {
  height: number;
  drawAt(topLeft: Point): string;
}

export async function typesetParagraph(
  writer: PdfTextWriter,
  { text, fontSize, color, bold }: Paragraph,
  boxWidth: number,
): Promise<TypesetParagraph> {
  const layout = layoutText(
    text,
    await loadFonts({ fontFamily: "sans", bold }, text),
    { fontSize, boxWidth },
  );
  return {
    height: layout.height,
    drawAt: ({ x, y }) =>
      transformOperators(
        [1, 0, 0, 1, x, y],
        formatFillColor(color) + writer.writeText(layout),
      ),
  };
}
