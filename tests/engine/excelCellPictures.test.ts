import { createXlsx } from "../../dev/fixtures/officeFiles";
import { createMarkedPicture } from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import { formatRelationship, patchPackage } from "../support/patchPackage";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

const PICTURE_PARTS = {
  "xl/metadata.xml": `<metadata><futureMetadata name="XLRICHVALUE"><bk><extLst><ext><rvb i="0"/></ext></extLst></bk>
    <bk><extLst><ext><rvb i="1"/></ext></extLst></bk></futureMetadata>
    <valueMetadata><bk><rc t="1" v="0"/></bk><bk><rc t="1" v="1"/></bk></valueMetadata></metadata>`,
  "xl/richData/rdrichvaluestructure.xml": `<rvStructures><s t="_error"><k n="errorType" t="i"/></s>
    <s t="_localImage"><k n="CalcOrigin" t="i"/><k n="_rvRel:LocalImageIdentifier" t="i"/></s></rvStructures>`,
  "xl/richData/rdrichvalue.xml":
    '<rvData><rv s="0"><v>0</v></rv><rv s="1"><v>5</v><v>0</v></rv></rvData>',
  "xl/richData/richValueRel.xml":
    '<richValueRels xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"><rel r:id="image"/></richValueRels>',
  "xl/richData/_rels/richValueRel.xml.rels": formatRelationship(
    "image",
    "../media/image1.png",
  ),
};

/** Cell B1 is 80 points tall. With `vm` 2 it holds a 3:2 picture whose top-left quarter is red. */
async function convertCell(runTool, { vm = 2, columnAttributes = "" } = {}) {
  const sheet = {
    rows: [["a", 0, "c"]],
    rowAttributes: 'ht="80" customHeight="1"',
    before: `<cols><col min="2" max="2" width="40" ${columnAttributes}/></cols>`,
  };
  const bytes = patchPackage(createXlsx([sheet]), {
    ...PICTURE_PARTS,
    "xl/media/image1.png": createMarkedPicture("png").bytes,
    "xl/worksheets/S0.xml": (xml) =>
      xml.replace('<c s="0"><v>0', `<c r="B1" t="e" vm="${vm}"><v>#VALUE!`),
  });
  return (await runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }])).bytes;
}

test("a picture in a cell fits the cell in its own proportions", async ({
  runTool,
}) => {
  const page = await renderPdfPage(await convertCell(runTool));

  const { w, h } = findPixelBounds(page, isSolidRed);
  expect([w, h]).toEqual([expect.closeTo(60, -1), expect.closeTo(40, -1)]);
});

test("a picture in a cell prints no error", async ({ runTool }) => {
  expect(await readPageTexts(await convertCell(runTool))).toEqual(["a c"]);
});

test("an error with other metadata is printed", async ({ runTool }) => {
  const bytes = await convertCell(runTool, { vm: 1 });

  expect(await readPageTexts(bytes)).toEqual(["a #VALUE! c"]);
});

test("the picture of a hidden cell is not in the file", async ({ runTool }) => {
  const bytes = await convertCell(runTool, { columnAttributes: 'hidden="1"' });

  expect(bytes.includes("/Image")).toBe(false);
});
