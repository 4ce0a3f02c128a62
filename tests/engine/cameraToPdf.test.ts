import { detectCornersQuery } from "@sheaf/common/queries/scanQueries";
import { WHOLE_PHOTO } from "@sheaf/common/toPdf/ScanPage";
import { createPaperPhoto } from "../support/createPictures";
import { expect, test } from "../support/engineTest";
import { createSolidPicture } from "../support/imageFixtures";
import {
  findPixelBounds,
  getPixel,
  isBlack,
  isSolidRed,
} from "../support/pixels";
import { readPageTexts, renderPdfPage } from "../support/readPdf";

/** The page's shorter side is 300 pixels, like the sheet's. */
async function scanPaper(runTool, options?) {
  const { bytes } = await runTool(
    "camera-to-pdf",
    [createPaperPhoto()],
    options,
  );
  return renderPdfPage(bytes, { scale: 300 / 595.28 });
}

test("the paper is found and straightened", async ({ runTool }) => {
  const page = await scanPaper(runTool);

  expect(page.height / page.width).toBeCloseTo(420 / 300, 1);
  expect(findPixelBounds(page, isSolidRed)).toEqual({
    x: expect.closeTo(30, -1),
    y: expect.closeTo(30, -1),
    w: expect.closeTo(40, -1),
    h: expect.closeTo(40, -1),
  });
});

test("the clean filter turns lit and shaded paper white", async ({
  runTool,
}) => {
  const page = await scanPaper(runTool);

  expect(
    Math.min(...getPixel(page, 200, 40), ...getPixel(page, 200, 380)),
  ).toBeGreaterThan(250);
});

test("no strip of the desk remains along the page's edges", async ({
  runTool,
}) => {
  expect(findPixelBounds(await scanPaper(runTool), isBlack)).toBeNull();
});

test("a quarter turn moves the top-left corner to the top right", async ({
  runTool,
}) => {
  const page = await scanPaper(runTool, { pages: [{ quarterTurns: 1 }] });

  expect(isSolidRed(getPixel(page, page.width - 50, 50))).toBe(true);
});

test("the user's corners replace the detected ones", async ({ runTool }) => {
  const page = await scanPaper(runTool, {
    filter: "none",
    pages: [{ corners: WHOLE_PHOTO }],
  });

  expect(page.height).toBe(400);
  expect(getPixel(page, 10, 10)[0]).toBeLessThan(70);
});

test("a frame printed on a page that fills the photo is not taken for its edge", async ({
  app,
  importFile,
}) => {
  const file = await importFile(createPaperPhoto({ deskColor: null }));

  expect(await app.engine.runQuery(detectCornersQuery, file, null)).toBeNull();
});

test("a picture that is one pixel wide becomes a page", async ({ runTool }) => {
  const strip = createSolidPicture("gray", "png", 1, 3000);

  const { bytes } = await runTool("camera-to-pdf", [strip]);

  expect(await readPageTexts(bytes)).toHaveLength(1);
});
