import { createCanvas } from "@napi-rs/canvas";
import { addExifToJpeg, createPicture } from "./imageFixtures";

/** Returns a 60 × 40 picture whose top-left quarter is red. */
export function createMarkedPicture(format, background = "#0000ff") {
  return createPicture(format, 60, 40, (context) => {
    context.fillStyle = background;
    context.fillRect(0, 0, 60, 40);
    context.fillStyle = "#ff0000";
    context.fillRect(0, 0, 30, 20);
  });
}

/** Returns that picture as a JPEG with an EXIF orientation, followed by `privateText`. */
export function createOrientedJpeg(orientation, privateText = "") {
  const tiff = `4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const exif = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(tiff.replaceAll(" ", ""), "hex"),
    Buffer.from(privateText),
  ]);
  return addExifToJpeg(createMarkedPicture("jpeg"), exif);
}

/** Returns a photo of a tilted, unevenly lit 300 × 420 sheet, with a red square near its top-left corner. */
export function createPaperPhoto({ deskColor = "#30241a" } = {}) {
  const canvas = createCanvas(480, 640);
  const context = canvas.getContext("2d");
  const paper = context.createLinearGradient(0, 0, 0, 420);
  paper.addColorStop(0, "#e6dcc3");
  paper.addColorStop(1, "#b8b09c");
  context.translate(120, 90);
  context.rotate(0.12);
  context.fillStyle = deskColor ?? paper;
  context.fillRect(-400, -400, 1200, 1200);
  context.fillStyle = paper;
  context.fillRect(0, 0, 300, 420);
  context.strokeRect(0, 0, 300, 420);
  context.fillStyle = "#d01010";
  context.fillRect(30, 30, 40, 40);
  return { name: "paper.jpg", bytes: canvas.encodeSync("jpeg") };
}
