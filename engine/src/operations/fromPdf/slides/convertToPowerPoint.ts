import { getRectToRectMatrix } from "@sheaf/common/geometry/createMatrix";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import { transformRect, type Matrix } from "@sheaf/common/geometry/matrix";
import { scaleRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type { PageOptions } from "@sheaf/common/tools/fromPdf/documentTools";
import type { ExtractionReport } from "@sheaf/common/tools/fromPdf/extractionReport";
import PptxGenJS from "pptxgenjs";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { getTitle } from "../getTitle";
import { collectResults } from "../pages/convertPage";
import { mapPages } from "../pages/mapPages";
import type { SlideContent } from "../pages/readSlide";
import { createPlaceholderUrl, repackPresentation } from "./repackPresentation";
import type { TextBox } from "./textBoxes";

/** PowerPoint's limits, in points. */
const SLIDE_SIDES = { min: POINTS_PER_INCH, max: 56 * POINTS_PER_INCH };

function getSlideRect({ width, height }: Size): Rect {
  const scale = Math.min(1, SLIDE_SIDES.max / Math.max(width, height));
  const toSide = (length: number): number =>
    clamp(length * scale, SLIDE_SIDES.min, SLIDE_SIDES.max);
  return { x: 0, y: 0, w: toSide(width), h: toSide(height) };
}

function toInches(rect: Rect): Rect {
  return scaleRect(rect, 1 / POINTS_PER_INCH);
}

function addTextBox(
  slide: PptxGenJS.Slide,
  box: TextBox,
  toSlide: Matrix,
): void {
  const [scale] = toSlide;
  const runs = box.lines.flatMap((spans) =>
    spans.map(({ text, style }, index): PptxGenJS.TextProps => ({
      text,
      options: {
        fontFace: style.fontFamily,
        fontSize: Math.max(1, style.fontSize * scale),
        color: style.color.slice(1),
        bold: style.isBold,
        italic: style.isItalic,
        superscript: style.script === "superscript",
        subscript: style.script === "subscript",
        hyperlink: style.url ? { url: style.url } : undefined,
        rtlMode: box.isRightToLeft,
        breakLine: index === spans.length - 1,
      },
    })),
  );
  slide.addText(runs, {
    ...toInches(transformRect(box.rect, toSlide)),
    rotate: Math.round(box.angle),
    lineSpacing: box.linePitch * scale,
    align: box.isRightToLeft ? "right" : "left",
    valign: "top",
    margin: 0,
    wrap: false,
  });
}

function addSlide(
  presentation: PptxGenJS,
  { size, background, textBoxes }: SlideContent,
  slideIndex: number,
  slideRect: Rect,
): void {
  const slide = presentation.addSlide();
  const pageRect = fitInRect(size, slideRect);
  const fillsSlide = pageRect.x + pageRect.y < 1;
  if (background && fillsSlide)
    slide.background = {
      data: createPlaceholderUrl(background, slideIndex),
      path: `background.${background.extension}`,
    };
  else if (background)
    slide.addImage({
      ...toInches(pageRect),
      data: createPlaceholderUrl(background, slideIndex),
    });
  const toSlide = getRectToRectMatrix(toOriginRect(size), pageRect);
  for (const box of textBoxes) addTextBox(slide, box, toSlide);
}

/** All slides have one size, the first page's. Other pages are fitted to it. */
export async function convertToPowerPoint(
  [input]: OperationInputs,
  { pageRanges }: PageOptions,
  context: OperationContext,
): Promise<ExtractionReport> {
  const { results: slides, report } = collectResults(
    await mapPages("readSlide", undefined, input, pageRanges, context),
  );
  const presentation = Object.assign(new PptxGenJS(), {
    title: getTitle(input),
    subject: "",
    author: "",
    company: "",
  });
  const slideRect = getSlideRect(slides[0].size);
  const { w: width, h: height } = toInches(slideRect);
  presentation.defineLayout({ name: "page", width, height });
  presentation.layout = "page";
  slides.forEach((slide, index) =>
    addSlide(presentation, slide, index, slideRect),
  );
  const bytes = await presentation.write({ outputType: "uint8array" });
  await context.writeOutput(repackPresentation(bytes as Uint8Array, slides), {
    extension: "pptx",
  });
  return report;
}
