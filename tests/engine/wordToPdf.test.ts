import { createDocx, formatParagraph } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { formatRelationship, patchPackage } from "../support/patchPackage";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import {
  openPdf,
  readPages,
  readPageTexts,
  renderPdfPage,
} from "../support/readPdf";
import { convertDocx } from "../support/wordFixtures";

const EMU_PER_POINT = 12_700;

/** A red 200 × 60 point shape at (50, 50), in front of the first line. */
function formatShape(preset) {
  const extent = `cx="${200 * EMU_PER_POINT}" cy="${60 * EMU_PER_POINT}"`;
  const position = `relativeFrom="page"><wp:posOffset>${50 * EMU_PER_POINT}</wp:posOffset>`;
  return `<w:p><w:r><w:drawing><wp:anchor behindDoc="0" relativeHeight="1" simplePos="0" allowOverlap="1" locked="0" layoutInCell="1">
    <wp:simplePos x="0" y="0"/><wp:positionH ${position}</wp:positionH><wp:positionV ${position}</wp:positionV>
    <wp:extent ${extent}/><wp:wrapNone/><wp:docPr id="1" name="Cover"/>
    <a:graphic><a:graphicData uri="http://schemas.microsoft.com/office/word/2010/wordprocessingShape"><wps:wsp><wps:spPr>
    <a:xfrm><a:off x="0" y="0"/><a:ext ${extent}/></a:xfrm><a:prstGeom prst="${preset}"/>
    <a:solidFill><a:srgbClr val="FF0000"/></a:solidFill><a:ln><a:noFill/></a:ln>
    </wps:spPr><wps:bodyPr/></wps:wsp></a:graphicData></a:graphic></wp:anchor></w:drawing></w:r></w:p>`;
}

test("pages have the document's size and header", async ({ runTool }) => {
  const body = `${formatParagraph("First")}
    <w:p><w:pPr><w:pageBreakBefore/></w:pPr><w:r><w:t>Second</w:t></w:r></w:p>
    <w:sectPr><w:headerReference w:type="default" r:id="header"/><w:pgSz w:w="8000" w:h="6000"/></w:sectPr>`;

  const { bytes } = await convertDocx(
    runTool,
    createDocx(body, { header: "Draft" }),
  );

  expect(await readPageTexts(bytes)).toEqual(["Draft First", "Draft Second"]);
  expect((await readPages(bytes))[1].view).toEqual([0, 0, 400, 300]);
});

function formatTextBox(visibility, content) {
  return `<w:p><w:r><w:pict>
    <v:rect xmlns:v="urn:schemas-microsoft-com:vml" style="width:120pt;height:60pt;visibility:${visibility}">
    <v:fill color="white"/><v:textbox><w:txbxContent>${content}</w:txbxContent></v:textbox></v:rect></w:pict></w:r></w:p>`;
}

for (const [description, content] of [
  ["text", formatParagraph("secret")],
  [
    "another text box",
    formatTextBox("visible", formatParagraph("inner")) +
      formatParagraph("secret"),
  ],
]) {
  test(`a hidden VML text box with ${description} is not printed`, async ({
    runTool,
  }) => {
    const body =
      formatTextBox("hidden", content) +
      formatTextBox("visible", formatParagraph("public"));

    const { bytes } = await convertDocx(runTool, createDocx(body));

    expect(await readPageTexts(bytes)).toEqual(["public"]);
  });
}

test("a document with embedded HTML is refused instead of losing it", async ({
  runTool,
}) => {
  const conversion = convertDocx(
    runTool,
    createDocx('<w:altChunk r:id="html"/>'),
  );

  await expect(conversion).rejects.toMatchObject({
    code: "OFFICE_FILE_UNREADABLE",
  });
});

test("text in other scripts is selectable", async ({ runTool }) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatParagraph("Zażółć Привет Γειά")),
  );

  expect(await readPageTexts(bytes)).toEqual(["Zażółć Привет Γειά"]);
});

test("characters that no bundled font covers are counted", async ({
  runTool,
}) => {
  const { report } = await convertDocx(
    runTool,
    createDocx(formatParagraph("ሰላም")),
  );

  expect(report.rasterizedCharacterCount).toBe(3);
});

test("hidden text and deleted changes do not appear", async ({ runTool }) => {
  const body = `<w:p><w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r>
    <w:del w:id="1" w:author="A"><w:r><w:delText>deleted</w:delText></w:r></w:del>
    <w:ins w:id="2" w:author="A"><w:r><w:t>inserted</w:t></w:r></w:ins></w:p>`;

  const { bytes } = await convertDocx(runTool, createDocx(body));

  expect(await readPageTexts(bytes)).toEqual(["inserted"]);
});

