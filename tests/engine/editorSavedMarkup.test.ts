import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import {
  listMarkupAnnotationsQuery,
  renderEditedPageQuery,
} from "@sheaf/common/queries/editorQueries";
import { createEditOp } from "../support/editOps";
import {
  BLANK_RECT,
  createInvoice,
  expect,
  HIGHLIGHT_OP,
  PRICE_RECT,
  STROKE_OP,
  test,
} from "../support/invoiceTest";
import { addAnnotation } from "../support/layoutFixtures";
import { findPixelBounds, isRed } from "../support/pixels";
import { readSubtypes } from "../support/readPdf";

test.describe("saved markup", () => {
  test("is listed with its geometry", async ({
    app,
    importFile,
    saveEdits,
  }) => {
    const file = await importFile(await saveEdits([HIGHLIGHT_OP, STROKE_OP]));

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
      await readSubtypes(
        await saveEdits([deletion], saveEdits([HIGHLIGHT_OP, STROKE_OP])),
      ),
    ).toEqual(["Highlight"]);
  });

  test("is missing from the edited preview once deleted", async ({
    importFile,
    renderInvoice,
    saveEdits,
  }) => {
    const file = await importFile(await saveEdits([STROKE_OP]));
    const edited = await renderInvoice(renderEditedPageQuery, file, {
      deletedAnnotationIndexes: [0],
    });

    expect(findPixelBounds(edited, isRed)).toBeNull();
    expect(
      findPixelBounds(await renderInvoice(renderPageQuery, file), isRed),
    ).not.toBeNull();
  });
});
