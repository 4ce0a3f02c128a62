import { createNumberedPdf } from "../support/createPdf";
import { createRedPicture } from "../support/editOps";
import { expect, test } from "../support/flowTest";
import { createSinglePagePdf } from "../support/layoutFixtures";
import { decodeImage, getPixel } from "../support/pixels";
import { openPdf, readPages, readPageTexts } from "../support/readPdf";

const notes = { name: "Notes.pdf", bytes: await createNumberedPdf("A", 2) };

async function createLetter(name, text) {
  const bytes = await createSinglePagePdf((page, document) => {
    document.setTitle("First title");
    page.drawText(text, { x: 30, y: 400, size: 14 });
  });
  return { name, bytes };
}

test("choosing the format “Page 1 of 2” numbers the pages with it", async ({
  phone,
}) => {
  await phone.openTool("Add page numbers", [notes]);

  await phone.tapControl("Page 1 of 2", "radio");
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "A1 Page 1 of 2",
    "A2 Page 2 of 2",
  ]);
});

test("a picture watermark appears in the live preview", async ({ phone }) => {
  await phone.openTool("Add a watermark", [notes]);

  await phone.tapControl("Picture", "radio");
  await phone.pickFiles(
    [createRedPicture("logo.png", 40, 40)],
    "Choose from Files",
  );

  await expect(async () => {
    const preview = await decodeImage(
      await phone.page.getByAltText("Preview of the page").last().screenshot(),
    );
    const [red, green] = getPixel(
      preview,
      preview.width / 2,
      preview.height / 2,
    );
    expect(red - green).toBeGreaterThan(50);
  }).toPass();
});

test("dragging the crop box on one page crops only that page", async ({
  phone,
}) => {
  await phone.openTool("Crop PDF", [notes]);
  await phone.tapControl("Choose an area", "radio");
  await phone.tapControl("This page", "radio");
  await phone.tapControl("Next page");
  const bottomEdge = phone.getControl("Bottom edge", "slider");

  await phone.dragFingers(
    [await phone.getCenter(bottomEdge)],
    [await phone.getCenter(phone.page.getByTestId("crop-box"))],
  );
  await expect(bottomEdge).toHaveAttribute("aria-valuenow", "50");
  await phone.tapControl("Run");

  const pages = await readPages((await phone.saveResult()).bytes);
  expect(pages.map((page) => page.getViewport({ scale: 1 }).height)).toEqual([
    792,
    expect.closeTo(792 * 0.45, -1),
  ]);
});

test("Compare steps through the changes and saves a report", async ({
  phone,
}) => {
  await phone.openTool("Compare PDFs", [
    await createLetter("Old.pdf", "Pay 900 euros by the first of May"),
    await createLetter("New.pdf", "Pay 950 euros by the first of June"),
  ]);
  await expect(phone.getText("+ 950")).toBeVisible();

  await phone.tapControl("Next change");
  await expect(phone.getText("+ June")).toBeVisible();
  await phone.tapControl("Report");

  expect((await readPageTexts((await phone.saveResult()).bytes))[0]).toContain(
    "2 changes",
  );
});

test("Edit metadata starts with the file's title and saves the new one", async ({
  phone,
}) => {
  await phone.openTool("Edit metadata", [
    await createLetter("Letter.pdf", "Hello"),
  ]);
  await expect(phone.getControl("Title", "textbox")).toHaveValue("First title");

  await phone.fillField("Title", "Second title");
  await phone.tapControl("Run");

  const document = await openPdf((await phone.saveResult()).bytes);
  expect((await document.getMetadata()).info.Title).toBe("Second title");
});
