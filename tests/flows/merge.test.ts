import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";
import { readPageTexts } from "../support/readPdf";

const fileA = { name: "A.pdf", bytes: await createNumberedPdf("A", 3) };
const fileB = { name: "B.pdf", bytes: await createNumberedPdf("B", 4) };

test("merging with B dragged first gives 7 pages that start with B's", async ({
  phone,
}) => {
  await phone.openTool("Merge PDFs", [fileA, fileB]);
  await expect(phone.getControl("Run")).toBeEnabled();

  await phone.dragOnto(
    phone.getControl("Move B.pdf", "slider"),
    phone.getControl("Move A.pdf", "slider"),
  );
  await expect(phone.getControl("Move B.pdf", "slider")).toHaveAttribute(
    "aria-valuenow",
    "1",
  );
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "B1",
    "B2",
    "B3",
    "B4",
    "A1",
    "A2",
    "A3",
  ]);
});

test("removing one of two files disables Run and gives the reason", async ({
  phone,
}) => {
  await phone.openTool("Merge PDFs", [fileA, fileB]);

  await phone.tapControl("Remove B.pdf");

  await expect(phone.getText("Choose at least 2 files.")).toBeVisible();
  await expect(phone.getControl("Run")).toBeDisabled();
});

test("an empty file is named and the other files are kept", async ({
  phone,
}) => {
  await phone.openTool("Merge PDFs", [
    fileA,
    { name: "Empty.pdf", bytes: new Uint8Array() },
    fileB,
  ]);

  await expect(phone.getText(/“Empty.pdf”/)).toBeVisible();
  await expect(phone.getText("2 files · 7 pages")).toBeVisible();
});
