import { createPaperPhoto } from "../../../tests/support/createPictures";
import { encryptSample, SAMPLE_PASSWORD, SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Changing the file", async ({ app, captureRequestStates }) => {
  await app.openTool("compress", SAMPLES.scan);
  await app.getControl("tool.run").waitFor();
  await captureRequestStates("tool-change-file", "detectMimeType", () =>
    app.pickFiles("common.change", SAMPLES.book),
  );
});

scene(
  "Adding a file to merge",
  async ({ app, captureState, captureRequestStates }) => {
    await app.openTool("merge", SAMPLES.invoice);
    await app.waitForText("errors.TOO_FEW_INPUTS.message");
    await captureState("merge-one-file");
    await captureRequestStates("merge-add-file", "detectMimeType", () =>
      app.pickFiles("tool.addFiles", SAMPLES.book),
    );
  },
);

scene("Adding a photo", async ({ app, captureRequestStates }) => {
  await app.openPhotos("image-to-png", SAMPLES.photo);
  await captureRequestStates("image-add-photo", "detectMimeType", () =>
    app.pickFiles("images.add", SAMPLES.photo),
  );
});

scene(
  "Adding the first scanned page",
  async ({ app, captureRequestStates }) => {
    await app.openTool("camera-to-pdf");
    await captureRequestStates("scan-first-photo", "detectMimeType", () =>
      app.pickFiles("toPdf.scan.takePhoto", createPaperPhoto()),
    );
  },
);

scene("Adding another scanned page", async ({ app, captureRequestStates }) => {
  await app.openTool("camera-to-pdf");
  await app.pickFiles("toPdf.scan.takePhoto", createPaperPhoto());
  await app.getControl("toPdf.scan.corners").waitFor();
  await captureRequestStates("scan-add-page", "detectMimeType", () =>
    app.pickFiles("toPdf.scan.addPage", createPaperPhoto()),
  );
});

scene("Checking a password", async ({ app, captureRequestStates }) => {
  await app.openTool("unlock", await encryptSample(SAMPLES.invoice));
  await app.fillField("intake.password", SAMPLE_PASSWORD);
  await captureRequestStates("password-prompt", "getPdfSummary", () =>
    app.tapControl("common.open"),
  );
});
