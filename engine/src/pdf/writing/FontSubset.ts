import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfString,
  type PdfRef,
} from "@libpdf/core";
import { strToU8 } from "fflate";
import {
  encodeTrueType,
  getOutlineBox,
  type TrueTypeGlyph,
  type VerticalMetrics,
} from "../../text/encodeTrueType";
import type { ClusterGlyph, Font } from "../../text/Font";
import { UNITS_PER_EM } from "../../text/FontFile";
import type { ObjectModel } from "../objects/ObjectModel";
import { createNumberArray } from "../objects/readObjects";
import { createToUnicodeMap, formatCode } from "./toUnicodeMap";

const TAG_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const TAG_LENGTH = 6;
const SYMBOLIC_FLAG = 4;
const NOMINAL_STEM_WIDTH = 80;
/** Readers size their text selection by these. Like the line height, they are the same for every font. */
const METRICS: VerticalMetrics = { ascent: 1854, descent: -434 };

interface SubsetGlyph extends TrueTypeGlyph {
  text: string;
}

/** Converts font units to the thousandths of an em in which PDF measures glyphs. */
export function toGlyphSpace(fontUnits: number): number {
  return Math.round((fontUnits * 100_000) / UNITS_PER_EM) / 100;
}

function createSubsetTag(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(TAG_LENGTH));
  return Array.from(
    randomBytes,
    (byte) => TAG_LETTERS[byte % TAG_LETTERS.length],
  ).join("");
}

/**
 * Readers disagree on the order of several characters in one right-to-left
 * glyph, so each gets its own glyph: the leftmost draws the cluster and the rest are blank.
 */
function splitCluster(glyph: ClusterGlyph): SubsetGlyph[] {
  if (!glyph.isRightToLeft) return [glyph];
  return [...glyph.text].reverse().map((text, index, characters) => ({
    text,
    width: glyph.width / characters.length,
    contours: index === 0 ? glyph.contours : [],
  }));
}

/**
 * The clusters of one font that a document uses, embedded as one glyph each.
 * Every glyph therefore maps to exact text, however shaping reordered or split it.
 */
export class FontSubset {
  /** Also the font's resource name, which is unlikely to clash with a page's own. */
  readonly tag = createSubsetTag();
  readonly ref: PdfRef;
  private readonly glyphs: SubsetGlyph[] = [
    { text: "\ufffd", width: 0, contours: [] },
  ];
  private readonly codesByGlyph = new Map<ClusterGlyph, string>();

  constructor(
    private readonly pdf: ObjectModel,
    private readonly font: Font,
  ) {
    this.ref = pdf.allocateRef();
  }

  /** Returns the hexadecimal character codes that show `glyph`. */
  encodeGlyph(glyph: ClusterGlyph): string {
    let codes = this.codesByGlyph.get(glyph);
    if (!codes) {
      codes = splitCluster(glyph)
        .map((part) => formatCode(this.glyphs.push(part) - 1))
        .join("");
      this.codesByGlyph.set(glyph, codes);
    }
    return codes;
  }

  embedFont(): void {
    const { pdf, glyphs } = this;
    const name = PdfName.of(
      `${this.tag}+${this.font.file.readPostScriptName()}`,
    );
    const widths = createNumberArray(
      glyphs.map(({ width }) => toGlyphSpace(width)),
    );
    const descendant = pdf.createDict({
      Type: PdfName.Font,
      Subtype: PdfName.of("CIDFontType2"),
      BaseFont: name,
      CIDSystemInfo: PdfDict.of({
        Registry: PdfString.fromString("Adobe"),
        Ordering: PdfString.fromString("Identity"),
        Supplement: PdfNumber.of(0),
      }),
      CIDToGIDMap: PdfName.of("Identity"),
      FontDescriptor: this.createDescriptor(name),
      W: PdfArray.of(PdfNumber.of(0), widths),
    });
    const toUnicodeMap = createToUnicodeMap(glyphs.map(({ text }) => text));
    pdf.registerAt(
      this.ref,
      PdfDict.of({
        Type: PdfName.Font,
        Subtype: PdfName.of("Type0"),
        BaseFont: name,
        Encoding: PdfName.of("Identity-H"),
        DescendantFonts: PdfArray.of(descendant),
        ToUnicode: pdf.createStream({}, strToU8(toUnicodeMap)),
      }),
    );
  }

  private createDescriptor(name: PdfName): PdfRef {
    const fontBytes = encodeTrueType(this.glyphs, METRICS);
    return this.pdf.createDict({
      Type: PdfName.of("FontDescriptor"),
      FontName: name,
      Flags: PdfNumber.of(SYMBOLIC_FLAG),
      FontBBox: createNumberArray(getOutlineBox(this.glyphs).map(toGlyphSpace)),
      ItalicAngle: PdfNumber.of(0),
      Ascent: PdfNumber.of(toGlyphSpace(METRICS.ascent)),
      Descent: PdfNumber.of(toGlyphSpace(METRICS.descent)),
      CapHeight: PdfNumber.of(toGlyphSpace(METRICS.ascent)),
      StemV: PdfNumber.of(NOMINAL_STEM_WIDTH),
      FontFile2: this.pdf.createStream(
        { Length1: PdfNumber.of(fontBytes.length) },
        fontBytes,
      ),
    });
  }
}
