import { PDFString, rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { createEditOp, findRedRect } from "../support/editOps";
import { test as engineTest, expect } from "../support/engineTest";
import { createFillOptions, createFormPdf } from "../support/forms";
import { findPixelBounds, isBlack } from "../support/pixels";
import { readStoredText } from "../support/rawPdf";
import { readWidgetValues } from "../support/readNavigation";
import { readPageTexts, renderPdfPage } from "../support/readPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";

/** A field's left edge is at 150 points. Most of the white-out lies outside it. */
const createWhiteout = (right) =>
  createEditOp("whiteout", { x: 60, y: 80, w: right - 60, h: 60 });
const createFill = (name) => createFillOptions({ name }).editOps[0];

const createEmptyForm = () => createFormPdf((form) => form.addField("name"));

function createFilledForm(value, widgetOptions = {}) {
  return createPdf((document) => {
    const field = document.getForm().createTextField("name");
    field.setText(value);
    field.addToPage(document.addPage([612, 792]), {
      x: 150,
      y: 672,
      width: 200,
      height: 20,
      borderWidth: 0,
      textColor: rgb(1, 0, 0),
      ...widgetOptions,
    });
    field.setFontSize(12);
  });
}

const test = engineTest.extend({
  editPdf: ({ runTool }, use) =>
    use(
      async (input, ...editOps) =>
        (await runTool("edit", [await input], { editOps })).bytes,
    ),
});

test("a white-out over a value, but under half of its field, removes the value", async ({
  editPdf,
}) => {
  const bytes = await editPdf(createFilledForm("SECRET"), createWhiteout(210));

  expect(await findRedRect(bytes)).toBeNull();
  expect(await readWidgetValues(bytes)).toEqual({});
  expect(await readStoredText(bytes)).not.toContain("SECRET");
});

test("the uncovered part of a value stays as page text", async ({
  editPdf,
}) => {
  const bytes = await editPdf(
    createFilledForm("SECRET public"),
    createWhiteout(201),
  );

  expect(await readPageTexts(bytes)).toEqual(["public"]);
});

test("the uncovered part of a value without an appearance stays", async ({
  editPdf,
}) => {
  const input = createFormPdf((form) =>
    form.addField("name", { V: PDFString.of("SECRET public") }),
  );

  expect(
    await readPageTexts(await editPdf(input, createWhiteout(202))),
  ).toEqual(["public"]);
});

test("a value keeps a letter that a white-out only grazes", async ({
  editPdf,
}) => {
  const bytes = await editPdf(createFilledForm("Zofia"), createWhiteout(153));

  expect(await readPageTexts(bytes)).toEqual(["Zofia"]);
});

test("a white-out removes a value entered before it", async ({ editPdf }) => {
  const bytes = await editPdf(
    createEmptyForm(),
    createFill("SECRET"),
    createWhiteout(210),
  );

  expect(await findRedRect(bytes)).toBeNull();
  expect(await readWidgetValues(bytes)).toEqual({});
});

test("a value entered after a white-out stays in its field", async ({
  editPdf,
}) => {
  const bytes = await editPdf(
    createEmptyForm(),
    createWhiteout(160),
    createFill("Zofia"),
  );

  expect(await readWidgetValues(bytes)).toEqual({ name: "Zofia" });
});

test("a grazed empty field stays fillable", async ({ editPdf }) => {
  const grazed = editPdf(createEmptyForm(), createWhiteout(160));

  expect(
    await readWidgetValues(await editPdf(grazed, createFill("Zofia"))),
  ).toEqual({ name: "Zofia" });
});

test("a white-out covers the border of a filled field that stays", async ({
  editPdf,
}) => {
  const input = createFilledForm("Zofia", {
    backgroundColor: undefined,
    borderWidth: 1,
  });

  const bytes = await editPdf(input, createWhiteout(150.4));

  const page = await renderPdfPage(bytes, { scale: 4 });
  expect(findPixelBounds(page, isBlack).x / 4).toBeGreaterThan(150.2);
  expect(await readWidgetValues(bytes)).toEqual({ name: "Zofia" });
});

test("a white-out over the chosen radio button removes the choice from its group", async ({
  editPdf,
}) => {
  const input = createFormPdf((form) =>
    form.addRadioGroup("vote", ["SECRET", "Other"], { V: "SECRET" }),
  );

  expect(
    await dumpPdfObjects(await editPdf(input, createWhiteout(158))),
  ).not.toMatch(/\/V \/SECRET/);
});
