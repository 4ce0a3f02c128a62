import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import type { PdfBox } from "@sheaf/common/geometry/pageTransform";
import {
  mapRawAnnotations,
  SUBTYPE_CODES,
} from "../annotations/pdfiumAnnotations";
import type { PdfDocument } from "../PdfDocument";
import { readOutputs } from "../readOutputs";
import { readFloats } from "../runtime";

const SHAPE_SUBTYPE_CODES = [
  SUBTYPE_CODES.line,
  SUBTYPE_CODES.square,
  SUBTYPE_CODES.circle,
  SUBTYPE_CODES.polygon,
  SUBTYPE_CODES.polyLine,
  SUBTYPE_CODES.redact,
];
/** FPDFANNOT_COLORTYPE_Color */
const MAIN_COLOR_TYPE = 0;
/** Of 255. Text shows through a highlight that has a brighter channel. */
const MAX_DARK_CHANNEL = 64;

function isDark(runtime: PdfRuntimeModule, annotation: Ptr): boolean {
  const channels = readOutputs(runtime, "i32", 3, (getPointer) =>
    runtime.fn.EPDFAnnot_GetColor(
      annotation,
      MAIN_COLOR_TYPE,
      getPointer(0),
      getPointer(1),
      getPointer(2),
    ),
  );
  return channels.length > 0 && Math.max(...channels) <= MAX_DARK_CHANNEL;
}

/** Returns the box of each shape and dark highlight, with which people black out text. */
export function listAnnotationCovers(
  document: PdfDocument,
  pageIndex: number,
): PdfBox[] {
  const { runtime } = document;
  return mapRawAnnotations(document, pageIndex, (annotation): PdfBox[] => {
    const code = runtime.fn.FPDFAnnot_GetSubtype(annotation);
    const mayCover =
      SHAPE_SUBTYPE_CODES.includes(code) ||
      (code === SUBTYPE_CODES.highlight && isDark(runtime, annotation));
    if (!mayCover) return [];
    const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(
      runtime,
      4,
      (output) => runtime.fn.FPDFAnnot_GetRect(annotation, output),
    );
    return [[left, bottom, right, top]];
  }).flat();
}
