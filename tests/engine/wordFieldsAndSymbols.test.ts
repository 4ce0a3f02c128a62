import { createDocx, formatParagraph } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";
import { convertDocx, formatField } from "../support/wordFixtures";

function formatWingdings(text) {
  return `<w:p><w:r><w:rPr><w:rFonts w:ascii="Wingdings" w:hAnsi="Wingdings"/><w:color w:val="FF0000"/><w:sz w:val="144"/></w:rPr>
    <w:t>${text}</w:t></w:r></w:p>`;
}

for (const [description, body, expected] of [
  [
    "a drop-down field's value",
    formatField("FORMDROPDOWN", {
      formData:
        '<w:ffData><w:ddList><w:result w:val="1"/><w:listEntry w:val="No"/><w:listEntry w:val="Yes"/></w:ddList></w:ffData>',
    }),
    "Yes",
  ],
  [
    "a date field's stored text",
    formatField('DATE \\@ "MMMM yyyy"', { result: "mayo 2020" }),
    "mayo 2020",
  ],
  [
    "a simple date field's stored text",
    '<w:p><w:fldSimple w:instr=" DATE "><w:r><w:t>mayo 2020</w:t></w:r></w:fldSimple></w:p>',
    "mayo 2020",
  ],
  [
    "a simple field's upper-case Roman page number",
    '<w:p><w:fldSimple w:instr="PAGE \\* ROMAN"/></w:p>',
    "I",
  ],
  [
    "a page count as a capital letter",
    formatField("NUMPAGES \\*Alphabetic \\* MERGEFORMAT", { result: "9" }),
    "A",
  ],
  [
    "an Arabic page number in a section of Roman ones",
    `${formatField("PAGE \\* ARABIC", { result: "9" })}<w:sectPr><w:pgNumType w:fmt="lowerRoman"/></w:sectPr>`,
    "1",
  ],
  [
    "text that looks like a format switch",
    formatParagraph("\\* ROMAN"),
    "\\* ROMAN",
  ],
  [
    "Wingdings text with XML references",
    formatWingdings("&#xF0FC;&#252;&quot;"),
    "✓✓✂",
  ],
  [
    "the text around a symbol in one run",
    '<w:p><w:r><w:t>a</w:t><w:sym w:font="Wingdings" w:char="F0FC"/><w:t>b</w:t></w:r></w:p>',
    "a✓b",
  ],
  ["a SYMBOL field", formatField("SYMBOL 150", {}), "–"],
  [
    "a SYMBOL field in Wingdings",
    formatField('SYMBOL 0xFC \\f "Wingdings"', {}),
    "✓",
  ],
  [
    "a MACROBUTTON field's label",
    formatField("MACROBUTTON NoMacro [Name &amp; title]", {}),
    "[Name & title]",
  ],
  [
    "a w:pgNum element",
    '<w:p><w:r><w:t>p</w:t><w:pgNum/></w:r></w:p><w:sectPr><w:pgNumType w:start="7"/></w:sectPr>',
    "p7",
  ],
  [
    "text with a phonetic guide in a HYPERLINK field",
    `<w:p><w:fldSimple w:instr="HYPERLINK https://example.com/"><w:r><w:ruby><w:rubyPr/>
      <w:rt><w:r><w:t>guide</w:t></w:r></w:rt><w:rubyBase><w:r><w:t>base</w:t></w:r></w:rubyBase></w:ruby></w:r></w:fldSimple></w:p>`,
    expect.stringContaining("base"),
  ],
  [
    "text with a direction",
    '<w:p><w:dir w:val="ltr"><w:r><w:t>555 0143</w:t></w:r></w:dir></w:p>',
    "555 0143",
  ],
  [
    "a paragraph in custom XML",
    `<w:customXml w:element="clause">${formatParagraph("Terms")}</w:customXml>`,
    "Terms",
  ],
]) {
  test(`${description} is printed`, async ({ runTool }) => {
    const { bytes } = await convertDocx(runTool, createDocx(body));

    expect(await readPageTexts(bytes)).toEqual([expected]);
  });
}

test("three Wingdings check boxes are as wide as three squares", async ({
  runTool,
}) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatWingdings("ooo")),
  );

  const { w, h } = findPixelBounds(await renderPdfPage(bytes), isSolidRed);
  expect(w / h).toBeGreaterThan(3);
  expect(w / h).toBeLessThan(4);
});

test("a line of Wingdings has single spacing", async ({ runTool }) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatWingdings("o").repeat(2)),
  );

  const [page] = await readPages(bytes);
  const { items } = await page.getTextContent();
  const lineHeight = items[0].transform[5] - items.at(-1).transform[5];
  expect(lineHeight / 72).toBeCloseTo(1.13, 1);
});

test("a Wingdings check box is square", async ({ runTool }) => {
  const body = `<w:p><w:r><w:rPr><w:color w:val="FF0000"/><w:sz w:val="144"/></w:rPr>
    <w:sym w:font="Wingdings" w:char="F06F"/></w:r></w:p>`;

  const { bytes } = await convertDocx(runTool, createDocx(body));

  const { w, h } = findPixelBounds(await renderPdfPage(bytes), isSolidRed);
  expect(w / h).toBeCloseTo(1, 1);
});

for (const instruction of ["AUTHOR", "PAGE"]) {
  test(`a hidden ${instruction} field does not appear`, async ({ runTool }) => {
    const body = `<w:p><w:r><w:t>public</w:t></w:r>
      <w:fldSimple w:instr="${instruction}"><w:r><w:rPr><w:vanish/></w:rPr><w:t>secret</w:t></w:r></w:fldSimple></w:p>`;

    const { bytes } = await convertDocx(runTool, createDocx(body));

    expect(await readPageTexts(bytes)).toEqual(["public"]);
  });
}

test("a simple page field has the size of its stored result", async ({
  runTool,
}) => {
  const body =
    '<w:p><w:fldSimple w:instr="PAGE"><w:r><w:rPr><w:sz w:val="60"/></w:rPr><w:t>9</w:t></w:r></w:fldSimple></w:p>';

  const { bytes } = await convertDocx(runTool, createDocx(body));

  const [page] = await readPages(bytes);
  expect((await page.getTextContent()).items).toMatchObject([
    { str: "1", height: expect.closeTo(30, 1) },
  ]);
});
