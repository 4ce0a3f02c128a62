import { FLAT_FORM } from "../support/createFlatForm";
import { expectWithinOnePoint, findRedRect } from "../support/editOps";
import { readTextRuns, test } from "../support/EditorDriver";
import { expect } from "../support/flowTest";
import { readPageTexts } from "../support/readPdf";

const { rule, amount, blank } = FLAT_FORM;

async function findRun(bytes, text) {
  return (await readTextRuns(bytes)).find((run) => run.text === text);
}

test("a tap near a ruled line types at its start, on the line", async ({
  editor,
}) => {
  await editor.addText({ x: 250, y: rule.y - 8 }, "Zofia Wójcik");

  const run = await findRun(await editor.savePdf(), "Zofia Wójcik");

  expectWithinOnePoint(run, { x: rule.x + 3, baseline: rule.y - 2 });
});

test("typing zooms in to a legible size, and all of it is one undo step", async ({
  editor,
  phone,
}) => {
  await editor.tapAt(blank);
  await editor.typeText("Hello");
  await expect(editor.getInput()).toHaveCSS("font-size", "15px");
  await phone.tapControl("Larger text");
  await phone.tapControl("Done");
  await expect(editor.getObjects("Text: Hello")).toBeVisible();

  await phone.tapControl("Undo");
  await expect(editor.getObjects(/Text/)).toHaveCount(0);

  await phone.tapControl("Redo");
  expectWithinOnePoint(await findRun(await editor.savePdf(), "Hello"), {
    x: blank.x,
    fontSize: 13,
  });
});

test("selected text can be recoloured, and wraps when its box is narrowed", async ({
  editor,
  phone,
}) => {
  await editor.addText(blank, "first line second line");
  await editor.tapAt({ x: blank.x + 30, y: blank.y });

  await phone.tapControl("Colour");
  await phone.tapControl("Red", "radio");
  await editor.dragHandle(1, { x: -22, y: 0 });

  const bytes = await editor.savePdf();
  const [first, second] = [
    await findRun(bytes, "first line"),
    await findRun(bytes, "second line"),
  ];
  expect(second.baseline - first.baseline).toBeCloseTo(14.4, 1);
  expectWithinOnePoint(await findRedRect(bytes), { x: blank.x });
});

test("editing an amount removes the old one, and keeps its baseline and size", async ({
  editor,
  phone,
  page,
}) => {
  await editor.tapAt(amount);
  await phone.tapControl("Edit text");
  await expect(editor.getInput()).toBeFocused();
  await page.keyboard.press("Backspace");
  await page.keyboard.type("5");

  const bytes = await editor.savePdf();

  expect((await readPageTexts(bytes))[0]).not.toContain("250.00");
  expectWithinOnePoint(await findRun(bytes, "$1,250.05"), {
    x: 470,
    baseline: 100,
    fontSize: 14,
  });
});

test("opening existing text without changing it leaves nothing to save", async ({
  editor,
  phone,
}) => {
  await editor.tapAt(amount);
  await phone.tapControl("Edit text");
  await expect(phone.getControl("Undo")).toBeEnabled();

  await phone.tapControl("Done");

  await expect(phone.getControl("Undo")).toBeDisabled();
  await expect(phone.getControl("Save")).toBeDisabled();
});
