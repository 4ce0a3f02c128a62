import { SAMPLES } from "../samples";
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
  await app.dismissOverlay();
  await app.tapControl("viewer.search.title");
  await app.fillField("viewer.search.field", "tide");
  await app.tapControl("viewer.search.next");
  await captureState("viewer-search");
  await app.tapControl("viewer.search.allResults");
  await captureState("viewer-search-results");
});

scene("Listen", async ({ app, captureState }) => {
  await app.installSilentVoice();
  await app.openDocument("listen", SAMPLES.application);
  await app.tapControl("viewer.listen.next");
  await captureState("viewer-listen");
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
