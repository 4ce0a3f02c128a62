import { createNumberedPdf } from "../support/createPdf";
import { createSignaturePhoto } from "../support/createSignaturePhoto";
import { expectWithinOnePoint } from "../support/editOps";
import { EditorDriver } from "../support/EditorDriver";
import { expect, test } from "../support/flowTest";
import { createFormPdf } from "../support/forms";
import { findPixelBounds } from "../support/pixels";
import { readWidgetValues } from "../support/readNavigation";
import { renderPdfPage } from "../support/readPdf";

const RENDER_SCALE = 2;

async function findInkRect(bytes, pageNumber = 1) {
  const image = await renderPdfPage(bytes, { pageNumber, scale: RENDER_SCALE });
  const bounds = findPixelBounds(image, ([red, , blue]) => blue > red + 20);
  return bounds && { x: bounds.x / RENDER_SCALE, y: bounds.y / RENDER_SCALE };
}

async function openSignTool(phone, pageCount = 1) {
  return EditorDriver.open(
    phone,
    await createNumberedPdf("A", pageCount),
    "Sign PDF",
  );
}

async function submitPad(phone) {
  await phone.tapControl("Add to page");
  await phone.page.getByRole("dialog").waitFor({ state: "detached" });
}

async function drawStroke(phone, offsetX) {
  const { x, y } = await phone.getCenter(
    phone.getControl("Signature pad", "img"),
  );
  await phone.dragFingers(
    [{ x: x + offsetX, y }],
    [{ x: x + offsetX + 60, y: y + 40 }],
  );
}

async function typeSignature(phone, text) {
  await phone.tapControl("Type", "radio");
  await phone.fillField("Your name or initials", text);
}

test("a typed signature is saved on the chosen page and offered next time", async ({
  phone,
}) => {
  const editor = await openSignTool(phone, 2);
  await editor.tapAt({ x: 350, y: 100, page: 2 });
  await typeSignature(phone, "Zofia Wójcik");
  await submitPad(phone);
  const previewRect = await editor.getRect(
    editor.getObjects("Signature", 2),
    2,
  );

  const bytes = await editor.savePdf();

  expect(await findInkRect(bytes, 1)).toBeNull();
  expectWithinOnePoint(previewRect, await findInkRect(bytes, 2));
  await phone.restartApp();
  await openSignTool(phone);
  await expect(phone.getControl("Add Zofia Wójcik")).toBeVisible();
});

test("drawn initials can be repeated on every page", async ({ phone }) => {
  const editor = await openSignTool(phone, 3);
  await editor.tapAt({ x: 500, y: 700 });
  await drawStroke(phone, 0);
  await submitPad(phone);

  await phone.tapControl("Repeat on every page", "checkbox");

  expect((await findInkRect(await editor.savePdf(), 3)).y).toBeGreaterThan(650);
});

test("undo on the pad removes only the last stroke", async ({ phone }) => {
  await openSignTool(phone);
  await phone.tapControl("New signature");
  for (const offset of [-80, 0, 80]) await drawStroke(phone, offset);

  await phone.tapControl("Undo last stroke");

  await expect(
    phone.getControl("Signature pad", "img").locator("path[d^=M]"),
  ).toHaveCount(2);
});

test("deleting an uploaded signature leaves it in the document that uses it", async ({
  phone,
}) => {
  const editor = await openSignTool(phone);
  await phone.tapControl("New signature");
  await phone.tapControl("Upload", "radio");
  await phone.pickFiles([createSignaturePhoto()], "Photos");
  await submitPad(phone);

  await phone.tapControl("Saved signatures");
  await phone.tapControl("Delete Uploaded signature");
  await expect(phone.getText("No saved signatures")).toBeVisible();
  await phone.tapControl("Close");

  expect(await findInkRect(await editor.savePdf())).not.toBeNull();
});

test.describe("with five saved signatures", () => {
  test.beforeEach(async ({ phone }) => {
    const signatures = [..."ABCDE"].map((id) => ({
      id,
      kind: "typed",
      typedText: id,
      font: "caveat",
      createdAt: "2027-01-01T00:00:00Z",
      color: "#1e3a8a",
      outline: { path: "M0 0L4 0L4 1L0 1Z", width: 4, height: 1 },
    }));
    await phone.page.evaluate(
      (json) => localStorage.setItem("signatures", json),
      JSON.stringify({ version: 1, state: { signatures } }),
    );
    await phone.restartApp();
  });

  test("one tap signs a form's signature field and one more dates it", async ({
    phone,
  }) => {
    const form = await createFormPdf((builder) => {
      builder.addField("Signer", { FT: "Sig" }, { x: 100, y: 500, h: 25 });
      builder.addField("Date", {}, { x: 350, y: 500 });
    });
    const editor = await EditorDriver.open(phone, form, "Sign PDF");

    await editor.tapAt({ x: 250, y: 510 });
    await phone.tapControl("Date");

    const bytes = await editor.savePdf();
    expectWithinOnePoint(await findInkRect(bytes), { x: 101, y: 501 });
    expect((await readWidgetValues(bytes)).Date).toMatch(/^\w{3} \d+, \d{4}$/);
  });

  test("the date goes on the line above a printed Date, not in the row below", async ({
    phone,
  }) => {
    const form = await createFormPdf((builder) => {
      for (const [x, y, width] of [
        [60, 292, 280],
        [400, 292, 150],
        [60, 272, 490],
      ])
        builder.page.drawRectangle({ x, y, width, height: 0.7 });
      builder.printLabel("Date", 400, 498);
      builder.printLabel("Start date", 250, 520);
    });
    const editor = await EditorDriver.open(phone, form, "Sign PDF");

    await editor.tapAt({ x: 150, y: 492 });
    await phone.tapControl("Date");

    const dateRect = await editor.getRect(editor.getObjects(/^Text/));
    expectWithinOnePoint(dateRect, { x: 403, y: 486 });
  });

  test("repeated initials show on an earlier white-out of another page", async ({
    phone,
  }) => {
    const editor = await openSignTool(phone, 2);
    await editor.tapSwitch("White-out");
    await editor.dragBetween(
      { x: 250, y: 40, page: 2 },
      { x: 450, y: 120, page: 2 },
    );
    await editor.tapSwitch("Sign");
    await editor.tapAt({ x: 350, y: 80 });

    await phone.tapControl("Repeat on every page", "checkbox");

    await expect
      .poll(() => editor.readScreenPixel({ x: 350, y: 80, page: 2 }))
      .toEqual([0x1e, 0x3a, 0x8a, 255]);
  });

  test("a sixth asks which one to replace", async ({ phone }) => {
    await openSignTool(phone);
    await phone.tapControl("New signature");
    await typeSignature(phone, "F");
    await phone.tapControl("Add to page");

    await phone.tapControl("Replace: B");

    await expect(phone.getControl("Add F")).toBeAttached();
    await expect(phone.getControl("Add B")).not.toBeAttached();
  });
});
