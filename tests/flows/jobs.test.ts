import { createNumberedPdf } from "../support/createPdf";
import { expect, test } from "../support/flowTest";

test("a double tap on Run starts one Job", async ({ phone, page }) => {
  const file = { name: "A.pdf", bytes: await createNumberedPdf("A", 2) };
  await phone.openTool("Merge PDFs", [file, file]);
  await expect(phone.getControl("Run")).toBeEnabled();

  await phone.getControl("Run").evaluate((button) => {
    button.click();
    button.click();
  });

  await phone.saveResult();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.startsWith("history/"))).toHaveLength(1);
});
