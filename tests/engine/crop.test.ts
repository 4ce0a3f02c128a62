import { randomBytes } from "node:crypto";
import { PDFDocument, PDFString } from "pdf-lib";
import { setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf } from "../support/createPdf";
import { dumpPdfObjects } from "../support/dumpPdfObjects";
import { addScannedPage } from "../support/createScan";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import {
  addAnnotation,
  createMixedGeometryPdf,
  createSinglePagePdf,
  setContent,
  VARIANT_PAGE_NUMBERS,
} from "../support/layoutFixtures";
import { createFormPdf } from "../support/forms";
import { readWidgetValues } from "../support/readNavigation";
import { getPixel } from "../support/pixels";
import { createRawPdf } from "../support/rawPdf";
import {
  readPages,
  readPageTexts,
  readSubtypes,
  renderPdfPage,
} from "../support/readPdf";

const TOP_HALF = { x: 0, y: 0, w: 1, h: 0.5 };

async function readPageHeights(bytes) {
  return (await readPages(bytes)).map(
    (page) => page.getViewport({ scale: 1 }).height,
  );
}

async function restorePageBox(bytes) {
  const document = await PDFDocument.load(bytes);
  document.getPage(0).setMediaBox(0, 0, 400, 600);
  document.getPage(0).setCropBox(0, 0, 400, 600);
  return document.save();
}

test("a box keeps the same area of rotated, offset and scaled pages", async ({
  runTool,
}) => {
  const box = { x: 0.2, y: 0.15, w: 0.5, h: 0.5 };

  const { bytes } = await runTool(
    "crop",
    [await createMixedGeometryPdf({ hasRedBox: true })],
    { box },
  );

  for (const pageNumber of VARIANT_PAGE_NUMBERS)
    expectWithinOnePoint(await findRedRect(bytes, { pageNumber }), {
      x: 20,
      y: 10,
      w: 100,
      h: 50,
    });
});

test("trimming leaves the padding around the content", async ({ runTool }) => {
  const { bytes } = await runTool(
    "crop",
    [await createMixedGeometryPdf({ hasRedBox: true })],
    { padding: 10 },
  );

  for (const pageNumber of VARIANT_PAGE_NUMBERS)
    expectWithinOnePoint(await findRedRect(bytes, { pageNumber }), {
      x: 10.5,
      y: 10.5,
      w: 100,
      h: 50,
    });
  expect(Math.max(...(await readPageHeights(bytes)))).toBeLessThan(73);
});

test("trimming keeps a blank page whole", async ({ runTool }) => {
  const { bytes } = await runTool("crop", [await createSinglePagePdf()]);

  expect(await readPageHeights(bytes)).toEqual([600]);
});

test("trimming a long file in parallel crops every page to its own text", async ({
  runTool,
}) => {
  const input = await createNumberedPdf("A", 50);

  const { bytes } = await runTool("crop", [input]);

  expect(await readPageTexts(bytes)).toEqual(await readPageTexts(input));
  expect(Math.max(...(await readPageHeights(bytes)))).toBeLessThan(70);
});

test("only the chosen page is cropped", async ({ runTool }) => {
  const { bytes } = await runTool("crop", [await createNumberedPdf("A", 3)], {
    box: TOP_HALF,
    pageRanges: "2",
  });

  expect(await readPageHeights(bytes)).toEqual([792, 396, 792]);
});

test("text and notes outside the box leave the file", async ({ runTool }) => {
  const input = await createSinglePagePdf((page) => {
    page.drawText("Label", { x: 50, y: 500 });
    page.drawText("Receipt", { x: 50, y: 100 });
    addAnnotation(page, {
      Subtype: "Text",
      Rect: [50, 50, 70, 70],
      Contents: PDFString.of("private note"),
    });
  });

  const { bytes } = await runTool("crop", [input], { box: TOP_HALF });

  expect(await readPageTexts(await restorePageBox(bytes))).toEqual(["Label"]);
  expect(await dumpPdfObjects(bytes)).not.toContain("private note");
});

