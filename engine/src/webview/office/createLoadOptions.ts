import { chartEx } from "@silurus/ooxml/chart-ex";
import type { fontResolver, LoadSignalOptions } from "@silurus/ooxml/docx";
import { threeD } from "@silurus/ooxml/three-d";
import { tiff } from "@silurus/ooxml/tiff";
import type { LoadOptions } from "@silurus/ooxml/xlsx";
import { memoizeAsync } from "../../memoization/memoizeAsync";
import { UNPACKED_SIZE_LIMITS } from "../../operations/toPdf/office/unpackedSize";
import type { AssetLoader } from "../AssetLoader";
import { encodeBase64 } from "../base64";
import type { PageTask } from "../PageTask";
import { typesetEquation } from "./equationTexts";
import { loadFontFaces, overrideAliasedFonts } from "./officeFonts";

type SharedLoadOptions = Omit<LoadOptions, "legacyXls" | "ods"> &
  LoadSignalOptions;

// The library would fetch MathJax by URL, which a file:// page cannot do.
const evaluateMathJax = memoizeAsync((assets: AssetLoader) =>
  assets.evaluateScript("mathjax.js"),
);

/** Each format has its own entry point, with its own `createFontSource` and parser. */
export function createLoadOptionsFactory(
  createFontSource: typeof fontResolver,
  parserAssetName: string,
): (task: PageTask, locale: string) => Promise<SharedLoadOptions> {
  // WebKit lets a worker of a file:// page read a data: URL, but not a blob.
  const loadParserUrl = memoizeAsync(
    async (assets: AssetLoader) =>
      `data:application/wasm;base64,${await encodeBase64(await assets.loadBytes(parserAssetName))}`,
  );

  return async ({ assets, signal }, locale) => {
    await overrideAliasedFonts(assets);
    return {
      signal,
      wasmUrl: await loadParserUrl(assets),
      fonts: [
        createFontSource(({ authoredFamilies }) =>
          loadFontFaces(authoredFamilies, assets),
        ),
      ],
      regionalFormat: locale,
      resourceLimits: UNPACKED_SIZE_LIMITS,
      chartEx,
      threeD,
      tiff,
      math: {
        loadMathJax: () => evaluateMathJax(assets),
        mathMLToSvg: (mathMl) => typesetEquation(mathMl, signal),
      },
    };
  };
}
