import { FLAT_FORM } from "../support/createFlatForm";
import { createRedPicture, findRedRect } from "../support/editOps";
import { test } from "../support/EditorDriver";
import { expect } from "../support/flowTest";
import { readPageTexts } from "../support/readPdf";
import { readStoredDrafts } from "../support/readStoredDrafts";

const { rule, blank } = FLAT_FORM;

test("a picture and half-typed text survive the app being killed", async ({
  editor,
  phone,
  page,
}) => {
  await editor.tapSwitch("Image");
  await phone.pickFiles([createRedPicture("logo.png", 200, 100)], "Files");
  await editor.getObjects("Picture").waitFor();
  await editor.tapAt({ x: 250, y: rule.y - 5 });
  await editor.typeText("Zof");
  await expect.poll(() => readStoredDrafts(page)).toContain("Zof");

  await phone.restartApp();
  await phone.tapControl(/Form.pdf 2 unsaved edits/);

  const bytes = await editor.savePdf();
  expect((await readPageTexts(bytes))[0]).toContain("Zof");
  expect((await findRedRect(bytes)).w).toBeGreaterThan(300);
});

test("closing offers to keep the draft in Files, or to discard it", async ({
  editor,
  phone,
  page,
}) => {
  await editor.addText(blank, "Later");

  await phone.tapControl("Close");
  await phone.tapControl("Keep draft");
  await phone.tapControl(/Files/, "tab");
  await phone.tapControl(/Form.pdf 1 unsaved edit/);
  await expect(editor.getObjects("Text: Later")).toBeVisible();

  await phone.tapControl("Close");
  await phone.tapControl("Discard");
  await expect(phone.getText("Your results will appear here.")).toBeVisible();
  expect(await readStoredDrafts(page)).toBe("");
});

test("Back from Result returns to editable objects, even after the engine crashed", async ({
  editor,
  phone,
}) => {
  await editor.addText(blank, "First");
  await editor.savePdf();
  await phone.killWebView();

  await phone.tapControl("Back");
  await editor.tapAt({ x: blank.x + 10, y: blank.y }, 2);
  await editor.getInput().fill("Second");

  const [text] = await readPageTexts(await editor.savePdf());
  expect(text).toContain("Second");
  expect(text).not.toContain("First");
});

test("a character with no font is reported while typing, and the failed save keeps the draft", async ({
  editor,
  phone,
  page,
}) => {
  await editor.tapAt(blank);
  await editor.getInput().fill("𓀀");
  await expect(
    phone.getText("These characters can’t be saved: 𓀀"),
  ).toBeVisible();

  await phone.tapControl("Save");
  await phone.tapControl("Go back");

  await expect(editor.getObjects("Text: 𓀀")).toBeVisible();
  expect(await readStoredDrafts(page)).toContain("𓀀");
});

test("typing continues through a rotation and an engine crash", async ({
  editor,
  phone,
  page,
}) => {
  await editor.tapAt({ x: 250, y: rule.y - 5 });
  await editor.typeText("Zo");

  await page.setViewportSize({ width: 844, height: 390 });
  await page.keyboard.type("fi");
  await phone.killWebView();
  await page.keyboard.type("a");

  expect((await readPageTexts(await editor.savePdf()))[0]).toContain("Zofia");
});
