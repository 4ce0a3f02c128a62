import {
  highlightDeposit,
  openSignaturePad,
  tickCheckboxes,
  typeAnswers,
  typeSignature,
} from "../editorSteps";
import { SAMPLES } from "../samples";
import { scene } from "../scene";
import { waitForStableDom } from "../waitForStableDom";
import { writeMontage } from "./writeMontage";

const IMAGE_DIRECTORY = new URL("../../../docs/images/", import.meta.url);

async function captureScreen(page) {
  await waitForStableDom(page);
  return page.screenshot();
}

scene("Light montage", async ({ app, page }) => {
  const home = await captureScreen(page);

  await app.openTool("compress", SAMPLES.scan);
  await app.runJob();
  const result = await captureScreen(page);
  await app.tapControl("common.done");

  const { book, invoice, form, scan, application } = SAMPLES;
  await app.openTool("merge", book, invoice, form, scan, application);
  await app.runJob();
  await app.tapControl("files.runAnotherTool");
  await app.tapRow("tools.organize.name");
  await page.getByRole("checkbox").nth(1).tap();
  await page.getByRole("checkbox").nth(6).tap();
  const pageGrid = await captureScreen(page);
  await app.phone.restartApp();

  await app.openDocument("edit", SAMPLES.application);
  await typeAnswers(app);
  await tickCheckboxes(app);
  await highlightDeposit(app);
  await openSignaturePad(app);
  await typeSignature(app);
  await app.tapControl("signatures.addToPage");
  await app.getControl("editor.objects.signature", "img").waitFor();
  const editor = await captureScreen(page);

  await writeMontage(new URL("light.webp", IMAGE_DIRECTORY), [
    home,
    editor,
    pageGrid,
    result,
  ]);
});

scene("Dark montage", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });

  await app.installSilentVoice();
  await app.openDocument("listen", SAMPLES.book);
  await app.tapControl("viewer.listen.next");
  const viewer = await captureScreen(page);
  await app.tapControl("common.back");

  await app.openTool("watermark", SAMPLES.invoice);
  await app.getControl("layout.preview", "img").waitFor();
  const watermark = await captureScreen(page);
  await app.tapControl("common.back");

  await app.openTool("image-filters");
  await app.pickFiles("tool.choosePhoto_one", SAMPLES.photo);
  await app.tapControl("images.filters.vivid", "radio");
  const filters = await captureScreen(page);
  await app.phone.restartApp();

  await app.openTool("redact", SAMPLES.application);
  await app.tapRow("privacy.redact.patterns.email");
  await app.fillField("privacy.redact.searchField", "Marta Lindqvist");
  await app.getControl("privacy.redact.runCount_other").waitFor();
  const redact = await captureScreen(page);

  await writeMontage(new URL("dark.webp", IMAGE_DIRECTORY), [
    viewer,
    redact,
    filters,
    watermark,
  ]);
});
