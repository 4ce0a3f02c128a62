import { getUnionRect } from "@sheaf/common/geometry/rects";
import { degrees, PDFName, PDFNumber, rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/engineTest";
import { findPixelBounds } from "../support/pixels";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { searchText } from "../support/searchText";

const PAGE_SIZE = [480, 240];
const SENTENCE = "Harbour dues are payable";

const drawSentence = (page, font, options = {}) =>
  page.drawText(SENTENCE, { x: 200, y: 120, size: 9, font, ...options });

const createScan = (draw, modifyPage = () => {}) =>
  createPdf(async (document, font) =>
    modifyPage(await addScannedPage(document, PAGE_SIZE, draw), font),
  );

async function expectSentenceOverInk({ app, importFile }, bytes) {
  const matches = await searchText(app, await importFile(bytes), SENTENCE);
  const ink = findPixelBounds(await renderPdfPage(bytes), ([red]) => red < 200);
  const rect = getUnionRect(matches.flatMap(({ rects }) => rects));
  expect(matches).toHaveLength(1);
  for (const key of ["x", "y", "w", "h"])
    expect(Math.abs(rect[key] - ink[key])).toBeLessThan(4);
}

for (const angle of [3, 180, 267]) {
  test(`the words of a scan turned by ${angle}° lie over their pictures`, async ({
    app,
    importFile,
    runTool,
  }) => {
    const scan = await createScan((page, font) =>
      drawSentence(page, font, { rotate: degrees(angle) }),
    );

    const { bytes } = await runTool("ocr", [scan]);

    expect(await readPageTexts(bytes)).toEqual([SENTENCE]);
    await expectSentenceOverInk({ app, importFile }, bytes);
  });
}

test("words lie over their pictures on a rotated, cropped UserUnit page", async ({
  app,
  importFile,
  runTool,
}) => {
  const scan = await createScan(drawSentence, (page) => {
    page.setRotation(degrees(270));
    page.setCropBox(60, 80, 400, 90);
    page.node.set(PDFName.of("UserUnit"), PDFNumber.of(1.5));
  });

  const { bytes } = await runTool("ocr", [scan]);

  await expectSentenceOverInk({ app, importFile }, bytes);
});

test("the page looks the same and the source's bytes are kept", async ({
  runTool,
}) => {
  const scan = await createScan(drawSentence);

  const { bytes } = await runTool("ocr", [scan]);

  const [before, after] = await Promise.all([
    renderPdfPage(scan),
    renderPdfPage(bytes),
  ]);
  expect(Buffer.from(after.data).equals(Buffer.from(before.data))).toBe(true);
  expect(bytes.subarray(0, scan.length).equals(scan)).toBe(true);
});

test("a stamped scan is read, and existing text is not doubled", async ({
  runTool,
}) => {
  const scan = await createScan(drawSentence, (page, font) => {
    page.drawText("RECEIVED", { x: 20, y: 200, size: 12, font });
    drawSentence(page.doc.addPage(PAGE_SIZE), font);
  });

  const first = await runTool("ocr", [scan]);
  const second = await runTool("ocr", [first.bytes]);

  expect(first.report).toMatchObject({
    recognizedPageCount: 1,
    skippedPageCount: 1,
  });
  expect(await readPageTexts(second.bytes)).toEqual([
    `RECEIVED ${SENTENCE}`,
    SENTENCE,
  ]);
});

test("columns are read in turn, in the detected language", async ({
  runTool,
}) => {
  const columns = [
    "Mañana el señor García visitará\nla estación marítima del puerto\npara revisar con los técnicos\ntodas las señales que guían\na los barcos durante la noche.",
    "¿Quién pagará la reparación\nde los daños del último año?\nLa compañía todavía no tiene\nuna respuesta para los dueños\nde las pequeñas embarcaciones.",
  ];
  const scan = await createScan((page, font) =>
    columns.forEach((text, index) =>
      page.drawText(text, {
        x: 60 + 190 * index,
        y: 180,
        size: 11,
        lineHeight: 14,
        font,
      }),
    ),
  );

  const { bytes } = await runTool("ocr", [scan]);

  expect(await readPageTexts(bytes)).toEqual([
    columns.join(" ").replaceAll("\n", " "),
  ]);
});

test("a page with unread lines is doubtful, and a blank page is not", async ({
  runTool,
}) => {
  const scan = await createPdf(async (document) => {
    await addScannedPage(document, PAGE_SIZE, () => {});
    await addScannedPage(document, PAGE_SIZE, (page, font) => {
      for (const y of [200, 185, 170, 155])
        drawSentence(page, font, { x: 20, y });
      drawSentence(page, font, { x: 300, y: 40, rotate: degrees(12) });
    });
  });

  const { report } = await runTool("ocr", [scan]);

  expect(report.doubtfulPageIndexes).toEqual([1]);
});

test("a protected scan keeps its password", async ({ runTool }) => {
  const password = "abc12345";
  const locked = await runTool("protect", [await createScan(drawSentence)], {
    newPassword: password,
  });

  const { bytes } = await runTool("ocr", [locked.bytes], {}, { password });

  await expect(readPageTexts(bytes)).rejects.toThrow(/password/i);
  expect(await readPageTexts(bytes, password)).toEqual([SENTENCE]);
});

test("redacting recognized words on a skewed scan covers all of their ink", async ({
  runTool,
}) => {
  const scan = await createScan((page, font) =>
    drawSentence(page, font, {
      rotate: degrees(3),
      size: 18,
      color: rgb(0, 0, 1),
    }),
  );
  const searchable = await runTool("ocr", [scan]);

  const { bytes } = await runTool("redact", [searchable.bytes], {
    searchTerms: [SENTENCE],
  });

  const isInk = ([red, , blue]) => blue - red > 100;
  expect(
    findPixelBounds(await renderPdfPage(scan, { scale: 2 }), isInk),
  ).not.toBeNull();
  expect(
    findPixelBounds(await renderPdfPage(bytes, { scale: 2 }), isInk),
  ).toBeNull();
  expect(await readPageTexts(bytes)).toEqual([""]);
});
