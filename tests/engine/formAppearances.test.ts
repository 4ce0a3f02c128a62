import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { previewFieldQuery } from "@sheaf/common/queries/formQueries";
import { PDFDocument, PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { createFormPdf, FIELD_RECT, FLAGS } from "../support/forms";
import { expect, test } from "../support/formTest";
import { readPageTexts } from "../support/readPdf";

test("pdf.js draws a value in a script that the form's font lacks", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => {
      form.addField("name");
      setEntries(form.acroForm.dict, { NeedAppearances: true });
    },
    { name: "مرحبا नमस्ते Жанна" },
  );

  expect((await findRedRect(bytes)).w).toBeGreaterThan(80);
});

test("an untouched value that relied on /NeedAppearances stays visible", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => {
      const AP = { N: form.createAppearance("") };
      form.addField("name", { V: PDFString.of("Alice"), AP });
      form.addField("city", {}, { y: 300 });
      setEntries(form.acroForm.dict, { NeedAppearances: true });
    },
    { city: "Oslo" },
  );

  expect((await findRedRect(bytes)).y).toBeLessThan(120);
});

test("a value too long for its line shrinks to show in full", async ({
  fillForm,
}) => {
  const bytes = await fillForm((form) => form.addField("name"), {
    name: "M".repeat(30),
  });

  expectWithinOnePoint(await findRedRect(bytes), { x: 152.5, w: 195 });
});

test("an automatic font size follows the field's height", async ({
  fillForm,
}) => {
  const DA = PDFString.of("/Helv 0 Tf 1 0 0 rg");
  const measureHeight = async (h) =>
    (
      await findRedRect(
        await fillForm((form) => form.addField("name", { DA }, { h }), {
          name: "H",
        }),
      )
    ).h;

  expect((await measureHeight(20)) / (await measureHeight(10))).toBeCloseTo(
    2,
    0,
  );
});

test("right-aligned text ends at the field's right edge", async ({
  fillForm,
}) => {
  const bytes = await fillForm((form) => form.addField("total", { Q: 2 }), {
    total: "120",
  });

  const { x, w } = await findRedRect(bytes);
  expectWithinOnePoint({ right: x + w }, { right: 347.5 });
});

test("a multi-line value wraps within the field", async ({ fillForm }) => {
  const bytes = await fillForm(
    (form) => form.addField("notes", { Ff: FLAGS.multiline }, { h: 80 }),
    { notes: "Harbour ".repeat(10) },
  );

  const { w, h } = await findRedRect(bytes);
  expect(w).toBeLessThan(196);
  expect(h).toBeGreaterThan(30);
});

test("a comb centres each character in its own cell", async ({ fillForm }) => {
  const bytes = await fillForm(
    (form) => form.addField("code", { Ff: FLAGS.comb, MaxLen: 10 }),
    { code: "III" },
  );

  expectWithinOnePoint(await findRedRect(bytes), { x: 159.5, w: 41 });
});

test("a list scrolls to its selected option", async ({ fillForm }) => {
  const Opt = [..."ABCDEF"].map((text) => PDFString.of(text));

  const bytes = await fillForm(
    (form) => form.addField("grade", { FT: "Ch", Opt }, { h: 30 }),
    { grade: "D" },
    { locksForm: true },
  );

  expect(await readPageTexts(bytes)).toEqual(["D E"]);
});

test("every widget of a field shows its value", async ({ fillForm }) => {
  const bytes = await fillForm(
    (form) => form.addParent("name", { FT: "Tx" }, [[{}], [{}, { y: 300 }]]),
    { name: "H" },
  );

  expect((await findRedRect(bytes)).h).toBeGreaterThan(200);
});

test("choosing a radio button turns the previous one off", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => form.addRadioGroup("pets", ["Yes", "No"], { V: "Yes" }),
    { pets: "No" },
  );

  expectWithinOnePoint(await findRedRect(bytes), { x: 250, w: 20 });
});

test("a check mark whose font cannot be drawn is replaced by a path", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form) => {
      const On = form.createAppearance("BT /Missing 12 Tf (!) Tj ET");
      form.addField("agree", { FT: "Btn", AP: { N: { On } } }, { w: 20 });
    },
    { agree: true },
  );

  expectWithinOnePoint(await findRedRect(bytes), {
    x: FIELD_RECT.x + 2,
    w: 16,
  });
});

test("the states of a check box become a direct dictionary, which Poppler requires", async ({
  fillForm,
}) => {
  const bytes = await fillForm(
    (form, { context }) => {
      const N = context.register(
        context.obj({ On: form.createAppearance("") }),
      );
      form.addField("agree", { FT: "Btn", AP: { N } });
    },
    { agree: true },
  );

  const { acroField } = (await PDFDocument.load(bytes))
    .getForm()
    .getField("agree");
  expect(String(acroField.dict)).toMatch(/\/N <<\s*\/On/);
});

test("the preview equals the output on a rotated, cropped and scaled page", async ({
  app,
  importFile,
  fillForm,
}) => {
  function buildForm(form) {
    setEntries(form.page.node, {
      Rotate: 90,
      CropBox: [100, 500, 300, 750],
      UserUnit: 2,
    });
    form.addField("name", { MK: { R: 90 } }, { w: 20, h: 120 });
  }
  const file = await importFile(await createFormPdf(buildForm));

  const [{ shapes }] = await app.engine.runQuery(previewFieldQuery, file, {
    fieldName: "name",
    value: "Zofia",
  });

  const previewRect = getBoundingRect(getPathPolylines(shapes[0].path).flat());
  expect(previewRect.w).toBeGreaterThan(previewRect.h);
  expectWithinOnePoint(
    await findRedRect(await fillForm(buildForm, { name: "Zofia" })),
    previewRect,
  );
});
