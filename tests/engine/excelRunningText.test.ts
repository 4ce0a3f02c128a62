import { CELL_STYLES, createXlsx } from "../../dev/fixtures/officeFiles";
import { createMarkedPicture } from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import { formatRelationship, patchPackage } from "../support/patchPackage";
import { findPixelBounds, getPixel, isSolidRed } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";

const MARGINS =
  '<pageMargins left="1" right="1" top="2" bottom="2" header="0.5" footer="0.5"/>';

function formatBand(name, notation) {
  return `<${name}>${notation.replaceAll("&", "&amp;")}</${name}>`;
}

async function convertWorkbook(runTool, bytes) {
  return (await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }])).bytes;
}

/** The picture measures 120 × 80 points, and its top-left quarter is red. */
async function renderPicture(
  runTool,
  band,
  shapeId,
  { attributes = "", rows = [["a"]], margins = MARGINS } = {},
) {
  const after = `${margins}<headerFooter>${band}</headerFooter><legacyDrawingHF r:id="vmlDrawing"/>`;
  const bytes = patchPackage(createXlsx([{ rows, after }]), {
    "xl/worksheets/_rels/S0.xml.rels": formatRelationship(
      "vmlDrawing",
      "../drawings/header.vml",
    ),
    "xl/drawings/header.vml": `<xml xmlns:v="urn:schemas-microsoft-com:vml" xmlns:o="urn:schemas-microsoft-com:office:office">
      <v:shape id="${shapeId}" style="width:120pt;height:80pt"><v:imagedata o:relid="image" ${attributes}/></v:shape></xml>`,
    "xl/drawings/_rels/header.vml.rels": formatRelationship(
      "image",
      "../media/logo.png",
    ),
    "xl/media/logo.png": createMarkedPicture("png").bytes,
  });
  return renderPdfPage(await convertWorkbook(runTool, bytes));
}

const HEADER_PICTURE = formatBand("oddHeader", "&L&G");

for (const [shapeId, band, x, y] of [
  ["LH", HEADER_PICTURE, 72, 36],
  ["RF", formatBand("oddFooter", "&R&G"), 595 - 72 - 120, 842 - 36 - 80],
]) {
  test(`the picture ${shapeId} lies at its margins`, async ({ runTool }) => {
    const page = await renderPicture(runTool, band, shapeId);

    const bounds = findPixelBounds(page, isSolidRed);
    expect([bounds.x, bounds.y, bounds.w, bounds.h]).toEqual(
      [x, y, 60, 40].map((length) => expect.closeTo(length, -1)),
    );
  });
}

test("a picture whose code was deleted is not printed", async ({ runTool }) => {
  const page = await renderPicture(
    runTool,
    formatBand("oddHeader", "&LText"),
    "LH",
  );

  expect(findPixelBounds(page, isSolidRed)).toBeNull();
});

test("the cropped part of a picture is not printed", async ({ runTool }) => {
  const page = await renderPicture(runTool, HEADER_PICTURE, "LH", {
    attributes: 'cropleft="32768f"',
  });

  expect(findPixelBounds(page, isSolidRed)).toBeNull();
});

test("a washed-out picture is pale", async ({ runTool }) => {
  const page = await renderPicture(runTool, HEADER_PICTURE, "LH", {
    attributes: 'gain="19661f" blacklevel="22938f"',
  });

  const [, green] = getPixel(page, 100, 50);
  expect(green).toBeCloseTo(0.7 * 255, -1);
});

test("a picture lies behind the cells", async ({ runTool }) => {
  const page = await renderPicture(runTool, HEADER_PICTURE, "LH", {
    rows: [[{ value: "a", style: CELL_STYLES.redFill }]],
    margins: '<pageMargins left="1" top="1.25" header="0.5"/>',
  });

  expect(isSolidRed(getPixel(page, 100, 96))).toBe(true);
});

test("a header has its own font size", async ({ runTool }) => {
  const after = `<headerFooter>${formatBand("oddHeader", "&20Title")}</headerFooter>`;

  const [page] = await readPages(
    await convertWorkbook(runTool, createXlsx([{ rows: [["a"]], after }])),
  );

  const { items } = await page.getTextContent();
  expect(items.find(({ str }) => str === "Title").height).toBeCloseTo(20, 1);
});

test("the first page and even pages have their own footers", async ({
  runTool,
}) => {
  const footers = ["odd", "even", "first"].map((pageKind) =>
    formatBand(`${pageKind}Footer`, pageKind),
  );
  const after = `<headerFooter differentFirst="1" differentOddEven="1">${footers.join("")}</headerFooter>
    <rowBreaks><brk id="1" man="1"/><brk id="2" man="1"/></rowBreaks>`;

  const bytes = await convertWorkbook(
    runTool,
    createXlsx([{ rows: [["a"], ["b"], ["c"]], after }]),
  );

  expect(await readPageTexts(bytes)).toEqual(["a first", "b even", "c odd"]);
});
