import {
  getPageTextQuery,
  indexTextQuery,
} from "@sheaf/common/queries/textQueries";
import { getWords } from "@sheaf/common/text/textBoxes";
import { degrees, PDFName, PDFNumber } from "pdf-lib";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { findPixelBounds } from "../support/pixels";
import { createRawPdf } from "../support/rawPdf";
import { renderPdfPage } from "../support/readPdf";
import { searchText } from "../support/searchText";

const FIRST_PAGE = { pageIndex: 0 };

function createTextPdf(text, modifyPage = () => {}) {
  return createPdf((document, font) => {
    const page = document.addPage([400, 300]);
    page.drawText(text, { x: 100, y: 200, size: 20, font });
    return modifyPage(page, document);
  });
}

for (const rotation of [0, 90, 180, 270]) {
  test(`a word's box covers its ink on a cropped UserUnit page rotated by ${rotation}`, async ({
    app,
    importFile,
  }) => {
    const bytes = await createTextPdf("Highway", (page) => {
      page.setRotation(degrees(rotation));
      page.setCropBox(40, 30, 300, 250);
      page.node.set(PDFName.of("UserUnit"), PDFNumber.of(2));
    });
    const file = await importFile(bytes);

    const pageText = await app.engine.runQuery(
      getPageTextQuery,
      file,
      FIRST_PAGE,
    );

    const ink = findPixelBounds(
      await renderPdfPage(bytes),
      ([red]) => red < 128,
    );
    const [{ rect }] = getWords(pageText);
    for (const key of ["x", "y", "w", "h"])
      expect(Math.abs(rect[key] - ink[key])).toBeLessThan(12);
    expect(pageText.lines).toMatchObject([{ angle: rotation, fontSize: 40 }]);
  });
}

test("text outside the crop box is omitted", async ({ app, importFile }) => {
  const file = await importFile(
    await createTextPdf("visible\ncropped", (page) =>
      page.setCropBox(0, 195, 400, 105),
    ),
  );

  const { text } = await app.engine.runQuery(
    getPageTextQuery,
    file,
    FIRST_PAGE,
  );

  expect(text).toBe("visible");
});

const spaceLetters = (text, spacing) =>
  [...text].map((letter) => `(${letter})`).join(` ${-spacing} `);

for (const [description, operands, expected] of [
  [
    "a letter-spaced heading reads as words",
    spaceLetters("MARTA KOWALSKA", 300),
    "MARTA KOWALSKA",
  ],
  [
    "a wider gap separates letter-spaced words",
    `${spaceLetters("Marta", 250)} -550 ${spaceLetters("Kowalska", 250)}`,
    "Marta Kowalska",
  ],
  [
    "a letter and its shadow read as one letter",
    "(A) 567 (A) 100 (n) 456 (n) 100 (n) 456 (n)",
    "Ann",
  ],
  [
    "evenly spaced digits stay separate",
    spaceLetters("12345", 400),
    "1 2 3 4 5",
  ],
]) {
  test(description, async ({ app, importFile }) => {
    const file = await importFile(
      await createRawPdf(({ addPage, fonts }) =>
        addPage(`BT /F 20 Tf 50 500 Td [${operands}] TJ ET`, { Font: fonts }),
      ),
    );

    const { text } = await app.engine.runQuery(
      getPageTextQuery,
      file,
      FIRST_PAGE,
    );

    expect(text).toBe(expected);
  });
}

test("a Thai syllable is read once when its mark lies past the next letter", async ({
  app,
  importFile,
}) => {
  const drawSyllable = (codePoints, positions) =>
    `/Span <</ActualText <feff${codePoints}>>> BDC ${positions.map((x) => `1 0 0 1 ${x} 500 Tm (${x % 10}) Tj`).join(" ")} EMC`;
  const content = `BT /F 20 Tf ${drawSyllable("0e040e38", [50, 62])} ${drawSyllable("0e13", [61])} ET`;
  const file = await importFile(
    await createRawPdf(({ addPage, fonts }) =>
      addPage(content, { Font: fonts }),
    ),
  );

  const { text } = await app.engine.runQuery(
    getPageTextQuery,
    file,
    FIRST_PAGE,
  );

  expect(text).toBe("คุณ");
});

test("a hyphenated match has a rectangle on each line", async ({
  app,
  importFile,
}) => {
  const file = await importFile(
    await createTextPdf("The CAFÉ compi-\nler runs"),
  );

  const matches = await searchText(app, file, "cafe compiler");

  expect(matches).toHaveLength(1);
  expect(matches[0].rects).toHaveLength(2);
  expect(matches[0].snippet).toMatchObject({ before: "The ", after: " runs" });
});

test("pages that were indexed in parallel are found at their own index", async ({
  app,
  importFile,
}) => {
  const file = await importFile(await createNumberedPdf("P", 70));
  await app.engine.runQuery(indexTextQuery, file, { startPageIndex: 30 });

  const matches = await searchText(app, file, "p7");

  expect(matches.map(({ pageIndex }) => pageIndex)).toEqual([6, 69]);
});
