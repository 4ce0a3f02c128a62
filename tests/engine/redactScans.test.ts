import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/engineTest";
import { getPixel } from "../support/pixels";
import { renderPdfPage } from "../support/readPdf";

const NAME = { searchTerms: ["ada lovelace"] };

function createScannedLetter() {
  return createPdf((document) =>
    addScannedPage(document, [400, 100], (page) =>
      page.drawText("Signed by Ada Lovelace today", { x: 20, y: 50, size: 20 }),
    ),
  );
}

test("a scan that was not searched is not reported as having no matches", async ({
  runTool,
}) => {
  const job = runTool("redact", [await createScannedLetter()], {
    ...NAME,
    scanHandling: "skip",
  });

  await expect(job).rejects.toMatchObject({ code: "SCANS_NOT_SEARCHED" });
});

test("a term in a scan is found through OCR by default", async ({
  runTool,
}) => {
  const { bytes } = await runTool(
    "redact",
    [await createScannedLetter()],
    NAME,
  );

  const page = await renderPdfPage(bytes);
  const [gapInName, gapBeforeName] = [150, 109];
  expect(getPixel(page, gapInName, 43)[0]).toBe(0);
  expect(getPixel(page, gapBeforeName, 38)[0]).toBeGreaterThan(200);
});
