import { addScannedPage } from "../../../tests/support/createScan";
import { createRawPdf, PATTERN_ENTRIES } from "../../../tests/support/rawPdf";
import { editSample, SAMPLES } from "../samples";
import { scene } from "../scene";

/** Returns a PDF with text over a picture inside a tiling pattern, a scanned page and an attachment. */
function createPdfWithUnsearchableContent() {
  return createRawPdf(
    async ({ document, fonts, addImage, addPage, addStream }) => {
      const Tile = addStream("q 600 0 0 600 0 0 cm /Image Do Q", {
        ...PATTERN_ENTRIES,
        Resources: {
          XObject: {
            Image: addImage(
              Uint8Array.from({ length: 600 * 600 }, (_, index) =>
                index % 20 < 10 ? 200 : 255,
              ),
              600,
            ),
          },
        },
      });
      addPage(
        "q /Pattern cs /Tile scn 0 0 600 600 re f Q BT /F 40 Tf 50 500 Td (Marta Lindqvist) Tj ET",
        { Font: fonts, Pattern: { Tile } },
      );
      await addScannedPage(document, [600, 600], (page) =>
        page.drawText("Marta Lindqvist", { x: 50, y: 500 }),
      );
      await document.attach(SAMPLES.invoice.bytes, SAMPLES.invoice.name);
    },
  );
}

scene("Redact", async ({ app, captureState }) => {
  await app.openTool("redact", SAMPLES.application);
  await app.waitForText("privacy.redact.patterns.email");
  await captureState("redact-empty");
  await app.tapRow("privacy.redact.patterns.email");
  await app.fillField("privacy.redact.searchField", "Marta Lindqvist");
  await app.getControl("privacy.redact.runCount_other").waitFor();
  await captureState("redact-matches");
  for (const tabName of ["draw", "pages"]) {
    await app.tapControl(`privacy.redact.tabs.${tabName}`, "radio");
    await captureState(`redact-${tabName}`);
  }
  await app.tapControl("common.close");
  await captureState("redact-discard-dialog");
  await app.tapControl("common.cancel");
  await app.runJob("privacy.redact.runCount_other");
  await captureState("redact-result");
});

scene("Redact a scan", async ({ app, captureState }) => {
  await app.openTool("redact", SAMPLES.scan);
  await app.fillField("privacy.redact.searchField", "invoice");
  await app.waitForText("privacy.redact.scans.title_one");
  await captureState("redact-scan");
  await app.tapControl("privacy.redact.scans.recognize");
  await app.waitForText("privacy.redact.scans.doneTitle");
  await captureState("redact-scan-recognized");
});

scene("Redact without a match", async ({ app, captureState }) => {
  await app.openTool("redact", SAMPLES.application);
  await app.fillField("privacy.redact.searchField", "xylophone");
  await app.waitForText("privacy.redact.noMatches");
  await captureState("redact-no-match");
});

scene("Redact hidden copies", async ({ app, captureState }) => {
  const file = await editSample(SAMPLES.application, (_page, document) =>
    document.setAuthor("Xylophone"),
  );
  await app.openTool("redact", file);
  await app.fillField("privacy.redact.searchField", "xylophone");
  await app.runJob("privacy.redact.runHidden");
  await captureState("redact-hidden-result");
});

scene("Redact warnings", async ({ app, captureState }) => {
  await app.openTool("redact", {
    name: "Statement.pdf",
    bytes: await createPdfWithUnsearchableContent(),
  });
  await app.fillField("privacy.redact.searchField", "Marta Lindqvist");
  await app.runJob("privacy.redact.runCount_one");
  for (const kind of ["unsearched", "rasterized", "attachments"])
    await app.waitForText(`privacy.redact.${kind}.title_one`);
  await captureState("redact-result-warnings");
  await app.getControl("files.openInViewer").scrollIntoViewIfNeeded();
  await captureState("redact-result-warnings-scrolled");
});
