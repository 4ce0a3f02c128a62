import fs from "node:fs/promises";
import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import {
  findTextTargetQuery,
  listMarkupAnnotationsQuery,
  renderEditedPageQuery,
} from "@sheaf/common/queries/editorQueries";
import { rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import {
  createEditOp,
  expectWithinOnePoint,
  findRedRect,
  isRed,
  RED,
} from "../support/editOps";
import { encryptPdf } from "../support/encryptPdf";
import { test as engineTest, expect } from "../support/engineTest";
import { addAnnotation, addSignatureField } from "../support/layoutFixtures";
import { decodeImage, findPixelBounds, getPixel } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const PAPER = [255, 240, 200, 255];
const PRICE_RECT = { x: 18, y: 18, w: 60, h: 16 };
const BLANK_RECT = { x: 100, y: 60, w: 80, h: 20 };
const TEXT = createEditOp("text", BLANK_RECT, { text: "Zofia", color: RED });
const WHITEOUT = createEditOp("whiteout", PRICE_RECT);
const HIGHLIGHT = createEditOp("highlight", PRICE_RECT);
const STROKE = createEditOp("ink", BLANK_RECT, {
  color: RED,
  points: [
    { x: 110, y: 70 },
    { x: 170, y: 70 },
  ],
});

const isBlack = ([red]) => red < 100;

function createInvoice(modifyPage = () => {}) {
  return createPdf((document, font) => {
    const page = document.addPage([200, 120]);
    page.drawRectangle({
      width: 200,
      height: 120,
      color: rgb(1, 240 / 255, 200 / 255),
    });
    page.drawText("Price 34.20", { x: 20, y: 90, size: 11, font });
    page.drawText("Thanks", { x: 20, y: 70, size: 11, font });
    return modifyPage(page, document);
  });
}

const startsWithBytes = (bytes, prefix) =>
  bytes.subarray(0, prefix.length).equals(prefix);

async function listSubtypes(bytes) {
  const [page] = await readPages(bytes);
  return (await page.getAnnotations()).map(({ subtype }) => subtype).sort();
}

const test = engineTest.extend({
  saveEdits: ({ runTool }, use) =>
    use(
      async (editOps, input = createInvoice()) =>
        (await runTool("edit", [await input], { editOps })).bytes,
    ),
  renderPreview: ({ app: { engine } }, use) =>
    use(async (query, file, params) => {
      const defaults = {
        pageIndex: 0,
        pixelWidth: 200,
        deletedAnnotationIndexes: [],
        replacedRects: [],
      };
      const { fileId } = await engine.runQuery(query, file, {
        ...defaults,
        ...params,
      });
      return decodeImage(
        await fs.readFile(new URL(engine.getPreviewUri(file, fileId))),
      );
    }),
});

test("additions are appended to the unchanged input", async ({ saveEdits }) => {
  const input = await createInvoice();

  expect(startsWithBytes(await saveEdits([TEXT, STROKE], input), input)).toBe(
    true,
  );
});

test("only highlights and pen strokes become annotations", async ({
  saveEdits,
}) => {
  const strikeout = { ...HIGHLIGHT, payload: { style: "strikeout" } };
  const bytes = await saveEdits([
    TEXT,
    createEditOp("check", BLANK_RECT),
    STROKE,
    HIGHLIGHT,
    strikeout,
  ]);

  expect(await listSubtypes(bytes)).toEqual(["Highlight", "Ink", "StrikeOut"]);
});

test("text under a highlight stays black", async ({ saveEdits }) => {
  const image = await renderPdfPage(await saveEdits([HIGHLIGHT]), { scale: 3 });

  expect(findPixelBounds(image, ([red]) => red === 0).y / 3).toBeLessThan(
    PRICE_RECT.y + PRICE_RECT.h,
  );
});

test("text shows on top of another app's filled shape", async ({
  saveEdits,
}) => {
  const input = createInvoice((page) =>
    addAnnotation(page, {
      Subtype: "Square",
      Rect: [90, 30, 190, 70],
      IC: [1, 1, 1],
    }),
  );

  expect(await findRedRect(await saveEdits([TEXT], input))).not.toBeNull();
});

test("an edit on a missing page is refused", async ({ saveEdits }) => {
  await expect(saveEdits([{ ...TEXT, page: 2 }])).rejects.toMatchObject({
    code: "PAGE_OUT_OF_RANGE",
  });
});

for (const editOps of [[TEXT], [WHITEOUT, TEXT]]) {
  test(`a protected file keeps its password after a ${editOps[0].type} edit`, async ({
    runTool,
  }) => {
    const password = "secret";
    const input = await encryptPdf(await createInvoice(), password);
    const { bytes } = await runTool("edit", [input], { editOps }, { password });

    await expect(readPages(bytes)).rejects.toMatchObject({
      name: "PasswordException",
    });
    expect((await readPageTexts(bytes, password))[0]).toContain("Zofia");
  });
}

test.describe("on a signed file", () => {
  test("additions are appended as annotations", async ({ saveEdits }) => {
    const input = await createInvoice(addSignatureField);
    const bytes = await saveEdits([TEXT], input);

    expect(startsWithBytes(bytes, input)).toBe(true);
    expect(await listSubtypes(bytes)).toEqual(["Stamp", "Widget"]);
    expectWithinOnePoint(
      await findRedRect(bytes),
      await findRedRect(await saveEdits([TEXT])),
    );
  });

  test("a white-out needs consent", async ({ saveEdits }) => {
    await expect(
      saveEdits([WHITEOUT], createInvoice(addSignatureField)),
    ).rejects.toMatchObject({ code: "SIGNATURE_WOULD_BREAK" });
  });
});

test.describe("a white-out", () => {
  test("removes the covered text and keeps text added on top", async ({
    saveEdits,
  }) => {
    expect(
      await readPageTexts(
        await saveEdits([WHITEOUT, { ...TEXT, rect: PRICE_RECT }]),
      ),
    ).toEqual(["Thanks Zofia"]);
  });

  test("leaves no earlier revision", async ({ saveEdits }) => {
    expect(
      (await saveEdits([WHITEOUT])).toString("latin1").match(/%%EOF/g),
    ).toHaveLength(1);
  });

  test("takes the colour of the paper", async ({ saveEdits }) => {
    expect(
      getPixel(await renderPdfPage(await saveEdits([WHITEOUT])), 40, 26),
    ).toEqual(PAPER);
  });

  test("spares a letter that it only grazes", async ({ saveEdits }) => {
    const bytes = await saveEdits([
      { ...WHITEOUT, rect: { ...PRICE_RECT, x: 43.5 } },
    ]);

    expect(await readPageTexts(bytes)).toEqual(["Price Thanks"]);
  });

  test("removes earlier additions under it", async ({ saveEdits }) => {
    const bytes = await saveEdits([
      TEXT,
      STROKE,
      { ...WHITEOUT, rect: BLANK_RECT },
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

    expect(await listSubtypes(await saveEdits([WHITEOUT], input))).toEqual([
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
    renderPreview,
  }) => {
    const file = await importFile(await createInvoice());
    const edited = await renderPreview(renderEditedPageQuery, file, {
      replacedRects: [PRICE_RECT],
    });
    const original = await renderPreview(renderPageQuery, file);

    expectWithinOnePoint(findPixelBounds(edited, isBlack), { y: 42 });
    expectWithinOnePoint(findPixelBounds(original, isBlack), { y: 22 });
  });
});

test.describe("saved markup", () => {
  test("is listed with its geometry", async ({
    app,
    importFile,
    saveEdits,
  }) => {
    const file = await importFile(await saveEdits([HIGHLIGHT, STROKE]));

    expect(
      await app.engine.runQuery(listMarkupAnnotationsQuery, file, {
        pageIndex: 0,
      }),
    ).toMatchObject([
      { annotationIndex: 0, kind: "highlight", lineRects: [PRICE_RECT] },
      {
        annotationIndex: 1,
        kind: "ink",
        rect: { x: 110, y: 70, w: expect.closeTo(60, 1) },
      },
    ]);
  });

  test("is listed where it is drawn when its /Rect and its points disagree", async ({
    app,
    importFile,
  }) => {
    const input = await createInvoice((page, { context }) => {
      const highlight = {
        Subtype: "Highlight",
        Rect: [100, 0, 110, 10],
        QuadPoints: [0, 10, 10, 10, 0, 0, 10, 0],
      };
      addAnnotation(page, highlight);
      addAnnotation(page, {
        ...highlight,
        AP: { N: context.register(context.stream("")) },
      });
    });
    const annotations = await app.engine.runQuery(
      listMarkupAnnotationsQuery,
      await importFile(input),
      { pageIndex: 0 },
    );

    expect(annotations.map(({ rect }) => rect.x)).toEqual([0, 100]);
  });

  test("can be deleted", async ({ saveEdits }) => {
    const deletion = createEditOp("deleteAnnotation", BLANK_RECT, {
      annotationIndex: 1,
    });

    expect(
      await listSubtypes(
        await saveEdits([deletion], saveEdits([HIGHLIGHT, STROKE])),
      ),
    ).toEqual(["Highlight"]);
  });

  test("is missing from the edited preview once deleted", async ({
    importFile,
    renderPreview,
    saveEdits,
  }) => {
    const file = await importFile(await saveEdits([STROKE]));
    const edited = await renderPreview(renderEditedPageQuery, file, {
      deletedAnnotationIndexes: [0],
    });

    expect(findPixelBounds(edited, isRed)).toBeNull();
    expect(
      findPixelBounds(await renderPreview(renderPageQuery, file), isRed),
    ).not.toBeNull();
  });
});
