import { PDFHexString, PDFName, PDFString } from "pdf-lib";
import { createEditOp } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { addAnnotation } from "../support/layoutFixtures";
import { findPixelBounds } from "../support/pixels";
import { createRawPdf } from "../support/rawPdf";
import { readPages, renderPdfPage } from "../support/readPdf";

const CHEROKEE = "ᏣᎳᎩ";
const CITY_EDIT = createEditOp(
  "formValue",
  { x: 0, y: 0, w: 1, h: 1 },
  { fieldName: "city", value: "Oslo" },
);

/** Returns a form as a script fills it: with values, and without appearances. */
function createPrefilledForm(entriesByName) {
  return createRawPdf(({ document, addPage, addObject }) => {
    const page = addPage("", {});
    for (const [name, entries] of Object.entries(entriesByName))
      addAnnotation(page, {
        Subtype: "Widget",
        T: PDFString.of(name),
        Rect: [100, 460, 140, 500],
        ...entries,
      });
    document.catalog.set(
      PDFName.of("AcroForm"),
      addObject({ Fields: page.node.Annots().asArray() }),
    );
  });
}

const createCherokeeForm = () =>
  createPrefilledForm({
    name: { FT: "Tx", V: PDFHexString.fromText(CHEROKEE) },
    city: { FT: "Tx" },
  });

test("an untouched value in a script that no font covers survives a save", async ({
  runTool,
}) => {
  const { bytes } = await runTool("fill-forms", [await createCherokeeForm()], {
    editOps: [CITY_EDIT],
  });

  const [page] = await readPages(bytes);
  expect(await page.getAnnotations()).toMatchObject([
    { fieldValue: CHEROKEE, hasAppearance: false },
    { fieldValue: "Oslo", hasAppearance: true },
  ]);
});

test("locking a form is refused if it would lose a value that no font covers", async ({
  runTool,
}) => {
  await expect(
    runTool("fill-forms", [await createCherokeeForm()], {
      editOps: [CITY_EDIT, { ...CITY_EDIT, type: "lockForm", payload: {} }],
    }),
  ).rejects.toMatchObject({ code: "UNSUPPORTED_CHARACTERS" });
});

for (const [description, entries] of Object.entries({
  "only a value": { V: "On" },
  "no appearance for its state": { V: "Yes", AS: "Yes", AP: { N: {} } },
  "an on state of another name": { V: "Yes", AS: "Yes", AP: { N: { on: {} } } },
})) {
  test(`flattening draws a ticked box that has ${description}`, async ({
    runTool,
  }) => {
    const input = await createPrefilledForm({
      agrees: { FT: "Btn", ...entries },
    });

    const { bytes } = await runTool("flatten", [input]);

    const tick = findPixelBounds(
      await renderPdfPage(bytes),
      ([red]) => red < 128,
    );
    expect(tick.x + tick.w / 2).toBeCloseTo(120, -1);
  });
}
