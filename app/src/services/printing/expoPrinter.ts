import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import type { FileStorage } from "../files/FileStorage";
import type { Printer } from "./Printer";

// The native promise never settles if the system kills its web view.
const PRINT_TIMEOUT_MS = 180_000;
// Android would otherwise scale printed text by the user's font size setting.
const UNSCALED_TEXT_ZOOM = 100;
// A WebKit that honours the `@page` margin would add it to the `margins` option.
const IOS_STYLE_OVERRIDE = "<style>@page { margin: 0 !important }</style>";

export function createExpoPrinter(files: FileStorage): Printer {
  return {
    async printToPdf(html, { width, height, margin }, targetUri) {
      const printed = printToFileAsync({
        html: Platform.OS === "ios" ? html + IOS_STYLE_OVERRIDE : html,
        // Android reads both as integers.
        width: Math.round(width),
        height: Math.round(height),
        // iOS reads these, and Android the `@page` rule.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        textZoom: UNSCALED_TEXT_ZOOM,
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
