import { createFlatForm, FLAT_FORM, TINT } from "../support/createFlatForm";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { EditorDriver, test } from "../support/EditorDriver";
import { expect } from "../support/flowTest";
import { getPixel } from "../support/pixels";
import {
  readAnnotations,
  readPageTexts,
  renderPdfPage,
} from "../support/readPdf";

const { baselines, blank, oldHighlight, oldStroke } = FLAT_FORM;

for (const toolName of ["Pen", "Highlight", "White-out"]) {
  test(`with ${toolName}, a second finger scrolls and leaves no mark`, async ({
    editor,
    phone,
  }) => {
    await editor.tapSwitch(toolName);
    const { y: topBefore } = await editor.measurePage();
    const fingers = [
      { x: 120, y: 400 },
      { x: 260, y: 400 },
    ];

    await phone.sendTouch("touchStart", [{ x: 90, y: 430 }]);
    await phone.sendTouch("touchMove", [fingers[0]]);
    await phone.dragFingers(
      fingers,
      fingers.map(({ x }) => ({ x, y: 320 })),
    );

    expect((await editor.measurePage()).y).toBeLessThan(topBefore - 50);
    await expect(phone.getControl("Undo")).toBeDisabled();
  });
}

test("a stroke drawn while zoomed in is saved under the finger, without scrolling", async ({
  editor,
  phone,
}) => {
  await editor.tapSwitch("Pen");
  await phone.tapControl("Red", "radio");
  await editor.pinchAt({ x: 300, y: 440 }, 3);
  const zoomedPage = await editor.measurePage();

  await editor.dragBetween({ x: 280, y: 420 }, { x: 340, y: 460 });

  expect(zoomedPage.scale).toBeGreaterThan(1.2);
  expect(await editor.measurePage()).toEqual(zoomedPage);
  expectWithinOnePoint(await findRedRect(await editor.savePdf()), {
    x: 279,
    y: 419,
    w: 62,
    h: 42,
  });
});

test("tapping the active tool turns it off, and one finger scrolls again", async ({
  editor,
  phone,
}) => {
  await editor.tapSwitch("Pen");
  await expect(phone.getText("Draw with one finger")).toBeVisible();

  await editor.tapSwitch("Pen");
  await editor.dragBetween(blank, { x: blank.x, y: 200 });

  expect((await editor.measurePage()).y).toBeLessThan(0);
  await expect(phone.getControl("Undo")).toBeDisabled();
});

test("the eraser and Delete remove new strokes and the file's own annotations", async ({
  phone,
}) => {
  const editor = await EditorDriver.open(
    phone,
    await createFlatForm({ hasAnnotations: true }),
  );
  await editor.tapAt({ x: oldHighlight.x + 50, y: oldHighlight.y + 8 });
  await phone.tapControl("Delete");
  await editor.tapSwitch("Pen");
  await editor.dragBetween({ x: 400, y: 400 }, { x: 500, y: 400 });
  await editor.dragBetween({ x: 100, y: 400 }, { x: 200, y: 400 });

  await editor.tapSwitch("Eraser");
  await editor.dragBetween({ x: 450, y: oldStroke.y - 40 }, { x: 450, y: 450 });

  const annotations = await readAnnotations(await editor.savePdf());
  expect(
    annotations.map(({ subtype, rect }) => [subtype, rect[0] < 100]),
  ).toEqual([["Ink", true]]);
});

test("Highlight snaps to whole words over two lines, and is freehand away from text", async ({
  editor,
}) => {
  await editor.tapSwitch("Highlight");

  await editor.dragBetween(
    { x: 120, y: baselines[0] - 2 },
    { x: 105, y: baselines[1] - 7 },
  );
  await editor.dragBetween(blank, { x: 300, y: 480 });

  const [onText, freehand] = await readAnnotations(await editor.savePdf());
  const [firstLeft, , firstRight, , , , , , secondLeft, , secondRight] =
    onText.quadPoints;
  // From "deposit" to "before", then from "the" to "keys".
  expectWithinOnePoint(
    { firstLeft, firstRight, secondLeft, secondRight },
    { firstLeft: 100, firstRight: 230, secondLeft: 72, secondRight: 124 },
  );
  expect(freehand.subtype).toBe("Ink");
});

test("White-out removes a word from tinted paper, and text typed on it stays", async ({
  editor,
}) => {
  await editor.tapSwitch("White-out");
  await editor.dragBetween({ x: 190, y: 585 }, { x: 300, y: 615 });
  await editor.getObjects("White-out").waitFor();
  await expect
    .poll(() => editor.readScreenPixel({ x: 240, y: 600 }))
    .toEqual([...TINT, 255]);
  await editor.tapSwitch("Text");
  await editor.addText({ x: 210, y: 600 }, "Correct");

  const bytes = await editor.savePdf();

  const [text] = await readPageTexts(bytes);
  expect(text).toContain("Correct");
  expect(text).not.toContain("Mistake");
  expect(getPixel(await renderPdfPage(bytes), 280, 600)).toEqual([
    ...TINT,
    255,
  ]);
});
