import { PDFDocument, PDFName, PDFString, rgb, StandardFonts } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createPdf } from "../support/createPdf";
import {
  createEditOp,
  createRedPicture,
  expectWithinOnePoint,
  findRedRect,
  RED,
} from "../support/editOps";
import { expect, test } from "../support/engineTest";
import { createFillOptions, createFormPdf, FIELD_RECT } from "../support/forms";
import { findPixelBounds, getPixel, isBlack } from "../support/pixels";
import { readWidgetValues } from "../support/readNavigation";
import { renderPdfPage } from "../support/readPdf";

const WIDGET = {
  x: 20,
  y: 20,
  width: 60,
  height: 60,
  backgroundColor: rgb(0.8, 0.8, 1),
  borderWidth: 0,
};
const PICTURE_RECT = { x: 45, y: 62, w: 10, h: 10 };

const FIELD_BUILDERS = {
  "an empty text field": (form, page) =>
    form.createTextField("field").addToPage(page, WIDGET),
  "a filled text field": (form, page) => {
    const field = form.createTextField("field");
    field.addToPage(page, WIDGET);
    field.setFontSize(10);
    field.setText("Zofia");
  },
  "a check box": (form, page) =>
    form.createCheckBox("field").addToPage(page, WIDGET),
  "a push button": (form, page) =>
    form.createButton("field").addToPage("Photo", page, WIDGET),
  "a button that does not print": addScreenOnlyButton,
  "a filled field whose background only its appearance has": (form, page) => {
    FIELD_BUILDERS["a filled text field"](form, page);
    form.updateFieldAppearances();
    form
      .getField("field")
      .acroField.getWidgets()[0]
      .dict.delete(PDFName.of("MK"));
  },
  "an empty field whose appearance is stale": (form, page) => {
    FIELD_BUILDERS["an empty text field"](form, page);
    const { context } = page.doc;
    const N = context.register(
      context.stream("/Tx BMC EMC", { BBox: [0, 0, 60, 60] }),
    );
    setEntries(form.getField("field").acroField.getWidgets()[0].dict, {
      AP: { N },
    });
    setEntries(form.acroForm.dict, { NeedAppearances: true });
  },
};

async function addPicture(runTool, buildField) {
  const input = await createPdf((document) =>
    buildField(document.getForm(), document.addPage([100, 100])),
  );
  const picture = createRedPicture("photo.png", 10, 10);
  const editOps = [
    createEditOp("image", PICTURE_RECT, { attachmentName: picture.name }),
  ];
  return (await runTool("edit", [input, picture], { editOps })).bytes;
}

function addScreenOnlyButton(form, page) {
  const button = form.createButton("field");
  button.addToPage("Reset", page, WIDGET);
  button.acroField.getWidgets()[0].setFlags(0);
}

async function flattenWithPdfLib(bytes) {
  const document = await PDFDocument.load(bytes);
  document.getForm().flatten({ updateFieldAppearances: false });
  return document.save();
}

for (const [name, buildField] of Object.entries(FIELD_BUILDERS)) {
  test(`a picture shows on top of ${name}`, async ({ runTool }) => {
    const bytes = await addPicture(runTool, buildField);

    expectWithinOnePoint(await findRedRect(bytes), PICTURE_RECT);
  });

  test(`${name} keeps its background around a picture`, async ({ runTool }) => {
    const bytes = await addPicture(runTool, buildField);

    expect(getPixel(await renderPdfPage(bytes), 25, 75)).toEqual([
      204, 204, 255, 255,
    ]);
  });
}

for (const editOp of [
  createEditOp("check", PICTURE_RECT),
  createEditOp("whiteout", { x: 70, y: 60, w: 30, h: 30 }, { color: RED }),
])
  test(`a button that does not print still does not under a ${editOp.type}`, async ({
    runTool,
  }) => {
    const input = await createPdf((document) =>
      addScreenOnlyButton(document.getForm(), document.addPage([100, 100])),
    );

    const { bytes } = await runTool("edit", [input], { editOps: [editOp] });

    expect(
      getPixel(await renderPdfPage(bytes, { intent: "print" }), 25, 75),
    ).toEqual([255, 255, 255, 255]);
  });

test("a field under a picture stays fillable", async ({ runTool }) => {
  const input = await addPicture(
    runTool,
    FIELD_BUILDERS["an empty text field"],
  );

  const { bytes } = await runTool(
    "fill-forms",
    [input],
    createFillOptions({ field: "Zofia" }),
  );

  expect(await readWidgetValues(bytes)).toEqual({ field: "Zofia" });
});

test("a ticked box under a picture keeps its mark", async ({ runTool }) => {
  const input = await addPicture(runTool, (form, page) => {
    const checkBox = form.createCheckBox("field");
    checkBox.addToPage(page, WIDGET);
    checkBox.check();
  });

  // Flattened, because pdf.js supplies a mark of its own where one is missing.
  const bytes = await flattenWithPdfLib(input);

  expect(findPixelBounds(await renderPdfPage(bytes), isBlack)).not.toBeNull();
});

test("a value under an addition keeps the format that a script gave it", async ({
  runTool,
}) => {
  const input = await createFormPdf((form, document) => {
    const font = document.embedStandardFont(StandardFonts.Helvetica);
    const N = document.context.register(
      document.context.stream(
        "1 g 0 0 200 20 re f /Tx BMC BT 1 0 0 rg /F 12 Tf 2 5 Td ($1,250.00) Tj ET EMC",
        {
          Subtype: "Form",
          BBox: [0, 0, 200, 20],
          Resources: { Font: { F: font.ref } },
        },
      ),
    );
    const V = PDFString.of("1250");
    form.addField("total", { V, MK: { BG: [1] }, AP: { N } });
  });

  const { bytes } = await runTool("edit", [input], {
    editOps: [createEditOp("check", { x: 320, y: 102, w: 14, h: 14 })],
  });

  expect(await findRedRect(bytes)).toEqual(await findRedRect(input));
});

test("text shows on a field that is filled in the same save", async ({
  runTool,
}) => {
  const input = await createFormPdf((form) =>
    form.addField("name", { MK: { BG: [1] }, DA: PDFString.of("0 g") }),
  );
  const { editOps } = createFillOptions({ name: "Zofia" });
  editOps.push(
    createEditOp("text", { ...FIELD_RECT, x: 280 }, { text: "H", color: RED }),
  );

  const { bytes } = await runTool("edit", [input], { editOps });

  expect(await findRedRect(bytes)).not.toBeNull();
});

test("a ticked box under an addition keeps its author's mark", async ({
  runTool,
}) => {
  const frame = "0.8 g 0 0 20 20 re f";
  const input = await createFormPdf((form) => {
    const N = {
      Off: form.createAppearance(frame),
      Yes: form.createAppearance(`${frame} 1 0 0 rg 2 2 4 4 re f`),
    };
    form.addField(
      "agree",
      { FT: "Btn", V: "Yes", AS: "Yes", AP: { N } },
      { w: 20 },
    );
  });

  const { bytes } = await runTool("edit", [input], {
    editOps: [createEditOp("check", { x: 162, y: 100, w: 8, h: 8 })],
  });

  expect(await findRedRect(bytes)).toEqual(await findRedRect(input));
});
