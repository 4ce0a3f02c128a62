import { PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { createEditOp } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import {
  addAnnotation,
  createSinglePagePdf,
  setContent,
} from "../support/layoutFixtures";
import { readPageTexts } from "../support/readPdf";

const SECRET = /SECRET|534543524554/i;
const SECRET_BOX = [50, 490, 150, 520];
const WHITEOUT = createEditOp("whiteout", { x: 40, y: 70, w: 120, h: 50 });
const KEPT_TEXT = "BT /F 12 Tf 50 300 Td (Kept) Tj ET";

const showSecret = (operators = "(SECRET) Tj") =>
  `q BT /F 12 Tf 50 500 Td ${operators} ET Q`;

/** `/Form Do` draws both texts; `/Image Do` draws two rows of pixels, the upper of which spells the secret. */
function createInput(content, modifyPage) {
  return createSinglePagePdf((page, { context }, font) => {
    const registerStream = (data, entries) =>
      context.register(context.stream(data, entries));
    const Font = { F: font.ref };
    const Form = registerStream(`${showSecret()} ${KEPT_TEXT}`, {
      Subtype: "Form",
      BBox: [0, 0, 400, 600],
      Resources: { Font },
    });
    const Image = registerStream("SECRETpublic", {
      Subtype: "Image",
      Width: 6,
      Height: 2,
      BitsPerComponent: 8,
      ColorSpace: "DeviceGray",
    });
    const Resources = context.register(
      context.obj({
        Font,
        XObject: content.includes("/Image") ? { Image } : {},
      }),
    );
    if (content.includes("/Form"))
      setEntries(context.lookup(Resources), { XObject: { Form } });
    setEntries(page.node, { Resources });
    setContent(page, content);
    modifyPage?.(page, Resources, registerStream);
  });
}

const SECRET_CONTENTS = {
  "a kerned word": showSecret("[(SECRET) -20 (S)] TJ"),
  "an invisible OCR word": showSecret("3 Tr (SECRET) Tj"),
  ActualText: showSecret("/Span <</ActualText (SECRET)>> BDC (x) Tj EMC"),
  "the covered pixels of a picture": "q 100 0 0 80 50 440 cm /Image Do Q",
};

const SECRET_HOLDERS = {
  "the page tree's resources": (page, Resources) =>
    setEntries(page.doc.catalog.Pages(), { Resources }),
  "another page's resources": (page, Resources) =>
    setEntries(page.doc.addPage().node, { Resources }),
  "the form's default resources": (page, Resources) =>
    setEntries(page.doc.catalog, { AcroForm: { Fields: [], DR: Resources } }),
  "a tiling pattern's resources": (page, Resources, registerStream) => {
    const cell = {
      PatternType: 1,
      PaintType: 1,
      TilingType: 1,
      BBox: [0, 0, 2, 2],
      XStep: 2,
      YStep: 2,
    };
    const Pattern = {
      P: registerStream("0 0 1 1 re f", { ...cell, Resources }),
    };
    const otherPage = page.doc.addPage();
    setEntries(otherPage.node, { Resources: { Pattern } });
    setContent(otherPage, "/Pattern cs /P scn 0 0 9 9 re f");
  },
  "a covered note": (page) =>
    addAnnotation(page, {
      Subtype: "Text",
      Rect: SECRET_BOX,
      Contents: PDFString.of("SECRET"),
    }),
  "the page's thumbnail": (page, _resources, registerStream) =>
    setEntries(page.node, { Thumb: registerStream("SECRET") }),
};

async function expectNoSecret(runTool, input) {
  expect(await dumpPdfObjects(input)).toMatch(SECRET);
  const { bytes } = await runTool("edit", [input], { editOps: [WHITEOUT] });

  expect(await dumpPdfObjects(bytes)).not.toMatch(SECRET);
  expect((await readPageTexts(bytes))[0]).toBe("Kept");
}

for (const [name, content] of Object.entries(SECRET_CONTENTS)) {
  test(`a white-out removes ${name} from the file`, async ({ runTool }) =>
    expectNoSecret(runTool, await createInput(`${content} ${KEPT_TEXT}`)));
}

for (const [name, modifyPage] of Object.entries(SECRET_HOLDERS)) {
  test(`a white-out leaves no copy in ${name}`, async ({ runTool }) =>
    expectNoSecret(runTool, await createInput("/Form Do", modifyPage)));
}
