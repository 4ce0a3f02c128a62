import {
  findCheckBoxQuery,
  findTextTargetQuery,
  getPaperColorQuery,
  listBlanksQuery,
} from "@sheaf/common/queries/editorQueries";
import { BASELINE_RATIO } from "@sheaf/common/text/textStyle";
import { PDFName, rgb, StandardFonts } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expectWithinOnePoint } from "../support/editOps";
import { test as engineTest, expect } from "../support/engineTest";
import { createSinglePagePdf, setContent } from "../support/layoutFixtures";

const PAGE_SIDE = 240;
const PAGE_KINDS = ["vector", "scanned"];
const OUTLINE = { borderWidth: 1, borderColor: rgb(0, 0, 0) };

/** Positions are displayed points, so `y` is a baseline or a top edge. */
function drawForm(page, font) {
  const drawText = (text, x, y, options) =>
    page.drawText(text, { x, y: PAGE_SIDE - y, size: 10, font, ...options });
  const drawBox = (x, y, width, height, options = OUTLINE) =>
    page.drawRectangle({
      x,
      y: PAGE_SIDE - y - height,
      width,
      height,
      ...options,
    });

  drawBox(0, 0, PAGE_SIDE, PAGE_SIDE, { color: rgb(1, 240 / 255, 200 / 255) });
  drawBox(20, 20, 10, 10);
  drawText("GOOD FOOD", 36, 29, { size: 14 });
  page.drawCircle({ x: 205, y: PAGE_SIDE - 25, size: 5, ...OUTLINE });
  drawText("Name: ______________", 20, 60);
  drawBox(140, 60, 80, 1, {});
  for (let index = 0; index < 5; index++) drawBox(20 + 15 * index, 80, 15, 20);
  drawText("/", 56, 94);
  drawText("Total:", 20, 130, { color: rgb(0.4, 0.4, 0.4) });
  drawText("paid", 50, 130, { color: rgb(0, 0, 1) });
  for (const [amount, y] of [
    ["5", 130],
    ["1200", 145],
  ])
    drawText(amount, 220 - font.widthOfTextAtSize(amount, 10), y);
  drawBox(140, 148, 80, 1, {});
  drawText("Ann", 20, 170);
  drawBox(41, 155, 1, 22, {});
  drawText("Bob", 45, 170);
}

const formBytes = createPdf(async (document, font) => {
  const page = document.addPage([PAGE_SIDE, PAGE_SIDE]);
  drawForm(page, font);
  page.drawText("Serif heading", {
    x: 120,
    y: 50,
    size: 14,
    font: await document.embedFont(StandardFonts.TimesRomanBoldItalic),
  });
  await addScannedPage(document, [PAGE_SIDE, PAGE_SIDE], drawForm);
});

const test = engineTest.extend({
  queryForm: async ({ app, importFile }, use) => {
    const file = await importFile(await formBytes);
    await use((query, params) => app.engine.runQuery(query, file, params));
  },
  findTarget: ({ queryForm }, use) =>
    use((x, y, pageIndex = 0) =>
      queryForm(findTextTargetQuery, { pageIndex, point: { x, y } }),
    ),
  findCheckBox: ({ queryForm }, use) =>
    use((x, y, pageIndex) =>
      queryForm(findCheckBoxQuery, { pageIndex, point: { x, y } }),
    ),
});

