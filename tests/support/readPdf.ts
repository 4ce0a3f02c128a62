// pdf.js needs these two features, which Node 20 lacks.
import { createCanvas } from "@napi-rs/canvas";
import "core-js/actual/array-buffer/transfer-to-fixed-length.js";
import "core-js/actual/promise/with-resolvers.js";
import { fileURLToPath } from "node:url";
import { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";

const PDFJS_DIRECTORY = fileURLToPath(
  new URL("../../node_modules/pdfjs-dist/", import.meta.url),
);

/** Opens a PDF with pdf.js, which shares no code with the engine. */
export function openPdf(bytes, password?) {
  return getDocument({
    data: new Uint8Array(bytes),
    password,
    verbosity: VerbosityLevel.ERRORS,
    cMapUrl: `${PDFJS_DIRECTORY}cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}wasm/`,
  }).promise;
}

export async function readPages(bytes, password?) {
  const document = await openPdf(bytes, password);
  return Promise.all(
    Array.from({ length: document.numPages }, (_, index) =>
      document.getPage(index + 1),
    ),
  );
}

/** Returns each page's text with its white space collapsed. */
export async function readPageTexts(bytes, password?) {
  const pages = await readPages(bytes, password);
  return Promise.all(
    pages.map(async (page) => {
      const { items } = await page.getTextContent();
      return items
        .map((item) => item.str + (item.hasEOL ? " " : ""))
        .join("")
        .replace(/\s+/g, " ")
        .trim();
    }),
  );
}

/** Returns the ImageData of a page at `scale` pixels per point. */
export async function renderPdfPage(
  bytes,
  { pageNumber = 1, scale = 1, password = undefined, intent = "display" } = {},
) {
  const page = await (await openPdf(bytes, password)).getPage(pageNumber);
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(
    Math.round(viewport.width),
    Math.round(viewport.height),
  );
  await page.render({ canvas, viewport, intent }).promise;
  return canvas
    .getContext("2d")
    .getImageData(0, 0, canvas.width, canvas.height);
}

/** Returns the annotations that a reader displays on a page. */
export async function readAnnotations(bytes, pageIndex = 0) {
  return (await readPages(bytes))[pageIndex].getAnnotations();
}

/** Returns the subtypes of the first page's annotations, sorted. */
export async function readSubtypes(bytes) {
  return (await readAnnotations(bytes)).map(({ subtype }) => subtype).sort();
}
