import {
  createEditOp,
  expectWithinOnePoint,
  findRedRect,
} from "../support/editOps";
import { encryptPdf } from "../support/encryptPdf";
import {
  BLANK_RECT,
  createInvoice,
  expect,
  HIGHLIGHT_OP,
  PRICE_RECT,
  STROKE_OP,
  test,
  TEXT_OP,
  WHITEOUT_OP,
} from "../support/invoiceTest";
import { addAnnotation, addSignatureField } from "../support/layoutFixtures";
import { findPixelBounds } from "../support/pixels";
import {
  readPages,
  readPageTexts,
  readSubtypes,
  renderPdfPage,
} from "../support/readPdf";

const startsWithBytes = (bytes, prefix) =>
  bytes.subarray(0, prefix.length).equals(prefix);

test("additions are appended to the unchanged input", async ({ saveEdits }) => {
  const input = await createInvoice();

  expect(
    startsWithBytes(await saveEdits([TEXT_OP, STROKE_OP], input), input),
  ).toBe(true);
});

test("only highlights and pen strokes become annotations", async ({
  saveEdits,
}) => {
  const strikeout = { ...HIGHLIGHT_OP, payload: { style: "strikeout" } };
  const bytes = await saveEdits([
    TEXT_OP,
    createEditOp("check", BLANK_RECT),
    STROKE_OP,
    HIGHLIGHT_OP,
    strikeout,
  ]);

  expect(await readSubtypes(bytes)).toEqual(["Highlight", "Ink", "StrikeOut"]);
});

test("text under a highlight stays black", async ({ saveEdits }) => {
  const image = await renderPdfPage(await saveEdits([HIGHLIGHT_OP]), {
    scale: 3,
  });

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

  expect(await findRedRect(await saveEdits([TEXT_OP], input))).not.toBeNull();
});

test("an edit on a missing page is refused", async ({ saveEdits }) => {
  await expect(saveEdits([{ ...TEXT_OP, page: 2 }])).rejects.toMatchObject({
    code: "PAGE_OUT_OF_RANGE",
  });
});

for (const editOps of [[TEXT_OP], [WHITEOUT_OP, TEXT_OP]]) {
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
    const bytes = await saveEdits([TEXT_OP], input);

    expect(startsWithBytes(bytes, input)).toBe(true);
    expect(await readSubtypes(bytes)).toEqual(["Stamp", "Widget"]);
    expectWithinOnePoint(
      await findRedRect(bytes),
      await findRedRect(await saveEdits([TEXT_OP])),
    );
  });

  test("a white-out needs consent", async ({ saveEdits }) => {
    await expect(
      saveEdits([WHITEOUT_OP], createInvoice(addSignatureField)),
    ).rejects.toMatchObject({ code: "SIGNATURE_WOULD_BREAK" });
  });
});
