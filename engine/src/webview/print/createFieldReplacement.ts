const TEXT_TYPES = ["textarea", "text", "email", "url", "search", "tel"];
/** A rule that selects the field by its tag name no longer matches the replacement. */
const COPIED_PROPERTIES = [
  "display",
  "visibility",
  "opacity",
  "box-sizing",
  "width",
  "padding",
  "border",
  "font-family",
  "font-size",
];

/** Returns an element that wraps the text of a field and continues across pages, or null if the text fits one line. */
export function createFieldReplacement(
  field: HTMLInputElement | HTMLTextAreaElement,
  style: CSSStyleDeclaration,
): HTMLElement | null {
  const { type, value } = field;
  const columnCount = "cols" in field ? field.cols : field.size;
  const fitsOneLine = value.length <= columnCount && !value.includes("\n");
  if (!TEXT_TYPES.includes(type) || fitsOneLine || !value.trim()) return null;

  const replacement = document.createElement("span");
  for (const attribute of field.attributes)
    replacement.setAttributeNode(attribute.cloneNode() as Attr);
  for (const name of COPIED_PROPERTIES)
    replacement.style.setProperty(name, style.getPropertyValue(name));
  Object.assign(replacement.style, {
    minHeight: style.height,
    maxWidth: "100%",
    whiteSpace: "pre-wrap",
    overflowWrap: "anywhere",
  });
  // A page break would cut through a line of an inline block.
  if (type === "textarea" && style.display !== "none")
    replacement.style.display = "block";
  replacement.textContent = value;
  return replacement;
}
