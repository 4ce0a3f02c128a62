import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Worksheet } from "@silurus/ooxml/xlsx";
import type {
  DrawingItem,
  DrawingLayer,
} from "../../operations/toPdf/office/Drawing";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import { DEFAULT_FONT_SIZE } from "./cellStyles";
import type { SheetPage } from "./drawSheetArea";
import { parseRunningText, type RunStyle } from "./parseRunningText";
import type { PrintSettings } from "./readPrintSettings";
import type { RunningPicture } from "./readRunningPictures";
import { PIXEL_RATIO, recordCanvas } from "./recordCanvas";
import { drawSection, measureSection } from "./runningSection";
import type { SheetRenderer } from "./SheetRenderer";

const PIXELS_PER_POINT = PIXEL_RATIO / POINTS_PER_PIXEL;
/** In points: how near the paper's edge text may move to stay clear of the cells. */
const MIN_EDGE_DISTANCE = 6;
const ANCHOR_RATIOS = [
  ["L", 0],
  ["C", 0.5],
  ["R", 1],
] as const;
const PICTURE_SUFFIXES = { odd: "", even: "EVEN", first: "FIRST" };

interface RunningContent {
  pictures: Map<string, RunningPicture>;
  /** The values of codes such as `P`. */
  fields: Record<string, string>;
  pageNumber: number;
  /** Of its sheet. */
  isFirstPage: boolean;
}

function getDefaultStyle(sheet: Worksheet): RunStyle {
  return {
    fontName: sheet.defaultFontFamily ?? "",
    fontSize: sheet.defaultFontSize ?? DEFAULT_FONT_SIZE,
    bold: false,
    italic: false,
    underline: false,
    color: "black",
  };
}

export function printsPageCount({ runningTexts }: PrintSettings): boolean {
  return Object.values(runningTexts).some(
    (text) => text && (text.header + text.footer).includes("&N"),
  );
}

/** Returns the layers of `page` with its header and footer, whose pictures lie behind the cells. */
export async function drawRunningText(
  { sheet, images }: SheetRenderer,
  { runningTexts, margins, scalesRunningText }: PrintSettings,
  { pictures, fields, pageNumber, isFirstPage }: RunningContent,
  { width, height, zoom, layers }: SheetPage,
): Promise<DrawingLayer[]> {
  const parity = pageNumber % 2 === 0 && runningTexts.even ? "even" : "odd";
  const pageKind = isFirstPage && runningTexts.first ? "first" : parity;
  const { header = "", footer = "" } = runningTexts[pageKind] ?? {};
  if (!header && !footer) return layers;
  const contentWidth = width - margins.left - margins.right;

  function drawBand(context: CanvasRenderingContext2D, band: "H" | "F"): void {
    const [notation, distance, margin] =
      band === "H"
        ? [header, margins.header, margins.top]
        : [footer, margins.footer, margins.bottom];
    const sections = parseRunningText(notation, fields, getDefaultStyle(sheet));
    for (const [code, anchorRatio] of ANCHOR_RATIOS) {
      const picture = pictures.get(code + band + PICTURE_SUFFIXES[pageKind]);
      const section = measureSection(sections[code], picture);
      const scale = Math.min(
        scalesRunningText ? zoom : 1,
        contentWidth / section.width,
      );
      const sectionHeight = section.height * scale;
      const edgeDistance = picture
        ? distance
        : Math.max(
            Math.min(distance, margin - sectionHeight),
            MIN_EDGE_DISTANCE,
          );
      context.save();
      context.translate(
        margins.left + contentWidth * anchorRatio,
        band === "H" ? edgeDistance : height - edgeDistance - sectionHeight,
      );
      context.scale(scale, scale);
      drawSection(context, section, anchorRatio);
      context.restore();
    }
  }

  const size = {
    width: width * PIXELS_PER_POINT,
    height: height * PIXELS_PER_POINT,
  };
  const recording = await recordCanvas(images, async (canvas) => {
    const context = Object.assign(canvas, size).getContext("2d")!;
    context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    drawBand(context, "H");
    drawBand(context, "F");
  });
  const createLayer = (
    isIncluded: (item: DrawingItem) => boolean,
  ): DrawingLayer => ({
    items: recording.items.filter(isIncluded),
    crop: toOriginRect(size),
    matrix: [1 / PIXELS_PER_POINT, 0, 0, 1 / PIXELS_PER_POINT, 0, 0],
  });
  return [
    createLayer(({ kind }) => kind === "image"),
    ...layers,
    createLayer(({ kind }) => kind !== "image"),
  ];
}
