import { PDFString } from "pdf-lib";
import { createNumberedPdf } from "../support/createPdf";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/flowTest";
import { createFormPdf, createStrings, FLAGS } from "../support/forms";
import { readWidgetValues } from "../support/readNavigation";
import { readPageTexts } from "../support/readPdf";

const TOOL_NAME = "Fill forms";

async function openForm(phone, build) {
  return EditorDriver.open(phone, await createFormPdf(build), TOOL_NAME);
}

test("each kind of field is filled by touch, and the saved form stays fillable", async ({
  phone,
}) => {
  const Opt = createStrings(["Tea", "Coffee", "Juice"]);
  const editor = await openForm(phone, (form) => {
    form.addField("Agree", { FT: "Btn" }, { y: 100, w: 20 });
    form.addRadioGroup("Pets", ["Yes", "No"], {}, 160);
    form.addField("Drink", { FT: "Ch", Ff: FLAGS.combo, Opt }, { y: 220 });
    form.addField(
      "Extras",
      { FT: "Ch", Ff: FLAGS.multiSelect, Opt },
      { y: 280 },
    );
    form.addField("Code", { MaxLen: 4 }, { y: 340 });
  });
  const sheet = phone.page.getByRole("dialog");

  await editor.tapAt({ x: 160, y: 110 });
  await expect(phone.getControl("Agree", "checkbox")).toBeChecked();
  await editor.tapAt({ x: 260, y: 170 });
  await editor.tapAt({ x: 200, y: 230 });
  await phone.tapControl("Coffee", "radio");
  await sheet.waitFor({ state: "detached" });
  await editor.tapAt({ x: 200, y: 290 });
  await phone.tapControl("Tea", "checkbox");
  await phone.tapControl("Juice", "checkbox");
  await phone.tapControl("Done");
  await sheet.waitFor({ state: "detached" });
  await editor.tapAt({ x: 200, y: 350 });
  await phone.getControl("Code", "textbox").pressSequentially("123456");

  expect(await readWidgetValues(await editor.savePdf())).toEqual({
    Agree: "Yes",
    Pets: "No",
    Drink: ["Coffee"],
    Extras: ["Tea", "Juice"],
    Code: "1234",
  });
});

test("Next skips a read-only field and shows the following one at a legible size", async ({
  phone,
}) => {
  await openForm(phone, (form) => {
    form.addField("Total", {}, { x: 480, y: 740, w: 100 });
    form.addField("Reference", { Ff: FLAGS.readOnly }, { y: 200 });
    form.addField("Name");
  });
  await phone.tapControl("Start");
  await expect(phone.getControl("Name", "textbox")).toBeFocused();

  await phone.tapControl("Next field");

  const input = phone.getControl("Total", "textbox");
  await expect(input).toBeFocused();
  await expect(input).toBeInViewport({ ratio: 0.99 });
  await expect(input).toHaveCSS("font-size", /^1[4-9]/);
});

test("a required field is counted until it is filled", async ({ phone }) => {
  await openForm(phone, (form) =>
    form.addField("Name", { Ff: FLAGS.required }),
  );
  await expect(phone.getText("1 required left")).toBeVisible();

  await phone.tapControl("Start");
  await phone.fillField("Name", "Zofia");
  await phone.tapControl("Done");

  await expect(phone.getText(/^1 of 1 filled$/)).toBeVisible();
});

test("a locked form is saved with its answers as page text", async ({
  phone,
}) => {
  const editor = await openForm(phone, (form) => form.addField("Name"));
  await phone.tapControl("Start");
  await phone.fillField("Name", "Zofia");
  await phone.tapControl("Done");

  await editor.tapSwitch("Lock form when saving");

  expect(await readPageTexts(await editor.savePdf())).toEqual(["Zofia"]);
});

test("locking a filled form is an edit of its own, which the draft keeps", async ({
  phone,
}) => {
  const editor = await openForm(phone, (form) =>
    form.addField("Name", { V: PDFString.of("Zofia") }),
  );
  await editor.tapSwitch("Lock form when saving");
  await phone.tapControl("Close");
  await phone.tapControl("Keep draft");
  await phone.getText("1 unsaved edit").waitFor();

  await phone.restartApp();
  await phone.getText("1 unsaved edit").tap();

  expect(await readPageTexts(await editor.savePdf())).toEqual(["Zofia"]);
});

test("a file with no fields says so and opens with the Text tool", async ({
  phone,
}) => {
  await phone.openTool(TOOL_NAME, [
    { name: "Letter.pdf", bytes: await createNumberedPdf("A", 1) },
  ]);

  await expect(phone.getText("This PDF has no fillable fields")).toBeVisible();
  await expect(phone.getControl("Text", "switch")).toBeChecked();
});

/** Opens three fields in a column, and draws a white-out over the left 50 points of the second. */
async function openWhitedOutForm(phone, secondEntries) {
  const editor = await openForm(phone, (form) => {
    form.addField("Name");
    form.addField("Code", secondEntries, { y: 200 });
    form.addField("Town", {}, { y: 300 });
  });
  await editor.tapSwitch("White-out");
  await editor.dragBetween({ x: 100, y: 180 }, { x: 200, y: 240 });
  await editor.getObjects("White-out").waitFor();
  await editor.tapSwitch("White-out");
  await phone.tapControl("Start");
  await expect(phone.getControl("Name", "textbox")).toBeFocused();
  return editor;
}

test("Next skips a field whose value a white-out removes", async ({
  phone,
}) => {
  await openWhitedOutForm(phone, { V: PDFString.of("1234") });

  await phone.tapControl("Next field");

  await expect(phone.getControl("Town", "textbox")).toBeFocused();
});

test("an empty field under part of a white-out is filled, and its value shows on top", async ({
  phone,
}) => {
  const editor = await openWhitedOutForm(phone, {
    DA: PDFString.of("/Helv 16 Tf 1 0 0 rg"),
  });

  await phone.tapControl("Next field");
  await phone.fillField("Code", "\u2588\u2588");
  await phone.tapControl("Done");

  await expect
    .poll(() => editor.readScreenPixel({ x: 157, y: 210 }))
    .toEqual([255, 0, 0, 255]);
  expect((await readWidgetValues(await editor.savePdf())).Code).toBe(
    "\u2588\u2588",
  );
});
