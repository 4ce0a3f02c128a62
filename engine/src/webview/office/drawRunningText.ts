import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Size } from "@sheaf/common/geometry/types";
import type { DrawingLayer } from "../../operations/toPdf/office/Drawing";
import { ImageStore } from "./ImageStore";
import { parseRunningText } from "./parseRunningText";
import type { PrintSettings } from "./readPrintSettings";
import { recordCanvas } from "./recordCanvas";

const FONT = "8px Arial, sans-serif";
const LINE_HEIGHT = 10;
const COLOR = "#444444";

/** Draws a sheet's header and footer in the top and bottom margins of a page. */
export async function drawRunningText(
  { header, footer, margins }: PrintSettings,
  fields: Record<string, string>,
  { width, height }: Size,
): Promise<DrawingLayer> {
  function drawBand(
    context: CanvasRenderingContext2D,
    notation: string,
    centerY: number,
  ): void {
    const sections = parseRunningText(notation, fields);
    const placements = [
      [sections.L, "left", margins.left],
      [sections.C, "center", width / 2],
      [sections.R, "right", width - margins.right],
    ] as const;
    for (const [text, textAlign, x] of placements) {
      context.textAlign = textAlign;
      text
        .split("\n")
        .filter(Boolean)
        .forEach((line, index, { length }) =>
          context.fillText(
            line.trim(),
            x,
            centerY + (index - (length - 1) / 2) * LINE_HEIGHT,
            width - margins.left - margins.right,
          ),
        );
    }
  }

  const { items } = await recordCanvas(new ImageStore(), async (canvas) => {
    const context = Object.assign(canvas, { width, height }).getContext("2d")!;
    Object.assign(context, {
      font: FONT,
      fillStyle: COLOR,
      textBaseline: "middle",
    });
    drawBand(context, header, margins.top / 2);
    drawBand(context, footer, height - margins.bottom / 2);
  });
  return {
    items,
    crop: toOriginRect({ width, height }),
    matrix: [1, 0, 0, 1, 0, 0],
  };
}
