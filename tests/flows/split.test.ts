import { unzipSync } from "fflate";
import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";
import { readPageTexts } from "../support/readPdf";

test.beforeEach(async ({ phone }) => {
  await phone.openTool("Split PDF", [
    { name: "Notes.pdf", bytes: await createNumberedPdf("A", 10) },
  ]);
});

test("splitting 10 pages every 3 previews and saves files of 3, 3, 3 and 1 pages", async ({
  phone,
}) => {
  await phone.tapControl("Every N pages", "radio");
  await phone.fillField("Pages per file", "3");
  await expect(phone.getText("You’ll get 4 files")).toBeVisible();

  await phone.tapControl("Run");
  const { bytes } = await phone.saveResult("Save all as ZIP");

  const parts = await Promise.all(
    Object.values(unzipSync(bytes)).map((part) => readPageTexts(part)),
  );
  expect(parts.map((texts) => texts.join(" "))).toEqual([
    "A1 A2 A3",
    "A4 A5 A6",
    "A7 A8 A9",
    "A10",
  ]);
});

test("a range past the last page shows an inline error and disables Run", async ({
  phone,
}) => {
  await phone.tapControl("Page ranges", "radio");
  await phone.fillField("Pages", "2-15");

  await expect(phone.getText("This file has only 10 pages.")).toBeVisible();
  await expect(phone.getControl("Run")).toBeDisabled();
});
