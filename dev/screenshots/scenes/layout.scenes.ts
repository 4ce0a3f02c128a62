import { createHighlightedApplication, editSample, SAMPLES } from "../samples";
import { scene } from "../scene";
import { waitForStableDom } from "../waitForStableDom";

const FORM_TOOL_IDS = [
  "page-numbers",
  "header-footer",
  "watermark",
  "n-up",
  "resize",
  "flatten",
  "remove-annotations",
  "edit-metadata",
];

async function createRevisedInvoice() {
  const { bytes } = await editSample(SAMPLES.invoice, (page) =>
    page.drawText("Paid in full on 4 March", { x: 50, y: 280, size: 14 }),
  );
  return { name: "Invoice (paid).pdf", bytes };
}

scene("Layout forms", async ({ app, captureState }) => {
  for (const toolId of FORM_TOOL_IDS) {
    await app.openTool(toolId, SAMPLES.application);
    await app.getControl("tool.run").waitFor();
    await captureState(toolId);
    await app.tapControl("common.back");
  }
});

scene("Layout preview", async ({ app, captureState }) => {
  await app.openTool("watermark", SAMPLES.application);
  await app.tapControl("tools.watermark.fields.kind.choices.image", "radio");
  await captureState("watermark-picture");
  await app.tapControl("tools.watermark.fields.kind.choices.text", "radio");
  await app
    .getControl("tools.watermark.fields.fontFamily.choices.mono", "radio")
    .scrollIntoViewIfNeeded();
  await captureState("watermark-scrolled");
  await app.tapControl("layout.enlargePreview");
  await captureState("watermark-enlarged");
});

scene("Custom page number format", async ({ app, page, captureState }) => {
  await app.openTool("page-numbers", SAMPLES.application);
  await app.getControl("layout.customFormat", "radio").scrollIntoViewIfNeeded();
  await waitForStableDom(page);
  await app.tapControl("layout.customFormat", "radio");
  await app.fillField("layout.yourFormat", "Sheet");
  await app.waitForText("errors.PAGE_TOKEN_MISSING.message");
  await app.getControl("layout.tokens.total").scrollIntoViewIfNeeded();
  await captureState("page-numbers-custom");
});

scene("Custom size", async ({ app, captureState }) => {
  await app.openTool("resize", SAMPLES.application);
  await app.tapControl("tools.resize.fields.paperSize.choices.custom", "radio");
  await app.fillField("tools.resize.fields.height.label", "0");
  await app.phone.page.getByRole("alert").scrollIntoViewIfNeeded();
  await captureState("resize-custom");
});

scene("Crop and Flatten", async ({ app, captureState }) => {
  await app.openTool("crop", SAMPLES.invoice);
  await app.getControl("tool.run").waitFor();
  await captureState("crop-margins");
  await app.tapControl("layout.crop.chooseArea", "radio");
  await captureState("crop");
  await app.tapControl("common.back");
  await app.openTool("flatten", SAMPLES.form);
  await app.runJob();
  await captureState("flatten-result");
  await app.tapControl("common.done");
  await app.openTool("remove-annotations", SAMPLES.invoice);
  await app.runJob();
  await captureState("remove-annotations-none");
});

scene("Annotation counts", async ({ app, captureState }) => {
  await app.openTool("flatten", SAMPLES.invoice);
  await app.runJob();
  await app.waitForText("layout.flattened.none");
  await captureState("flatten-none");
  await app.tapControl("common.done");
  await app.openTool(
    "remove-annotations",
    await createHighlightedApplication(),
  );
  await app.runJob();
  await app.waitForText("layout.removed.count_one");
  await captureState("remove-annotations-result");
});

scene("Compare", async ({ app, captureState }) => {
  await app.openTool("compare", SAMPLES.invoice, await createRevisedInvoice());
  await app.waitForText("compare.position");
  await captureState("compare");
  await app.runJob("compare.saveReport");
  await captureState("compare-result");
  await app.phone.restartApp();
  await app.openTool("compare", SAMPLES.invoice, SAMPLES.invoice);
  await app.waitForText("compare.noChanges");
  await captureState("compare-no-changes");
  await app.runJob("compare.saveReport");
  await captureState("compare-no-changes-result");
});
