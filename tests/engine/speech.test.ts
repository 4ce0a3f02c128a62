import { getSpeechPageQuery } from "@sheaf/common/queries/viewerQueries";
import { degrees } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test as base } from "../support/engineTest";

const LEFT = { x: 60, y: 600 };
const RIGHT = { x: 330, y: 600 };
const LEFT_COLUMN =
  "Tide tables list the time and height of high\nand low water for each day of the whole\nyear. They are computed from very long";
const RIGHT_COLUMN =
  "records taken at one harbour, so that any\nother place needs a small correction.";
const SENTENCES = [
  "Tide tables list the time and height of high and low water for each day of the whole year.",
  "They are computed from very long records taken at one harbour, so that any other place needs a small correction.",
];

/** Each page is a list of `[text, drawTextOptions]`, in content order. */
function createTextPdf(...pages) {
  return createPdf((document, font) => {
    for (const blocks of pages) {
      const page = document.addPage([612, 792]);
      for (const [text, options] of blocks)
        page.drawText(text, { font, size: 11, lineHeight: 14, ...options });
    }
  });
}

const test = base.extend({
  readSpeech: ({ app, importFile }, use) =>
    use(async (pdf) => {
      const file = await importFile(await pdf);
      const pages = [];
      for (let pageIndex = 0; pageIndex < file.pageCount; pageIndex++)
        pages.push(
          await app.engine.runQuery(getSpeechPageQuery, file, { pageIndex }),
        );
      return {
        pages,
        texts: pages.flatMap(({ sentences }) =>
          sentences.map(({ text }) => text),
        ),
      };
    }),
});

test("a sentence runs across lines and columns, past a footnote", async ({
  readSpeech,
}) => {
  const footnote = ["Heights are in metres.", { x: 60, y: 548, size: 8 }];

  const { texts } = await readSpeech(
    createTextPdf([[LEFT_COLUMN, LEFT], footnote, [RIGHT_COLUMN, RIGHT]]),
  );

  expect(texts).toEqual([...SENTENCES, "Heights are in metres."]);
});

test("a sentence runs across pages, without their headers and numbers", async ({
  readSpeech,
}) => {
  const createPage = (body, index) => [
    ["Coastal navigation", { x: 60, y: 750 }],
    [body, LEFT],
    [`Page ${index + 1} of 2`, { x: 280, y: 40 }],
  ];

  const { texts, pages } = await readSpeech(
    createTextPdf(...[LEFT_COLUMN, RIGHT_COLUMN].map(createPage)),
  );

  expect(texts).toEqual(SENTENCES);
  expect(
    pages[0].sentences[1].parts.map(({ pageIndex, rects }) => [
      pageIndex,
      rects.length,
    ]),
  ).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

test("columns that were written row by row are read in turn", async ({
  readSpeech,
}) => {
  const toLines = (column, { x, y }) =>
    column.split("\n").map((line, row) => [line, { x, y: y - 14 * row }]);
  const rows = [
    ...toLines(LEFT_COLUMN, LEFT),
    ...toLines(RIGHT_COLUMN, RIGHT),
  ].sort((first, second) => second[1].y - first[1].y);

  const { texts } = await readSpeech(createTextPdf(rows));

  expect(texts).toEqual(SENTENCES);
});

test("a title that was written last is read first, on its own", async ({
  readSpeech,
}) => {
  const { texts } = await readSpeech(
    createTextPdf([
      [LEFT_COLUMN, LEFT],
      ["Reading the tides", { x: 60, y: 630, size: 18 }],
    ]),
  );

  expect(texts.slice(0, 2)).toEqual(["Reading the tides", SENTENCES[0]]);
});

test("hyphenation and abbreviations do not interrupt a sentence", async ({
  readSpeech,
}) => {
  const { texts } = await readSpeech(
    createTextPdf([
      [
        "Dr. Marsh and J. Okafor checked the cor-\nrection in Fig. 3 twice. It was right.",
        LEFT,
      ],
    ]),
  );

  expect(texts).toEqual([
    "Dr. Marsh and J. Okafor checked the correction in Fig. 3 twice.",
    "It was right.",
  ]);
});

test("a sentence is highlighted from its first word", async ({
  readSpeech,
}) => {
  const { pages } = await readSpeech(createTextPdf([[LEFT_COLUMN, LEFT]]));

  expect(pages[0].sentences[0].parts).toMatchObject([
    { start: 0, rects: [{ x: 60 }, { x: 60 }, { x: 60 }] },
  ]);
});

test("a slanted watermark is not spoken", async ({ readSpeech }) => {
  const watermark = [
    "DRAFT",
    { x: 150, y: 300, size: 90, rotate: degrees(45) },
  ];

  const { texts } = await readSpeech(
    createTextPdf([[SENTENCES[0], LEFT], watermark]),
  );

  expect(texts).toEqual([SENTENCES[0]]);
});

test("the language of the text is detected", async ({ readSpeech }) => {
  const { pages } = await readSpeech(
    createTextPdf([
      [
        "Las tablas de mareas indican la hora y la altura del agua para cada día del año.",
        LEFT,
      ],
    ]),
  );

  expect(pages[0].language).toBe("es");
});

test("a scan with a stamp has nothing to speak", async ({ readSpeech }) => {
  const { pages } = await readSpeech(
    createPdf(async (document, font) => {
      const page = await addScannedPage(document, [200, 200], () => {});
      page.drawText("Scanned on a phone", { x: 90, y: 8, size: 9, font });
    }),
  );

  expect(pages[0]).toMatchObject({ sentences: [], isScanned: true });
});
