import { degrees } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";
import { searchText } from "../support/searchText";

const FONT_SIZE = 14;

/** Draws each letter as an object of its own, as browsers do. */
function createFilledBlank(pageRotation = 0) {
  return createPdf((document, font) => {
    const page = document.addPage([400, 400]);
    page.setRotation(degrees(pageRotation));
    for (const [text, left] of [
      ["Name: ________________", 50],
      ["Ada King", 100],
    ]) {
      let x = left;
      for (const character of text) {
        page.drawText(character, { x, y: 300, size: FONT_SIZE, font });
        x += font.widthOfTextAtSize(character, FONT_SIZE);
      }
    }
  });
}

for (const rotation of [0, 90, 180, 270])
  test(`a value typed over a blank is found on a page turned by ${rotation} degrees`, async ({
    app,
    importFile,
  }) => {
    const file = await importFile(await createFilledBlank(rotation));

    expect(await searchText(app, file, "Ada King")).toHaveLength(1);
  });

test("a value typed over a blank is removed", async ({ runTool }) => {
  const { bytes } = await runTool("redact", [await createFilledBlank()], {
    searchTerms: ["Ada King"],
  });

  expect(await readPageTexts(bytes)).toEqual([
    expect.stringMatching(/^Name:[ _]+$/),
  ]);
});

test("a name is found whose letter a fallback font fills in afterwards", async ({
  app,
  importFile,
}) => {
  const input = await createRawPdf(({ addPage, fonts }) =>
    addPage(
      "BT /F 12 Tf 72 400 Td [(Dear Nguy) -556 (n, hello!)] TJ ET BT /F 12 Tf 129.35 400 Td (e) Tj ET",
      { Font: fonts },
    ),
  );

  expect(
    await searchText(app, await importFile(input), "Dear Nguyen,"),
  ).toHaveLength(1);
});
