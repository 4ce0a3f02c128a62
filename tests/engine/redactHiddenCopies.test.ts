import { PDFName, PDFString } from "pdf-lib";
import { expect, test } from "../support/engineTest";
import { addAnnotation } from "../support/layoutFixtures";
import { findPixelBounds } from "../support/pixels";
import { createRawPdf, readStoredText } from "../support/rawPdf";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

const NAME = { searchTerms: ["lovelace"] };
const BODY = "BT /F 12 Tf 50 500 Td (Body) Tj ET";
const NAME_LINE = "0 g BT /F 20 Tf 10 10 Td (For Lovelace) Tj ET";

function addPatternPage({ addPage, addStream, fonts }) {
  const Cell = addStream(NAME_LINE, {
    PatternType: 1,
    PaintType: 1,
    TilingType: 1,
    BBox: [0, 0, 200, 50],
    XStep: 200,
    YStep: 50,
    Resources: { Font: fonts },
  });
  addPage(`${BODY} /Pattern cs /Cell scn 0 0 200 400 re f`, {
    Font: fonts,
    Pattern: { Cell },
  });
}

const addBodyPage = ({ addPage, fonts }, operators = "") =>
  addPage(`${BODY} ${operators}`, { Font: fonts });

for (const [holderName, build] of Object.entries({
  "a tiling pattern": addPatternPage,
  "marked-content properties": (pdf) =>
    addBodyPage(
      pdf,
      "/Figure <</Alt (Ms \\(Lovelace\\))>> BDC EMC /Artifact <</Contents <4c6f76656c616365>>> BDC EMC",
    ),
  "a link's appearance": (pdf) =>
    addAnnotation(addBodyPage(pdf), {
      Subtype: "Link",
      Rect: [0, 0, 600, 600],
      AP: { N: pdf.addForm(NAME_LINE, { Font: pdf.fonts }) },
    }),
  "a stamp's rich text": (pdf) =>
    addAnnotation(addBodyPage(pdf), {
      Subtype: "Stamp",
      Rect: [0, 0, 90, 30],
      Contents: PDFString.of("Lovelace"),
      RC: pdf.addStream("<p>Lovelace</p>"),
    }),
  "the name of a custom property": (pdf) => {
    addBodyPage(pdf);
    pdf.document
      .getInfoDict()
      .set(PDFName.of("SeenByLovelace"), PDFString.of("yes"));
  },
})) {
  test(`a term in ${holderName} is removed`, async ({ runTool }) => {
    const { bytes } = await runTool(
      "redact",
      [await createRawPdf(build)],
      NAME,
    );

    expect(await readStoredText(bytes)).not.toMatch(/lovelace/i);
    expect(await readPageTexts(bytes)).toEqual(["Body"]);
  });
}

test("a tiling pattern keeps its other words", async ({ runTool }) => {
  const { bytes } = await runTool(
    "redact",
    [await createRawPdf(addPatternPage)],
    NAME,
  );

  const inkBounds = findPixelBounds(
    await renderPdfPage(bytes),
    ([red]) => red < 128,
  );
  expect(inkBounds.x).toBeLessThan(15);
});
