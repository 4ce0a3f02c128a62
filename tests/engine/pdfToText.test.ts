import { marked } from "marked";
import { PDFString } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test } from "../support/engineTest";
import {
  createArticle,
  createLinesPdf,
  findElements,
  LETTER,
  PARAGRAPH,
  stripTags,
} from "../support/fromPdfFixtures";
import { createRawPdf } from "../support/rawPdf";

const MARKUP_LINES = [
  "<script>alert(1)</script> &amp; <b>",
  "# ![a](b.png) [c](d) *e*",
  "---",
];

async function convertToFormat(runTool, format, pdf, options) {
  return (
    await runTool(`pdf-to-${format}`, [await pdf], options)
  ).bytes.toString();
}

function listTagNames(markup) {
  return [...new Set(markup.match(/(?<=<)\w+/g))];
}

test("text has one line per paragraph and tabs between cells", async ({
  runTool,
}) => {
  expect(await convertToFormat(runTool, "text", createArticle())).toBe(
    `Harbour dues\n\n${PARAGRAPH}\n\nPay on arrival.\n\n1. Radio ahead\n2. Show your papers\n\nBerth\tFee\nNorth quay\t1,250.50\n`,
  );
});

test("a paragraph runs on from one column to the next", async ({ runTool }) => {
  const lines = Array.from(
    { length: 28 },
    (_, index) => `the tide turned at buoy number ${index + 10} and`,
  );
  const pdf = createPdf((document, font) => {
    const page = document.addPage(LETTER);
    const options = { y: 600, size: 12, lineHeight: 14, font };
    page.drawText(lines.slice(0, 14).join("\n"), { ...options, x: 72 });
    page.drawText(lines.slice(14).join("\n"), { ...options, x: 320 });
  });

  expect(await convertToFormat(runTool, "text", pdf)).toBe(
    `${lines.join(" ")}\n`,
  );
});

test("a space drawn under a ligature does not split its word", async ({
  runTool,
}) => {
  const pdf = createRawPdf(({ addObject, addPage }) => {
    const font = addObject({
      Type: "Font",
      Subtype: "Type1",
      BaseFont: "Helvetica",
      Encoding: { Differences: [49, "fi"] },
    });
    addPage("BT /F 12 Tf 72 400 Td [(Of1) 278 ( ce wi1 code)] TJ ET", {
      Font: { F: font },
    });
  });

  expect(await convertToFormat(runTool, "text", pdf)).toBe(
    "Office wifi code\n",
  );
});

test("a subtitle does not run on into the next page's", async ({ runTool }) => {
  const subtitles = [
    "What the harbour charges for a berth",
    "Where the harbour keeps its moorings",
  ];
  const pdf = createPdf((document, font) => {
    for (const subtitle of subtitles) {
      const page = document.addPage(LETTER);
      page.drawText(subtitle, { x: 72, y: 600, size: 16, font });
      page.drawText(PARAGRAPH, {
        x: 72,
        y: 500,
        size: 11,
        lineHeight: 13,
        maxWidth: 300,
        font,
      });
    }
  });

  expect(
    (await convertToFormat(runTool, "text", pdf)).trim().split("\n\n"),
  ).toEqual(subtitles.flatMap((subtitle) => [subtitle, PARAGRAPH]));
});

for (const [format, toHtml] of [
  ["html", String],
  ["markdown", marked.parse],
]) {
  test(`${format} has a heading, emphasis, a list, a table and an embedded picture`, async ({
    runTool,
  }) => {
    const html = toHtml(
      await convertToFormat(runTool, format, createArticle()),
    );

    expect(findElements(html, "h1").map(stripTags)).toEqual(["Harbour dues"]);
    expect(findElements(html, "em").map(stripTags)).toEqual([
      "Pay on arrival.",
    ]);
    expect(
      findElements(findElements(html, "ol")[0], "li").map(stripTags),
    ).toEqual(["Radio ahead", "Show your papers"]);
    expect(findElements(html, "td").map(stripTags)).toContain("1,250.50");
    expect(html).toContain('src="data:image/png;base64,');
  });

  test(`markup printed in the PDF stays text in ${format}`, async ({
    runTool,
  }) => {
    const html = toHtml(
      await convertToFormat(runTool, format, createLinesPdf(MARKUP_LINES)),
    );

    expect(listTagNames(html.split("<body>").at(-1))).toEqual(["p"]);
    expect(html).toContain(
      "&lt;script&gt;alert(1)&lt;/script&gt; &amp;amp; &lt;b&gt;",
    );
  });
}

