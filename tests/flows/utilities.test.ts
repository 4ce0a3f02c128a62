import jsQR from "jsqr";
import { createNumberedPdf } from "../support/createPdf";
import { createPresentation } from "../support/createPresentation";
import { test as base, expect } from "../support/flowTest";
import { serverFixture } from "../support/localServer";
import { Phone } from "../support/Phone";
import { decodeImage } from "../support/pixels";
import { readPageTexts } from "../support/readPdf";

const test = base.extend(serverFixture);
const presentation = await createPresentation("Revenue");

for (const backend of ["the fakes", "the real server"]) {
  const launchPhone = async (page, previewUrl, startServer) =>
    Phone.launch(
      page,
      backend === "the fakes"
        ? previewUrl
        : `${previewUrl}?server=${(await startServer()).url}`,
    );

  test(`with ${backend}, a conversion needs consent and reports being offline`, async ({
    page,
    previewUrl,
    startServer,
  }) => {
    const phone = await launchPhone(page, previewUrl, startServer);
    await phone.openTool("PowerPoint to PDF", [presentation]);
    await expect(phone.getControl("Run")).toBeDisabled();

    await phone.tapControl("I agree to send this file", "checkbox");
    await page.context().setOffline(true);
    await phone.tapControl("Run");

    await expect(phone.getText("No connection")).toBeVisible();
    await expect(phone.getControl("Retry")).toBeVisible();
  });

  test(`with ${backend}, a valid domain has a TTL and an invalid one has no records`, async ({
    page,
    previewUrl,
    startServer,
  }) => {
    const phone = await launchPhone(page, previewUrl, startServer);
    await phone.openTool("DNS lookup");

    await phone.fillField("Domain", "https://example.com/menu");
    await phone.tapControl("Look up");
    await expect(phone.getText("A · example.com · TTL 300 s")).toBeVisible();

    await phone.fillField("Domain", "missing.invalid");
    await phone.tapControl("Look up");
    await expect(phone.getText("No records found")).toBeVisible();
  });
}

test("remembered consent lets the next conversion run at once", async ({
  phone,
}) => {
  await phone.openTool("PowerPoint to PDF", [presentation]);
  await phone.tapControl("I agree to send this file", "checkbox");
  await phone.tapControl("Remember my choice", "checkbox");
  await phone.tapControl("Back");

  await phone.openTool("Any File to PDF", [presentation]);
  await phone.tapControl("Run");

  expect(await readPageTexts((await phone.saveResult()).bytes)).toHaveLength(1);
});

test("a saved QR code decodes to the typed text", async ({ phone }) => {
  await phone.openTool("QR code");
  await phone.fillField("Text or link", "https://example.com/menu");

  const { data, width, height } = await decodeImage(
    (await phone.saveResult()).bytes,
  );

  expect(jsQR(data, width, height).data).toBe("https://example.com/menu");
});

test("the unit converter follows a decimal comma and a swap", async ({
  phone,
}) => {
  await phone.openTool("Unit converter");

  await phone.fillField("Value", "2,5");
  await phone.tapControl("Swap units");

  await expect(phone.getControl("Result 0.762 Metres")).toBeVisible();
});

test("the app requests only its own bundled assets while a local tool runs", async ({
  page,
  previewUrl,
  startServer,
}) => {
  const requestedUrls = [];
  page.context().on("request", (request) => requestedUrls.push(request.url()));
  const appUrl = `${previewUrl}/?server=${(await startServer()).url}`;
  const phone = await Phone.launch(page, appUrl);

  await phone.openTool("Reverse pages", [
    { name: "A.pdf", bytes: await createNumberedPdf("A", 2) },
  ]);
  await phone.tapControl("Run");
  await phone.saveResult();

  const localPrefixes = [
    appUrl,
    `${previewUrl}/assets/`,
    `${previewUrl}/_expo/`,
    `${previewUrl}/favicon`,
    "blob:",
    "data:",
  ];
  expect(
    requestedUrls.filter(
      (url) => !localPrefixes.some((prefix) => url.startsWith(prefix)),
    ),
  ).toEqual([]);
});
