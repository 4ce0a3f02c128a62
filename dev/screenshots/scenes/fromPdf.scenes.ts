import { MEGABYTE } from "@sheaf/common/limits";
import { createDoubtfulScan, editSample, SAMPLES } from "../samples";
import { scene } from "../scene";
import { waitForStableDom } from "../waitForStableDom";

const TOOL_IDS = [
  "pdf-to-word",
  "pdf-to-excel",
  "pdf-to-powerpoint",
  "pdf-to-jpg",
  "pdf-to-png",
  "pdf-to-webp",
  "pdf-to-text",
  "pdf-to-html",
  "pdf-to-csv",
  "pdf-to-json",
  "pdf-to-xml",
  "pdf-to-markdown",
  "pdf-to-base64",
  "extract-text",
  "extract-images",
];
const EXCERPT_BYTE_COUNT = 2000;

for (const toolId of TOOL_IDS)
  scene(`Convert with ${toolId}`, async ({ app, captureState }) => {
    await app.openTool(
      toolId,
      toolId === "extract-images" ? SAMPLES.book : SAMPLES.invoice,
    );
    await app.getControl("tool.run").waitFor();
    await captureState(toolId);
    await app.runJob();
    await captureState(`${toolId}-result`);
  });

scene("Convert a scan", async ({ app, captureState }) => {
  await app.openTool("pdf-to-text", SAMPLES.scan);
  await app.runJob();
  await captureState("pdf-to-text-scan-result");
});

scene("Convert a doubtful scan", async ({ app, captureState }) => {
  await app.openTool("pdf-to-word", await createDoubtfulScan());
  await app.runJob();
  await app.waitForText("fromPdf.doubtful_one");
  await captureState("pdf-to-word-doubtful-page");
});

scene("Long text", async ({ app, phone, captureState }) => {
  const file = await editSample(SAMPLES.invoice, (_, { context }) =>
    context.register(context.stream(new Uint8Array(8 * MEGABYTE))),
  );
  await app.openTool("pdf-to-base64", file);
  await app.runJob();
  await app.waitForText("fromPdf.tooLongToCopy");
  await captureState("text-result-too-long");
  await app.tapControl("fromPdf.showMore");
  await waitForStableDom(phone.page);
  await app.tapControl("fromPdf.showMore");
  await waitForStableDom(phone.page);
  await phone
    .getText(app.matchLabel("fromPdf.restInFile"))
    .scrollIntoViewIfNeeded();
  await captureState("text-result-end");
});

scene(
  "Loading the text",
  async ({ app, page, captureState, captureLoadingState }) => {
    await app.openTool("pdf-to-base64", SAMPLES.invoice);
    const heldReaders = await page.evaluateHandle((heldSize) => {
      const readers = [];
      const { readAsDataURL } = FileReader.prototype;
      FileReader.prototype.readAsDataURL = function (blob) {
        if (blob.size === heldSize) readers.push(this);
        else readAsDataURL.call(this, blob);
      };
      return readers;
    }, EXCERPT_BYTE_COUNT);
    await app.runJob();
    await captureLoadingState("text-result-loading");
    await heldReaders.evaluate((readers) =>
      readers.forEach((reader) => reader.dispatchEvent(new Event("error"))),
    );
    await app.waitForText("fromPdf.previewFailed");
    await captureState("text-result-failed");
  },
);
