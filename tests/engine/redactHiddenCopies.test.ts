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
  "an indirect string": (pdf) => {
    addBodyPage(pdf);
    pdf.document
      .getInfoDict()
      .set(PDFName.Title, pdf.addObject(PDFString.of("Lovelace")));
  },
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

test("patterns are removed from properties and contact links, but not from web links", async ({
  runTool,
}) => {
  const webUri = "https://example.com/order/2025550111";
  const input = await createRawPdf((pdf) => {
    const page = addBodyPage(pdf);
    pdf.document.setAuthor("lovelace@example.org");
    for (const uri of [
      "mailto:babbage@example.org",
      "tel:+12025550199",
      webUri,
    ])
      addAnnotation(page, {
        Subtype: "Link",
        Rect: [0, 0, 90, 30],
        A: { S: "URI", URI: PDFString.of(uri) },
      });
  });

  const { bytes } = await runTool("redact", [input], {
    searchPatterns: ["email", "phone"],
  });

  const storedText = await readStoredText(bytes);
  expect(storedText).not.toMatch(/lovelace|babbage|5550199/);
  expect(storedText).toContain(webUri);
});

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

test("a term is found in a scanner's Chinese OCR layer, whose font is not embedded", async ({
  runTool,
}) => {
  const input = await createRawPdf(({ addPage }) => {
    const descendant = {
      Type: "Font",
      Subtype: "CIDFontType2",
      BaseFont: "SimSun",
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of("GB1"),
        Supplement: 2,
      },
      FontDescriptor: {
        FontName: "SimSun",
        Flags: 32,
        Ascent: 859,
        Descent: -141,
        FontBBox: [0, -141, 1000, 859],
      },
    };
    const F = {
      Type: "Font",
      Subtype: "Type0",
      BaseFont: "SimSun",
      Encoding: "GBK-EUC-H",
      DescendantFonts: [descendant],
    };
    addPage(
      "BT 3 Tr /F 20 Tf 50 500 Td <b9d8> Tj <d3da> Tj 44 0 Td <d5e3> Tj ET",
      {
        Font: { F },
      },
    );
  });

  const { bytes } = await runTool("redact", [input], {
    searchTerms: ["关于"],
    scanHandling: "skip",
  });

  const storedText = await readStoredText(bytes);
  expect(
    ["\xb9\xd8", "\xd3\xda", "\xd5\xe3"].map((code) =>
      storedText.includes(code),
    ),
  ).toEqual([false, false, true]);
});
