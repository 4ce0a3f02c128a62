import { PDFDocument } from "pdf-lib";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

const FORM_TOOL_IDS = [
  "page-numbers",
  "header-footer",
  "watermark",
  "n-up",
  "resize",
  "remove-annotations",
  "edit-metadata",
];

async function createRevisedInvoice() {
  const document = await PDFDocument.load(SAMPLES.invoice.bytes);
  document
    .getPage(0)
    .drawText("Paid in full on 4 March", { x: 50, y: 280, size: 14 });
  return { name: "Invoice (paid).pdf", bytes: await document.save() };
}

scene("Layout forms", async ({ app, captureState }) => {
  for (const toolId of FORM_TOOL_IDS) {
    await app.openTool(toolId, SAMPLES.application);
    await app.getControl("tool.run").waitFor();
    await captureState(toolId);
    await app.tapControl("common.back");
  }
});

scene("Crop and Flatten", async ({ app, captureState }) => {
  await app.openTool("crop", SAMPLES.invoice);
  await app.tapControl("layout.crop.chooseArea", "radio");
  await captureState("crop");
  await app.tapControl("common.back");
  await app.openTool("flatten", SAMPLES.form);
  await app.runJob();
  await captureState("flatten-result");
});

scene("Compare", async ({ app, captureState }) => {
  await app.openTool("compare", SAMPLES.invoice, await createRevisedInvoice());
  await app.waitForText("compare.position");
  await captureState("compare");
  await app.phone.restartApp();
  await app.openTool("compare", SAMPLES.invoice, SAMPLES.invoice);
  await app.waitForText("compare.noChanges");
  await captureState("compare-no-changes");
});
