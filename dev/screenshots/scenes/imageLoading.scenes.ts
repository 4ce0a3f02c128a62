import { createPaperPhoto } from "../../../tests/support/createPictures";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

/** By tool id: the query that its screen waits for when it opens. */
const OPENING_QUERY_NAMES = {
  "resize-image": "previewOriginal",
  "image-filters": "previewEdit",
  "compress-image": "estimateCompressedSize",
  "upscale-image": "previewUpscale",
  "remove-image-metadata": "readImageMetadata",
  "jpg-to-pdf": "renderImage",
};

for (const [toolId, queryName] of Object.entries(OPENING_QUERY_NAMES))
  scene(`Opening ${toolId}`, async ({ app, captureRequestStates }) => {
    await app.openTool(toolId);
    await captureRequestStates(toolId, queryName, () =>
      app.pickFiles("tool.choosePhoto_one", SAMPLES.photo),
    );
  });

scene("Loading a scanned page", async ({ app, captureRequestStates }) => {
  await app.openTool("camera-to-pdf");
  await captureRequestStates("scan-page", "renderScan", () =>
    app.pickFiles("toPdf.scan.takePhoto", createPaperPhoto()),
  );
  await captureRequestStates("scan-corners", "renderImage", () =>
    app.tapControl("toPdf.scan.corners"),
  );
});
