import { decodeImage, getPixel } from "./pixels";

function getPreview(phone) {
  return phone.getControl("Preview of the photo", "img");
}

export async function openImageTool(phone, toolName, ...files) {
  await phone.openTool(toolName);
  await phone.pickFiles(files, /^Choose photos?$/);
  await getPreview(phone).waitFor();
}

/** Returns the screen position of a point that is given in fractions of the picture. */
export async function getPicturePoint(phone, fractionX, fractionY) {
  const { x, y, width, height } = await phone.page
    .getByTestId("picture")
    .last()
    .boundingBox();
  return { x: x + fractionX * width, y: y + fractionY * height };
}

/** Each path is one finger's `[startX, startY, endX, endY]`, in fractions of the picture. */
export async function dragOnPicture(phone, ...paths) {
  const getPoints = (offset) =>
    Promise.all(
      paths.map((path) =>
        getPicturePoint(phone, path[offset], path[offset + 1]),
      ),
    );
  await phone.dragFingers(await getPoints(0), await getPoints(2));
}

/** Drags the last slider from its middle to `fraction` of its track. */
export async function dragSlider(phone, fraction) {
  const slider = phone.page.getByRole("slider").last();
  const start = await phone.getCenter(slider);
  const { x, width } = await slider.boundingBox();
  await phone.dragFingers([start], [{ ...start, x: x + fraction * width }]);
}

/** Returns the red level that the screen shows at the centre of the picture. */
export async function readScreenRed(phone) {
  const { x, y } = await getPicturePoint(phone, 0.5, 0.5);
  const screen = await decodeImage(
    await phone.page.screenshot({ scale: "css" }),
  );
  return getPixel(screen, x, y)[0];
}

export async function saveImage(phone) {
  await phone.tapControl("Save");
  return (await phone.saveResult()).bytes;
}
