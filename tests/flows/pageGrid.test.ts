import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";
import { readPages, readPageTexts } from "../support/readPdf";

async function openGrid(phone, toolName, pageCount) {
  await phone.openTool(toolName, [
    { name: "Notes.pdf", bytes: await createNumberedPdf("A", pageCount) },
  ]);
}

async function dragPage(phone, pageName, targetName) {
  const cell = phone.getControl(pageName, "checkbox");
  const start = await phone.getCenter(cell);
  const end = await phone.getCenter(phone.getControl(targetName, "checkbox"));
  const { width } = await cell.boundingBox();
  await phone.sendTouch("touchStart", [start]);
  // A held page grows once its drag has started.
  await expect
    .poll(async () => (await cell.boundingBox()).width)
    .toBeGreaterThan(width);
  await phone.moveFingers([start], [end]);
  await expect
    .poll(
      async () =>
        (await phone.getCenter(phone.getControl(targetName, "checkbox"))).x,
    )
    .not.toBe(end.x);
  await phone.sendTouch("touchEnd");
}

test("a page is dragged to a new position", async ({ phone }) => {
  await openGrid(phone, "Organize pages", 3);

  await dragPage(phone, "Page 1", "Page 3");
  await phone.tapControl("Save");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "A2",
    "A3",
    "A1",
  ]);
});

test("a file of 1,000 pages mounts few of them, and moves a typed range to a page number", async ({
  phone,
  page,
}) => {
  await openGrid(phone, "Organize pages", 1000);

  await phone.tapControl("Select pages");
  await phone.tapControl("Type a range");
  await phone.fillField("Pages", "999-");
  await phone.tapControl("Select");
  await phone.tapControl("Move to page");
  await phone.fillField("Page number", "2");
  await phone.tapControl("Move");
  expect(await page.getByRole("checkbox").count()).toBeLessThan(100);
  await phone.tapControl("Save");

  const texts = await readPageTexts((await phone.saveResult()).bytes);
  expect(texts.slice(0, 4)).toEqual(["A1", "A999", "A1000", "A2"]);
});

test("closing the grid with unsaved edits asks first", async ({ phone }) => {
  await openGrid(phone, "Organize pages", 2);
  await phone.tapControl("Insert blank");

  await phone.tapControl("Close");
  await phone.tapControl("Discard");

  await expect(phone.getControl("Merge PDFs")).toBeVisible();
});

test("removing every page is refused inline", async ({ phone }) => {
  await openGrid(phone, "Remove pages", 2);

  await phone.tapControl("Page 1", "checkbox");
  await phone.tapControl("Page 2", "checkbox");

  await expect(phone.getText("A PDF needs at least one page.")).toBeVisible();
  await expect(phone.getControl("Remove 2 pages")).toBeDisabled();
});

test("the even pages are rotated left", async ({ phone }) => {
  await openGrid(phone, "Rotate pages", 4);

  await phone.tapControl("Select pages");
  await phone.tapControl("Even pages");
  await phone.tapControl("Left");
  await phone.tapControl("Save");

  const pages = await readPages((await phone.saveResult()).bytes);
  expect(pages.map(({ rotate }) => rotate)).toEqual([0, 270, 0, 270]);
});