/** `/Picture Do` draws dark noise over 400 by 600 points. */
function createPicturePdf(...pageContents) {
  return createRawPdf(({ addPage, addForm, addImage }) => {
    const Image = addImage(
      randomBytes(100 * 100).map((sample) => sample >> 2),
      100,
    );
    const Picture = addForm("400 0 0 600 0 0 cm /Image Do", {
      XObject: { Image },
    });
    for (const content of pageContents)
      addPage(content, { XObject: { Picture } });
  });
}

const isDarkAt = (image, x, y) => getPixel(image, x, y)[0] < 64;

test("a picture that crosses the box loses its outside pixels", async ({
  runTool,
}) => {
  const input = await createPicturePdf("/Picture Do");

  const { bytes } = await runTool("crop", [input], { box: TOP_HALF });

  const page = await renderPdfPage(await restorePageBox(bytes));
  expect([299, 330].map((y) => isDarkAt(page, 200, y))).toEqual([true, false]);
});

test("a picture stays whole for a page that is not cropped", async ({
  runTool,
}) => {
  const input = await createPicturePdf("/Picture Do", "/Picture Do");

  const { bytes } = await runTool("crop", [input], {
    box: TOP_HALF,
    pageRanges: "1",
  });

  expect(
    isDarkAt(await renderPdfPage(bytes, { pageNumber: 2 }), 200, 590),
  ).toBe(true);
});

test("a picture drawn twice keeps what either copy shows", async ({
  runTool,
}) => {
  const input = await createPicturePdf(
    "/Picture Do 1 0 0 1 400 300 cm /Picture Do",
  );

  const { bytes } = await runTool("crop", [input], { box: TOP_HALF });

  expect(isDarkAt(await renderPdfPage(bytes), 500, 290)).toBe(true);
});

test("a JPEG scan loses its outside pixels", async ({ runTool }) => {
  const input = await createRawPdf(({ document }) =>
    addScannedPage(document, [600, 600], (page) =>
      page.drawRectangle({ width: 400, height: 600 }),
    ),
  );

  const { bytes } = await runTool("crop", [input], { box: TOP_HALF });

  const page = await renderPdfPage(await restorePageBox(bytes));
  expect([299, 330].map((y) => isDarkAt(page, 200, y))).toEqual([true, false]);
});

test("trimming keeps a field that draws nothing", async ({ runTool }) => {
  const input = await createFormPdf((form) => {
    form.printLabel("Name", 50, 100);
    form.addField("name", {
      V: PDFString.of("Ada"),
      AP: { N: form.createAppearance("/Tx BMC EMC") },
    });
  });

  const { bytes } = await runTool("crop", [input]);

  expect(await readWidgetValues(bytes)).toEqual({ name: "Ada" });
});

test("trimming keeps text whose font is not embedded", async ({ runTool }) => {
  const input = await createSinglePagePdf((page) => {
    const CIDSystemInfo = {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("Korea1"),
      Supplement: 1,
    };
    const font = { Type: "Font", BaseFont: "HYSMyeongJo-Medium" };
    const FontDescriptor = { FontName: font.BaseFont, Flags: 6 };
    const DescendantFonts = [
      { ...font, Subtype: "CIDFontType0", CIDSystemInfo, FontDescriptor },
    ];
    const F = {
      ...font,
      Subtype: "Type0",
      Encoding: "UniKS-UCS2-H",
      DescendantFonts,
    };
    setEntries(page.node, { Resources: { Font: { F } } });
    setContent(
      page,
      "50 500 20 20 re f BT /F 20 Tf 50 100 Td <D55CAE00> Tj ET",
    );
  });

  const { bytes } = await runTool("crop", [input]);

  expect(await readPageHeights(bytes)).toEqual([expect.closeTo(450, -2)]);
});

test("trimming keeps a comment in the margin that has no appearance", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    page.drawText("Text", { x: 150, y: 300 });
    addAnnotation(page, {
      Subtype: "Stamp",
      Name: "Approved",
      Rect: [20, 20, 100, 50],
    });
  });

  const { bytes } = await runTool("crop", [input]);

  expect(await readSubtypes(bytes)).toEqual(["Stamp"]);
});
