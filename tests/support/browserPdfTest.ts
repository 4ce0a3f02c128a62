import fs from "node:fs/promises";
import { ChromiumPrintEngine } from "../../dev/system/ChromiumPrintEngine";
import { test as base } from "./engineTest";

export { expect } from "./engineTest";

const STYLE =
  "@page { size: letter; margin: 2cm } body { font: 10pt Document } table { width: 100%; border-collapse: collapse } td { padding: 3pt 5pt; vertical-align: top }";

/** Engine tests whose input Chromium prints, with a bundled font so that its lines break alike on every machine. */
export const test = base.extend({
  printEngine: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
    async ({}, use) => {
      const printEngine = new ChromiumPrintEngine();
      await use(printEngine);
      await printEngine.close();
    },
    { scope: "worker" },
  ],

  /** Prints `html` in the font `fontName` of app/generated. */
  printHtml: ({ printEngine }, use) =>
    use(async (html, fontName = "sans") => {
      const font = await fs.readFile(`app/generated/${fontName}.ttf`, "base64");
      const pdf = await printEngine.printHtml(
        `<!doctype html><style>@font-face { font-family: Document; src: url(data:font/ttf;base64,${font}) } ${STYLE}</style>${html}`,
      );
      return new Uint8Array(pdf);
    }),

  /** Runs a tool on printed `html`, and resolves with its output as text. */
  convertHtml: ({ printHtml, runTool }, use) =>
    use(async (toolId, html, fontName) => {
      const { bytes } = await runTool(toolId, [
        await printHtml(html, fontName),
      ]);
      return bytes.toString();
    }),
});
