import type { EngineServices } from "@sheaf/app/services/engine/EngineServices";
import type { FileStorage } from "@sheaf/app/services/files/FileStorage";
import { SYSTEM_ROUTES } from "../system/systemRoutes";

/** A browser can neither print to a file nor decode HEIC, so the preview's own server does. */
export function createBrowserSystemServices(
  files: FileStorage,
): Pick<EngineServices, "imageManipulator" | "printer"> {
  async function requestFile(
    route: string,
    body: object,
    targetUri: string,
  ): Promise<void> {
    const response = await fetch(route, {
      method: "POST",
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${route} answered ${response.status}: ${text}`);
    await files.appendBase64(targetUri, text);
  }

  return {
    imageManipulator: {
      async convertImage(sourceUri, targetUri, encoding) {
        const sizeBytes = (await files.getSize(sourceUri)) ?? 0;
        const base64 = await files.readBase64(sourceUri, 0, sizeBytes);
        await requestFile(
          SYSTEM_ROUTES.convertImage,
          { base64, ...encoding },
          targetUri,
        );
      },
    },
    printer: {
      printToPdf: (html, _layout, targetUri) =>
        requestFile(SYSTEM_ROUTES.print, { html }, targetUri),
    },
  };
}
