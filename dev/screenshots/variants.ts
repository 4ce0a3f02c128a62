const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export const VARIANTS = [
  ...Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    ["light", "dark"].map((colorScheme) => ({
      ...device,
      name: `${deviceName}-${colorScheme}`,
      colorScheme,
      textSize: "100%",
    })),
  ),
  {
    ...DEVICES.phone,
    name: "large-text",
    colorScheme: "light",
    textSize: "130%",
  },
];

/** The variant in which scenes are operated. */
export const [DEFAULT_VARIANT] = VARIANTS;

/** Runs in the page. As on a phone, icons and text on a PDF page keep their size. */
function setTextSize(textSize) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    body { text-size-adjust: ${textSize}; }
    [aria-hidden="true"], [data-testid^="page-"] { text-size-adjust: 100%; }`);
  document.adoptedStyleSheets = [styleSheet];
}

export async function applyVariant(
  { page, cdpSession },
  { width, height, insets, colorScheme, textSize },
) {
  await Promise.all([
    page.setViewportSize({ width, height }),
    page.emulateMedia({ colorScheme }),
    page.evaluate(setTextSize, textSize),
    cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets }),
  ]);
}
