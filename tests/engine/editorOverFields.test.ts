import { PDFDocument, PDFString, rgb, StandardFonts } from "pdf-lib";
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
