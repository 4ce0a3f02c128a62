import { fileURLToPath } from "node:url";
import {
  findAccessibilityViolations,
  findContrastViolations,
  findSmallTargets,
} from "../../tests/support/findAccessibilityViolations";
import { expect, test } from "../../tests/support/flowTest";
import { AppDriver } from "./AppDriver";
import { holdEngineRequests } from "./holdEngineRequests";
import { applyVariant, DEFAULT_VARIANT, VARIANTS } from "./variants";
import { waitForStableDom } from "./waitForStableDom";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("output", import.meta.url));
const VARIANT_FILTER = new RegExp(process.env.VARIANTS ?? "");
const STATE_FILTER = new RegExp(process.env.STATES ?? "");
// A loading state never becomes stable, so its waits always take these times.
const UNRELATED_CONTENT_TIMEOUT_MS = 2500;
const LAYOUT_TIMEOUT_MS = 750;

/** Structure does not depend on the variant, so only one of them needs every rule. */
const ACCESSIBILITY_CHECKS = {
  "phone-light": findAccessibilityViolations,
  "phone-dark": findContrastViolations,
  "small-light": findSmallTargets,
};

/** A scene starts as a fresh install, and calls `captureState` in each state that it reaches. */
export const scene = test.extend({
  app: async ({ phone, locale }, use) => {
    await applyVariant(phone, DEFAULT_VARIANT);
    await use(new AppDriver(phone, new Intl.Locale(locale).language));
  },

  captureState: ({ app, phone, page }, use) =>
    use(async (stateName, { timeoutMs } = {}) => {
      if (!STATE_FILTER.test(stateName))
        return waitForStableDom(page, timeoutMs);
      for (const variant of VARIANTS) {
        const variantId = `${app.language}-${variant.name}`;
        if (!VARIANT_FILTER.test(variantId)) continue;
        await applyVariant(phone, variant);
        await waitForStableDom(page, timeoutMs);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${variantId}/${stateName}.png`,
        });
        const violations =
          (await ACCESSIBILITY_CHECKS[variant.name]?.(page)) ?? [];
        expect.soft(violations, `${variantId}/${stateName}`).toEqual([]);
      }
      await applyVariant(phone, DEFAULT_VARIANT);
      await waitForStableDom(page, timeoutMs);
    }),

  captureLoadingState: ({ page, captureState }, use) =>
    use(async (stateName) => {
      await waitForStableDom(page, UNRELATED_CONTENT_TIMEOUT_MS);
      await captureState(stateName, { timeoutMs: LAYOUT_TIMEOUT_MS });
    }),

  /** Captures the screen while the engine request that `sendRequest` causes is pending, and again after it fails. */
  captureRequestStates: ({ page, captureState, captureLoadingState }, use) =>
    use(async (stateName, requestName, sendRequest) => {
      const hold = await holdEngineRequests(page, requestName);
      await sendRequest();
      await hold.waitForRequest();
      await captureLoadingState(`${stateName}-loading`);
      await hold.failRequests();
      await captureState(`${stateName}-failed`);
    }),
});
