import type { Point } from "@sheaf/common/geometry/types";
import type { OcrLanguage } from "@sheaf/common/text/ocrLanguages";
import { gunzipSync, strToU8 } from "fflate";
import createRelaxedSimdCore from "tesseract.js-core/tesseract-core-relaxedsimd-lstm.js";
import createSimdCore from "tesseract.js-core/tesseract-core-simd-lstm.js";
import { relaxedSimd } from "wasm-feature-detect";
import { concatBytes } from "../bytes/concatBytes";
import type { GrayImage } from "../grayscale/GrayImage";
import { memoizeAsync } from "../memoization/memoizeAsync";
import { loadAsset, loadInstantiateWasmHook } from "../worker/assets";
import type { RecognizedLine, RecognizedParagraph } from "./Recognition";

const LSTM_ENGINE_MODE = 1;

/** Tesseract's page segmentation modes. */
const SEGMENTATION_MODES = { columns: "3", block: "6", scattered: "11" };

interface Segment {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

interface JsonLine {
  baseline: Segment;
  rowAttributes: { rowHeight: number };
  words: { text: string; confidence: number; bbox: Segment }[];
}

interface JsonPage {
  blocks: { paragraphs: { lines: JsonLine[] }[] }[];
}

// tesseract.js would start a nested worker, which WebKit refuses from file://.
const getCore = memoizeAsync(async () => {
  const [createCore, assetName] = (await relaxedSimd())
    ? [createRelaxedSimdCore, "tesseract-relaxedsimd.wasm"]
    : [createSimdCore, "tesseract-simd.wasm"];
  return createCore({
    instantiateWasm: await loadInstantiateWasmHook(assetName),
    printErr: () => undefined,
  });
});

const getApi = memoizeAsync(async (language: string) => {
  const [core, model] = await Promise.all([
    getCore(),
    loadAsset(`${language}.traineddata.gz`),
  ]);
  const modelPath = `./${language}.traineddata`;
  core.FS.writeFile(modelPath, gunzipSync(model));
  const api = new core.TessBaseAPI();
  if (api.Init(null, language, LSTM_ENGINE_MODE) !== 0)
    throw new Error(`TessBaseAPI.Init failed for language "${language}"`);
  core.FS.unlink(modelPath);
  return api;
});

function toRecognizedLine(line: JsonLine): RecognizedLine {
  const { x0, y0, x1, y1 } = line.baseline;
  const slope = (y1 - y0) / (x1 - x0);
  const getBaselinePoint = (x: number): Point => ({
    x,
    y: y0 + (x - x0) * slope,
  });
  const isVertical = !(Math.abs(slope) < 1);
  return {
    height: line.rowAttributes.rowHeight,
    words: line.words
      .filter(({ text }) => text.trim() !== "")
      .map(({ text, confidence, bbox }) => ({
        text: text.trim(),
        confidence,
        rect: {
          x: bbox.x0,
          y: bbox.y0,
          w: bbox.x1 - bbox.x0,
          h: bbox.y1 - bbox.y0,
        },
        // Tesseract reads a vertical line from the bottom up.
        baseline: isVertical
          ? [
              { x: x0, y: bbox.y1 },
              { x: x0, y: bbox.y0 },
            ]
          : [getBaselinePoint(bbox.x0), getBaselinePoint(bbox.x1)],
      })),
  };
}

/** Recognizes upright text. Positions are in the image's pixels. */
export async function runTesseract(
  { width, height, pixels }: GrayImage,
  language: OcrLanguage,
  layout: keyof typeof SEGMENTATION_MODES,
): Promise<RecognizedParagraph[]> {
  const [core, api] = await Promise.all([getCore(), getApi(language)]);
  const pgmHeader = strToU8(`P5\n${width} ${height}\n255\n`);
  core.FS.writeFile("/input", concatBytes([pgmHeader, pixels]));
  api.SetVariable("tessedit_pageseg_mode", SEGMENTATION_MODES[layout]);
  api.SetImageFile();
  api.Recognize(null);
  const { blocks } = JSON.parse(api.GetJSONText()) as JsonPage;
  api.Clear();
  return blocks
    .flatMap(({ paragraphs }) => paragraphs)
    .map(({ lines }) => ({ lines: lines.map(toRecognizedLine) }));
}
