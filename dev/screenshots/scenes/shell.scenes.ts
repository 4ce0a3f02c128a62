import { expect } from "../../../tests/support/flowTest";
import { holdEngineProgress } from "../holdEngineRequests";
import { SAMPLES } from "../samples";
import { scene } from "../scene";
import { waitForStableDom } from "../waitForStableDom";

const MAX_RECENT_ENTRY_COUNT = 50;

scene("Tools Home", async ({ app, captureState }) => {
  await captureState("home");
  await app.getControl("tools.pdf-to-word.name").scrollIntoViewIfNeeded();
  await captureState("home-scrolled");
  await app.getControl("tools.url-parser.name").scrollIntoViewIfNeeded();
  await captureState("home-scrolled-to-end");
  await app.fillField("home.search", "");
  await captureState("home-search-suggestions");
  await app.fillField("home.search", "word");
  await captureState("home-search-results");
  await app.fillField("home.search", "xylophone");
  await captureState("home-search-no-match");
});

scene("Settings", async ({ app, captureState }) => {
  await app.tapControl("settings.title", "tab");
  await captureState("settings");
  await app.tapRow("settings.rows.saveLocation.label");
  await captureState("settings-choice-sheet");
  await app.dismissOverlay();
  await app.tapRow("signatures.saved");
  await captureState("settings-no-signatures");
  await app.dismissOverlay();
  await app.tapRow("about.title");
  await captureState("settings-about");
  await app.phone.page.getByRole("button", { name: /MIT/ }).first().tap();
  await captureState("settings-license");
});

scene(
  "Loading the licences",
  async ({ app, page, captureState, captureLoadingState }) => {
    const heldRoutes = [];
    await page.route(/licenses/, (route) => heldRoutes.push(route));
    await app.tapControl("settings.title", "tab");
    await app.tapRow("about.title");
    await captureLoadingState("settings-about-loading");
    for (const route of heldRoutes) await route.abort();
    await app.waitForText("common.retry");
    await captureState("settings-about-failed");
  },
);

scene("Progress of a local Job", async ({ app, page, captureState }) => {
  await app.openTool("pdf-to-jpg", SAMPLES.book);
  await holdEngineProgress(page);
  await app.tapControl("tool.run");
  await app.waitForText("jobs.pagePosition");
  await captureState("progress-pages");
});

scene("Saving results", async ({ app, captureState, captureRequestStates }) => {
  await app.openTool("pdf-to-jpg", SAMPLES.application);
  await app.runJob();
  await app.dropLongTimers();
  await captureRequestStates("result-zip", "createArchive", () =>
    app.tapControl("files.saveZip"),
  );
  await app.tapControl("files.moreActions");
  await captureState("result-multiple-menu");
  await app.tapControl("files.save");
  await app.waitForText("files.saved_one");
  await captureState("result-saved");
});

scene("Result and Files", async ({ app, captureState }) => {
  await app.tapControl("files.title", "tab");
  await captureState("files-empty");
  await app.tapControl("files.browseTools");
  await app.openTool(
    "merge",
    SAMPLES.application,
    SAMPLES.invoice,
    SAMPLES.book,
  );
  await app.getControl("tool.run").tap({ trial: true });
  await captureState("merge-order");
  await app.runJob();
  await captureState("result");
  await app.tapControl("files.renameFile");
  await captureState("result-rename");
  await app.tapControl("common.cancel");
  await app.tapControl("files.runAnotherTool");
  await captureState("result-tool-picker");
  await app.tapRow("tools.split.name");
  await app.tapControl("tools.split.fields.mode.choices.half", "radio");
  await app.runJob();
  await captureState("result-multiple");
  await app.tapControl("common.done");
  await app.tapControl("files.title", "tab");
  await captureState("files");
  await app.phone.page
    .getByLabel(app.matchLabel("files.moreActions"))
    .filter({ visible: true })
    .first()
    .tap();
  await captureState("files-group-menu");
  await app.dismissOverlay();
  await app.tapControl("files.moreActions");
  await captureState("files-menu");
  await app.dropLongTimers();
  await app.tapControl("common.delete");
  await captureState("files-deleted");
  await app.tapControl("common.undo");
  const rowCenter = await app.phone.getCenter(app.phone.getText(/\.pdf$/));
  await app.phone.dragFingers(
    [rowCenter],
    [{ ...rowCenter, x: rowCenter.x - 140 }],
  );
  await captureState("files-swiped");
  await app.tapControl("settings.title", "tab");
  await app.tapRow("settings.clearHistory");
  await captureState("settings-clear-history");
});

scene("Long history", async ({ app, captureState }) => {
  for (let count = 0; count <= MAX_RECENT_ENTRY_COUNT; count++) {
    // A tap that arrives with a scroll event is dropped.
    await app.getControl("tools.text-to-pdf.name").scrollIntoViewIfNeeded();
    await waitForStableDom(app.phone.page);
    await app.openTool("text-to-pdf", {
      name: `Note ${count}.txt`,
      bytes: Buffer.from("Tides"),
    });
    await app.runJob();
    await app.tapControl("common.done");
  }
  await app.tapControl("files.title", "tab");
  const olderRow = app.phone.getText(app.matchLabel("files.older"));
  // The list renders its rows as it scrolls.
  await expect(async () => {
    await app.phone.page.mouse.move(200, 400);
    await app.phone.page.mouse.wheel(0, 5000);
    for (const row of [app.phone.getText("Note 1.pdf"), olderRow])
      await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureState("files-older");
});

scene("Render error", async ({ app, page, captureState }) => {
  await page.evaluate(() => {
    Number.prototype.toLocaleString = () => {
      throw new Error("toLocaleString failed");
    };
  });
  await app.openTool("rotate", SAMPLES.invoice);
  await app.waitForText("errors.INTERNAL_ERROR.title");
  await captureState("screen-error");
});

scene(
  "Engine loading",
  async ({ app, page, phone, captureState, captureLoadingState }) => {
    // A request that is never answered keeps the engine starting.
    await page.route(/engine.*\.html/, () => {});
    await phone.restartApp();
    await app.openTool("compress");
    await captureState("tool-choose-file");
    await app.pickFiles("tool.chooseFile_one", SAMPLES.scan);
    await captureLoadingState("tool-loading");
  },
);

scene("Engine failure", async ({ app, page, phone, captureState }) => {
  await page.route(/engine.*\.html/, (route) => route.abort());
  await phone.restartApp();
  await app.waitForText("errors.ENGINE_UNAVAILABLE.title");
  await captureState("home-engine-failed");
});

scene("Engine offline", async ({ app, page, phone, captureState }) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { value: false }),
  );
  await page.route(/engine.*\.html/, (route) => route.abort());
  await phone.restartApp();
  await app.waitForText("home.offline");
  await captureState("home-offline");
});
