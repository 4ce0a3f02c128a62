import { unzipSync } from "fflate";
import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";
import { readPageTexts } from "../support/readPdf";

const bytes = await createNumberedPdf("A", 2);

async function createResult(phone, name = "Notes.pdf") {
  await phone.openTool("Reverse pages", [{ name, bytes }]);
  await phone.tapControl("Run");
  await phone.getControl("Save to device").waitFor();
}

async function deleteResultBySwipe(phone) {
  await phone.tapControl("Done");
  await phone.tapControl("Files", "tab");
  const start = await phone.getCenter(phone.getText("Notes (reversed).pdf"));
  await phone.dragFingers([start], [{ x: start.x - 140, y: start.y }]);
  // Chromium drops a tap that directly follows a fling.
  await phone.getControl("Delete").click();
}

test("a file name with quotes, #, % and emoji and no extension names the output", async ({
  phone,
}) => {
  await createResult(phone, '50% "off" #1 🎉');

  expect((await phone.saveResult()).name).toBe(
    "50% 'off' #1 🎉 (reversed).pdf",
  );
});

test("a renamed result is shared under its new name", async ({ phone }) => {
  await createResult(phone);

  await phone.tapControl(/^Rename Notes/);
  await phone.fillField("File name", "Final.PDF");
  await phone.tapControl("Rename");

  expect((await phone.saveResult("Share")).name).toBe("Final.pdf");
});

test("a result opens whole from Files after a restart", async ({ phone }) => {
  await createResult(phone);

  await phone.restartApp();
  await phone.tapControl("Files", "tab");
  await phone.tapControl(/^Notes \(reversed\)/);

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "A2",
    "A1",
  ]);
});

test("another tool runs on a result, and its parts save as one ZIP", async ({
  phone,
}) => {
  await createResult(phone);

  await phone.tapControl("Run another tool on this file");
  await phone.tapControl(/^Split PDF/);
  await phone.tapControl("Every page", "radio");
  await phone.tapControl("Run");
  const parts = Object.values(
    unzipSync((await phone.saveResult("Save all as ZIP")).bytes),
  );

  expect(await Promise.all(parts.map((part) => readPageTexts(part)))).toEqual([
    ["A2"],
    ["A1"],
  ]);
});

test("Undo restores a result that was deleted by swipe", async ({ phone }) => {
  await createResult(phone);
  await deleteResultBySwipe(phone);
  await expect(phone.getText("Your results will appear here.")).toBeVisible();

  await phone.tapControl("Undo");

  await expect(phone.getControl(/^Notes \(reversed\)/)).toBeVisible();
});

test("searching Files ignores case and accents", async ({ phone }) => {
  await createResult(phone, "Résumé.pdf");
  await phone.tapControl("Done");
  await phone.tapControl("Files", "tab");
  await phone.tapControl("Search files");
  await phone.fillField("Search files", "invoice");
  await expect(phone.getText("No file matches")).toBeVisible();

  await phone.fillField("Search files", "RESUME");

  await expect(phone.getText("Résumé (reversed).pdf")).toBeVisible();
});
