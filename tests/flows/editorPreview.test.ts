import { degrees, PDFName, PDFNumber } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { createRedPicture, expectWithinOnePoint } from "../support/editOps";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/flowTest";
import { decodeImage, findPixelBounds } from "../support/pixels";
import { renderPdfPage } from "../support/readPdf";

const PAGE_SIDE = 400;

/** Each page is displayed 400 points square. */
const PAGE_VARIANTS = {
  rotated: (page) => {
    page.setSize(400, 400);
    page.setRotation(degrees(90));
  },
  cropped: (page) => page.setCropBox(70, 130, 400, 400),
  "UserUnit, rotated and cropped": (page) => {
    page.node.set(PDFName.of("UserUnit"), PDFNumber.of(2));
    page.setCropBox(30, 50, 200, 200);
    page.setRotation(degrees(270));
  },
};

/** The area in which each object is alone. The white-out cuts off the highlight's right end. */
const AREAS = {
  text: { x: 0, y: 0, w: 200, h: 70 },
  check: { x: 200, y: 0, w: 200, h: 70 },
  stroke: { x: 0, y: 70, w: 200, h: 70 },
  arrow: { x: 200, y: 70, w: 200, h: 70 },
  highlight: { x: 0, y: 140, w: 200, h: 70 },
  signature: { x: 200, y: 140, w: 200, h: 100 },
  picture: { x: 0, y: 240, w: 400, h: 160 },
};

async function addEveryObjectType(editor, phone) {
  await editor.addText({ x: 40, y: 30 }, "Ágnes gy");
  await editor.tapSwitch("Check");
  await editor.tapAt({ x: 300, y: 40 });
  await editor.tapSwitch("Pen");
  await editor.dragBetween({ x: 30, y: 85 }, { x: 150, y: 125 });
  await phone.tapControl("Shapes");
  await editor.tapSwitch("Arrow");
  await editor.dragBetween({ x: 230, y: 100 }, { x: 350, y: 100 });
  await editor.tapSwitch("Highlight");
  await editor.dragBetween({ x: 40, y: 160 }, { x: 160, y: 185 });
  await editor.tapSwitch("Image");
  await phone.pickFiles([createRedPicture("logo.png", 300, 100)], "Photos");
  await editor.dragHandle(4, { x: -20, y: 0 });
  await editor.tapSwitch("White-out");
  await editor.dragBetween({ x: 120, y: 150 }, { x: 190, y: 205 });
  await editor.tapSwitch("Sign");
  await editor.tapAt({ x: 300, y: 190 });
  await phone.tapControl("Type", "radio");
  await phone.fillField("Your name or initials", "Zofia");
  await phone.tapControl("Add to page");
  await editor.getObjects("Signature").waitFor();
  await editor.tapSwitch("Sign");
}

/** Returns the bounds of the ink in `area`, in points. */
function findInkBounds(image, area) {
  const scale = image.width / PAGE_SIDE;
  const isInside = (value, start, length) =>
    value / scale > start + 2 && value / scale < start + length - 2;
  const { x, y, w, h } = findPixelBounds(
    image,
    ([red, green, blue], x, y) =>
      Math.min(red, green, blue) < 160 &&
      isInside(x, area.x, area.w) &&
      isInside(y, area.y, area.h),
  );
  return {
    left: x / scale,
    top: y / scale,
    right: (x + w) / scale,
    bottom: (y + h) / scale,
  };
}

test.use({ deviceScaleFactor: 3 });

for (const [variant, setUpPage] of Object.entries(PAGE_VARIANTS)) {
  test(`the preview and the saved file agree within 1 point on a ${variant} page`, async ({
    phone,
  }) => {
    const editor = await EditorDriver.open(
      phone,
      await createPdf((document) => setUpPage(document.addPage([612, 792]))),
    );
    await addEveryObjectType(editor, phone);
    await expect(editor.getObjects(/./)).toHaveCount(8);

    const preview = await decodeImage(await editor.getPage().screenshot());
    const output = await renderPdfPage(await editor.savePdf(), {
      scale: preview.width / PAGE_SIDE,
    });

    for (const [name, area] of Object.entries(AREAS))
      await test.step(name, () =>
        expectWithinOnePoint(
          findInkBounds(preview, area),
          findInkBounds(output, area),
        ),
      );
  });
}
