import { expect, test } from "../support/flowTest";
import {
  createArticle,
  createLinesPdf,
  createTablePdf,
  PARAGRAPH,
} from "../support/fromPdfFixtures";

async function convertArticle(phone, toolName) {
  const bytes = await createArticle();
  await phone.openTool(toolName, [{ name: "Dues.pdf", bytes }]);
  await phone.tapControl("Run");
  return bytes;
}

test("Extract text shows the text on the Result screen", async ({ phone }) => {
  await convertArticle(phone, "Extract text");

  await expect(phone.page.getByText(PARAGRAPH)).toBeVisible();
});

test("Copy takes the whole Base64 text, not only its preview", async ({
  phone,
}) => {
  await phone.page
    .context()
    .grantPermissions(["clipboard-read", "clipboard-write"]);
  const bytes = await convertArticle(phone, "PDF to Base64");

  await phone.tapControl("Copy");

  await expect(phone.getControl("Show more")).toBeAttached();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(Buffer.from(bytes).toString("base64"));
});

test("Markdown is previewed rendered, with a placeholder for each picture", async ({
  phone,
}) => {
  await convertArticle(phone, "PDF to Markdown");

  await expect(phone.getText("Harbour dues")).toBeVisible();
  await expect(phone.getText("Picture")).toBeVisible();
});

test("a Markdown cell with an escaped character stays on one line", async ({
  phone,
}) => {
  const bytes = await createTablePdf([
    [
      ["Berth", "Fee"],
      ["north_2", "30"],
    ],
  ]);
  await phone.openTool("PDF to Markdown", [{ name: "Dues.pdf", bytes }]);
  await phone.tapControl("Run");

  expect(await phone.getText("north_2").innerText()).toBe("north_2");
});

test("a file without pictures is handed to PDF to JPG", async ({ phone }) => {
  await phone.openTool("Extract images", [
    { name: "Notes.pdf", bytes: await createLinesPdf(["High water"]) },
  ]);
  await phone.tapControl("Run");

  await phone.tapControl("Use PDF to JPG");
  await phone.getText("Resolution").waitFor();
  await phone.tapControl("Run");

  expect((await phone.saveResult()).name).toBe("Notes.jpg");
});

test("a spreadsheet is previewed by its first rows", async ({ phone }) => {
  await convertArticle(phone, "PDF to Excel");

  await expect(phone.getText("1 table · 2 rows")).toBeVisible();
  await expect(phone.getText("North quay")).toBeVisible();
});
