import {
  createMarkedPicture,
  createPaperPhoto,
} from "../support/createPictures";
import { expect, test } from "../support/flowTest";
import { getPixel } from "../support/pixels";
import { readPages, readPageTexts, renderPdfPage } from "../support/readPdf";
import { readStoredDrafts } from "../support/readStoredDrafts";

async function scanFirstPage(phone) {
  await phone.openTool("Scan to PDF");
  await phone.pickFiles([createPaperPhoto()], "Take photo");
}

test("two photos on one sheet are saved as previewed", async ({ phone }) => {
  await phone.openTool("JPG to PDF", [
    createMarkedPicture("jpeg"),
    createMarkedPicture("avif"),
  ]);
  await phone.tapControl("2", "radio");
  await expect(phone.getControl("Page 1, with 2 photos", "img")).toBeVisible();
  await phone.tapControl("Run");

  expect(await readPages((await phone.saveResult()).bytes)).toHaveLength(1);
});

test("dragging a corner outwards includes the desk in that page only", async ({
  phone,
}) => {
  await scanFirstPage(phone);
  await phone.pickFiles([createPaperPhoto()], "Add page");
  await expect(phone.getText("Page 2 of 2")).toBeVisible();
  await phone.tapControl("Corners");
  const corner = await phone.getCenter(phone.getControl("Top-left corner"));
  await phone.dragFingers([corner], [{ x: corner.x - 50, y: corner.y - 50 }]);
  await phone.tapControl("Done");
  await phone.tapControl("Original", "radio");
  await phone.tapControl("Save PDF");

  const { bytes } = await phone.saveResult();
  const hasDarkCorner = async (pageNumber) =>
    getPixel(await renderPdfPage(bytes, { pageNumber }), 25, 25)[0] < 100;
  expect([await hasDarkCorner(1), await hasDarkCorner(2)]).toEqual([
    false,
    true,
  ]);
});

test("Undo restores a deleted page", async ({ phone }) => {
  await scanFirstPage(phone);
  await phone.tapControl("Delete");
  await phone.tapControl("Undo");
  await phone.tapControl("Save PDF");

  expect(await readPages((await phone.saveResult()).bytes)).toHaveLength(1);
});

test("a scanned page survives the app being killed", async ({
  phone,
  page,
}) => {
  await scanFirstPage(phone);
  await expect.poll(() => readStoredDrafts(page)).toContain("photos");

  await phone.restartApp();
  await phone.openTool("Scan to PDF");
  await phone.tapControl("Save PDF");

  expect(await readPages((await phone.saveResult()).bytes)).toHaveLength(1);
});

test("closing an unsaved scan asks first", async ({ phone }) => {
  await scanFirstPage(phone);
  await phone.tapControl("Close");

  await expect(phone.getText("Discard this scan?")).toBeVisible();
});

test("the result of a web page says that its linked picture was left out", async ({
  phone,
}) => {
  await phone.openTool("HTML to PDF", [
    {
      name: "page.html",
      bytes: Buffer.from('<p>Hello</p><img src="logo.png">'),
    },
  ]);
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "Hello",
  ]);
  await expect(phone.getText("1 linked picture was left out")).toBeVisible();
});
