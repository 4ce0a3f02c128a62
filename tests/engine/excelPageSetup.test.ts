import { createXlsx } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { findPixelBounds } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const FIT_TO_PAGE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const GRID = [
  ["a", "b"],
  ["c", "d"],
];
const LONG_COLUMN = Array.from({ length: 130 }, (_, index) => [index]);

async function convertSheet(runTool, sheet, options = {}) {
  const bytes = createXlsx([{ rows: GRID, ...sheet }]);
  return (
    await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }], options)
  ).bytes;
}

async function readPageSize(bytes) {
  const [page] = await readPages(bytes);
  return page.view.slice(2).map(Math.round);
}

async function readFirstCell(bytes) {
  const [page] = await readPages(bytes);
  const [{ transform, height }] = (await page.getTextContent()).items;
  return { x: transform[4], y: page.view[3] - transform[5], fontSize: height };
}

test("a page has the sheet's paper size and orientation", async ({
  runTool,
}) => {
  const after = '<pageSetup paperSize="8" orientation="landscape"/>';

  const bytes = await convertSheet(runTool, { after });

  expect(await readPageSize(bytes)).toEqual([1191, 842]);
});

test("the options override the sheet's paper size and orientation", async ({
  runTool,
}) => {
  const after = '<pageSetup paperSize="8" orientation="landscape"/>';

  const bytes = await convertSheet(
    runTool,
    { after },
    { pageSize: "letter", orientation: "portrait" },
  );

  expect(await readPageSize(bytes)).toEqual([612, 792]);
});

test("a custom view's page setup is ignored", async ({ runTool }) => {
  const after =
    '<customSheetViews><customSheetView><pageSetup paperSize="8"/></customSheetView></customSheetViews>';

  const bytes = await convertSheet(runTool, { after });

  expect(await readPageSize(bytes)).toEqual([595, 842]);
});

test("the cells move by the sheet's margins", async ({ runTool }) => {
  const locateCell = async (left, top) =>
    readFirstCell(
      await convertSheet(runTool, {
        after: `<pageMargins left="${left}" top="${top}"/>`,
      }),
    );

  const [origin, moved] = [await locateCell(0, 0), await locateCell(1, 2)];

  expect(moved.x - origin.x).toBeCloseTo(72, 1);
  expect(moved.y - origin.y).toBeCloseTo(144, 1);
});

test("margins wider than the paper lose no cell", async ({ runTool }) => {
  const after = '<pageMargins left="40" right="40" top="40" bottom="40"/>';

  const bytes = await convertSheet(runTool, { after });

  expect(await readPageTexts(bytes)).toEqual(["a b c d"]);
});

test("a centred sheet lies in the middle of the page", async ({ runTool }) => {
  const after = '<printOptions horizontalCentered="1"/>';

  const { x } = await readFirstCell(
    await convertSheet(runTool, { rows: [["", "b"]], after }),
  );

  expect(x).toBeCloseTo(595 / 2, -1);
});

test("a vertically centred sheet lies halfway down the page", async ({
  runTool,
}) => {
  const after = '<printOptions verticalCentered="1"/>';

  const { y } = await readFirstCell(await convertSheet(runTool, { after }));

  expect(y).toBeCloseTo(842 / 2, -1);
});

for (const printsGridlines of [false, true]) {
  test(`gridlines follow the print option gridLines ${printsGridlines}`, async ({
    runTool,
  }) => {
    const after = `<printOptions gridLines="${printsGridlines}"/>`;

    const bytes = await convertSheet(runTool, {
      rows: [["", "", "", "a"]],
      after,
    });

    const { w } = findPixelBounds(
      await renderPdfPage(bytes),
      ([red]) => red < 250,
    );
    expect(w > 100).toBe(printsGridlines);
  });
}

test("page numbers start at the sheet's first page number", async ({
  runTool,
}) => {
  const after =
    '<pageSetup firstPageNumber="5" useFirstPageNumber="1"/><headerFooter><oddFooter>&amp;P</oddFooter></headerFooter>';

  const bytes = await convertSheet(runTool, { after });

  expect(await readPageTexts(bytes)).toEqual(["a b c d 5"]);
});

test("text has the sheet's print scale", async ({ runTool }) => {
  const full = await readFirstCell(await convertSheet(runTool, {}));
  const half = await readFirstCell(
    await convertSheet(runTool, { after: '<pageSetup scale="50"/>' }),
  );

  expect(half.fontSize / full.fontSize).toBeCloseTo(0.5);
});

test("manual row and column breaks start pages", async ({ runTool }) => {
  const after =
    '<rowBreaks><brk id="1" man="1"/></rowBreaks><colBreaks><brk id="1" man="1"/></colBreaks>';

  const bytes = await convertSheet(runTool, { after });

  expect(await readPageTexts(bytes)).toEqual(["a", "b", "c", "d"]);
});

for (const pageCount of [1, 2]) {
  test(`a sheet with fitToHeight ${pageCount} has every row on that many pages`, async ({
    runTool,
  }) => {
    const bytes = await convertSheet(runTool, {
      rows: LONG_COLUMN,
      before: FIT_TO_PAGE,
      after: `<pageSetup fitToHeight="${pageCount}"/>`,
    });

    const texts = await readPageTexts(bytes);
    expect(texts).toHaveLength(pageCount);
    expect(texts.join(" ")).toBe(LONG_COLUMN.join(" "));
  });
}
