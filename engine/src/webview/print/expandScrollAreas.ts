const SCROLLING_OVERFLOW = /auto|scroll/;
const EXPANDED_STYLES = {
  overflow: "visible",
  height: "auto",
  "max-height": "none",
};

/** Paper does not scroll, so each scroll area and its ancestors grow to their content. `root` must be sanitized. */
export function expandScrollAreas(root: HTMLElement): void {
  // Styles are computed only in a document. The shadow root confines them.
  const host = document.createElement("div");
  host.style.setProperty("display", "none", "important");
  host.attachShadow({ mode: "open" }).append(root);
  document.body.append(host);
  const elements = new Set(
    [
      ...root.querySelectorAll<HTMLElement>("body :not(textarea, select)"),
    ].filter((element) =>
      SCROLLING_OVERFLOW.test(getComputedStyle(element).overflow),
    ),
  );
  host.remove();

  for (const { style, parentElement } of elements) {
    for (const [name, value] of Object.entries(EXPANDED_STYLES))
      style.setProperty(name, value, "important");
    if (parentElement) elements.add(parentElement);
  }
}