for (const [pageIndex, pageKind] of PAGE_KINDS.entries()) {
  test.describe(`on a ${pageKind} form`, () => {
    test("a tap near a check box finds it", async ({ findCheckBox }) => {
      expectWithinOnePoint(await findCheckBox(14, 34, pageIndex), {
        x: 19.5,
        y: 19.5,
        w: 11,
        h: 11,
      });
    });

    test("a tap on a printed circle finds it", async ({ findCheckBox }) => {
      expectWithinOnePoint(await findCheckBox(205, 25, pageIndex), {
        x: 199.5,
        y: 19.5,
        w: 11,
        h: 11,
      });
    });

    test("the letter O is not a check box", async ({ findCheckBox }) => {
      expect(await findCheckBox(97, 24, pageIndex)).toBeNull();
    });

    test("a tap above underscores finds them without their label", async ({
      findTarget,
    }) => {
      expectWithinOnePoint((await findTarget(90, 55, pageIndex)).line, {
        x: 52,
        y: 61,
        width: 78,
      });
    });

    test("a tap above a rule finds it", async ({ findTarget }) => {
      expectWithinOnePoint((await findTarget(170, 52, pageIndex)).line, {
        x: 140,
        y: 60,
        width: 80,
      });
    });

    test("a tap in a comb finds its cells and its printed slash", async ({
      findTarget,
    }) => {
      const comb = await findTarget(72, 90, pageIndex);

      expect(comb).toMatchObject({
        cellWidth: expect.closeTo(15, 0),
        printedCellIndexes: [2],
      });
      expectWithinOnePoint(comb.rect, { x: 20, w: 75 });
    });

    test("to the Text tool, a small square is a check box", async ({
      findTarget,
    }) => {
      expect(await findTarget(25, 25, pageIndex)).toMatchObject({
        kind: "checkBox",
      });
    });

    test("the blanks are listed in reading order", async ({ queryForm }) => {
      const blanks = await queryForm(listBlanksQuery, { pageIndex });

      expect(blanks).toMatchObject(
        [
          ["ruledLine", 52],
          ["ruledLine", 140],
          ["comb", 20],
          ["ruledLine", 140],
        ].map(([kind, x]) => ({ kind, rect: { x: expect.closeTo(x, -1) } })),
      );
    });

    test("a tap on blank paper finds nothing", async ({ findTarget }) => {
      expect(await findTarget(60, 215, pageIndex)).toBeNull();
    });

    test("print around a rectangle does not tint the paper colour", async ({
      queryForm,
    }) => {
      const rect = { x: 50, y: 20, w: 30, h: 6 };

      expect(await queryForm(getPaperColorQuery, { pageIndex, rect })).toMatch(
        /^#f[ef](ef|f[01])c[7-9]$/,
      );
    });
  });
}

test("existing text is offered with its baseline, size and style", async ({
  findTarget,
}) => {
  const { line } = await findTarget(150, 185);

  expect(line).toMatchObject({
    text: "Serif heading",
    fontFamily: "serif",
    fontSize: 14,
    bold: true,
    italic: true,
  });
  expect([line.rect.x, line.rect.y + BASELINE_RATIO * 14]).toEqual([
    expect.closeTo(120, 0),
    expect.closeTo(190),
  ]);
});

test("text in TeX's Times, which lacks the serif flag, is offered in a serif font", async ({
  app,
  importFile,
}) => {
  const bytes = await createSinglePagePdf((page, { context }) => {
    const font = {
      Type: "Font",
      Subtype: "Type1",
      BaseFont: "NimbusRomNo9L-Regu",
      Encoding: "WinAnsiEncoding",
      FontDescriptor: { Type: "FontDescriptor", Flags: 32 },
    };
    page.node.setFontDictionary(PDFName.of("F"), context.obj(font));
    setContent(page, "BT /F 12 Tf 50 500 Td (Results and discussion) Tj ET");
  });

  const { line } = await app.engine.runQuery(
    findTextTargetQuery,
    await importFile(bytes),
    { pageIndex: 0, point: { x: 100, y: 96 } },
  );

  expect(["serif", "caladea"]).toContain(line.fontFamily);
});

test("a value in another colour than its label is offered alone", async ({
  findTarget,
}) => {
  expect((await findTarget(58, 127)).line).toMatchObject({
    text: "paid",
    color: "#0000ff",
  });
});

test("an amount just above a rule is offered, aligned like its column", async ({
  findTarget,
}) => {
  expect((await findTarget(210, 142)).line).toMatchObject({
    text: "1200",
    align: "right",
  });
});

test("a cell border ends a line", async ({ findTarget }) => {
  expect((await findTarget(52, 167)).line.text).toBe("Bob");
});

test("a dotted line is a blank, unless it leads to a box", async ({
  app,
  importFile,
}) => {
  const bytes = await createPdf((document, font) => {
    const page = document.addPage([PAGE_SIDE, PAGE_SIDE]);
    const dots = ".".repeat(30);
    page.drawText(`Name ${dots}`, { x: 20, y: PAGE_SIDE - 40, size: 10, font });
    page.drawText(`Total ${dots}`, {
      x: 20,
      y: PAGE_SIDE - 80,
      size: 10,
      font,
    });
    page.drawRectangle({
      x: 150,
      y: PAGE_SIDE - 84,
      width: 60,
      height: 16,
      ...OUTLINE,
    });
  });

  const blanks = await app.engine.runQuery(
    listBlanksQuery,
    await importFile(bytes),
    { pageIndex: 0 },
  );

  expect(blanks).toMatchObject([
    { line: { x: expect.closeTo(50, -1), y: expect.closeTo(40, -1) } },
    { line: { x: expect.closeTo(150, -1), y: expect.closeTo(84, -1) } },
  ]);
});
