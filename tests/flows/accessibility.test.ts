import { SAMPLES } from "../../dev/screenshots/samples";
import { waitForStableDom } from "../../dev/screenshots/waitForStableDom";
import { CanvasDriver } from "../support/CanvasDriver";
import { findAccessibilityViolations } from "../support/findAccessibilityViolations";
import { expect, test } from "../support/flowTest";

async function openCanvas(phone, toolName) {
  await phone.openTool(toolName, [SAMPLES.invoice]);
  await new CanvasDriver(phone).getPage().waitFor();
}

/** `npm run screenshots` checks the other screens, and the dark theme. */
const SCREEN_OPENERS = {
  Tools: (phone) => phone.tapControl("Tools", "tab"),
  Files: (phone) => phone.tapControl("Files", "tab"),
  Settings: (phone) => phone.tapControl("Settings", "tab"),
  Editor: (phone) => openCanvas(phone, "Edit PDF"),
  Viewer: (phone) => openCanvas(phone, "Read PDF"),
  Tool: async (phone) => {
    await phone.openTool("Compress PDF", [SAMPLES.invoice]);
    await phone.getControl("Run").waitFor();
  },
  "Page grid": async (phone) => {
    await phone.openTool("Organize pages", [SAMPLES.application]);
    await phone.tapControl("Page 1", "checkbox");
  },
  Result: async (phone) => {
    await phone.openTool("Reverse pages", [SAMPLES.application]);
    await phone.tapControl("Run");
    await phone.getControl("Save to device").waitFor();
  },
};

for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS))
  test(`the ${screenName} screen has no serious accessibility violation`, async ({
    phone,
    page,
  }) => {
    await openScreen(phone);
    await waitForStableDom(page);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
