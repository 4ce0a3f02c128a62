import { findTextTargetQuery } from "@sheaf/common/queries/editorQueries";
import { StandardFontEmbedder, StandardFonts } from "pdf-lib";
import { createEditOp } from "../support/editOps";
import { test as engineTest, expect } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";

const FONT_SIZE = 10;
const HELVETICA = StandardFontEmbedder.for(StandardFonts.Helvetica);
const PROSE = "the tenant shall hand in the notice in due time";

const createFont = (BaseFont, entries = {}) => ({
  Type: "Font",
  Subtype: "Type1",
  BaseFont,
  ...entries,
});
const measureText = (text) => HELVETICA.widthOfTextAtSize(text, FONT_SIZE);

/** `y` is the baseline's distance from the top of the page. */
const showLine = (operators, x, y) =>
  `q BT /F ${FONT_SIZE} Tf ${x} ${600 - y} Td ${operators} ET Q`;
const showLeft = (text, x, y) => showLine(`(${text}) Tj`, x, y);
const showRight = (text, x, y) => showLeft(text, x - measureText(text), y);
const showCentered = (text, x, y) =>
  showLeft(text, x - measureText(text) / 2, y);
const showJustified = (x, y) =>
  showLine(`${(100 * (300 - x)) / measureText(PROSE)} Tz (${PROSE}) Tj`, x, y);

/** /I is italic, and /C is a serif font that maps "a" to "z" to Cyrillic letters. */
function createInput(lines) {
  return createRawPdf(({ addPage, addStream, fonts }) => {
    const ToUnicode = addStream("1 beginbfrange <61> <7a> <0430> endbfrange");
    addPage(lines.join("\n"), {
      Font: {
        ...fonts,
        I: createFont("Times-Italic"),
        C: createFont("Times-Roman", { ToUnicode }),
      },
    });
  });
}

const test = engineTest.extend({
  /** Returns the line that a tap at `x` offers on the baseline 100 points from the top. */
  findLine: ({ app, importFile }, use) =>
    use(async (lines, x) => {
      const bytes = await createInput(lines);
      const target = await app.engine.runQuery(
        findTextTargetQuery,
        await importFile(bytes),
        {
          pageIndex: 0,
          point: { x, y: 97 },
        },
      );
      return target.line;
    }),
});

test("upright words beside a longer italic phrase are offered alone and upright", async ({
  findLine,
}) => {
  const lines = [
    showLine("(See ) Tj /I 10 Tf (the general terms) Tj", 50, 100),
  ];

  expect(await findLine(lines, 55)).toMatchObject({
    text: "See",
    italic: false,
  });
});

for (const [name, operators] of Object.entries({
  superscript: "/F 7 Tf 4 Ts",
  subscript: "/F 7 Tf -2 Ts",
  "full-size superscript": "3 Ts",
}))
  test(`a ${name} is left out of the offered text`, async ({ findLine }) => {
    const lines = [
      showLine(
        `(Area in m) Tj ${operators} (2) Tj /F 10 Tf 0 Ts ( net) Tj`,
        50,
        100,
      ),
    ];

    expect((await findLine(lines, 60)).text).toBe("Area in m");
  });

for (const [name, [operators, keptText]] of Object.entries({
  "a superscript": ["(Area in m) Tj /F 7 Tf 4 Ts (2) Tj", "2"],
  "an overhanging italic letter": ["(Area in m) Tj /I 10 Tf (fj) Tj", "fj"],
  "a comma after italics": [
    "/I 10 Tf (Area of stuff) Tj /F 10 Tf (, net) Tj",
    ", net",
  ],
}))
  test(`replacing part of a line keeps ${name} that adjoins it`, async ({
    findLine,
    runTool,
  }) => {
    const lines = [showLine(operators, 50, 100)];
    const replacedArea = {
      page: 1,
      rect: (await findLine(lines, 60)).replacedRect,
    };
    const editOps = [
      createEditOp(
        "text",
        { x: 50, y: 400, w: 90, h: 26 },
        { text: "new", replacedArea },
      ),
    ];

    const { bytes } = await runTool("edit", [await createInput(lines)], {
      editOps,
    });

    expect(await readPageTexts(bytes)).toEqual([`${keptText} new`]);
  });

test("wide Cyrillic serif text is offered in the serif font that has its letters", async ({
  findLine,
}) => {
  const lines = [showLine("/C 10 Tf 125 Tz (abcde abcde) Tj", 50, 100)];

  expect(await findLine(lines, 60)).toMatchObject({
    text: "абвгд абвгд",
    fontFamily: "serif",
  });
});

/** Each has its expected alignment, then lines of which the first is tapped at 290 points. */
const ALIGNMENT_CASES = {
  "the indented first line of a justified paragraph": [
    "left",
    [
      showJustified(90, 100),
      showJustified(70, 112),
      showLeft("and leave.", 70, 124),
    ],
  ],
  "a line of a justified quotation between wider lines": [
    "left",
    [
      showJustified(90, 100),
      showJustified(90, 112),
      showJustified(70, 88),
      showJustified(70, 124),
    ],
  ],
  "an italic word at the end of a justified line": [
    "left",
    [
      showLine(
        "(in due ) Tj /I 10 Tf (time) Tj",
        300 - measureText("in due time"),
        100,
      ),
      showJustified(70, 88),
      showJustified(70, 112),
    ],
  ],
  "a line that shares its right edge with one distant line": [
    "left",
    [showRight("Notes", 300, 100), showRight("Second section", 300, 200)],
  ],
  "a line that shares its centre only with lines beyond its neighbors": [
    "left",
    [
      showCentered("Notes", 285, 100),
      showLeft("on the second section", 255, 112),
      showCentered("Sundries", 285, 124),
      showCentered("Miscellaneous", 285, 136),
    ],
  ],
  "a long line of a right-aligned address": [
    "right",
    [
      showRight("Flat 2 in the Old Mill on Mill Lane", 300, 100),
      showRight("London", 300, 112),
    ],
  ],
  "a line of a centred block": [
    "center",
    [showCentered("Notes", 285, 100), showCentered("Second section", 285, 112)],
  ],
  "a title in the middle of the page": [
    "center",
    [showCentered("Second section", 300, 100)],
  ],
};

for (const [name, [align, lines]] of Object.entries(ALIGNMENT_CASES))
  test(`${name} is aligned ${align}`, async ({ findLine }) => {
    expect((await findLine(lines, 290)).align).toBe(align);
  });
