import { FLAT_FORM } from "../support/createFlatForm";
import {
  createRedPicture,
  expectWithinOnePoint,
  findRedRect,
} from "../support/editOps";
import { readTextRuns, test } from "../support/EditorDriver";
import { expect } from "../support/flowTest";

const { checkBox, blank } = FLAT_FORM;

test("a tap beside a printed box centres one mark in it", async ({
  editor,
  phone,
}) => {
  await editor.tapSwitch("Check");
  await editor.tapSwitch("Cross");
  await phone.tapControl("Red", "radio");

  await editor.tapAt({ x: checkBox.x - 4, y: checkBox.y + 2 }, 2);

  await expect(phone.getControl("Delete")).toBeVisible();
  await expect(editor.getObjects("Check mark")).toHaveCount(1);
  const { x, y, w, h } = await findRedRect(await editor.savePdf());
  expectWithinOnePoint(
    { x: x + w / 2, y: y + h / 2, w },
    { x: 79, y: 207, w: 9 },
  );
});

test("a small object that is dragged shows a loupe, snaps to another and keeps its size", async ({
  editor,
  phone,
  page,
}) => {
  await editor.tapSwitch("Check");
  await editor.tapAt(blank, 2);
  await phone.tapControl("Duplicate");
  const [original, copy] = [0, 1].map((index) =>
    editor.getObjects("Check mark").nth(index),
  );
  const start = await phone.getCenter(copy);

  await phone.sendTouch("touchStart", [start]);
  await phone.moveFingers(
    [start],
    [await editor.toScreenPoint({ x: blank.x + 4, y: 520 })],
  );
  await expect(page.getByTestId("loupe")).toHaveCSS("opacity", "1");
  await expect(page.getByTestId("snap-guide").first()).toHaveCSS(
    "opacity",
    "1",
  );
  await phone.liftFingers();

  await expect
    .poll(async () => (await editor.getRect(copy)).y)
    .toBeCloseTo(513, 0);
  expectWithinOnePoint(await editor.getRect(copy), {
    ...(await editor.getRect(original)),
    y: 513,
  });
});

test("text held at the bottom edge scrolls the pages, and drops onto the next one", async ({
  editor,
  phone,
}) => {
  await editor.addText(blank, "Moved");
  const start = await phone.getCenter(editor.getObjects("Text: Moved"));
  await editor.tapAt({ x: blank.x + 10, y: blank.y });
  await phone.getControl("Duplicate").waitFor();

  await phone.sendTouch("touchStart", [start]);
  await phone.moveFingers([start], [{ x: 200, y: 760 }]);
  await phone.getControl("Page 2 of 2").waitFor();
  await phone.liftFingers();

  const [run] = await readTextRuns(await editor.savePdf(), 1);
  expect(run.text).toBe("Moved");
  expect(run.baseline).toBeGreaterThan(500);
});

test("a picture is resized in proportion and turned to a snapped right angle", async ({
  editor,
  phone,
}) => {
  await editor.tapSwitch("Image");
  await phone.pickFiles([createRedPicture("logo.png", 200, 100)], "Photos");

  await editor.dragHandle(2, { x: -50, y: -10 });
  await editor.dragHandle(4, { x: -70, y: -68 });

  const { w, h } = await findRedRect(await editor.savePdf());
  expect(h).toBeLessThan(260);
  expect(h / w).toBeCloseTo(2, 1);
});

test("Bring forward lifts a mark above the white-out that covered it", async ({
  editor,
  phone,
}) => {
  await editor.tapSwitch("Check");
  await phone.tapControl("Red", "radio");
  await editor.tapAt(blank);
  await editor.tapSwitch("White-out");
  await editor.dragBetween({ x: 300, y: 480 }, { x: blank.x - 2, y: 400 });
  await editor.tapSwitch("White-out");

  await editor.tapAt({ x: blank.x - 6, y: blank.y });
  await phone.tapControl("Bring forward");

  expectWithinOnePoint(await findRedRect(await editor.savePdf()), { w: 11 });
});
