import { createPdf } from "../support/createPdf";
import { createMarkedPicture } from "../support/createPictures";
import { expect, test } from "../support/flowTest";
import {
  addExifToJpeg,
  createGrainyPhoto,
  createPicture,
  createSolidPicture,
  createTruncatedJpeg,
  findRedQuarter,
  readCenterPixel,
  readSize,
} from "../support/imageFixtures";
import {
  dragSlider,
  getPicturePoint,
  openImageTool,
  readScreenRed,
  saveImage,
} from "../support/imageSteps";
import { renderPdfPage } from "../support/readPdf";

const red = createSolidPicture("#ff0000");

async function createSign(text) {
  const image = await renderPdfPage(
    await createPdf((document, font) =>
      document
        .addPage([600, 200])
        .drawText(text, { font, x: 40, y: 90, size: 36 }),
    ),
  );
  return createPicture("png", image.width, image.height, (context) =>
    context.putImageData(image, 0, 0),
  );
}

test("the brightness slider changes the preview as it changes the output", async ({
  phone,
}) => {
  await openImageTool(phone, "Adjust image", createSolidPicture("#606060"));

  await dragSlider(phone, 0.9);

  await expect.poll(() => readScreenRed(phone)).toBeGreaterThan(135);
  expect((await readCenterPixel(await saveImage(phone)))[0]).toBeGreaterThan(
    135,
  );
});

test("holding the picture shows the original until the finger lifts", async ({
  phone,
}) => {
  await openImageTool(phone, "Photo filters", red);
  await phone.tapControl("Mono", "radio");
  await expect.poll(() => readScreenRed(phone)).toBeLessThan(100);

  await phone.sendTouch("touchStart", [await getPicturePoint(phone, 0.5, 0.5)]);
  await expect.poll(() => readScreenRed(phone)).toBeGreaterThan(250);

  await phone.liftFingers();
  await expect.poll(() => readScreenRed(phone)).toBeLessThan(100);
});

test("Right turns a mirrored picture clockwise on the screen", async ({
  phone,
}) => {
  await openImageTool(phone, "Rotate image", createMarkedPicture("png"));

  await phone.tapControl("Mirror");
  await phone.tapControl("Right");

  expect(await findRedQuarter(await saveImage(phone))).toBe("bottomRight");
});

test("typing a width keeps the proportions", async ({ phone }) => {
  await openImageTool(phone, "Resize image", red);

  await phone.tapControl("Pixels", "radio");
  await phone.fillField("Width", "120");

  await expect(phone.getControl("Height", "textbox")).toHaveValue("90");
  expect(await readSize(await saveImage(phone))).toEqual([120, 90]);
});

test("unlocked sides stretch the picture", async ({ phone }) => {
  await openImageTool(phone, "Resize image", red);

  await phone.tapControl("Pixels", "radio");
  await phone.tapControl("Keep proportions", "switch");
  await phone.fillField("Height", "50");

  expect(await readSize(await saveImage(phone))).toEqual([200, 50]);
});

test("a factor that exceeds 50 megapixels is disabled, with the reason", async ({
  phone,
}) => {
  await openImageTool(
    phone,
    "Upscale image",
    createSolidPicture("red", "jpeg", 2000, 2000),
  );

  await expect(phone.getControl("4×", "radio")).toBeDisabled();
  await expect(phone.getText("4× would give 64 megapixels")).toBeVisible();
});

test("compressing several photos names the one that is damaged", async ({
  phone,
}) => {
  await openImageTool(
    phone,
    "Compress image",
    createGrainyPhoto("jpeg"),
    createTruncatedJpeg(),
    red,
  );

  await phone.tapControl("Save all");

  await phone.getText("2 files are ready").waitFor();
  await expect(phone.getText("“damaged.jpg” was left out")).toBeVisible();
});

test("the location and device of a photo are shown before they are removed", async ({
  phone,
}) => {
  await openImageTool(
    phone,
    "Remove photo data",
    addExifToJpeg(createGrainyPhoto("jpeg")),
  );

  await expect(phone.getText("40.5° N 3.75° W")).toBeVisible();
  await expect(phone.getText("Acme Snap 3")).toBeVisible();
  expect((await saveImage(phone)).includes("Acme")).toBe(false);
});

test("Copy takes the text that was read from a picture", async ({
  phone,
  context,
  page,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openImageTool(
    phone,
    "Image to text",
    await createSign("The harbour opens at nine"),
  );

  await phone.tapControl("Read text");
  await phone.tapControl("Copy");

  await expect
    .poll(() => page.evaluate("navigator.clipboard.readText()"))
    .toBe("The harbour opens at nine\n");
});
