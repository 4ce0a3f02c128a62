import { PDFString } from "pdf-lib";
import { createLinkedPdf, setEntries } from "../support/createLinkedPdf";
import { createNumberedPdf } from "../support/createPdf";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { expect, test } from "../support/engineTest";
import {
  addAnnotation,
  createMixedGeometryPdf,
  createSinglePagePdf,
  drawRedBox,
  setContent,
  VARIANT_PAGE_NUMBERS,
} from "../support/layoutFixtures";
import {
  readAnnotationsOfType,
  readBookmarkTargets,
  readLinkTargets,
} from "../support/readNavigation";
import { readPages, readPageTexts } from "../support/readPdf";

/** 200 x 400 points: a 400 x 600 page is halved, with 50 points above and below. */
const SMALL_PAPER = {
  paperSize: "custom",
  unit: "in",
  width: 200 / 72,
  height: 400 / 72,
};

test("resizing scales and centres the content of rotated, offset and scaled pages", async ({
  runTool,
}) => {
  const { bytes } = await runTool(
    "resize",
    [await createMixedGeometryPdf({ hasRedBox: true })],
    SMALL_PAPER,
  );

  for (const pageNumber of VARIANT_PAGE_NUMBERS)
    expectWithinOnePoint(await findRedRect(bytes, { pageNumber }), {
      x: 50,
      y: 100,
      w: 50,
      h: 25,
    });
});

test("a landscape page becomes landscape A4", async ({ runTool }) => {
  const input = await createSinglePagePdf((page) =>
    setEntries(page.node, { Rotate: 90 }),
  );

  const [page] = await readPages((await runTool("resize", [input])).bytes);

  expectWithinOnePoint(page.getViewport({ scale: 1 }), {
    width: 842,
    height: 595,
  });
});

test("links, their targets and fields are scaled with the content", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    addAnnotation(page, {
      Subtype: "Link",
      Rect: [100, 100, 200, 120],
      Dest: [page.ref, "XYZ", null, 400, null],
    });
    addAnnotation(page, {
      Subtype: "Widget",
      FT: "Tx",
      T: PDFString.of("name"),
      Rect: [0, 0, 80, 40],
      DA: PDFString.of("/Helv 20 Tf"),
    });
  });

  const { bytes } = await runTool("resize", [input], SMALL_PAPER);

  const [link] = await readAnnotationsOfType(bytes, "Link");
  expect(link.rect).toEqual([50, 100, 100, 110]);
  expect(link.dest.slice(2)).toEqual([null, 250, null]);
  expect(await readAnnotationsOfType(bytes, "Widget")).toMatchObject([
    { rect: [0, 50, 40, 70], defaultAppearanceData: { fontSize: 10 } },
  ]);
});

test("a pattern fill is scaled with the content", async ({ runTool }) => {
  const input = await createSinglePagePdf((page) => {
    const Function = {
      FunctionType: 2,
      Domain: [0, 1],
      C0: [1, 0, 0],
      C1: [1, 0, 0],
      N: 1,
    };
    const Shading = {
      ShadingType: 2,
      ColorSpace: "DeviceRGB",
      Coords: [100, 0, 200, 0],
      Function,
    };
    setEntries(page.node, {
      Resources: { Pattern: { Stripe: { PatternType: 2, Shading } } },
    });
    setContent(page, "/Pattern cs /Stripe scn 0 0 400 600 re f");
  });

  const { bytes } = await runTool("resize", [input], SMALL_PAPER);

  expectWithinOnePoint(await findRedRect(bytes), { x: 50, w: 50 });
});

for (const [toolId, options] of [
  ["resize", SMALL_PAPER],
  ["n-up", { pagesPerSheet: 4 }],
]) {
  test(`${toolId} does not reveal what the crop box hid`, async ({
    runTool,
  }) => {
    const input = await createSinglePagePdf((page) => {
      page.setCropBox(0, 200, 400, 400);
      drawRedBox(page, 0, 150, 100, 40);
      addAnnotation(page, {
        Subtype: "Square",
        Rect: [200, 150, 300, 190],
        C: [1, 0, 0],
        IC: [1, 0, 0],
      });
    });

    expect(
      await findRedRect((await runTool(toolId, [input], options)).bytes),
    ).toBeNull();
  });
}

test("5 pages at 4 per sheet make 2 sheets whose text is still text", async ({
  runTool,
}) => {
  const { bytes } = await runTool("n-up", [await createNumberedPdf("A", 5)], {
    pagesPerSheet: 4,
  });

  expect(
    (await readPageTexts(bytes)).map((text) => text.match(/A\d/g).join()),
  ).toEqual(["A1,A2,A3,A4", "A5"]);
});

test("rotated and offset pages are upright on their sheet", async ({
  runTool,
}) => {
  const { bytes } = await runTool(
    "n-up",
    [await createMixedGeometryPdf({ hasRedBox: true })],
    { pagesPerSheet: 4, margin: 0 },
  );

  expectWithinOnePoint(await findRedRect(bytes), {
    x: 50,
    y: 50,
    w: 250,
    h: 325,
  });
  expectWithinOnePoint(await findRedRect(bytes, { pageNumber: 2 }), {
    x: 50,
    y: 50,
    w: 50,
    h: 25,
  });
});

test("on a sheet, field values stay visible and links and bookmarks open the right sheet", async ({
  runTool,
}) => {
  const { bytes } = await runTool("n-up", [await createLinkedPdf("A")]);

  expect((await readPageTexts(bytes))[0]).toContain("value-A2");
  expect(await readLinkTargets(bytes)).toEqual([1, 2, 1]);
  expect(await readBookmarkTargets(bytes)).toEqual({
    "bookmark-A1": 1,
    "bookmark-A2": 1,
    "bookmark-A3": 2,
  });
});

test("a shape's line width is scaled with the content", async ({ runTool }) => {
  const input = await createSinglePagePdf((page) => {
    addAnnotation(page, {
      Subtype: "Square",
      Rect: [100, 100, 200, 200],
      BS: { W: 8 },
    });
  });

  const { bytes } = await runTool("resize", [input], SMALL_PAPER);

  expect(await readAnnotationsOfType(bytes, "Square")).toMatchObject([
    { borderStyle: { width: 4 } },
  ]);
});

test("on a sheet, a link to a line of a rotated page keeps its position", async ({
  runTool,
}) => {
  const input = await createSinglePagePdf((page) => {
    setEntries(page.node, { Rotate: 90 });
    for (const view of [
      ["XYZ", 100, 0, null],
      ["FitV", 100],
    ])
      addAnnotation(page, {
        Subtype: "Link",
        Rect: [0, 0, 50, 20],
        Dest: [page.ref, ...view],
      });
  });

  const { bytes } = await runTool("n-up", [input]);

  const [pointLink, lineLink] = await readAnnotationsOfType(bytes, "Link");
  expect(lineLink.dest.slice(1)).toEqual([{ name: "FitH" }, pointLink.dest[3]]);
});
