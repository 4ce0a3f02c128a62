import { SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Page grid", async ({ app, page, captureState }) => {
  await app.openTool("organize", SAMPLES.book);
  await app.waitForText("pages.hints.drag");
  await captureState("organize");
  await page.getByRole("checkbox").nth(1).tap();
  await app.tapControl("pages.rotateRight");
  await captureState("organize-selection");
  await app.tapControl("pages.selectPages");
  await captureState("organize-select-sheet");
  await app.tapControl("pages.typeRange");
  await captureState("organize-range-dialog");
  await app.tapControl("common.cancel");
  await app.tapControl("pages.move.title");
  await captureState("organize-move-dialog");
  await app.tapControl("common.cancel");
  await app.tapControl("common.close");
  await captureState("organize-discard-dialog");
});

for (const toolId of ["extract-pages", "remove-pages", "rotate"])
  scene(`Page picker of ${toolId}`, async ({ app, page, captureState }) => {
    await app.openTool(toolId, SAMPLES.book);
    await page.getByRole("checkbox").nth(1).tap();
    await captureState(toolId);
  });

scene("Split and Add pages", async ({ app, captureState }) => {
  await app.openTool("split", SAMPLES.book);
  await app.tapControl("tools.split.fields.mode.choices.ranges", "radio");
  await app.fillField("tools.split.fields.partRanges.label", "1-2, 4-");
  await captureState("split");
  await app.fillField("tools.split.fields.partRanges.label", "2-150");
  await captureState("split-invalid-range");
  await app.tapControl("common.back");
  await app.openTool("add-pages", SAMPLES.book);
  await app.getControl("tool.run").waitFor();
  await captureState("add-pages");
  await app.pickFiles("pages.add.pdf", SAMPLES.application);
  await app.tapControl(
    "tools.add-pages.fields.position.choices.afterPage",
    "radio",
  );
  await captureState("add-pages-from-file");
});

scene("No pages left", async ({ app, page, captureState }) => {
  await app.openTool("remove-pages", SAMPLES.invoice);
  await page.getByRole("checkbox").tap();
  await app.waitForText("errors.NO_PAGES_LEFT.message");
  await captureState("remove-pages-none-left");
});
