import { test as base, expect } from "@playwright/test";
import { servePreview } from "../../dev/browser/servePreview";
import { Phone } from "./Phone";

export { expect };

/** Tests that drive the browser preview by touch. Each starts as a fresh install, and fails on an uncaught error. */
export const test = base.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
    async ({}, use) => {
      const { url, close } = await servePreview();
      await use(url);
      await close();
    },
    { scope: "worker" },
  ],

  phone: async ({ page, previewUrl }, use) => {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await use(await Phone.launch(page, previewUrl));
    expect(uncaughtErrors).toEqual([]);
  },
});
