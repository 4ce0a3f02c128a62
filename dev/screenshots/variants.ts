import { waitForStableDom } from "./waitForStableDom";

const INSETS_TIMEOUT_MS = 500;
const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

function getThemeVariants(deviceName) {
  return ["light", "dark"].map((colorScheme) => ({
    ...DEVICES[deviceName],
    name: `${deviceName}-${colorScheme}`,
    colorScheme,
    textSize: "100%",
  }));
}

export const VARIANTS = [
  ...getThemeVariants("phone"),
  {
    ...DEVICES.phone,
    name: "large-text",
    colorScheme: "light",
    textSize: "130%",
  },
  ...getThemeVariants("small"),
  ...getThemeVariants("tablet"),
];

/** The variant in which scenes are operated. */
export const [DEFAULT_VARIANT] = VARIANTS;

/** Runs in the page. As on a phone, icons, the progress ring and text on a PDF page keep their size. */
function setTextSize(textSize) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    body { text-size-adjust: ${textSize}; }
    [aria-hidden="true"], [role="progressbar"], [data-testid^="page-"] { text-size-adjust: 100%; }`);
  document.adoptedStyleSheets = [styleSheet];
}

export async function applyVariant(
  { page, cdpSession },
  { width, height, insets, colorScheme, textSize },
) {
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
  // On the web, onLayout ignores a change of padding, so insets must apply before the resize.
  if (page.viewportSize().width !== width)
    await waitForStableDom(page, INSETS_TIMEOUT_MS);
  await Promise.all([
    page.setViewportSize({ width, height }),
    page.emulateMedia({ colorScheme }),
    page.evaluate(setTextSize, textSize),
  ]);
}
