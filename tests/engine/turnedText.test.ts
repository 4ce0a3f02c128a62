import { degrees, StandardFonts } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";
import { searchText } from "../support/searchText";

const LINES = [
  ["Dear", "Ada", "King"],
  ["Lovelace,", "hello"],
];
const NAME = "Ada King Lovelace";
const FONT_SIZE = 14;

/** Draws each word as an object of its own, as browsers and OCR layers do. */
function createTurnedLetter(pageRotation, decorate?) {
  return createPdf(async (document) => {
    const font = await document.embedFont(StandardFonts.Helvetica);
    const page = document.addPage([400, 400]);
    LINES.forEach((words, lineIndex) => {
      let x = 50;
      for (const word of words) {
        page.drawText(word, {
          x,
          y: 300 - 16 * lineIndex,
          size: FONT_SIZE,
          font,
        });
        x += font.widthOfTextAtSize(`${word} `, FONT_SIZE);
      }
    });
    page.setRotation(degrees(pageRotation));
    decorate?.(page);
  });
}

for (const rotation of [90, 180, 270]) {
  test(`a phrase is found on a page turned by ${rotation} degrees`, async ({
    app,
    importFile,
  }) => {
    const file = await importFile(await createTurnedLetter(rotation));

    expect(await searchText(app, file, NAME)).toMatchObject([
      { snippet: { text: NAME } },
    ]);
  });

  test(`a phrase is removed from a page turned by ${rotation} degrees`, async ({
    runTool,
  }) => {
    const input = await createTurnedLetter(rotation);

    const { bytes } = await runTool("redact", [input], { searchTerms: [NAME] });

    expect(await readPageTexts(bytes)).toEqual(["Dear , hello"]);
  });
}

test("a sideways phrase is found on a page that also has upright text", async ({
  app,
  importFile,
}) => {
  const input = await createTurnedLetter(90, (page) =>
    page.drawText("An upright heading that is longer than the letter", {
      x: 30,
      y: 20,
      size: 10,
      rotate: degrees(90),
    }),
  );

  expect(await searchText(app, await importFile(input), NAME)).toHaveLength(1);
});

test("a space drawn under a ligature does not split a sideways word", async ({
  app,
  importFile,
}) => {
  const input = await createRawPdf(({ addObject, addPage }) => {
    const font = addObject({
      Type: "Font",
      Subtype: "Type1",
      BaseFont: "Helvetica",
      Encoding: { Differences: [49, "fi"] },
    });
    addPage("BT /F 12 Tf 0 1 -1 0 72 200 Tm [(Of1) 278 ( ce)] TJ ET", {
      Font: { F: font },
    });
  });

  expect(await searchText(app, await importFile(input), "Office")).toHaveLength(
    1,
  );
});
