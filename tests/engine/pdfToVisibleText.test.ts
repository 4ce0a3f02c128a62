import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/engineTest";
import { createRawPdf } from "../support/rawPdf";

function formatText(text, x = 72) {
  return `BT /F 12 Tf ${x} 400 Td (${text}) Tj ET`;
}

async function convertToText(runTool, build) {
  const { bytes } = await runTool("pdf-to-text", [await createRawPdf(build)]);
  return bytes.toString().trim();
}

const LABEL = formatText("Price:");
const PRICE = formatText("999.00", 108);
const BOX = "106 396 45 15 re f";

for (const [description, content, expectedText] of [
  ["white text on paper is omitted", `1 g ${PRICE}`, "Price:"],
  ["text under a black box is omitted", `${PRICE} ${BOX}`, "Price:"],
  [
    "text under a marker stroke is omitted",
    `${PRICE} 15 w 106 404 m 151 404 l S`,
    "Price:",
  ],
  [
    "struck-through text is kept",
    `${PRICE} 3 w 106 404 m 151 404 l S`,
    "Price: 999.00",
  ],
  ["black text on a black highlight is omitted", `${BOX} ${PRICE}`, "Price:"],
  ["invisible text on blank paper is omitted", `3 Tr ${PRICE}`, "Price:"],
  [
    "a correction replaces the text that it covers",
    `${PRICE} 1 g ${BOX} 0 g ${formatText("450.00", 109)}`,
    "Price: 450.00",
  ],
  ["white text on a black box is kept", `${BOX} 1 g ${PRICE}`, "Price: 999.00"],
  [
    "text under a highlight is kept",
    `${PRICE} /Multiply gs 1 1 0 rg ${BOX}`,
    "Price: 999.00",
  ],
  ["outlined white text is kept", `1 g 2 Tr ${PRICE}`, "Price: 999.00"],
]) {
  test(description, async ({ runTool }) => {
    const text = await convertToText(runTool, ({ addPage, fonts }) =>
      addPage(`${LABEL} ${content}`, {
        Font: fonts,
        ExtGState: { Multiply: { BM: "Multiply" } },
      }),
    );

    expect(text).toBe(expectedText);
  });
}

const COVER = {
  Rect: [106, 394, 151, 413],
  QuadPoints: [106, 413, 151, 413, 106, 394, 151, 394],
};
const BLACK_SQUARE = { Subtype: "Square", C: [0, 0, 0], IC: [0, 0, 0] };

for (const [description, annotation, expectedText] of [
  ["a black rectangle annotation is omitted", BLACK_SQUARE, "Price:"],
  [
    "a white rectangle annotation is omitted",
    { Subtype: "Square", C: [1, 1, 1], IC: [1, 1, 1] },
    "Price:",
  ],
  [
    "a black highlight annotation is omitted",
    { Subtype: "Highlight", C: [0, 0, 0] },
    "Price:",
  ],
  [
    "a wide ink annotation is omitted",
    {
      Subtype: "Ink",
      C: [0, 0, 0],
      BS: { W: 15 },
      InkList: [[112, 404, 151, 404]],
    },
    "Price:",
  ],
  [
    "a yellow highlight annotation is kept",
    { Subtype: "Highlight", C: [1, 1, 0] },
    "Price: 999.00",
  ],
  [
    "an unfilled rectangle annotation is kept",
    { Subtype: "Square", C: [0, 0, 0] },
    "Price: 999.00",
  ],
  [
    "a translucent rectangle annotation is kept",
    { ...BLACK_SQUARE, CA: 0.4 },
    "Price: 999.00",
  ],
  [
    "a hidden rectangle annotation is kept",
    { ...BLACK_SQUARE, F: 2 },
    "Price: 999.00",
  ],
])
  test(`text under ${description}`, async ({ runTool }) => {
    const text = await convertToText(runTool, ({ addPage, addObject, fonts }) =>
      addPage(`${LABEL} ${PRICE}`, { Font: fonts }).node.addAnnot(
        addObject({ ...COVER, ...annotation }),
      ),
    );

    expect(text).toBe(expectedText);
  });

test("scanned text under a rectangle annotation is omitted", async ({
  runTool,
}) => {
  const text = await convertToText(runTool, async ({ document, addObject }) => {
    const page = await addScannedPage(document, [480, 160], (source, font) =>
      source.drawText(
        "The harbour authority reviews its charges.\nSecret price",
        {
          x: 20,
          y: 110,
          size: 16,
          lineHeight: 60,
          font,
        },
      ),
    );
    page.node.addAnnot(addObject({ ...BLACK_SQUARE, Rect: [15, 40, 130, 70] }));
  });

  expect(text).toBe("The harbour authority reviews its charges.");
});

test("text that maps to private-use characters is read by OCR", async ({
  runTool,
}) => {
  const sentence = "The harbour authority reviews its charges every spring.";

  const text = await convertToText(
    runTool,
    ({ addPage, addObject, addStream }) => {
      const font = addObject({
        Type: "Font",
        Subtype: "Type1",
        BaseFont: "Helvetica",
        ToUnicode: addStream("1 beginbfrange <20> <7e> <e020> endbfrange"),
      });
      addPage(formatText(sentence), { Font: { F: font } });
    },
  );

  expect(text).toBe(sentence);
});

test("a numbered clause with a hanging indent is one paragraph", async ({
  runTool,
}) => {
  const lines = [
    "The Supplier shall provide the Services with reasonable skill and care",
    "and shall send an invoice at the end of each calendar month. The",
    "Buyer shall pay it within thirty days.",
  ];
  const clause = `BT /F 12 Tf 14 TL 60 400 Td (1.1) Tj 40 14 Td ${lines.map((line) => `(${line}) '`).join(" ")} ET`;

  const text = await convertToText(runTool, ({ addPage, fonts }) =>
    addPage(clause, { Font: fonts }),
  );

  expect(text.split(/[ \t]/)).toEqual(["1.1", ...lines.join(" ").split(" ")]);
});

/** Returns Helvetica with `codePoint` as the text of "a", and the following code points as that of "b" to "z". */
function addRemappedFont({ addObject, addStream }, codePoint) {
  return addObject({
    Type: "Font",
    Subtype: "Type1",
    BaseFont: "Helvetica",
    ToUnicode: addStream(`1 beginbfrange <61> <7a> <${codePoint}> endbfrange`),
  });
}

test("Latin words in a Hebrew line keep their order", async ({ runTool }) => {
  const text = await convertToText(runTool, (builder) =>
    builder.addPage(formatText("abcde fghi NEW YORK bcdef ghia"), {
      Font: { F: addRemappedFont(builder, "05d0") },
    }),
  );

  expect(text).toContain("NEW YORK");
});

test("Devanagari syllables with /ActualText form whole words", async ({
  runTool,
}) => {
  const syllable =
    "/Span <</ActualText <FEFF0915093F>>> BDC (i) Tj 2.66 0 Td (a) Tj EMC 6.67 0 Td";
  const word = `${syllable} (b) Tj 6.67 0 Td`;

  const text = await convertToText(runTool, (builder) =>
    builder.addPage(
      `BT /F 12 Tf 72 400 Td ${word} (b b) Tj 16.68 0 Td ${word} ET`,
      { Font: { F: addRemappedFont(builder, "0915") } },
    ),
  );

  expect(text).toBe("किखख खकिख");
});
