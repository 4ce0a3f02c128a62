import {
  highlightDeposit,
  openEditTextMenu,
  selectEditorTool,
  tickCheckboxes,
  typeAnswers,
} from "../editorSteps";
import { createHighlightedApplication, SAMPLES } from "../samples";
import { scene } from "../scene";
import { applyVariant, VARIANTS } from "../variants";

scene("Text, Check and drafts", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await captureState("editor");
  await typeAnswers(app);
  await app.canvas.tapAt({ x: 150, y: 250 });
  await captureState("editor-text-selected");
  await tickCheckboxes(app);
  await captureState("editor-check");
  await selectEditorTool(app, "text");
  await app.canvas.tapAt({ x: 420, y: 320 });
  await app.fillField("editor.text.input", "zofia@example.com");
  await captureState("editor-text-typing");
  await app.tapControl("common.done");
  await app.tapControl("common.close");
  await captureState("editor-close-dialog");
  await app.tapControl("editor.close.keepDraft");
  await app.getControl("home.search", "searchbox").scrollIntoViewIfNeeded();
  await captureState("home-draft");
  await app.tapControl("files.title", "tab");
  await captureState("files-draft");
});

scene("Drawing tools and Image", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await highlightDeposit(app);
  await captureState("editor-highlight");
  await selectEditorTool(app, "whiteout");
  await app.canvas.dragBetween({ x: 371, y: 483 }, { x: 465, y: 500 });
  await captureState("editor-whiteout");
  await selectEditorTool(app, "pen");
  await app.tapControl("common.colors.red", "radio");
  await app.canvas.dragBetween({ x: 126, y: 501 }, { x: 280, y: 501 });
  await captureState("editor-pen");
  await app.phone.page.getByLabel(app.matchLabel("common.customColor")).tap();
  await captureState("editor-color-picker");
  await app.dismissOverlay();
  await app.phone.page.getByLabel(app.matchLabel("editor.pen.shape")).tap();
  await captureState("editor-shapes");
  await app.phone.page.getByLabel(app.matchLabel("editor.pen.eraser")).tap();
  await app.waitForText("editor.pen.eraserHint");
  await captureState("editor-eraser");
  await selectEditorTool(app, "image");
  await captureState("editor-image-sources");
  await app.pickFiles("editor.image.photos", SAMPLES.photo);
  await app.getControl("editor.objects.image", "img").waitFor();
  await captureState("editor-image");
});

scene("Text menus", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await openEditTextMenu(app);
  await captureState("editor-edit-text-menu");
  await app.tapControl("editor.menu.editText");
  await app.tapControl("editor.text.font");
  await captureState("editor-font-menu");
  await app.tapControl("editor.color");
  await app.fillField("editor.text.input", "A deposit of 𓀀");
  await app.waitForText("editor.text.missingCharacters");
  await captureState("editor-missing-characters");
});

scene("Thumbnails", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.book);
  await app.tapControl("pageCanvas.currentPage");
  await captureState("editor-thumbnails");
});

scene("Editor loupe", async ({ app, page, phone, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await selectEditorTool(app, "whiteout");
  const start = await app.canvas.toScreenPoint({ x: 50, y: 346 });
  const end = await app.canvas.toScreenPoint({ x: 180, y: 368 });
  await phone.sendTouch("touchStart", [start]);
  await phone.moveFingers([start], [end]);
  await page.getByTestId("loupe").waitFor();
  await captureState("editor-loupe");
});

scene("Snap guide", async ({ app, page, phone, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await tickCheckboxes(app);
  const marks = page.getByRole("img", {
    name: app.matchLabel("editor.objects.check"),
  });
  const start = await phone.getCenter(marks.last());
  const { x } = await phone.getCenter(marks.first());
  await page.touchscreen.tap(start.x, start.y);
  await app.getControl("editor.menu.duplicate").waitFor();
  await captureState("editor-check-selected");
  await phone.sendTouch("touchStart", [start]);
  await phone.moveFingers([start], [{ x, y: start.y }]);
  await page.getByTestId("loupe").waitFor();
  await captureState("editor-snap-guide");
});

scene("Colours of a narrow bar", async ({ app, phone, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await highlightDeposit(app);
  await applyVariant(
    phone,
    VARIANTS.find(({ name }) => name === "small-light"),
  );
  await app.tapControl("editor.color");
  await captureState("editor-highlight-colors");
});

scene("Existing annotation", async ({ app, captureState }) => {
  await app.openDocument("edit", await createHighlightedApplication());
  await selectEditorTool(app, "highlight");
  await app.canvas.tapAt({ x: 200, y: 147 });
  await app.getControl("editor.menu.delete").waitFor();
  await captureState("editor-annotation-menu");
});
