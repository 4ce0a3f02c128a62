import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";

const CATEGORIES = [
  "PDF Tools",
  "Edit & Sign",
  "Convert to PDF",
  "Convert from PDF",
  "Read & Listen",
  "Image",
  "Utilities",
];

test("a fresh install lists every category and has an empty Files tab", async ({
  phone,
}) => {
  for (const category of CATEGORIES)
    await expect(phone.getControl(category, "heading")).toBeVisible();

  await phone.tapControl("Files", "tab");

  await expect(phone.getText("Your results will appear here.")).toBeVisible();
});

test("searching by intent opens the matching tool", async ({ phone }) => {
  await phone.fillField("Search tools", "COMBINE");
  await phone.tapControl(/^Merge PDFs/);

  await expect(phone.getControl("Merge PDFs", "heading")).toBeVisible();
});

test("a favourite is still on Tools Home after a restart", async ({
  phone,
  page,
}) => {
  await phone.openTool("Split PDF");
  await phone.tapControl("Add to favourites");

  await phone.restartApp();

  await expect(phone.getControl("Favourites", "heading")).toBeVisible();
  await expect(page.getByRole("button", { name: "Split PDF" })).toHaveCount(2);
});

test("the language setting survives a restart", async ({ phone }) => {
  await phone.tapControl("Settings", "tab");
  await phone.tapControl(/^Language/);
  await phone.tapControl("Español", "radio");

  await phone.restartApp();

  await expect(phone.getControl("Ajustes", "tab")).toBeVisible();
});

test("the ad slot is unmounted while a tool is open", async ({
  phone,
  page,
}) => {
  await expect(page.getByText("Ad banner")).toHaveCount(1);

  await phone.openTool("Split PDF");

  await expect(page.getByText("Ad banner")).toHaveCount(0);
});

test("a tool still runs after the web view is killed", async ({ phone }) => {
  await phone.openTool("Reverse pages", [
    { name: "A.pdf", bytes: await createNumberedPdf("A", 2) },
  ]);
  await phone.getControl("Run").waitFor();

  await phone.killWebView();
  await phone.tapControl("Run");

  await expect(phone.getControl("Save to device")).toBeVisible();
});

test("an engine that fails to load offline offers Retry", async ({
  phone,
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "onLine", { value: false }),
  );
  await page.route(/engine.*\.html/, (route) => route.abort(), { times: 1 });
  await phone.restartApp();
  await expect(
    phone.getText("Connect to the internet to load the tools"),
  ).toBeVisible();

  await phone.tapControl("Retry");

  await expect(phone.getControl("Merge PDFs")).toBeVisible();
});
