/** A browser scrolls even a clipped view to show the caret of an input in it. A phone never does. */
export function preventClippedScrolling(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      const isClipped =
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === "hidden";
      if (isClipped) target.scrollLeft = target.scrollTop = 0;
    },
    { capture: true },
  );
}
