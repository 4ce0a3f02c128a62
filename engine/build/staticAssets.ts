/** Files that the engine loads on first use: asset name to path in node_modules. */
export const STATIC_ASSETS: Record<string, string> = {
  "pdfium.wasm": "@embedpdf/engine-runtime-wasm32/lib/embedpdf.wasm",
  "qpdf.wasm": "@neslinesli93/qpdf-wasm/dist/qpdf.wasm",
};
