import fs from "node:fs/promises";
import { decodeImage } from "./pixels";

/** Runs a query that writes a preview image, and returns that image's ImageData. */
export async function renderPreview({ engine }, query, file, params) {
  const { fileId } = await engine.runQuery(query, file, params);
  return decodeImage(
    await fs.readFile(new URL(engine.getPreviewUri(file, fileId))),
  );
}
