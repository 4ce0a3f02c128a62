import { PdfDict, PdfNumber, type PdfRef } from "@libpdf/core";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import { BASELINE_RATIO, getFontAssetName } from "@sheaf/common/text/textStyle";
import type { Raster } from "../../../messaging/Raster";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { INVISIBLE_RENDER_MODE } from "../../../pdf/text/TextPage";
import {
  formatOperator,
  transformOperators,
} from "../../../pdf/writing/operators";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { layoutText } from "../../../text/layoutText";
import { loadFonts, type FontSet } from "../../../text/loadFonts";
import type * as officeSession from "../../../webview/office/officeSession";
import type { createPageModuleClient } from "../../../worker/remoteClients";
import type { TaskContext } from "../../../worker/TaskContext";
import type { DrawingItem, DrawingLayer, ImageItem, TextItem } from "./Drawing";
import { embedPicture } from "./embedPicture";

/** An image's first row is at the top of the unit square, where PDF has y = 1. */
const FLIP_UNIT_SQUARE: Matrix = [1, 0, 0, -1, 0, 1];
/** Around rasterized text, in font sizes: some scripts stack marks far from the baseline. */
const GLYPH_OVERHANG = { side: 0.3, above: 1.3, below: 0.7 };
/** A symbol of Wingdings, which the layout measures as a missing glyph if no system font has it. */
const DINGBAT = /^[\u2b00-\u2bff\u{1f500}-\u{1f8ff}]\ufe0e?$/u;

export type SessionClient = ReturnType<
  typeof createPageModuleClient<Omit<typeof officeSession, "startSession">>
>;

/** Loads each style's fonts for all of its text, which tells Japanese from Chinese. */
async function loadFontSets(
  items: readonly DrawingItem[],
): Promise<Map<string, FontSet>> {
  const textsByStyle = new Map<string, Pick<TextItem, "style" | "text">>();
  for (const item of items) {
    if (item.kind !== "text") continue;
    const key = getFontAssetName(item.style);
    textsByStyle.set(key, {
      style: item.style,
      text: (textsByStyle.get(key)?.text ?? "") + item.text,
    });
  }
  return new Map(
    await Promise.all(
      [...textsByStyle].map(
        async ([key, { style, text }]) =>
          [key, await loadFonts(style, text)] as const,
      ),
    ),
  );
}

/** Writes recorded canvas items as content stream operators. All pages share `resources`. */
export class DrawingWriter {
  /** The characters that no bundled font covers. */
  readonly rasterizedCharacters = new Set<string>();
  readonly resourcesRef: PdfRef;
  private readonly resources = {
    Font: new PdfDict(),
    XObject: new PdfDict(),
    ExtGState: new PdfDict(),
  };
  private readonly imageNames = new Map<number, string>();
  private readonly textWriter: PdfTextWriter;

  constructor(
    private readonly pdf: ObjectModel,
    private readonly callSession: SessionClient,
    private readonly context: TaskContext,
  ) {
    this.textWriter = new PdfTextWriter(pdf);
    this.resourcesRef = pdf.register(PdfDict.of(this.resources));
  }

  async writeLayer({ items, crop, matrix }: DrawingLayer): Promise<string> {
    const fontSets = await loadFontSets(items);
    let content = formatOperator([crop.x, crop.y, crop.w, crop.h], "re W n");
    for (const item of items) {
      const state =
        (item.clip?.operators ?? "") + this.formatOpacity(item.opacity);
      const operators = await this.writeItem(item, fontSets);
      content += state ? `q\n${state}${operators}Q\n` : operators;
    }
    return transformOperators(matrix, content);
  }

  /** Call once, after the last layer. */
  embedFonts(): void {
    this.textWriter.embedFonts();
    for (const [name, ref] of Object.entries(this.textWriter.fontResources))
      this.resources.Font.set(name, ref);
  }

  private writeItem(
    item: DrawingItem,
    fontSets: Map<string, FontSet>,
  ): string | Promise<string> {
    if (item.kind === "path") return item.operators;
    if (item.kind === "image") return this.writeImage(item);
    return this.writeText(item, fontSets.get(getFontAssetName(item.style))!);
  }

  private formatOpacity(opacity: number): string {
    if (opacity === 1) return "";
    const percent = Math.round(opacity * 100);
    const alpha = PdfNumber.of(percent / 100);
    this.resources.ExtGState.set(
      `Opacity${percent}`,
      PdfDict.of({ ca: alpha, CA: alpha }),
    );
    return `/Opacity${percent} gs\n`;
  }

  private writeText(item: TextItem, fonts: FontSet): string | Promise<string> {
    const {
      text,
      color,
      direction,
      letterSpacing,
      style: { fontSize },
    } = item;
    // A canvas draws a tab or a line break as a space.
    const line = text.replace(/[\t-\r\u2028\u2029]/g, " ");
    const layout = layoutText(line, fonts, { fontSize, direction });
    if (color && layout.missingCharacters.length > 0) {
      for (const character of layout.missingCharacters)
        this.rasterizedCharacters.add(character);
      return this.writeRasterizedText(item);
    }

    // The layout may have measured a system font, whose widths the text must keep.
    const clusterCount = layout.lines[0]?.clusters.length ?? 0;
    const naturalWidth = layout.width + clusterCount * letterSpacing;
    if (naturalWidth <= 0) return "";
    const width = DINGBAT.test(text) ? naturalWidth : item.width;
    const toBaseline: Matrix = [
      width / naturalWidth,
      0,
      0,
      1,
      (item.width - width) / 2,
      -BASELINE_RATIO * fontSize,
    ];
    return transformOperators(
      roundMatrix(multiplyMatrices(toBaseline, item.matrix)),
      (color
        ? formatOperator(color, "rg")
        : formatOperator([INVISIBLE_RENDER_MODE], "Tr")) +
        (letterSpacing ? formatOperator([letterSpacing], "Tc") : "") +
        this.textWriter.writeText(layout),
    );
  }

  private async writeRasterizedText(item: TextItem): Promise<string> {
    const { fontSize } = item.style;
    const { side, above, below } = GLYPH_OVERHANG;
    const box = {
      x: -side * fontSize,
      y: -above * fontSize,
      w: item.width + 2 * side * fontSize,
      h: (above + below) * fontSize,
    };
    const raster = await this.callSession(
      "rasterizeText",
      { item, box },
      this.context,
    );
    return formatImage(
      await this.addImage(raster),
      multiplyMatrices([box.w, 0, 0, box.h, box.x, box.y], item.matrix),
    );
  }

  private async writeImage({ imageId, matrix }: ImageItem): Promise<string> {
    const name =
      this.imageNames.get(imageId) ??
      (await this.addImage(
        await this.callSession("takeImage", imageId, this.context),
      ));
    this.imageNames.set(imageId, name);
    return formatImage(name, matrix);
  }

  private async addImage(raster: Raster): Promise<string> {
    const ref = await embedPicture(this.pdf, raster, this.context);
    const name = `Image${ref.objectNumber}`;
    this.resources.XObject.set(name, ref);
    return name;
  }
}

/** Further digits are invisible, and do not compress. */
function roundMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const roundScale = (value: number): number => Math.round(value * 1000) / 1000;
  const roundOffset = (value: number): number => Math.round(value * 10) / 10;
  return [
    roundScale(a),
    roundScale(b),
    roundScale(c),
    roundScale(d),
    roundOffset(e),
    roundOffset(f),
  ];
}

function formatImage(name: string, matrix: Matrix): string {
  return transformOperators(
    multiplyMatrices(FLIP_UNIT_SQUARE, matrix),
    `/${name} Do\n`,
  );
}
