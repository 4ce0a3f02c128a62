import {
  NULL_PTR,
  type PdfRuntimeModule,
  type Ptr,
} from "@embedpdf/engine-runtime";
import { ToolError } from "@sheaf/common/errors/ToolError";
import type { PageGeometry } from "@sheaf/common/geometry/pageTransform";
import type { PdfDocument } from "../PdfDocument";
import { readPageGeometry } from "../readPageGeometry";
import { withAllocation } from "../runtime";
import { widenGlyphlessRuns } from "./widenGlyphlessRuns";

const UTF16_UNIT_BYTES = 2;
/** An EPDF_CHAR_MAP_ANCHOR: a character index and its text offset. */
const ANCHOR_BYTES = 8;

const utf16Decoder = new TextDecoder("utf-16le", { ignoreBOM: true });

/** The text rendering mode of an OCR layer. */
export const INVISIBLE_RENDER_MODE = 3;

interface TextSource {
  runtime: PdfRuntimeModule;
  pointer: Ptr;
  characterCount: number;
}

export interface TextPage extends TextSource {
  page: Ptr;
  geometry: PageGeometry;
}

/** Reads the text of a page that is already open. */
export function withLoadedText<Result>(
  { runtime, page, geometry }: Pick<TextPage, "runtime" | "page" | "geometry">,
  action: (textPage: TextPage) => Result,
): Result {
  const pointer = runtime.fn.FPDFText_LoadPage(page);
  const characterCount = Math.max(0, runtime.fn.FPDFText_CountChars(pointer));
  try {
    return action({ runtime, pointer, characterCount, page, geometry });
  } finally {
    runtime.fn.FPDFText_ClosePage(pointer);
  }
}

export function withTextPage<Result>(
  document: PdfDocument,
  pageIndex: number,
  action: (textPage: TextPage) => Result,
): Result {
  const { runtime } = document;
  return document.withPage(pageIndex, (page) => {
    const geometry = readPageGeometry(document, pageIndex, page);
    if (document.usesSystemFonts)
      widenGlyphlessRuns({ runtime, pointer: page });
    return withLoadedText({ runtime, page, geometry }, action);
  });
}

/** `withTextPage` for a pass over an unmodified document: it bounds memory, and returns null for a damaged page. */
export function withReadableTextPage<Result>(
  document: PdfDocument,
  pageIndex: number,
  action: (textPage: TextPage) => Result,
): Result | null {
  document.trimMemory();
  try {
    return withTextPage(document, pageIndex, action);
  } catch (error) {
    if (error instanceof ToolError && error.code === "CORRUPT_FILE")
      return null;
    throw error;
  }
}

export function readRawText(textPage: TextSource): string {
  const { runtime, pointer, characterCount } = textPage;
  const maxUnitCount = 2 * characterCount + 1;
  return withAllocation(runtime, maxUnitCount * UTF16_UNIT_BYTES, (buffer) => {
    const unitCount = Math.max(
      0,
      runtime.fn.EPDFText_GetTextFull(pointer, buffer, maxUnitCount) - 1,
    );
    return utf16Decoder.decode(
      runtime.mem.readBytes(buffer, unitCount * UTF16_UNIT_BYTES),
    );
  });
}

/** Returns the text of each PDFium character: zero, one or two UTF-16 units. */
export function readCharacterTexts(textPage: TextSource): string[] {
  const { runtime, pointer, characterCount } = textPage;
  const text = readRawText(textPage);
  const count = runtime.fn.EPDFText_GetCharToTextMap(pointer, NULL_PTR, 0);
  if (count <= 0) return text.split("");

  const anchors = withAllocation(runtime, count * ANCHOR_BYTES, (buffer) => {
    runtime.fn.EPDFText_GetCharToTextMap(pointer, buffer, count);
    return new Int32Array(
      runtime.mem.readBytes(buffer, count * ANCHOR_BYTES).buffer,
    );
  });
  const offsets = new Map(
    Array.from({ length: count }, (_, index) => [
      anchors[2 * index],
      anchors[2 * index + 1],
    ]),
  );
  let end = 0;
  return Array.from({ length: characterCount }, (_, characterIndex) => {
    const start = end;
    end = offsets.get(characterIndex + 1) ?? start + 1;
    return text.slice(start, end);
  });
}
