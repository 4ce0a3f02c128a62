import { rgb } from "pdf-lib";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/flowTest";
import { decodeImage, findPixelBounds } from "../support/pixels";

test("a fling keeps scrolling after the finger lifts, and only nearby pages stay mounted", async ({
  phone,
  page,
}) => {
  const editor = await EditorDriver.open(
    phone,
    await createNumberedPdf("P", 300),
  );

  await editor.flingUp(300);

  await expect(page.getByTestId("page-1")).toHaveCount(0);
  expect(await page.getByTestId(/^page-\d/).count()).toBeLessThan(7);
});

test("the thumbnail strip jumps to a page", async ({ phone }) => {
  const editor = await EditorDriver.open(
    phone,
    await createNumberedPdf("P", 9),
  );

  await phone.tapControl("Page 1 of 9");
  await phone.tapControl("Go to page 5");

  await expect(phone.getControl("Page 5 of 9")).toBeVisible();
  await expect(editor.getPage(5)).toBeInViewport({ ratio: 0.99 });
});

test("a double tap zooms in around the finger, and another zooms out", async ({
  phone,
}) => {
  const editor = await EditorDriver.open(
    phone,
    await createNumberedPdf("P", 2),
  );
  const point = { x: 400, y: 300 };
  const before = await editor.toScreenPoint(point);
  const getPageWidth = async () => (await editor.measurePage()).width;

  await editor.tapAt(point, 2);
  await expect.poll(getPageWidth).toBeCloseTo(366 * 2.5);
  expect(await editor.toScreenPoint(point)).toEqual({
    x: expect.closeTo(before.x, 0),
    y: expect.closeTo(before.y, 0),
  });

  await editor.tapAt(point, 2);
  await expect.poll(getPageWidth).toBeCloseTo(366);
});

test("a pinch stops at 8x, where a half-point line is still solid black", async ({
  phone,
  page,
}) => {
  const bytes = await createPdf((document) =>
    document.addPage([612, 792]).drawRectangle({
      x: 306,
      y: 0,
      width: 0.5,
      height: 792,
      color: rgb(0, 0, 0),
    }),
  );
  const editor = await EditorDriver.open(phone, bytes);
  const measureLine = async (maxRed) => {
    const row = await decodeImage(
      await page.screenshot({ clip: { x: 0, y: 300, width: 390, height: 1 } }),
    );
    return findPixelBounds(row, ([red]) => red <= maxRed)?.w;
  };

  await editor.pinchAt({ x: 306, y: 400 }, 4);
  await editor.pinchAt({ x: 306, y: 400 }, 4);

  expect((await editor.measurePage()).width).toBeCloseTo(366 * 8);
  await expect.poll(() => measureLine(230)).toBeLessThanOrEqual(4);
  expect(await measureLine(30)).toBeGreaterThanOrEqual(1);
});
