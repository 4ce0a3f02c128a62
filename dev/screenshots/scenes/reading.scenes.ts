import { PDFName, PDFString } from "pdf-lib";
import { createPdf } from "../../../tests/support/createPdf";
import { addAnnotation } from "../../../tests/support/layoutFixtures";
import { createDoubtfulScan, editSample, SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Viewer", async ({ app, captureState }) => {
  await app.openDocument("view", SAMPLES.book);
  await captureState("viewer");
  await app.tapControl("viewer.contents");
  await captureState("viewer-bookmarks");
  await app.tapControl("viewer.pages", "radio");
  await captureState("viewer-pages");
  await app.dismissOverlay();
  await app.tapControl("viewer.moreActions");
  await captureState("viewer-menu");
  await app.tapControl("viewer.goToPage.title");
  await app.fillField("viewer.goToPage.field", "99");
  await captureState("viewer-go-to-page");
  await app.tapControl("common.cancel");
  await app.tapControl("viewer.search.title");
  await app.fillField("viewer.search.field", "xylophone");
  await app.waitForText("viewer.search.noResults");
  await captureState("viewer-search-no-match");
  await app.fillField("viewer.search.field", "tide");
  await app.tapControl("viewer.search.next");
  await captureState("viewer-search");
  await app.tapControl("viewer.search.allResults");
  await captureState("viewer-search-results");
});

scene("Links and selection", async ({ app, page, phone, captureState }) => {
  const file = await editSample(SAMPLES.application, (firstPage) =>
    addAnnotation(firstPage, {
      Subtype: "Link",
      Rect: [50, 730, 350, 800],
      A: {
        S: "URI",
        URI: PDFString.of(
          "https://example.com/lettings/harbour-street/terms?flat=3",
        ),
      },
    }),
  );
  await app.openDocument("view", file);
  await app.canvas.tapAt({ x: 200, y: 80 });
  await app.waitForText("viewer.link.title");
  await captureState("viewer-link-dialog");
  await app.tapControl("common.cancel");
  await page
    .getByText(app.matchLabel("viewer.link.title"))
    .waitFor({ state: "detached" });
  await phone.sendTouch("touchStart", [
    await app.canvas.toScreenPoint({ x: 140, y: 147 }),
  ]);
  await page.getByTestId("selection-last").waitFor();
  await phone.liftFingers();
  await captureState("viewer-selection");
});

scene("Internal link", async ({ app, captureState }) => {
  await app.openDocument("view", SAMPLES.book);
  await app.dropLongTimers();
  await app.canvas.tapAt({ x: 130, y: 620 });
  await app.waitForText("viewer.backToPage");
  await captureState("viewer-back-to-page");
});

scene("Listen", async ({ app, captureState }) => {
  await app.installSilentVoice();
  await app.openDocument("listen", SAMPLES.application);
  await app.tapControl("viewer.listen.next");
  await captureState("viewer-listen");
  await app.tapControl("viewer.listen.pause");
  await captureState("viewer-listen-paused");
  await app.tapControl("common.back");
  await app.openDocument("listen", SAMPLES.scan);
  await app.waitForText("viewer.ocr.listenMessage");
  await captureState("viewer-listen-scan");
});

scene("End of speech", async ({ app, page, captureState }) => {
  await app.installSilentVoice();
  await page.evaluate(() => {
    speechSynthesis.speak = (utterance) =>
      utterance.dispatchEvent(new Event("end"));
  });
  await app.openDocument("listen", SAMPLES.invoice);
  await app.waitForText("viewer.listen.finished");
  await captureState("viewer-listen-finished");
});

scene("Damaged page", async ({ app, captureState }) => {
  const file = await editSample(SAMPLES.invoice, (_, { catalog, context }) => {
    const pageTree = catalog.Pages();
    pageTree.Kids().insert(0, context.nextRef());
    pageTree.set(PDFName.of("Count"), context.obj(pageTree.Kids().size()));
  });
  await app.openTool("view", file);
  await app.waitForText("pageCanvas.pageFailed");
  await captureState("viewer-damaged-page");
  await app.tapControl("common.back");
  await app.openTool("organize", file);
  await app.waitForText("pages.hints.drag");
  await captureState("organize-damaged-page");
  await app.tapControl("common.close");
  await app.openTool("pdf-to-word", file);
  await app.runJob();
  await captureState("pdf-to-word-damaged-page");
});

scene("Speech failure", async ({ app, page, captureState }) => {
  await app.installSilentVoice();
  await page.evaluate(() => {
    speechSynthesis.speak = () => {
      throw new Error("no speech engine is installed");
    };
  });
  await app.openDocument("listen", SAMPLES.application);
  await app.waitForText("viewer.listen.failed");
  await captureState("viewer-listen-failed");
});

scene("OCR", async ({ app, captureState }) => {
  await app.openDocument("view", SAMPLES.scan);
  await app.tapControl("viewer.search.title");
  await app.waitForText("viewer.ocr.fileTitle");
  await captureState("ocr-offer");
  await app.tapControl("viewer.ocr.action");
  await captureState("ocr");
  await app.runJob();
  await captureState("ocr-result");
});

scene("OCR outcomes", async ({ app, captureState }) => {
  await app.openTool("ocr", SAMPLES.invoice);
  await app.runJob();
  await app.waitForText("viewer.ocrResult.unneeded.title");
  await captureState("ocr-already-searchable");
  await app.tapControl("common.done");
  await app.openTool("ocr", await createDoubtfulScan());
  await app.runJob();
  await app.waitForText("viewer.ocrResult.checkTitle");
  await captureState("ocr-check-page");
});

scene("OCR of a photo", async ({ app, captureState }) => {
  const bytes = await createPdf(async (document) => {
    const page = document.addPage([480, 360]);
    page.drawImage(
      await document.embedJpg(Uint8Array.from(SAMPLES.photo.bytes)),
      page.getSize(),
    );
  });
  await app.openTool("ocr", { name: "Lighthouse.pdf", bytes });
  await app.runJob();
  await app.waitForText("viewer.ocrResult.nothingFound.title");
  await captureState("ocr-nothing-found");
});

scene("Partly scanned file", async ({ app, phone, captureState }) => {
  const file = await editSample(SAMPLES.scan, (_, document) =>
    document.addPage().drawText("Paid in full on 4 March", { x: 50, y: 760 }),
  );
  await app.installSilentVoice();
  await app.openDocument("listen", file);
  await app.getControl("viewer.listen.skipPage").waitFor();
  await captureState("viewer-listen-skip-scan");
  await app.tapControl("common.close");
  await app.tapControl("viewer.search.title");
  await app.fillField("viewer.search.field", "invoice");
  await app.waitForText("viewer.search.noResults");
  await captureState("viewer-search-scan");
  await app.dropLongTimers();
  await phone.sendTouch("touchStart", [
    await app.canvas.toScreenPoint({ x: 140, y: 147 }),
  ]);
  await app.waitForText("viewer.ocr.pageTitle");
  await phone.liftFingers();
  await captureState("viewer-selection-scan");
});

scene("Scrubber", async ({ app, page, phone, captureState }) => {
  await app.openDocument("view", SAMPLES.book);
  await app.canvas.dragBetween({ x: 300, y: 500 }, { x: 300, y: 400 });
  const start = await phone.getCenter(page.getByTestId("scrubber"));
  await phone.sendTouch("touchStart", [start]);
  await phone.moveFingers([start], [{ ...start, y: start.y + 200 }]);
  await app.waitForText("viewer.page");
  await captureState("viewer-scrubber");
});
