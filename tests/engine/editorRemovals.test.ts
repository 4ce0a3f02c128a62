import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import {
  findTextTargetQuery,
  renderEditedPageQuery,
} from "@sheaf/common/queries/editorQueries";
import { rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import {
  createEditOp,
  expectWithinOnePoint,
  findRedRect,
} from "../support/editOps";
import { createSolidPicture } from "../support/imageFixtures";
import {
  BLANK_RECT,
  createInvoice,
  expect,
  PAPER_PIXEL,
  PRICE_RECT,
  STROKE_OP,
  test,
  TEXT_OP,
  WHITEOUT_OP,
} from "../support/invoiceTest";
import { findPixelBounds, getPixel, isBlack } from "../support/pixels";
import {
  readPages,
  readPageTexts,
  readSubtypes,
  renderPdfPage,
} from "../support/readPdf";

test.describe("a white-out", () => {
  test("removes the covered text and keeps text added on top", async ({
    saveEdits,
  }) => {
    expect(
      await readPageTexts(
        await saveEdits([WHITEOUT_OP, { ...TEXT_OP, rect: PRICE_RECT }]),
      ),
    ).toEqual(["Thanks Zofia"]);
  });

  test("leaves no earlier revision", async ({ saveEdits }) => {
    expect(
      (await saveEdits([WHITEOUT_OP])).toString("latin1").match(/%%EOF/g),
    ).toHaveLength(1);
  });

  test("takes the colour of the paper", async ({ saveEdits }) => {
    expect(
      getPixel(await renderPdfPage(await saveEdits([WHITEOUT_OP])), 40, 26),
    ).toEqual(PAPER_PIXEL);
  });

  test("does not take the colour of a heavy rule between two backgrounds", async ({
    saveEdits,
  }) => {
    const input = createPdf((document) => {
      const page = document.addPage([100, 100]);
      page.drawRectangle({
        x: 0,
        y: 0,
        width: 60,
        height: 100,
        color: rgb(0.8, 1, 0.8),
      });
      page.drawRectangle({
        x: 0,
        y: 60,
        width: 100,
        height: 4,
        color: rgb(0, 0, 0),
      });
    });

    const bytes = await saveEdits(
      [createEditOp("whiteout", { x: 20, y: 40, w: 60, h: 10 })],
      input,
    );

    expect(getPixel(await renderPdfPage(bytes), 70, 45)).toEqual([
      204, 255, 204, 255,
    ]);
  });

  test("leaves no outline on a tinted scan", async ({ saveEdits }) => {
    const input = createPdf(async (document) => {
      const scan = createSolidPicture("#a0a0a0", "png", 150, 150);
      document
        .addPage([100, 100])
        .drawImage(await document.embedPng(scan.bytes), {
          width: 100,
          height: 100,
        });
    });

    const bytes = await saveEdits(
      [createEditOp("whiteout", { x: 20.5, y: 40.5, w: 60, h: 10 })],
      input,
    );

    expect(
      findPixelBounds(
        await renderPdfPage(bytes, { scale: 4 }),
        ([red]) => red > 0xa4,
      ),
    ).toBeNull();
  });

  test("spares a letter that it only grazes", async ({ saveEdits }) => {
    const bytes = await saveEdits([
      { ...WHITEOUT_OP, rect: { ...PRICE_RECT, x: 43.5 } },
    ]);

    expect(await readPageTexts(bytes)).toEqual(["Price Thanks"]);
  });

  test("removes earlier additions under it", async ({ saveEdits }) => {
    const bytes = await saveEdits([
      TEXT_OP,
      STROKE_OP,
      { ...WHITEOUT_OP, rect: BLANK_RECT },
    ]);

    expect(await readPageTexts(bytes)).toEqual(["Price 34.20 Thanks"]);
    expect(await findRedRect(bytes)).toBeNull();
  });

  test("keeps the form's other fields", async ({ saveEdits }) => {
    const input = createInvoice((page, document) =>
      document
        .getForm()
        .createTextField("name")
        .addToPage(page, { x: 20, y: 10, width: 80, height: 16 }),
    );

    expect(await readSubtypes(await saveEdits([WHITEOUT_OP], input))).toEqual([
      "Widget",
    ]);
  });
});

test.describe("replaced text", () => {
  test("leaves the file, and its successor keeps the baseline", async ({
    app,
    importFile,
    saveEdits,
  }) => {
    const file = await importFile(await createInvoice());
    const { line } = await app.engine.runQuery(findTextTargetQuery, file, {
      pageIndex: 0,
      point: { x: 40, y: 26 },
    });
    const replacedArea = { page: 1, rect: line.replacedRect };
    const bytes = await saveEdits([
      createEditOp("text", line.rect, {
        ...line,
        text: "Price 29.90",
        replacedArea,
      }),
    ]);
    const { items } = await (await readPages(bytes))[0].getTextContent();

    expect(await readPageTexts(bytes)).toEqual(["Thanks Price 29.90"]);
    expectWithinOnePoint(items.at(-1).transform, [11, 0, 0, 11, 20, 90]);
  });

  test("is missing from the edited preview only", async ({
    importFile,
    renderInvoice,
  }) => {
    const file = await importFile(await createInvoice());
    const edited = await renderInvoice(renderEditedPageQuery, file, {
      replacedRects: [PRICE_RECT],
    });
    const original = await renderInvoice(renderPageQuery, file);

    expectWithinOnePoint(findPixelBounds(edited, isBlack), { y: 42 });
    expectWithinOnePoint(findPixelBounds(original, isBlack), { y: 22 });
  });
});
