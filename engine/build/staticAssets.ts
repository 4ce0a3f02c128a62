import { OCR_LANGUAGES } from "@sheaf/common/text/ocrLanguages";

import { FONT_ASSETS } from "./fontAssets";

/** Files that the engine loads on first use: asset name to path in node_modules. */
export const STATIC_ASSETS: Record<string, string> = {
  "pdfium.wasm": "@embedpdf/engine-runtime-wasm32/lib/embedpdf.wasm",
  "tesseract-simd.wasm": "tesseract.js-core/tesseract-core-simd-lstm.wasm",
  "tesseract-relaxedsimd.wasm":
    "tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm",
  ...Object.fromEntries(
    OCR_LANGUAGES.map((language) => [
      `${language}.traineddata.gz`,
      `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
    ]),
  ),
  "mozjpeg.wasm": "@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm",
  "qpdf.wasm": "@neslinesli93/qpdf-wasm/dist/qpdf.wasm",
  "harfbuzz.wasm": "harfbuzzjs/dist/harfbuzz.wasm",
  "docx.wasm": "@silurus/ooxml/dist/docx_parser_bg.wasm",
  "xlsx.wasm": "@silurus/ooxml/dist/xlsx_parser_bg.wasm",
  "mathjax.js": "@silurus/ooxml/dist/mathjax-stix2.js",
  ...FONT_ASSETS,
};
