import { expect } from "../../../tests/support/flowTest";
import { encryptSample, SAMPLE_PASSWORD, SAMPLES } from "../samples";
import { scene } from "../scene";

/** Drags an item of a sortable list by `offset` pixels, and keeps the finger down. */
async function holdDraggedItem(phone, item, offset) {
  const { x, y } = await phone.getCenter(item);
  const restingBox = await item.boundingBox();
  await phone.sendTouch("touchStart", [{ x, y }]);
  await expect.poll(() => item.boundingBox()).not.toEqual(restingBox);
  await phone.moveFingers([{ x, y }], [{ x: x + offset.x, y: y + offset.y }]);
}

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

scene("Page edits", async ({ app, page, captureState }) => {
  await app.openTool("organize", SAMPLES.book);
  await app.dropLongTimers();
  await page.getByRole("checkbox").nth(1).tap();
  await app.tapControl("pages.insertBlank");
  await captureState("organize-blank-page");
  await app.tapControl("common.delete");
  await app.getControl("common.undo").waitFor();
  await captureState("organize-deleted");
});

scene("Split modes", async ({ app, captureState }) => {
  await app.openTool("split", SAMPLES.book);
  await app.tapControl("tools.split.fields.mode.choices.everyPage", "radio");
  await captureState("split-every-page");
  await app.tapControl("tools.split.fields.mode.choices.bookmarks", "radio");
  await app.waitForText("pages.split.partCount_other");
  await captureState("split-bookmarks");
  await app.tapControl("tools.split.fields.mode.choices.size", "radio");
  await app.fillField("tools.split.fields.maxPartBytes.label", "0.2");
  await app.waitForText("pages.split.partCount_other");
  await captureState("split-size");
  await app.runJob();
  await app.waitForText("pages.split.oversizedTitle_one");
  await captureState("split-oversized-result");
});

scene("Merge a protected file", async ({ app, captureState }) => {
  await app.openTool(
    "merge",
    SAMPLES.application,
    await encryptSample(SAMPLES.invoice),
  );
  await app.fillField("intake.password", SAMPLE_PASSWORD);
  await app.tapControl("common.open");
  await app.runJob();
  await app.waitForText("pages.combine.passwordTitle");
  await captureState("merge-protected-result");
});

scene("Dragging a page", async ({ app, page, captureState }) => {
  await app.openTool("organize", SAMPLES.book);
  await holdDraggedItem(app.phone, page.getByRole("checkbox").nth(1), {
    x: -40,
    y: 50,
  });
  await captureState("organize-dragging");
});

scene("Dragging a file", async ({ app, captureState }) => {
  await app.openTool(
    "merge",
    SAMPLES.application,
    SAMPLES.invoice,
    SAMPLES.book,
  );
  await app.getControl("tool.run").tap({ trial: true });
  await holdDraggedItem(
    app.phone,
    app.getControl("intake.moveFile", "slider"),
    { x: 0, y: -30 },
  );
  await captureState("merge-dragging");
});
