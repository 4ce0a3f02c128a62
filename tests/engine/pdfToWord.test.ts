import { rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { createMarkedPicture } from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import {
  convertToWord,
  createArticle,
  createLinesPdf,
  findElements,
  LETTER,
  PARAGRAPH,
  stripTags,
} from "../support/fromPdfFixtures";
import { createRawPdf } from "../support/rawPdf";

test("Word gets a heading, flowing paragraphs, a list, a table and a picture", async ({
  runTool,
}) => {
  const { body, findParagraph } = await convertToWord(runTool, createArticle());

  expect(findParagraph("Harbour dues")).toContain('w:val="Heading1"');
  expect(findParagraph(PARAGRAPH)).not.toContain("<w:br");
  expect(findParagraph("Show your papers")).toContain("<w:numPr>");
  expect(findElements(body, "w:tc").map(stripTags)).toEqual([
    "Berth",
    "Fee",
    "North quay",
    "1,250.50",
  ]);
  expect(body).toMatch(/<\/w:tbl>.*<wp:inline/s);
});

test("Word keeps bold, italic, size and colour", async ({ runTool }) => {
  const { findParagraph } = await convertToWord(runTool, createArticle());

  for (const property of [
    "<w:b/>",
    "<w:i/>",
    '<w:sz w:val="24"/>',
    '<w:color w:val="ff0000"/>',
  ])
    expect(findParagraph("Pay on arrival.")).toContain(property);
});

function createBanner(width) {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    page.drawRectangle({ x: 60, y: 600, width, height: 60 });
    page.drawText("Welcome", { x: 72, y: 620, font, color: rgb(1, 1, 1) });
  });
}

test("a banner becomes the shading of its paragraph", async ({ runTool }) => {
  const { findParagraph } = await convertToWord(runTool, createBanner(500));

  expect(findParagraph("Welcome")).toMatch(/w:fill="000000".*w:val="ffffff"/);
});

test("white text stays visible in Word without its dark badge", async ({
  runTool,
}) => {
  const { findParagraph } = await convertToWord(runTool, createBanner(130));

  expect(findParagraph("Welcome")).toContain('<w:color w:val="000000"/>');
});

test("a border that is filled as two rectangles is no shading", async ({
  runTool,
}) => {
  const pdf = createRawPdf(({ addPage, fonts }) =>
    addPage(
      "60 380 480 60 re 61 381 478 58 re f* BT /F 12 Tf 72 400 Td (Welcome) Tj ET",
      { Font: fonts },
    ),
  );

  const { findParagraph } = await convertToWord(runTool, pdf);

  expect(findParagraph("Welcome")).not.toContain("<w:shd");
});

test("a running footer becomes Word's footer, with a page number field", async ({
  runTool,
}) => {
  const pdf = createPdf((document, font) => {
    ["Tides", "Winds", "Lights"].forEach((text, index) => {
      const page = document.addPage(LETTER);
      page.drawText(text, { x: 72, y: 500, size: 11, font });
      page.drawText(`Page ${index + 1} of 3`, { x: 72, y: 40, size: 9, font });
    });
  });

  const { parts, body } = await convertToWord(runTool, pdf);

  expect(stripTags(body)).toBe("TidesWindsLights");
  expect(findElements(body, "w:sectPr")).toHaveLength(1);
  expect(stripTags(parts["word/footer1.xml"])).toBe("Page PAGE of 3");
});

test("two addresses stay side by side in Word", async ({ runTool }) => {
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    const options = { y: 600, size: 11, lineHeight: 14, font };
    page.drawText("Ana Ruiz\nMill Lane\nCork", { ...options, x: 72 });
    page.drawText("Port Office\nQuay Street\nGalway", { ...options, x: 400 });
  });

  const { body } = await convertToWord(runTool, pdf);

  expect(
    findElements(body, "w:tc").map((cell) =>
      findElements(cell, "w:p").map(stripTags),
    ),
  ).toEqual([
    ["Ana Ruiz", "Mill Lane", "Cork"],
    ["Port Office", "Quay Street", "Galway"],
  ]);
});

