const IDLE_INTERVAL_MS = 250;
const DEFAULT_TIMEOUT_MS = 8000;

/** Resolves once nothing is loading and the DOM stops changing, or after `timeoutMs`. A pulsing skeleton counts as a change. */
export function waitForStableDom(page, timeoutMs = DEFAULT_TIMEOUT_MS) {
  return page.evaluate(
    async ([idleIntervalMs, deadline]) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      const isLoading = () =>
        [...document.querySelectorAll("[aria-busy=true]")].some((element) =>
          element.checkVisibility(),
        );
      while ((hasChanged || isLoading()) && Date.now() < deadline) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, idleIntervalMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [IDLE_INTERVAL_MS, Date.now() + timeoutMs],
  );
}
