import { createXlsx } from "../../dev/fixtures/officeFiles";
import { expect, test } from "../support/engineTest";
import { formatRelationship, patchPackage } from "../support/patchPackage";
import { findPixelBounds, isSolidRed } from "../support/pixels";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DRAWING = `${SCHEMAS}/drawingml/2006`;
/** 300 × 200 points. */
const EXTENT = 'cx="3810000" cy="2540000"';
const RED_SHAPE = `<sp><spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${EXTENT}/></a:xfrm><a:prstGeom prst="rect"/>
  <a:solidFill><a:srgbClr val="FF0000"/></a:solidFill></spPr>
  <txBody><a:bodyPr/><a:p><a:r><a:t>Note</a:t></a:r></a:p></txBody></sp>`;
const CHART_FRAME = `<graphicFrame><a:graphic><a:graphicData uri="${DRAWING}/chart">
  <chart xmlns="${DRAWING}/chart" r:id="chart"/></a:graphicData></a:graphic></graphicFrame>`;
const CHART = `<chartSpace xmlns="${DRAWING}/chart"><chart><plotArea><pieChart><ser><idx val="0"/>
  <cat><strLit><ptCount val="1"/><pt idx="0"><v>North</v></pt></strLit></cat>
  <val><numLit><ptCount val="1"/><pt idx="0"><v>1</v></pt></numLit></val>
  </ser></pieChart></plotArea><legend><legendPos val="b"/></legend></chart></chartSpace>`;

function formatOneCellAnchor(content) {
  return `<oneCellAnchor><from><col>1</col><colOff>0</colOff><row>2</row><rowOff>0</rowOff></from>
    <ext ${EXTENT}/>${content}<clientData/></oneCellAnchor>`;
}

function convertDrawing(runTool, anchor, sheetType = "worksheet") {
  const setSheetType = (xml) => xml.replace(/\bworksheet\b/g, sheetType);
  const bytes = patchPackage(
    createXlsx([{ rows: [], after: '<drawing r:id="drawing"/>' }]),
    {
      "xl/worksheets/S0.xml": setSheetType,
      "xl/_rels/workbook.xml.rels": setSheetType,
      "xl/worksheets/_rels/S0.xml.rels": formatRelationship(
        "drawing",
        "../drawings/drawing1.xml",
      ),
      "xl/drawings/drawing1.xml": `<wsDr xmlns="${DRAWING}/spreadsheetDrawing" xmlns:a="${DRAWING}/main" xmlns:r="${RELATIONSHIPS}">${anchor}</wsDr>`,
      "xl/drawings/_rels/drawing1.xml.rels": formatRelationship(
        "chart",
        "../charts/chart1.xml",
      ),
      "xl/charts/chart1.xml": CHART,
    },
  );
  return runTool("excel-to-pdf", [{ name: "input.xlsx", bytes }]);
}

test("a shape that is anchored to one cell is printed whole", async ({
  runTool,
}) => {
  const { bytes } = await convertDrawing(
    runTool,
    formatOneCellAnchor(RED_SHAPE),
  );

  const { w, h } = findPixelBounds(await renderPdfPage(bytes), isSolidRed);
  expect([w, h]).toEqual([expect.closeTo(300, -1), expect.closeTo(200, -1)]);
});

test("a chart that is anchored to one cell keeps the legend beneath it", async ({
  runTool,
}) => {
  const { bytes } = await convertDrawing(
    runTool,
    formatOneCellAnchor(CHART_FRAME),
  );

  expect(await readPageTexts(bytes)).toEqual(["North"]);
});

test("a chart sheet becomes one page", async ({ runTool }) => {
  const anchor = `<absoluteAnchor><pos x="0" y="0"/><ext cx="9308969" cy="6078325"/>${CHART_FRAME}<clientData/></absoluteAnchor>`;

  const { bytes } = await convertDrawing(runTool, anchor, "chartsheet");

  expect(await readPageTexts(bytes)).toEqual(["North"]);
});

test("a shape that is set not to print is left out", async ({ runTool }) => {
  const unprintedAnchor = formatOneCellAnchor(RED_SHAPE).replace(
    "<clientData",
    '$& fPrintsWithSheet="0"',
  );

  const { bytes } = await convertDrawing(
    runTool,
    formatOneCellAnchor(CHART_FRAME) + unprintedAnchor,
  );

  expect(await readPageTexts(bytes)).toEqual(["North"]);
});
