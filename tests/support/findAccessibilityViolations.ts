import { AxeBuilder } from "@axe-core/playwright";

const FAILING_IMPACTS = ["serious", "critical"];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  "input",
  "textarea",
  ...["button", "checkbox", "link", "radio", "slider", "switch", "tab"].map(
    (role) => `[role=${role}]`,
  ),
].join();

/** `ruleIds` defaults to all rules. */
async function findAxeViolations(page, ruleIds?) {
  // The engine's iframe has no interface. Legacy mode skips the extra page that frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"], runOnly: ruleIds })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${html} ${failureSummary}`.replace(/\s+/g, " "),
      ),
    );
}

/** Controls on a PDF page are exempt, because the document and the zoom set their size. */
export function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[data-testid^="page-"]'))
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `target-size: "${control.ariaLabel ?? control.textContent}" is ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Returns one line per element that has a serious or critical axe violation, or is too small for a thumb. */
export async function findAccessibilityViolations(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTargets(page)),
  ];
}

export function findContrastViolations(page) {
  return findAxeViolations(page, ["color-contrast"]);
}
