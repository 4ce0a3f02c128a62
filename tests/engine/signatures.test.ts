import {
  traceSignatureQuery,
  typeSignatureQuery,
} from "@sheaf/common/queries/signatureQueries";
import { createNumberedPdf } from "../support/createPdf";
import {
  createSignaturePhoto,
  PHOTOGRAPHED_ASPECT_RATIO,
} from "../support/createSignaturePhoto";
import {
  createEditOp,
  createRedPicture,
  expectWithinOnePoint,
} from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { createFormPdf, FIELD_RECT } from "../support/forms";
import { findPixelBounds } from "../support/pixels";
import { renderPdfPage } from "../support/readPdf";

const countRings = ({ path }) => path.match(/M/g).length;

test("a photographed signature keeps only its ink, with the margins trimmed", async ({
  app,
  importFile,
}) => {
  const file = await importFile(createSignaturePhoto());

  const outline = await app.engine.runQuery(traceSignatureQuery, file, null);

  expect(countRings(outline)).toBe(4);
  expect(outline.width / outline.height).toBeCloseTo(
    PHOTOGRAPHED_ASPECT_RATIO,
    1,
  );
});

test("a transparent picture that is cropped to its strokes is traced whole", async ({
  app,
  importFile,
}) => {
  const picture = createRedPicture("signature.png", 300, 100, (context) => {
    context.lineWidth = 6;
    context.ellipse(150, 50, 147, 47, 0, 0, 2 * Math.PI);
    context.stroke();
  });

  const outline = await app.engine.runQuery(
    traceSignatureQuery,
    await importFile(picture),
    null,
  );

  expect(countRings(outline)).toBe(2);
});

test("a photo of blank paper fails with SIGNATURE_NOT_FOUND", async ({
  app,
  importFile,
}) => {
  const file = await importFile(createSignaturePhoto({ hasInk: false }));

  await expect(
    app.engine.runQuery(traceSignatureQuery, file, null),
  ).rejects.toMatchObject({ code: "SIGNATURE_NOT_FOUND" });
});

test.describe("a typed signature", () => {
  async function typeSignature(app, importFile, text) {
    const file = await importFile(await createNumberedPdf("A", 1));
    return app.engine.runQuery(typeSignatureQuery, file, { text });
  }

  test("is offered in three different fonts", async ({ app, importFile }) => {
    const variants = await typeSignature(app, importFile, "Zofia Wójcik");

    expect(new Set(variants.map(({ outline }) => outline.path)).size).toBe(3);
  });

  test("falls back to another font for letters that its own lacks", async ({
    app,
    importFile,
  }) => {
    const [dancingScript, , caveat] = await typeSignature(
      app,
      importFile,
      "Жанна",
    );

    expect(dancingScript.outline).toEqual(caveat.outline);
  });

  test("reports a character that no font has", async ({ app, importFile }) => {
    await expect(typeSignature(app, importFile, "A𓀀")).rejects.toMatchObject({
      code: "UNSUPPORTED_CHARACTERS",
      details: { characters: "𓀀" },
    });
  });
});

test("a signature field's background does not hide the signature on it", async ({
  runTool,
}) => {
  const input = await createFormPdf((form) => {
    const N = form.createAppearance("0.9 g 0 0 20 20 re f");
    form.addField("signer", { FT: "Sig", MK: { BG: [0.9] }, AP: { N } });
  });
  const outline = { path: "M0 0L10 0L10 1L0 1Z", width: 10, height: 1 };

  const { bytes } = await runTool("sign", [input], {
    editOps: [createEditOp("signature", FIELD_RECT, { outline })],
  });

  const inkRect = findPixelBounds(
    await renderPdfPage(bytes),
    ([red]) => red < 100,
  );
  expectWithinOnePoint(inkRect, FIELD_RECT);
});
