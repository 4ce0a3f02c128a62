import { createCompoundFile } from "../support/createCompoundFile";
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

test("a photo taken after the app was killed joins the unsaved scan", async ({
  phone,
  page,
  previewUrl,
}) => {
  await scanFirstPage(phone);
  await expect.poll(() => readStoredDrafts(page)).toContain("photos");

  await page.goto(`${previewUrl}?camera=interrupted`);
  await phone.tapControl("Add to scan");
  await expect(phone.getText("Your unsaved scan is back")).toBeVisible();
  await phone.tapControl("Save PDF");

  expect(await readPages((await phone.saveResult()).bytes)).toHaveLength(2);
});

test("a photo taken after the app was killed can be saved", async ({
  phone,
  page,
  previewUrl,
}) => {
  await page.goto(`${previewUrl}?camera=interrupted`);

  const download = page.waitForEvent("download");
  await phone.tapControl("Save to device");

  expect((await download).suggestedFilename()).toBe("IMG.jpg");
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

for (const [toolName, name, streamName] of [
  ["Word to PDF", "Letter.doc", "WordDocument"],
  ["Excel to PDF", "Budget.xls", "Workbook"],
]) {
  test(`${name} is explained, and handed to Any File to PDF`, async ({
    phone,
  }) => {
    await phone.openTool(toolName, [
      { name, bytes: createCompoundFile(streamName) },
    ]);
    await expect(phone.getText("An older Office format")).toBeVisible();

    await phone.tapControl("Use Any File to PDF");

    await expect(phone.page.getByRole("checkbox").first()).toBeVisible();
    await expect(phone.page.getByText(name, { exact: true })).toBeVisible();
  });
}

for (const [toolName, name] of [
  ["Word to PDF", "Letter.docx"],
  ["Excel to PDF", "Budget.xlsx"],
]) {
  test(`a protected ${name} is refused because of its password`, async ({
    phone,
  }) => {
    await phone.openTool(toolName, [
      { name, bytes: createCompoundFile("EncryptionInfo") },
    ]);
    await phone.tapControl("Run");

    await expect(phone.getText("This file has a password")).toBeVisible();
  });
}

test("a TIFF is named as the reason for its refusal", async ({ phone }) => {
  // As in a scanner's file, the directory follows the pixels.
  const bytes = Buffer.alloc(100_000);
  bytes.write("II*");
  bytes.writeUInt32LE(90_000, 4);

  await phone.openTool("JPG to PDF", [{ name: "Fax.tiff", bytes }]);

  await expect(phone.getText("A TIFF picture")).toBeVisible();
});
