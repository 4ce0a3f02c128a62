import { rgb } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { EditorDriver, readTextRuns } from "../support/EditorDriver";
import { expect, test as flowTest } from "../support/flowTest";

const RULE = { x: 72, y: 150, w: 120, h: 0 };
const CELL = { x: 72, y: 200, w: 110, h: 28 };
const CHECK_BOX = { x: 72, y: 260, w: 10, h: 10 };

/** Both pages have a rule, a table cell and a check box. */
function createBlankForm() {
  return createPdf((document) => {
    for (const page of [
      document.addPage([612, 792]),
      document.addPage([612, 792]),
    ]) {
      for (const { x, y, w, h } of [RULE, CELL, CHECK_BOX])
        page.drawRectangle({
          x,
          y: 792 - y - h,
          width: w,
          height: h,
          borderWidth: 1,
          borderColor: rgb(0, 0, 0),
        });
    }
  });
}

const test = flowTest.extend({
  editor: async ({ phone }, use) =>
    use(await EditorDriver.open(phone, await createBlankForm())),
});

test("an answer that is too long for its line shrinks to fit", async ({
  editor,
}) => {
  await editor.addText(
    { x: 100, y: RULE.y - 5 },
    "Portland Youth Soccer League",
  );

  const [run] = await readTextRuns(await editor.savePdf());

  expect(run).toMatchObject({
    text: "Portland Youth Soccer League",
    fontSize: 8,
  });
  expect(run.right).toBeLessThan(RULE.x + RULE.w);
});

test("a long answer wraps inside its table cell", async ({ editor }) => {
  await editor.addText(
    { x: 100, y: CELL.y + 14 },
    "9205 Barnes Road, Portland",
  );

  const runs = await readTextRuns(await editor.savePdf());

  expect(runs.map(({ text }) => text)).toEqual([
    "9205 Barnes Road,",
    "Portland",
  ]);
  expect(runs[0].baseline - runs[0].fontSize).toBeGreaterThan(CELL.y);
  expect(runs[1].baseline).toBeLessThan(CELL.y + CELL.h);
});

test("Next skips an answered blank and continues on the following page", async ({
  editor,
  phone,
}) => {
  await editor.addText({ x: 100, y: CELL.y + 14 }, "Answered");
  await editor.tapAt({ x: 100, y: RULE.y - 5 });
  await editor.typeText("First");

  await phone.tapControl("Next");
  await expect(editor.getInput()).toHaveValue("");
  await editor.typeText("Second");

  expect(await readTextRuns(await editor.savePdf(), 1)).toMatchObject([
    { text: "Second", baseline: expect.closeTo(RULE.y, -1) },
  ]);
});

test("the Text tool ticks a check box instead of typing in it", async ({
  editor,
}) => {
  await editor.tapAt({ x: CHECK_BOX.x - 2, y: CHECK_BOX.y + 5 });

  await expect(editor.getObjects("Check mark")).toBeVisible();
  await expect(editor.getInput()).toBeHidden();
});
