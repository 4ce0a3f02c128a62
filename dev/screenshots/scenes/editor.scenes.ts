import {
  highlightDeposit,
  openEditTextMenu,
  selectEditorTool,
  tickCheckboxes,
  typeAnswers,
} from "../editorSteps";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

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