test("a rule under a word is an underline, and one across the page is not", async ({
  runTool,
}) => {
  const pdf = createLinesPdf(["Never moor here.", "Fees apply."], (page) => {
    page.drawRectangle({ x: 72, y: 648, width: 29, height: 0.5 });
    page.drawRectangle({ x: 72, y: 598, width: 460, height: 0.5 });
  });

  const { body } = await convertToWord(runTool, pdf);

  const underlinedRuns = findElements(body, "w:r").filter((run) =>
    run.includes("<w:u "),
  );
  expect(underlinedRuns.map(stripTags)).toEqual(["Never"]);
});

test("two columns under a title become a two-column section", async ({
  runTool,
}) => {
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    page.drawText("Harbour dues", { x: 230, y: 700, size: 24, font });
    for (const x of [72, 320])
      page.drawText(`${PARAGRAPH} `.repeat(6), {
        x,
        y: 650,
        size: 11,
        lineHeight: 13,
        maxWidth: 220,
        font,
      });
  });

  const { body } = await convertToWord(runTool, pdf);

  expect(body.match(/(?<=<w:cols [^>]*w:num=")\d/g)).toEqual(["1", "2"]);
});

test("text wraps around a picture that stands beside it", async ({
  runTool,
}) => {
  const pdf = createPdf(async (document, font) => {
    const page = document.addPage(LETTER);
    page.drawText(`${PARAGRAPH} `.repeat(9), {
      x: 72,
      y: 650,
      size: 11,
      lineHeight: 13,
      maxWidth: 320,
      font,
    });
    const picture = await document.embedPng(
      new Uint8Array(createMarkedPicture("png").bytes),
    );
    page.drawImage(picture, { x: 420, y: 560, width: 120, height: 80 });
  });

  const { body } = await convertToWord(runTool, pdf);

  expect(findElements(body, "wp:anchor")).toEqual([
    expect.stringContaining("<wp:wrapSquare"),
  ]);
});

const SIDEBAR_LINES = ["Contact", "Madrid", "Skills", "Sailing"];

/** Returns a page with a sidebar, and a date that is drawn before its row, as browsers draw a float. */
function createResume() {
  return createPdf((document, font) => {
    const page = document.addPage(LETTER);
    const style = { size: 11, lineHeight: 14, font };
    page.drawRectangle({ width: 200, height: 792, color: rgb(0.8, 1, 1) });
    page.drawText(SIDEBAR_LINES.join("\n"), {
      ...style,
      x: 60,
      y: 720,
      lineHeight: 120,
    });
    page.drawText("2020", { ...style, x: 480, y: 660 });
    page.drawText("Ana Ruiz", { ...style, x: 220, y: 710, size: 24 });
    page.drawText("Pilot", { ...style, x: 220, y: 660 });
    page.drawText(PARAGRAPH, { ...style, x: 220, y: 638, maxWidth: 300 });
  });
}

test("Word keeps a sidebar beside the main column", async ({ runTool }) => {
  const { body } = await convertToWord(runTool, createResume());

  expect(findElements(body, "w:tc").map(stripTags)).toEqual([
    SIDEBAR_LINES.join(""),
    expect.stringContaining(PARAGRAPH),
  ]);
});

test("a sidebar keeps its background in Word", async ({ runTool }) => {
  const { body } = await convertToWord(runTool, createResume());

  expect(findElements(body, "w:tcPr")).toEqual([
    expect.stringContaining('w:fill="ccffff"'),
    expect.not.stringContaining("w:fill"),
  ]);
});

test("a floated date stays on the line of its title", async ({ runTool }) => {
  const { findParagraph } = await convertToWord(runTool, createResume());

  expect(findParagraph("Pilot2020")).toContain("<w:tab/>");
});

test("the minus sign of an amount does not become a bullet", async ({
  runTool,
}) => {
  const { body } = await convertToWord(
    runTool,
    createLinesPdf(["- 5.00 is due"]),
  );

  expect(stripTags(body).trim()).toBe("- 5.00 is due");
});
