import { degrees, PDFName, PDFString } from "pdf-lib";
import { addScannedPage } from "../../../tests/support/createScan";
import { addAnnotation } from "../../../tests/support/layoutFixtures";
import { editSample, SAMPLES } from "../samples";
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
  await app.holdSnackbars();
  await app.canvas.tapAt({ x: 130, y: 620 });
  await app.waitForText("viewer.backToPage");
  await captureState("viewer-back-to-page");
});

scene("Listen", async ({ app, captureState }) => {
  await app.installSilentVoice();
  await app.openDocument("listen", SAMPLES.application);
  await app.tapControl("viewer.listen.next");
  await captureState("viewer-listen");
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
  // A line at another angle is not recognized, which marks its page as doubtful.
  const file = await editSample(SAMPLES.invoice, (_, document) =>
    addScannedPage(document, [480, 200], (page) => {
      page.setFontSize(12);
      page.drawText("Moorings are free in winter\nWater is on the north quay", {
        x: 20,
        y: 160,
      });
      page.drawText("Harbour dues are payable", {
        x: 280,
        y: 30,
        rotate: degrees(25),
      });
    }),
  );
  await app.openTool("ocr", file);
  await app.runJob();
  await app.waitForText("viewer.ocrResult.checkTitle");
  await captureState("ocr-check-page");
});
