import fs from "node:fs/promises";
import type { ImageManipulator } from "@sheaf/app/services/images/ImageManipulator";
import type { Printer } from "@sheaf/app/services/printing/Printer";
import type { ChromiumPrintEngine } from "../system/ChromiumPrintEngine";
import { convertImageBytes } from "../system/convertImageBytes";

export const nodeImageManipulator: ImageManipulator = {
  async convertImage(sourceUri, targetUri, encoding) {
    const source = await fs.readFile(new URL(sourceUri));
    await fs.writeFile(
      new URL(targetUri),
      await convertImageBytes(source, encoding),
    );
  },
};

export function createNodePrinter(printEngine: ChromiumPrintEngine): Printer {
  return {
    printToPdf: async (html, _layout, targetUri) =>
      fs.writeFile(new URL(targetUri), await printEngine.printHtml(html)),
  };
}