test("a web link is kept, and a javascript: link is dropped", async ({
  runTool,
}) => {
  const pdf = createLinesPdf(["Timetable", "Prize"], (page, { context }) => {
    ["https://example.com/", "javascript:alert(1)"].forEach((url, index) => {
      const y = 645 - 50 * index;
      const link = {
        Subtype: "Link",
        Rect: [70, y, 200, y + 16],
        A: { S: "URI", URI: PDFString.of(url) },
      };
      page.node.addAnnot(context.register(context.obj(link)));
    });
  });

  expect(
    findElements(await convertToFormat(runTool, "html", pdf), "a"),
  ).toEqual(['<a href="https://example.com/">Timetable</a>']);
});

test("JSON lists each page's blocks in reading order", async ({ runTool }) => {
  const { pages } = JSON.parse(
    await convertToFormat(runTool, "json", createArticle()),
  );

  expect(pages[0].blocks).toMatchObject([
    { type: "heading", level: 1, text: "Harbour dues", x: 72 },
    { type: "paragraph", text: PARAGRAPH },
    {
      type: "paragraph",
      spans: [{ bold: true, italic: true, color: "#ff0000" }],
    },
    { type: "listItem", marker: "1." },
    { type: "listItem", marker: "2." },
    {
      type: "table",
      rows: [
        ["Berth", "Fee"],
        ["North quay", "1,250.50"],
      ],
    },
    { type: "picture", x: 72, y: 372, width: 120, height: 80 },
  ]);
});

test("markup printed in the PDF stays text in XML", async ({ runTool }) => {
  const xml = await convertToFormat(
    runTool,
    "xml",
    createLinesPdf(MARKUP_LINES),
  );

  expect(listTagNames(xml)).toEqual(["document", "page", "paragraph", "span"]);
});

test("the values of a filled form are part of its text", async ({
  runTool,
}) => {
  const pdf = createLinesPdf(
    ["Skipper:", "Signed at sea."],
    (page, document) => {
      const field = document.getForm().createTextField("skipper");
      field.setText("Zofia Nowak");
      field.addToPage(page, { x: 120, y: 645, width: 150, height: 16 });
    },
  );

  expect(await convertToFormat(runTool, "text", pdf)).toMatch(
    /^Skipper:\s+Zofia Nowak\s+Signed at sea/,
  );
});

test("only the selected pages of a protected file are converted", async ({
  runTool,
}) => {
  const pdf = await createPdf((document, font) => {
    for (const text of ["First", "Second"])
      document.addPage(LETTER).drawText(text, { x: 72, y: 400, font });
  });

  const { bytes } = await runTool(
    "extract-text",
    [await encryptPdf(pdf, "secret")],
    { pageRanges: "2" },
    { password: "secret" },
  );

  expect(bytes.toString()).toBe("Second\n");
});

test("a scan is read through OCR", async ({ runTool }) => {
  const scan = await createPdf((document) =>
    addScannedPage(document, [480, 120], (page, font) =>
      page.drawText("Harbour dues are payable", {
        x: 40,
        y: 60,
        size: 12,
        font,
      }),
    ),
  );

  const { bytes, report } = await runTool("pdf-to-text", [scan]);

  expect(bytes.toString()).toBe("Harbour dues are payable\n");
  expect(report.recognizedPageCount).toBe(1);
});

test("blank pages fail with NO_TEXT_FOUND", async ({ runTool }) => {
  const pdf = createPdf((document) => void document.addPage(LETTER));

  await expect(convertToFormat(runTool, "text", pdf)).rejects.toMatchObject({
    code: "NO_TEXT_FOUND",
  });
});
