import { createDocx, formatParagraph } from "../../dev/fixtures/officeFiles";
import { SAMPLES } from "../../dev/screenshots/samples";
import { encryptPdf } from "../support/encryptPdf";
import { expect, test as flowTest } from "../support/flowTest";
import { readPages, readPageTexts } from "../support/readPdf";

const { application, form, invoice, photo, scan } = SAMPLES;

/** Counts every touch from Tools Home to Result, and each file pick as one more. Typing is not counted. */
const test = flowTest.extend({
  finishJob: async ({ phone, page }, use) => {
    let tapCount = 0;
    page.on("filechooser", () => tapCount++);
    await page.exposeFunction("countTap", () => tapCount++);
    await page.evaluate(() =>
      addEventListener("touchstart", () => window.countTap(), true),
    );
    await use(async () => {
      await phone.getControl("Save to device").waitFor({ timeout: 0 });
      return { tapCount, ...(await phone.saveResult()) };
    });
  },
});

test("merging three files takes 4 taps", async ({ phone, finishJob }) => {
  await phone.openTool("Merge PDFs", [invoice, form, invoice]);
  await phone.tapControl("Run");

  const { tapCount, bytes } = await finishJob();
  expect(await readPages(bytes)).toHaveLength(3);
  expect(tapCount).toBe(4);
});

test("photos to PDF takes 4 taps", async ({ phone, finishJob }) => {
  await phone.openTool("JPG to PDF");
  await phone.pickFiles([photo, photo, photo], "Choose photos");
  await phone.tapControl("Run");

  const { tapCount, bytes } = await finishJob();
  expect(await readPages(bytes)).toHaveLength(3);
  expect(tapCount).toBe(4);
});

test("a scan under 200 KB takes 5 taps", async ({ phone, finishJob }) => {
  await phone.openTool("Compress PDF", [scan]);
  await phone.tapControl(/^Fit a size/, "radio");
  await phone.tapControl("Run");

  const { tapCount, bytes } = await finishJob();
  expect(scan.bytes.length).toBeGreaterThan(200_000);
  expect(bytes.length).toBeLessThanOrEqual(200_000);
  expect(tapCount).toBe(5);
});

test("redacting a name everywhere takes 5 taps", async ({
  phone,
  page,
  finishJob,
}) => {
  await phone.openTool("Redact PDF", [application]);
  await page.getByLabel("Name, number or phrase").tap();
  await page.keyboard.insertText("Lindqvist");
  await phone.tapControl(/^Redact \d+ items?$/);

  const { tapCount, bytes } = await finishJob();
  expect((await readPageTexts(bytes)).join()).not.toMatch(/Lindqvist/i);
  expect(tapCount).toBe(5);
});

test("Word to PDF takes 4 taps", async ({ phone, finishJob }) => {
  await phone.openTool("Word to PDF", [
    { name: "Letter.docx", bytes: createDocx(formatParagraph("Dear Marta")) },
  ]);
  await phone.tapControl("Run");

  const { tapCount, bytes } = await finishJob();
  expect(await readPageTexts(bytes)).toEqual(["Dear Marta"]);
  expect(tapCount).toBe(4);
});

test("unlocking takes 5 taps", async ({ phone, page, finishJob }) => {
  await phone.openTool("Unlock PDF", [
    { ...invoice, bytes: await encryptPdf(invoice.bytes, "high water") },
  ]);
  await expect(page.getByLabel("Password", { exact: true })).toBeFocused();
  await page.keyboard.insertText("high water");
  await phone.tapControl("Open");
  await phone.tapControl("It’s mine, unlock it");

  const { tapCount, bytes } = await finishJob();
  expect(await readPageTexts(bytes)).toEqual(
    await readPageTexts(invoice.bytes),
  );
  expect(tapCount).toBe(5);
});
