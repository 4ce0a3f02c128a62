import { randomBytes } from "node:crypto";
import { CanvasDriver } from "../support/CanvasDriver";
import { createNumberedPdf, createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/flowTest";
import { createRawPdf, readStoredText } from "../support/rawPdf";
import { readPageTexts } from "../support/readPdf";

const SEARCH_FIELD = "Name, number or phrase";

async function createLetter() {
  const bytes = await createPdf((document) => {
    for (const text of [
      "Dear Lovelace\nWrite to ada@example.com\nRoom 12",
      "Appendix",
    ])
      document
        .addPage([612, 792])
        .drawText(text, { x: 72, y: 700, lineHeight: 100 });
  });
  return { name: "Letter.pdf", bytes };
}

test("Strong compression of a 5 MB scan shows the smaller size and the saving", async ({
  phone,
}) => {
  const bytes = await createRawPdf(({ addPage, addImage }) =>
    addPage("600 0 0 600 0 0 cm /Scan Do", {
      XObject: { Scan: addImage(randomBytes(2240 ** 2), 2240) },
    }),
  );
  await phone.openTool("Compress PDF", [{ name: "Scan.pdf", bytes }]);

  await phone.tapControl(/^Strong/, "radio");
  await phone.tapControl("Run");

  expect((await phone.saveResult()).bytes.length).toBeLessThan(500_000);
  await expect(phone.getText(/^5(\.0)?\sMB → \d+\sKB$/)).toBeVisible();
  await expect(phone.getText(/^−9\d%$/)).toBeVisible();
});

test("Compress starts with the level chosen in Settings", async ({ phone }) => {
  await phone.tapControl("Settings", "tab");
  await phone.tapControl(/^Compress level/);
  await phone.tapControl(/^Light/, "radio");
  await phone.tapControl("Tools", "tab");

  await phone.openTool("Compress PDF", [await createLetter()]);

  await expect(phone.getControl(/^Light.*printing/, "radio")).toBeChecked();
});

test("a protected file opens in the Viewer only with its password", async ({
  phone,
}) => {
  const fillPassword = (label, text) =>
    phone.page.getByLabel(label, { exact: true }).fill(text);
  await phone.openTool("Protect PDF", [await createLetter()]);
  await fillPassword("New password", "abc12345");
  await expect(phone.getControl("Run")).toBeDisabled();
  await fillPassword("Repeat password", "abc12345");
  await phone.tapControl("Run");
  await phone.tapControl("Open in Viewer");

  await fillPassword("Password", "wrong");
  await phone.tapControl("Open");
  await expect(phone.getText("That password is not right")).toBeVisible();
  await fillPassword("Password", "abc12345");
  await phone.tapControl("Open");

  await expect(new CanvasDriver(phone).getPage()).toBeVisible();
});

test("a redacted word is not found in the Viewer", async ({ phone }) => {
  await phone.openTool("Redact PDF", [await createLetter()]);
  await phone.fillField(SEARCH_FIELD, "lovelace");
  await phone.tapControl("Redact 1 item");
  await phone.tapControl("Open in Viewer");

  await phone.tapControl("Search");
  await phone.fillField("Search this PDF", "dear");
  await expect(phone.getText("1 of 1")).toBeVisible();
  await phone.fillField("Search this PDF", "lovelace");

  await expect(phone.getText("No results")).toBeVisible();
});

test("a suggestion, a drawn box and a whole page are redacted, and an unticked match is not", async ({
  phone,
}) => {
  await phone.openTool("Redact PDF", [await createLetter()]);
  await phone.tapControl("Email addresses · 1");
  await phone.fillField(SEARCH_FIELD, "dear");
  await expect(phone.getControl("Redact 2 items")).toBeEnabled();
  await phone.page.getByRole("checkbox").first().tap();
  await phone.tapControl("Draw", "radio");
  await new CanvasDriver(phone).dragBetween(
    { x: 50, y: 250 },
    { x: 300, y: 320 },
  );
  await phone.tapControl("Pages", "radio");
  await phone.tapControl("Page 2", "checkbox");

  await phone.tapControl("Redact 3 items");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "Dear Lovelace Write to",
    "",
  ]);
});

test("Redact names a scanned page, and finds its words after OCR", async ({
  phone,
}) => {
  const bytes = await createPdf((document) =>
    addScannedPage(document, [400, 100], (page) =>
      page.drawText("Signed by Ada Lovelace", { x: 20, y: 50 }),
    ),
  );
  await phone.openTool("Redact PDF", [{ name: "Scan.pdf", bytes }]);
  await phone.fillField(SEARCH_FIELD, "lovelace");
  await expect(phone.getText("Page 1 is a scan or a picture")).toBeVisible();
  await expect(phone.getText("No matches")).toBeHidden();

  await phone.tapControl("Recognize text");
  await phone.tapControl("Redact 1 item");

  await phone.getText("1 item removed").waitFor();
  await expect(phone.getText("wasn’t fully searched")).toBeHidden();
});

test("a corrupt file is handed to Repair with one tap", async ({ phone }) => {
  const bytes = Buffer.from(await createNumberedPdf("A", 2));
  await phone.openTool("Compress PDF", [
    { name: "Cut.pdf", bytes: bytes.subarray(0, bytes.lastIndexOf("/Root")) },
  ]);

  await phone.tapControl("Repair this file");
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toEqual([
    "A1",
    "A2",
  ]);
  await expect(phone.getText("2 pages recovered")).toBeVisible();
});

test("a name that only the properties hold can be redacted", async ({
  phone,
}) => {
  const bytes = await createPdf((document) => {
    document.addPage().drawText("Anonymous report");
    document.setAuthor("Ada Lovelace");
  });
  await phone.openTool("Redact PDF", [{ name: "Report.pdf", bytes }]);
  await phone.fillField(SEARCH_FIELD, "lovelace");

  await phone.tapControl("Redact hidden copies");

  await phone.getText("Hidden copies removed").waitFor();
  const storedText = await readStoredText((await phone.saveResult()).bytes);
  expect(storedText).toContain("Ada");
  expect(storedText).not.toContain("Lovelace");
});
