import { createPaperPhoto } from "../../../tests/support/createPictures";
import {
  createSolidPicture,
  createTruncatedJpeg,
} from "../../../tests/support/imageFixtures";
import {
  createDocx,
  createXlsx,
  formatParagraph,
} from "../../fixtures/officeFiles";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

/** By tool id: the name and the text of its input. */
const TEXT_FILES = {
  "text-to-pdf": ["Tides.txt", "High water at six."],
  "markdown-to-pdf": ["Tides.md", "# Tides\n\nHigh water at six."],
  "csv-to-pdf": ["Tides.csv", "Port,Height\nOslo,1.2"],
  "json-to-pdf": ["Tides.json", '{"port": "Oslo"}'],
  "svg-to-pdf": ["Buoy.svg", '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  "any-to-pdf": ["Tides.rtf", "{\\rtf1 High water at six.}"],
};

for (const [toolId, [name, text]] of Object.entries(TEXT_FILES))
  scene(`Form of ${toolId}`, async ({ app, captureState }) => {
    await app.openTool(toolId, { name, bytes: Buffer.from(text) });
    await app.getControl("tool.run").waitFor();
    await captureState(toolId);
  });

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

scene("Characters without a font", async ({ app, captureState }) => {
  await app.openTool("word-to-pdf", {
    name: "Greeting.docx",
    bytes: createDocx(formatParagraph("ሰላም")),
  });
  await app.runJob();
  await app.waitForText("toPdf.notes.rasterizedCharacterCount.message");
  await captureState("word-to-pdf-result");
});

scene("Formula without a result", async ({ app, captureState }) => {
  await app.openTool("excel-to-pdf", {
    name: "Harbour dues.xlsx",
    bytes: createXlsx([{ rows: [[120, "=A1*12"]] }]),
  });
  await app.getControl("tool.run").waitFor();
  await captureState("excel-to-pdf");
  await app.runJob();
  await app.waitForText("toPdf.notes.uncalculatedFormulaCount.message");
  await captureState("excel-to-pdf-result");
});

scene("Damaged photo", async ({ app, captureState }) => {
  await app.openTool("jpg-to-pdf");
  await app.pickFiles(
    "tool.choosePhoto_other",
    createTruncatedJpeg(),
    SAMPLES.photo,
  );
  await app.getControl("tool.run").tap({ trial: true });
  await captureState("jpg-to-pdf-damaged");
  await app.phone.getText(app.matchLabel("tool.arrange")).tap();
  await captureState("jpg-to-pdf-order");
});

scene("Scan without edges", async ({ app, captureState }) => {
  await app.openTool("camera-to-pdf");
  await app.pickFiles(
    "toPdf.scan.takePhoto",
    createSolidPicture("#d6d3d1", "jpeg", 600, 800),
  );
  await app.tapControl("toPdf.scan.corners");
  await app.waitForText("toPdf.scan.noEdges");
  await captureState("scan-no-edges");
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
