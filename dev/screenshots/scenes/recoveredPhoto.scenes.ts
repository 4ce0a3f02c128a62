import { scene } from "../scene";

scene("Recovered photo", async ({ app, page, previewUrl, captureState }) => {
  await page.goto(`${previewUrl}?camera=interrupted`);
  await app.waitForText("intake.recoveredPhoto.title");
  await captureState("recovered-photo");
});