test("a deleted list item before a hidden one leaves no number", async ({
  runTool,
}) => {
  const formatItem = (markProperties, runs) =>
    `<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr><w:rPr>${markProperties}</w:rPr></w:pPr>${runs}</w:p>`;
  const body =
    formatItem("", "<w:r><w:t>first</w:t></w:r>") +
    formatItem(
      '<w:del w:id="1" w:author="A"/>',
      '<w:del w:id="2" w:author="A"><w:r><w:delText>deleted</w:delText></w:r></w:del>',
    ) +
    formatItem(
      "<w:vanish/>",
      "<w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r>",
    ) +
    formatParagraph("last");
  const input = patchPackage(createDocx(body), {
    "word/_rels/document.xml.rels": formatRelationship(
      "numbering",
      "numbering.xml",
    ),
    "word/numbering.xml": `<w:numbering xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">
      <w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl></w:abstractNum>
      <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`,
  });

  const { bytes } = await convertDocx(runTool, input);

  expect(await readPageTexts(bytes)).toEqual(["1. first last"]);
});

for (const preset of ["rect", "roundRect"]) {
  test(`text under an opaque ${preset} is not in the file`, async ({
    runTool,
  }) => {
    const body =
      formatParagraph("secret") +
      formatShape(preset) +
      "<w:p/>".repeat(4) +
      formatParagraph("public");

    const { bytes } = await convertDocx(runTool, createDocx(body));

    expect(await readPageTexts(bytes)).toEqual(["public"]);
  });
}

test("a shape stays vector, in its position", async ({ runTool }) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatShape("ellipse")),
  );

  expect(bytes.includes("/Image")).toBe(false);
  expect(findPixelBounds(await renderPdfPage(bytes), isSolidRed)).toEqual({
    x: 50,
    y: 50,
    w: 200,
    h: 60,
  });
});

test("text in Consolas has a fixed pitch", async ({ runTool }) => {
  const body = ["iiii", "WWWW"].map(
    (text) =>
      `<w:p><w:r><w:rPr><w:rFonts w:ascii="Consolas"/></w:rPr><w:t>${text}</w:t></w:r></w:p>`,
  );

  const { bytes } = await convertDocx(runTool, createDocx(body.join("")));

  const [page] = await readPages(bytes);
  const { items } = await page.getTextContent();
  expect(items[0].width).toBeCloseTo(items.at(-1).width, 0);
});

test("a document with broken XML is refused", async ({ runTool }) => {
  await expect(
    convertDocx(runTool, createDocx("<w:p><w:r>")),
  ).rejects.toMatchObject({ code: "OFFICE_FILE_UNREADABLE" });
});

test("a document that unpacks to over 60 MB is refused", async ({
  runTool,
}) => {
  const bytes = createDocx(" ".repeat(60_000_001));

  await expect(convertDocx(runTool, bytes)).rejects.toMatchObject({
    code: "OFFICE_FILE_TOO_LARGE",
  });
});

function formatPower(base, exponent) {
  const formatRun = (text) => `<m:r><m:t>${text}</m:t></m:r>`;
  return `<w:p><m:oMath xmlns:m="http://schemas.openxmlformats.org/officeDocument/2006/math">${formatRun("y=")}
    <m:sSup><m:e>${formatRun(base)}</m:e><m:sup>${formatRun(exponent)}</m:sup></m:sSup></m:oMath></w:p>`;
}

test("an equation is selectable as linear text", async ({ runTool }) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatPower("x", "n+1")),
  );

  expect(await readPageTexts(bytes)).toEqual(["y=x^(n+1)"]);
});

test("two equations of one size each keep their own text", async ({
  runTool,
}) => {
  const body = formatPower("x", "2") + formatPower("x", "3");

  const { bytes } = await convertDocx(runTool, createDocx(body));

  expect(await readPageTexts(bytes)).toEqual(["y=x^2 y=x^3"]);
});

test("the PDF has no invented title or author", async ({ runTool }) => {
  const { bytes } = await convertDocx(
    runTool,
    createDocx(formatParagraph("Text")),
  );

  const { info } = await (await openPdf(bytes)).getMetadata();

  expect([info.Title, info.Author]).toEqual([undefined, undefined]);
});
