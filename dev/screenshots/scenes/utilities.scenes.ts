import { createPresentation } from "../../../tests/support/createPresentation";
import { scene } from "../scene";

scene("Local utilities", async ({ app, captureState }) => {
  await app.openTool("qr-code");
  await captureState("qr-code-empty");
  await app.fillField("utilities.qr.text", "https://example.com/menu");
  await captureState("qr-code");
  await app.fillField("utilities.qr.text", "High water at six. ".repeat(200));
  await app.waitForText("errors.QR_TEXT_TOO_LONG.message");
  await captureState("qr-code-too-long");
  await app.tapControl("common.back");
  await app.openTool("unit-converter");
  await captureState("unit-converter");
  await app.tapRow("units.from");
  await captureState("unit-converter-units");
  await app.dismissOverlay();
  await app.tapControl("common.back");
  await app.openTool("url-parser");
  await captureState("url-parser-empty");
  await app.fillField(
    "utilities.url.address",
    "https://example.com/tides/today?port=Oslo&units=metric#chart",
  );
  await captureState("url-parser");
  await app.fillField("utilities.url.address", "https://example.com:port");
  await app.waitForText("utilities.url.invalid");
  await captureState("url-parser-invalid");
  await app.tapControl("common.back");
  await app.openTool("user-agent");
  await captureState("user-agent");
});

scene("Lookups", async ({ app, context, captureState }) => {
  await app.openTool("dns-lookup");
  await captureState("dns-lookup-empty");
  await app.fillField("utilities.dns.domain", "example.com");
  await app.tapControl("utilities.dns.lookUp");
  await captureState("dns-lookup");
  await app.fillField("utilities.dns.domain", "example.invalid");
  await app.tapControl("utilities.dns.lookUp");
  await app.waitForText("utilities.dns.emptyTitle");
  await captureState("dns-lookup-no-records");
  await context.setOffline(true);
  await app.tapControl("utilities.dns.lookUp");
  await app.waitForText("errors.NO_CONNECTION.title");
  await captureState("dns-lookup-offline");
  await context.setOffline(false);
  await app.tapControl("common.back");
  await app.openTool("ip-location");
  await captureState("ip-location");
  await context.setOffline(true);
  await app.tapControl("utilities.ip.refresh");
  await captureState("ip-location-offline");
});

scene(
  "Pending lookups",
  async ({ app, page, previewUrl, captureState, captureLoadingState }) => {
    const heldRoutes = [];
    await page.route(`${previewUrl}/api/*`, (route) => heldRoutes.push(route));
    await page.goto(`${previewUrl}?server=${previewUrl}/api`);
    await app.dropLongTimers();
    await app.openTool("ip-location");
    await captureLoadingState("ip-location-loading");
    for (const route of heldRoutes)
      await route.fulfill({
        json: {
          ip: "2001:db8:85a3:8d3:1319:8a2e:370:7348",
          city: null,
          country: null,
        },
      });
    await app.waitForText("utilities.ip.unknownLocation");
    await captureState("ip-location-unknown");
    await app.tapControl("common.back");
    await app.openTool("dns-lookup");
    await app.fillField("utilities.dns.domain", "example.com");
    await app.tapControl("utilities.dns.lookUp");
    await captureLoadingState("dns-lookup-loading");
  },
);

scene(
  "Loading the user agent",
  async ({ app, page, phone, captureState, captureLoadingState }) => {
    const heldRoutes = [];
    await page.route(/engine.*\.html/, (route) => heldRoutes.push(route));
    await phone.restartApp();
    await app.openTool("user-agent");
    await captureLoadingState("user-agent-loading");
    for (const route of heldRoutes) await route.abort();
    await captureState("user-agent-failed");
  },
);

scene(
  "Remote conversion",
  async ({ app, page, context, previewUrl, captureState }) => {
    // In this failure mode the fake never answers, so Progress stays on the screen.
    await page.goto(`${previewUrl}?server=timeout`);
    await app.openTool(
      "powerpoint-to-pdf",
      await createPresentation("Revenue"),
    );
    await app.waitForText("utilities.consent.title");
    await captureState("remote-consent");
    await app.tapControl("utilities.consent.agree", "checkbox");
    await app.tapControl("tool.run");
    await captureState("progress");
    await app.tapControl("common.cancel");
    await context.setOffline(true);
    await app.tapControl("tool.run");
    await app.waitForText("common.retry");
    await captureState("progress-failed");
  },
);
