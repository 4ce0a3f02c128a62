import { requireNativeModule } from "expo";
import type { Printer } from "./Printer";

/** Implemented in `app/modules/sheaf-android`. */
interface HtmlPrinterModule {
  printToPdf(
    html: string,
    widthPoints: number,
    heightPoints: number,
    targetUri: string,
  ): Promise<void>;
}

/**
 * Replaces expo-print, whose Android web view does not handle the loss of its
 * renderer: an engine that ran out of memory would take the app with it.
 */
export const androidPrinter: Printer = {
  // The margin comes from the `@page` rule.
  async printToPdf(html, { width, height }, targetUri) {
    await requireNativeModule<HtmlPrinterModule>("HtmlPrinter").printToPdf(
      html,
      Math.round(width),
      Math.round(height),
      targetUri,
    );
  },
};
