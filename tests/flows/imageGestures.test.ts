import { expect, test } from "../support/flowTest";
import { createSolidPicture, readSize } from "../support/imageFixtures";
import {
  dragOnPicture,
  getPicturePoint,
  openImageTool,
  saveImage,
} from "../support/imageSteps";
import { decodeImage, findPixelBounds } from "../support/pixels";

const black = createSolidPicture("black");

async function saveAndFindMark(phone) {
  const { x, y, w, h } = findPixelBounds(
    await decodeImage(await saveImage(phone)),
    ([red]) => red > 100,
  );
  return { w, h, center: [x + w / 2, y + h / 2] };
}

function expectNear(actual, expected) {
  expect(actual).toEqual(expected.map((value) => expect.closeTo(value, -1.3)));
}

async function openCaption(phone) {
  await openImageTool(phone, "Text on image", black);
  await phone.getControl("Your text", "img").waitFor();
}

test("dragging a corner of the frame crops the picture", async ({ phone }) => {
  await openImageTool(phone, "Crop image", black);

  await dragOnPicture(phone, [1, 1, 0.5, 0.5]);

  expectNear(await readSize(await saveImage(phone)), [200, 150]);
});

test("the frame keeps a chosen ratio while it is dragged", async ({
  phone,
}) => {
  await openImageTool(phone, "Crop image", black);

  await phone.tapControl("1:1", "radio");
  await dragOnPicture(phone, [0.875, 1, 0.625, 0.2]);

  expectNear(await readSize(await saveImage(phone)), [200, 200]);
});

test("pinching out zooms the picture under the circle", async ({ phone }) => {
  await openImageTool(phone, "Circle crop", black);

  await dragOnPicture(phone, [0.4, 0.5, 0.1, 0.5], [0.6, 0.5, 0.9, 0.5]);

  const [width, height] = await readSize(await saveImage(phone));
  expect(width).toBeLessThan(150);
  expect(height).toBe(width);
});

test("a caption is saved where it was dropped", async ({ phone }) => {
  await openCaption(phone);

  await dragOnPicture(phone, [0.5, 0.5, 0.4, 0.2]);

  expectNear((await saveAndFindMark(phone)).center, [160, 60]);
});

test("moving a caption while its font loads keeps its font size", async ({
  phone,
}) => {
  await openCaption(phone);
  await phone.fillField("Text", "港口办公室八点开门");

  await dragOnPicture(phone, [0.5, 0.5, 0.5, 0.2]);

  // Nine square glyphs of 48 points, where 400 points are 300 pixels.
  expectNear([(await saveAndFindMark(phone)).w], [9 * 36]);
});

test("the rotation handle turns a caption", async ({ phone }) => {
  await openCaption(phone);
  const handle = await phone.getCenter(
    phone.page.getByTestId("selection-handle").last(),
  );

  await phone.dragFingers([handle], [await getPicturePoint(phone, 0.1, 0.5)]);

  const { w, h } = await saveAndFindMark(phone);
  expect(h).toBeGreaterThan(4 * w);
});

test("pinching out enlarges a caption", async ({ phone }) => {
  await openCaption(phone);

  await dragOnPicture(phone, [0.4, 0.15, 0.05, 0.15], [0.6, 0.15, 0.95, 0.15]);

  expect((await saveAndFindMark(phone)).w).toBeGreaterThan(280);
});

test("Undo restores a deleted caption", async ({ phone }) => {
  await openCaption(phone);
  await phone.tapControl("Add text");
  await phone.fillField("Text", "Second");
  await phone.tapControl("Delete");
  await expect(phone.getControl("Second", "img")).toBeHidden();

  await phone.tapControl("Undo");

  await expect(phone.getControl("Second", "img")).toBeVisible();
});

test("Undo keeps the text that was typed after a deletion", async ({
  phone,
}) => {
  await openCaption(phone);
  await phone.tapControl("Add text");
  await phone.tapControl("Delete");
  await phone.fillField("Text", "First");

  await phone.tapControl("Undo");

  await expect(phone.getControl("Your text", "img")).toBeVisible();
  await expect(phone.getControl("First", "img")).toBeVisible();
});

test("leaving with a typed caption asks first", async ({ phone }) => {
  await openCaption(phone);
  await phone.fillField("Text", "Summer");

  await phone.tapControl("Back");

  await expect(phone.getText("Discard your changes?")).toBeVisible();
});

test("a watermark is saved where it was dropped", async ({ phone }) => {
  await openImageTool(phone, "Watermark image", black);
  const start = await phone.getCenter(phone.page.getByTestId("mark"));

  await phone.dragFingers([start], [await getPicturePoint(phone, 0.4, 0.2)]);

  expectNear((await saveAndFindMark(phone)).center, [160, 60]);
});
