import { createPaperPhoto } from "../../../tests/support/createPictures";
import { createDocx, formatParagraph } from "../../fixtures/officeFiles";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Photos and Word to PDF", async ({ app, captureState }) => {
  await app.openTool("jpg-to-pdf");
  await captureState("tool-choose-photos");
  await app.pickFiles("tool.choosePhoto_other", SAMPLES.photo, SAMPLES.photo);
  await app.getControl("tool.run").tap({ trial: true });
  await captureState("jpg-to-pdf");
  await app.runJob();
  await app.tapControl("common.done");
  await app.openTool("word-to-pdf", {
    name: "Cover letter.docx",
    bytes: createDocx(formatParagraph("Dear Marta")),
  });
  await app.getControl("tool.run").waitFor();
  await captureState("word-to-pdf");
});

scene("Conversion notes", async ({ app, captureState }) => {
  await app.openTool("html-to-pdf", {
    name: "Tide tables.html",
    bytes: Buffer.from('<h1>Tide tables</h1><img src="chart.png">'),
  });
  await app.getControl("tool.run").waitFor();
  await captureState("html-to-pdf");
  await app.runJob();
  await captureState("html-to-pdf-result");
});

scene("Scan", async ({ app, captureState }) => {
  await app.openTool("camera-to-pdf");
  await captureState("scan-empty");
  await app.pickFiles("toPdf.scan.takePhoto", createPaperPhoto());
  await app.getControl("toPdf.scan.corners").waitFor();
  await captureState("scan-page");
  await app.tapControl("toPdf.scan.options");
  await captureState("scan-options");
  await app.dismissOverlay();
  await app.tapControl("toPdf.scan.corners");
  await captureState("scan-corners");
  await app.tapControl("common.done");
  await app.pickFiles("toPdf.scan.addPage", createPaperPhoto());
  await app.tapControl("tool.arrange");
  await captureState("scan-arrange");
  await app.tapControl("common.done");
  await app.phone.page.getByRole("dialog").waitFor({ state: "detached" });
  await app.tapControl("common.close");
  await app.waitForText("toPdf.scan.discardTitle");
  await captureState("scan-discard-dialog");
});

scene("Loupe", async ({ app, phone, captureState }) => {
  await app.openTool("camera-to-pdf");
  await app.pickFiles("toPdf.scan.takePhoto", createPaperPhoto());
  await app.tapControl("toPdf.scan.corners");
  const { x, y } = await phone.getCenter(
    app.getControl("toPdf.scan.cornerNames.topLeft"),
  );
  await phone.sendTouch("touchStart", [{ x, y }]);
  await phone.moveFingers([{ x, y }], [{ x: x + 12, y: y + 12 }]);
  await captureState("scan-loupe");
});
