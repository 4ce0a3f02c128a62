import { degrees } from "pdf-lib";
import { createPdf } from "../support/createPdf";
import { addScannedPage } from "../support/createScan";
import { expect, test } from "../support/flowTest";

/** The second page has a line at another angle, which is not read. */
function createScan() {
  const drawLine = (page, font, options) =>
    page.drawText("Harbour dues are payable", {
      x: 20,
      y: 160,
      size: 12,
      font,
      ...options,
    });
  return createPdf(async (document) => {
    await addScannedPage(document, [480, 200], drawLine);
    await addScannedPage(document, [480, 200], (page, font) => {
      page.drawText("Moorings are free in winter\nWater is on the north quay", {
        x: 20,
        y: 160,
        size: 12,
        font,
      });
      drawLine(page, font, { x: 280, y: 30, rotate: degrees(25) });
    });
  });
}

test("a scan offers OCR in place of search, and its words are found afterwards", async ({
  phone,
}) => {
  await phone.openTool("Read PDF", [
    { name: "Scan.pdf", bytes: await createScan() },
  ]);
  await phone.tapControl("Search");
  await expect(phone.getText("No text to search yet")).toBeVisible();

  await phone.tapControl("Recognize text");
  await phone.tapControl("Run");
  await phone.getText("Check this page").waitFor({ timeout: 0 });
  await phone.tapControl("Page 2");
  await expect(phone.getControl("Page 2 of 2")).toBeVisible();
  await phone.tapControl("Search");
  await phone.fillField("Search this PDF", "moorings");

  await expect(phone.getText("1 of 1")).toBeVisible();
});
