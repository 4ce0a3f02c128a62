import { createCompoundFile } from "../../../tests/support/createCompoundFile";
import { addSignatureField } from "../../../tests/support/layoutFixtures";
import { openEditTextMenu, selectEditorTool } from "../editorSteps";
import { editSample, SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Denied permission", async ({ app, page, previewUrl, captureState }) => {
  await page.goto(`${previewUrl}?camera=denied`);
  await app.openTool("camera-to-pdf");
  await app.tapControl("toPdf.scan.takePhoto");
  await app.waitForText("errors.PERMISSION_DENIED.title");
  await captureState("permission-denied");
  await app.tapControl("common.back");
  await app.openDocument("edit", SAMPLES.application);
  await selectEditorTool(app, "image");
  await app.dropLongTimers();
  await app.tapControl("editor.image.camera");
  await app.waitForText("common.openSettings");
  await captureState("permission-denied-snackbar");
});

scene("Signed file", async ({ app, captureState }) => {
  const signedFile = await editSample(SAMPLES.application, addSignatureField);
  await app.openTool("reverse-pages", signedFile);
  await app.tapControl("tool.run");
  await app.waitForText("errors.SIGNATURE_WOULD_BREAK.title");
  await captureState("progress-signed-file");
  await app.phone.restartApp();
  await app.openDocument("edit", signedFile);
  await openEditTextMenu(app);
  await app.tapControl("editor.menu.editText");
  await app.waitForText("editor.signedFile.title");
  await captureState("editor-signed-file");
});

scene("Unsuitable files", async ({ app, captureState }) => {
  await app.openTool("word-to-pdf", {
    name: "Cover letter.doc",
    bytes: createCompoundFile("WordDocument"),
  });
  await app.waitForText("intake.legacyOffice.title");
  await captureState("tool-legacy-format");
  await app.tapControl("common.back");
  await app.openTool("unlock", SAMPLES.invoice);
  await app.waitForText("errors.NOT_ENCRYPTED.title");
  await captureState("unlock-not-encrypted");
  await app.tapControl("common.back");
  await app.openTool("extract-images", SAMPLES.application);
  await app.tapControl("tool.run");
  await app.waitForText("errors.NO_IMAGES_FOUND.title");
  await captureState("progress-nothing-found");
});
