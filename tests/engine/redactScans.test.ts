import { setTextRenderingMode, TextRenderingMode } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/engineTest";
import { getPixel } from "../support/pixels";
import { createRawPdf } from "../support/rawPdf";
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

test("a term is found in a scan under a tiled watermark", async ({
  runTool,
}) => {
  const scan = await createPdf((document) =>
    addScannedPage(document, [600, 800], (page) =>
      page.drawText("Signed by Ada Lovelace\n".repeat(8), {
        x: 20,
        y: 700,
        size: 20,
      }),
    ),
  );
  const { bytes } = await runTool("watermark", [scan], {
    arrangement: "tiled",
    text: "Only for the rental application of this year",
  });

  const { report } = await runTool("redact", [bytes], NAME);

  expect(report.markCount).toBe(8);
});

test("a term is found in text whose font has no usable character map", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage, addStream }) => {
    const ToUnicode = addStream(
      "1 begincodespacerange <00> <ff> endcodespacerange 1 beginbfrange <21> <7e> <e021> endbfrange",
    );
    addPage("BT /F 20 Tf 50 500 Td (Signed by Ada Lovelace on Monday) Tj ET", {
      Font: {
        F: { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica", ToUnicode },
      },
    });
  });

  const { report } = await runTool("redact", [input], NAME);

  expect(report.markCount).toBe(1);
});

test("a term is found once in a scan and once in the long text typed on it", async ({
  runTool,
}) => {
  const words = Array.from({ length: 100 }, (_, index) => `item${index}`);
  const input = await createPdf(async (document) => {
    const page = await addScannedPage(document, [400, 400], (original) =>
      original.drawText("Signed by Ada Lovelace", { x: 20, y: 350, size: 14 }),
    );
    page.drawText(`Ada Lovelace ${words.join(" ")}`, {
      x: 20,
      y: 310,
      size: 12,
      maxWidth: 360,
    });
  });

  const { report } = await runTool("redact", [input], NAME);

  expect(report.markCount).toBe(2);
});

for (const offset of [-4, 4]) {
  test(`a word is covered whole when its OCR layer is ${offset} points off`, async ({
    runTool,
  }) => {
    const drawLine = (page, x) =>
      page.drawText("Signed by Ada Lovelace today", { x, y: 50, size: 20 });
    const input = await createPdf(async (document) => {
      const page = await addScannedPage(document, [400, 100], (original) =>
        drawLine(original, 20),
      );
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawLine(page, 20 + offset);
    });

    const { bytes } = await runTool("redact", [input], NAME);

    const page = await renderPdfPage(bytes);
    const isCovered = (x) => getPixel(page, x, 33)[0] === 0;
    const [nameStart, nameEnd, previousWord, nextWord] = [115, 233, 102, 248];
    expect([nameStart, nameEnd].map(isCovered)).toEqual([true, true]);
    expect([previousWord, nextWord].map(isCovered)).toEqual([false, false]);
  });
}

test("a name that wraps in a scanned table is removed from both lines", async ({
  runTool,
}) => {
  const rows = [
    ["Paid to", "Ada", "London", "Monday"],
    ["account", "Lovelace", "England", "morning"],
  ];
  const input = await createPdf((document) =>
    addScannedPage(document, [400, 100], (page) =>
      rows.forEach((cells, rowIndex) =>
        cells.forEach((text, columnIndex) =>
          page.drawText(text, {
            x: 20 + 90 * columnIndex,
            y: 60 - 18 * rowIndex,
            size: 14,
          }),
        ),
      ),
    ),
  );

  const { bytes } = await runTool("redact", [input], NAME);

  const page = await renderPdfPage(bytes);
  const [firstLineTop, secondLineTop] = [30, 49];
  expect(getPixel(page, 111, firstLineTop)[0]).toBe(0);
  expect(getPixel(page, 121, secondLineTop)[0]).toBe(0);
});
