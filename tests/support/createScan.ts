import { createCanvas } from "@napi-rs/canvas";
import { createPdf } from "./createPdf";
import { renderPdfPage } from "./readPdf";

const PIXELS_PER_POINT = 200 / 72;

/** Adds a page whose only content is a 200 dpi picture of what `draw(page, helvetica)` draws. */
export async function addScannedPage(document, size, draw) {
  const original = await createPdf((source, font) =>
    draw(source.addPage(size), font),
  );
  const imageData = await renderPdfPage(original, { scale: PIXELS_PER_POINT });
  const canvas = createCanvas(imageData.width, imageData.height);
  canvas.getContext("2d").putImageData(imageData, 0, 0);
  const image = await document.embedJpg(
    new Uint8Array(await canvas.encode("jpeg")),
  );
  const page = document.addPage(size);
  page.drawImage(image, { width: size[0], height: size[1] });
  return page;
}
