import { createFieldReplacement } from "./createFieldReplacement";
import { getFittingStyles, type Styles } from "./getFittingStyles";

const SCROLLING_OVERFLOW = /auto|scroll/;
const EXPANDED_STYLES = {
  overflow: "visible",
  height: "auto",
  "max-height": "none",
};

function overrideStyles({ style }: HTMLElement, styles: Styles): void {
  for (const [name, value] of Object.entries(styles))
    style.setProperty(name, value, "important");
}

/**
 * Paper does not scroll, so scroll areas, text fields and their ancestors grow to their content,
 * and wide elements are fitted to `pageWidth`, in pixels. `root` must be sanitized.
 */
export function revealClippedContent(
  root: HTMLElement,
  pageWidth: number,
): void {
  const expandedElements = new Set<HTMLElement>();
  const fittingStyles = new Map<HTMLElement, Styles>();
  const replacements = new Map<HTMLElement, HTMLElement>();

  // Styles are computed only in a document. The shadow root confines them.
  const host = document.createElement("div");
  host.style.setProperty("display", "none", "important");
  host.attachShadow({ mode: "open" }).append(root);
  document.body.append(host);
  for (const element of root.querySelectorAll<HTMLElement>(
    "body, body :not(select, svg *)",
  )) {
    const style = getComputedStyle(element);
    if (element.matches("input, textarea")) {
      const replacement = createFieldReplacement(
        element as HTMLInputElement | HTMLTextAreaElement,
        style,
      );
      if (replacement) replacements.set(element, replacement);
      continue;
    }
    if (SCROLLING_OVERFLOW.test(style.overflow)) expandedElements.add(element);
    const styles = getFittingStyles(element, style, pageWidth);
    if (styles) fittingStyles.set(element, styles);
  }
  host.remove();

  for (const [field, replacement] of replacements) {
    field.replaceWith(replacement);
    expandedElements.add(replacement);
  }
  for (const element of expandedElements) {
    overrideStyles(element, EXPANDED_STYLES);
    if (element.parentElement) expandedElements.add(element.parentElement);
  }
  for (const [element, styles] of fittingStyles)
    overrideStyles(element, styles);
}
