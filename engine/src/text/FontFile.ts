import { memoizeAsync } from "../memoization/memoizeAsync";
import { loadAsset } from "../worker/assets";
import { getHarfBuzz, type HarfBuzz } from "./harfbuzz";
import { OutlineReader, type Contour } from "./OutlineReader";

/** Every font is scaled to this many font units per em. */
export const UNITS_PER_EM = 2048;

const HB_MEMORY_MODE_WRITABLE = 2;
const HB_OT_NAME_ID_POSTSCRIPT_NAME = 6;
const HB_DIRECTION_LTR = 4;
const HB_DIRECTION_RTL = 5;
/** The number of 32-bit fields in hb_glyph_info_t and in hb_glyph_position_t. */
const GLYPH_FIELD_COUNT = 5;
const MAX_NAME_LENGTH = 64;
/** Holds the output parameters of one call: a 32-bit value, then a UTF-16 name. */
const OUTPUT_BYTES = 4 + 2 * MAX_NAME_LENGTH;

/** In font units, with y up. */
export interface ShapedGlyph {
  glyphId: number;
  /** The UTF-16 index at which the glyph's cluster starts. */
  textIndex: number;
  advance: number;
  offsetX: number;
  offsetY: number;
}

/** A bundled font open in HarfBuzz. It lives as long as its worker. */
export class FontFile {
  private readonly pointer: number;
  private readonly outputPointer: number;

  constructor(
    private readonly harfBuzz: HarfBuzz,
    private readonly outlineReader: OutlineReader,
    bytes: Uint8Array,
  ) {
    const data = harfBuzz.malloc(bytes.length);
    new Uint8Array(harfBuzz.memory.buffer).set(bytes, data);
    const blob = harfBuzz.hb_blob_create(
      data,
      bytes.length,
      HB_MEMORY_MODE_WRITABLE,
      0,
      0,
    );
    this.pointer = harfBuzz.hb_font_create(harfBuzz.hb_face_create(blob, 0));
    harfBuzz.hb_font_set_scale(this.pointer, UNITS_PER_EM, UNITS_PER_EM);
    this.outputPointer = harfBuzz.malloc(OUTPUT_BYTES);
  }

  readPostScriptName(): string {
    const { harfBuzz, outputPointer } = this;
    const namePointer = outputPointer + Uint32Array.BYTES_PER_ELEMENT;
    new Uint32Array(harfBuzz.memory.buffer, outputPointer, 1).fill(
      MAX_NAME_LENGTH,
    );
    const face = harfBuzz.hb_font_get_face(this.pointer);
    const length = harfBuzz.hb_ot_name_get_utf16(
      face,
      HB_OT_NAME_ID_POSTSCRIPT_NAME,
      0,
      outputPointer,
      namePointer,
    );
    return String.fromCharCode(
      ...new Uint16Array(harfBuzz.memory.buffer, namePointer, length),
    );
  }

  hasCharacter(character: string): boolean {
    const codePoint = character.codePointAt(0) ?? 0;
    return (
      this.harfBuzz.hb_font_get_nominal_glyph(
        this.pointer,
        codePoint,
        this.outputPointer,
      ) !== 0
    );
  }

  getAdvance(glyphId: number): number {
    return this.harfBuzz.hb_font_get_glyph_h_advance(this.pointer, glyphId);
  }

  readContours(glyphId: number): Contour[] {
    return this.outlineReader.readContours(this.pointer, glyphId);
  }

  /** Returns the glyphs from left to right. */
  shapeText(text: string, isRightToLeft: boolean): ShapedGlyph[] {
    const { harfBuzz } = this;
    const textPointer = harfBuzz.malloc(
      text.length * Uint16Array.BYTES_PER_ELEMENT,
    );
    const codeUnits = new Uint16Array(
      harfBuzz.memory.buffer,
      textPointer,
      text.length,
    );
    for (let index = 0; index < text.length; index++)
      codeUnits[index] = text.charCodeAt(index);

    const buffer = harfBuzz.hb_buffer_create();
    harfBuzz.hb_buffer_add_utf16(
      buffer,
      textPointer,
      text.length,
      0,
      text.length,
    );
    harfBuzz.hb_buffer_set_direction(
      buffer,
      isRightToLeft ? HB_DIRECTION_RTL : HB_DIRECTION_LTR,
    );
    harfBuzz.hb_buffer_guess_segment_properties(buffer);
    harfBuzz.hb_shape(this.pointer, buffer, 0, 0);
    const glyphs = this.readGlyphs(buffer);
    harfBuzz.hb_buffer_destroy(buffer);
    harfBuzz.free(textPointer);
    return glyphs;
  }

  private readGlyphs(buffer: number): ShapedGlyph[] {
    const { harfBuzz } = this;
    const fieldCount =
      harfBuzz.hb_buffer_get_length(buffer) * GLYPH_FIELD_COUNT;
    const readFields = (pointer: number): Int32Array =>
      new Int32Array(harfBuzz.memory.buffer, pointer, fieldCount);
    const positions = readFields(
      harfBuzz.hb_buffer_get_glyph_positions(buffer, 0),
    );
    const infos = readFields(harfBuzz.hb_buffer_get_glyph_infos(buffer, 0));
    const glyphs: ShapedGlyph[] = [];
    for (let offset = 0; offset < fieldCount; offset += GLYPH_FIELD_COUNT) {
      glyphs.push({
        glyphId: infos[offset] ?? 0,
        textIndex: infos[offset + 2] ?? 0,
        advance: positions[offset] ?? 0,
        offsetX: positions[offset + 2] ?? 0,
        offsetY: positions[offset + 3] ?? 0,
      });
    }
    return glyphs;
  }
}

const getOutlineReader = memoizeAsync(
  async () => new OutlineReader(await getHarfBuzz()),
);

export const loadFontFile = memoizeAsync(
  async (assetName: string) =>
    new FontFile(
      ...(await Promise.all([
        getHarfBuzz(),
        getOutlineReader(),
        loadAsset(assetName),
      ])),
    ),
);
