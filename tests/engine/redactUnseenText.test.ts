import { PDFName, PDFString } from "pdf-lib";
import { expect, test } from "../support/engineTest";
import { createRawPdf, readStoredText } from "../support/rawPdf";

const NAME = "(Ada Lovelace) Tj";
const NAME_LINE = `BT /F 12 Tf 50 300 Td ${NAME} ET`;

function createPdfWith(operators) {
  return createRawPdf(({ document, addPage, addForm, addObject, fonts }) => {
    const Layer = addObject({ Type: "OCG", Name: PDFString.of("Notes") });
    document.catalog.set(
      PDFName.of("OCProperties"),
      addObject({ OCGs: [Layer], D: { OFF: [Layer] } }),
    );
    addPage(`q ${operators} Q BT /F 12 Tf 50 500 Td (Body) Tj ET`, {
      Font: fonts,
      Properties: { Layer },
      XObject: {
        Form: addForm(NAME_LINE, { Font: fonts }),
        Hidden: addForm(NAME_LINE, { Font: fonts }, { OC: Layer }),
      },
    });
  });
}

for (const [description, operators] of Object.entries({
  "with a font size of 0": `BT /F 0 Tf 50 300 Td ${NAME} ET`,
  "with a font size of 0.001": `BT /F 0.001 Tf 50 300 Td ${NAME} ET`,
  "with a font size of 0.3": `BT /F 0.3 Tf 50 300 Td ${NAME} ET`,
  "of zero size in separate words":
    "BT /F 0 Tf (Ada) Tj 9 0 Td [(Love) 5 <6c616365>] TJ ET",
  "with a horizontal scale of 0": `BT /F 12 Tf 0 Tz ${NAME} ET`,
  "with a zero text matrix": `BT /F 12 Tf 0 0 0 0 50 300 Tm ${NAME} ET`,
  "in a form drawn at zero size": "0 0 0 0 50 300 cm /Form Do",
  "off the page": `1 0 0 1 -5000 9000 cm ${NAME_LINE}`,
  "in a hidden layer": `/OC /Layer BDC ${NAME_LINE} EMC`,
  "in a hidden form": "/Hidden Do",
  "outside the clip path": `0 0 1 1 re W n ${NAME_LINE}`,
  "in the invisible render mode": `3 Tr ${NAME_LINE}`,
})) {
  test(`a term ${description} is removed`, async ({ runTool }) => {
    const { bytes } = await runTool(
      "redact",
      [await createPdfWith(operators)],
      { searchTerms: ["ada lovelace"] },
    );

    const storedText = await readStoredText(bytes);
    expect(storedText).not.toMatch(/Ada|Love|lace/);
    expect(storedText).toContain("Body");
  });
}
