import type { PdfDict } from "@libpdf/core";
import { getDisplayToPdfMatrix } from "@sheaf/common/geometry/pageTransform";
import { getSum } from "@sheaf/common/math/getSum";
import type { RecognizedParagraph } from "../../ocr/Recognition";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { PageContentWriter } from "../../pdf/objects/PageContentWriter";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import { INVISIBLE_RENDER_MODE } from "../../pdf/text/TextPage";
import { transformOperators } from "../../pdf/writing/operators";
import { PdfTextWriter } from "../../pdf/writing/PdfTextWriter";
import type { Cluster, ClusterGlyph, Font } from "../../text/Font";
import { UNITS_PER_EM } from "../../text/FontFile";
import {
  toTextSegments,
  type SegmentWord,
  type TextSegment,
} from "./toTextSegments";

/** Glyph widths are multiples of this, which bounds the number of glyphs. */
const WIDTH_STEP = UNITS_PER_EM / 16;
const SPACE_WIDTH = 2 * WIDTH_STEP;
const GLYPH_TOP = 13 * WIDTH_STEP;
const GLYPH_BOTTOM = -3 * WIDTH_STEP;

/**
 * Adds invisible text to pages. Each glyph is a box as wide as its letter in
 * the picture, so a word fits without the spacing that readers would split it at.
 */
export class TextLayerWriter {
  private readonly glyphs = new Map<string, ClusterGlyph>();
  private readonly textWriter: PdfTextWriter;
  private readonly contentWriter: PageContentWriter;

  /** `font` gives the relative widths of a word's letters. */
  constructor(
    private readonly pdf: ObjectModel,
    private readonly font: Font,
  ) {
    this.textWriter = new PdfTextWriter(pdf);
    this.contentWriter = new PageContentWriter(pdf);
  }

  addTextLayer(
    page: PdfDict,
    paragraphs: readonly RecognizedParagraph[],
  ): void {
    const operators = paragraphs
      .flatMap(({ lines }) => lines.flatMap(toTextSegments))
      .map((segment) => this.writeSegment(segment));
    this.contentWriter.appendContent(
      page,
      transformOperators(
        getDisplayToPdfMatrix(readPageGeometry(this.pdf, page)),
        `${INVISIBLE_RENDER_MODE} Tr\n${operators.join("")}`,
      ),
    );
    const fonts = this.contentWriter.getResourceEntries(page, "Font");
    for (const [name, ref] of Object.entries(this.textWriter.fontResources))
      fonts.set(name, ref);
  }

  /** Call once, after the last page. */
  embedFont(): void {
    this.textWriter.embedFonts();
  }

  private writeSegment({ matrix, fontSize, words }: TextSegment): string {
    const unitsPerPoint = UNITS_PER_EM / fontSize;
    const clusters = words.flatMap((word) => this.fitWord(word, unitsPerPoint));
    const width = getSum(words.map(({ advance }) => advance));
    return transformOperators(
      matrix,
      this.textWriter.writeText({
        fontSize,
        width,
        height: fontSize,
        lines: [{ x: 0, baselineY: 0, width, clusters }],
        missingCharacters: [],
      }),
    );
  }

  /** Returns the letters of `word` and the space after it. */
  private fitWord(word: SegmentWord, unitsPerPoint: number): Cluster[] {
    const letters = this.font.shapeRun(word.text, 0, false);
    const naturalWidth = getSum(letters.map(({ glyph }) => glyph.width));
    const scale = (word.width * unitsPerPoint) / Math.max(1, naturalWidth);
    let [exactEnd, roundedEnd] = [0, 0];
    const clusters = letters.map(({ glyph }) => {
      exactEnd += glyph.width * scale;
      const advance =
        Math.max(1, Math.round((exactEnd - roundedEnd) / WIDTH_STEP)) *
        WIDTH_STEP;
      roundedEnd += advance;
      return {
        glyph: this.getGlyph(glyph.text, advance),
        advance,
        textIndex: 0,
      };
    });
    const advance = word.advance * unitsPerPoint - roundedEnd;
    return [
      ...clusters,
      { glyph: this.getGlyph(" ", SPACE_WIDTH), advance, textIndex: 0 },
    ];
  }

  private getGlyph(text: string, width: number): ClusterGlyph {
    const key = `${width} ${text}`;
    let glyph = this.glyphs.get(key);
    if (!glyph) {
      const corners = [
        { x: 0, y: GLYPH_BOTTOM },
        { x: 0, y: GLYPH_TOP },
        { x: width, y: GLYPH_TOP },
        { x: width, y: GLYPH_BOTTOM },
      ];
      const contours = [
        corners.map((point) => ({ ...point, isOnCurve: true })),
      ];
      glyph = { font: this.font, text, width, contours, isRightToLeft: false };
      this.glyphs.set(key, glyph);
    }
    return glyph;
  }
}
