import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import {
  getPageSizesQuery,
  renderPageQuery,
} from "@sheaf/common/queries/documentQueries";
import { degrees, PDFName, PDFNumber, rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { expect, test } from "../support/engineTest";
import { createPicture } from "../support/imageFixtures";
import { findPixelBounds, isBlack, isRed } from "../support/pixels";
import { renderPreview } from "../support/renderPreview";

/** A 400 × 200 page with a red 80 × 40 rectangle in its top-left corner. */
function createMarkedPdf(modifyPage = () => {}) {
  return createPdf((document) => {
    const page = document.addPage([400, 200]);
    page.drawRectangle({
      x: 0,
      y: 160,
      width: 80,
      height: 40,
      color: rgb(1, 0, 0),
    });
    modifyPage(page);
  });
}

/** A 1600 × 1600 page that is one JPEG, with a black line of one pixel at x = 101. */
function createLineScan(modifyPage = () => {}) {
  const jpeg = createPicture("jpeg", 1600, 1600, (context) => {
    context.fillStyle = "#ffffff";
    context.fillRect(0, 0, 1600, 1600);
    context.fillStyle = "#000000";
    context.fillRect(101, 0, 1, 1600);
  });
  return createPdf(async (document) => {
    const page = document.addPage([1600, 1600]);
    page.drawImage(await document.embedJpg(new Uint8Array(jpeg.bytes)));
    modifyPage(page);
  });
}

function renderPage(app, file, params) {
  return renderPreview(app, renderPageQuery, file, { pageIndex: 0, ...params });
}

test("a page renders at the requested width", async ({ app, importFile }) => {
  const image = await renderPage(
    app,
    await importFile(await createMarkedPdf()),
    { pixelWidth: 800 },
  );

  expect([image.width, image.height]).toEqual([800, 400]);
  expect(findPixelBounds(image, isRed)).toEqual({ x: 0, y: 0, w: 160, h: 80 });
});

test("a region of a rotated page is in displayed coordinates", async ({
  app,
  importFile,
}) => {
  const file = await importFile(
    await createMarkedPdf((page) => page.setRotation(degrees(90))),
  );

  const image = await renderPage(app, file, {
    pixelWidth: 200,
    region: { x: 100, y: 0, w: 100, h: 100 },
  });

  expect(findPixelBounds(image, isRed)).toEqual({
    x: 120,
    y: 0,
    w: 80,
    h: 160,
  });
});

test("a region of a scan is as sharp as the scan", async ({
  app,
  importFile,
}) => {
  const file = await importFile(await createLineScan());

  const image = await renderPage(app, file, {
    pixelWidth: 200,
    region: { x: 0, y: 0, w: 200, h: 200 },
  });

  expect(findPixelBounds(image, isBlack)).toEqual({
    x: 101,
    y: 0,
    w: 1,
    h: 200,
  });
});

test("a cropped scan is as sharp as the scan", async ({ app, importFile }) => {
  const file = await importFile(
    await createLineScan((page) => page.setMediaBox(0, 0, 400, 400)),
  );

  const image = await renderPage(app, file, { pixelWidth: 400 });

  expect(findPixelBounds(image, isBlack)).toEqual({
    x: 101,
    y: 0,
    w: 1,
    h: 400,
  });
});

test("page sizes include UserUnit", async ({ app, importFile }) => {
  const file = await importFile(
    await createMarkedPdf((page) =>
      page.node.set(PDFName.of("UserUnit"), PDFNumber.of(3)),
    ),
  );

  expect(await app.engine.runQuery(getPageSizesQuery, file, null)).toEqual([
    { width: 1200, height: 600 },
  ]);
});

test("a page image never exceeds the pixel limit", async ({
  app,
  importFile,
}) => {
  const image = await renderPage(
    app,
    await importFile(await createMarkedPdf()),
    { pixelWidth: 100_000 },
  );

  expect(image.width * image.height).toBeLessThanOrEqual(MAX_PAGE_IMAGE_PIXELS);
});
