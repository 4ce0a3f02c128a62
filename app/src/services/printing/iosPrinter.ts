import { printToFileAsync } from "expo-print";
import type { FileStorage } from "../files/FileStorage";
import type { Printer } from "./Printer";

// The native promise never settles if the system kills its web view.
const PRINT_TIMEOUT_MS = 180_000;
// A WebKit that honours the `@page` margin would add it to the `margins` option.
const STYLE_OVERRIDE = "<style>@page { margin: 0 !important }</style>";

export function createIosPrinter(files: FileStorage): Printer {
  return {
    async printToPdf(html, { width, height, margin }, targetUri) {
      const printed = printToFileAsync({
        html: html + STYLE_OVERRIDE,
        width: Math.round(width),
        height: Math.round(height),
        margins: { top: margin, right: margin, bottom: margin, left: margin },
      });
      const uri = await new Promise<string>((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(new Error(`printing exceeded ${PRINT_TIMEOUT_MS} ms`));
          printed.then((late) => files.deleteEntry(late.uri)).catch(reject);
        }, PRINT_TIMEOUT_MS);
        void printed
          .then((result) => resolve(result.uri), reject)
          .finally(() => clearTimeout(timer));
      });
      await files.moveFile(uri, targetUri);
    },
  };
}
