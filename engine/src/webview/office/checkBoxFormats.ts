import { readNumber } from "./workbookParts";

/** The library formats TRUE and FALSE as text. Conditional formats need the value unchanged. */
const FORMAT_CODES = [';;;"☐"', ';;;"☑"'];
const LAST_BUILT_IN_ID = 163;

function appendNumberFormat(styleSheet: Document, formatCode: string): string {
  const root = styleSheet.documentElement;
  const numberFormats =
    root.querySelector(":scope > numFmts") ??
    styleSheet.createElementNS(root.namespaceURI, "numFmts");
  root.prepend(numberFormats);
  const lastId = [...styleSheet.querySelectorAll("numFmt")].reduce(
    (max, element) => Math.max(max, readNumber(element, "numFmtId", 0)),
    LAST_BUILT_IN_ID,
  );
  const numberFormat = styleSheet.createElementNS(root.namespaceURI, "numFmt");
  numberFormat.setAttribute("numFmtId", String(lastId + 1));
  numberFormat.setAttribute("formatCode", formatCode);
  numberFormats.append(numberFormat);
  return String(lastId + 1);
}

/** Returns, for each check box among the first `styleCount` styles, the style indexes of its unchecked and checked copy. */
export function appendCheckBoxFormats(
  styleSheet: Document,
  styleCount: number,
): Map<number, number[]> {
  const formats = [...styleSheet.querySelectorAll(":root > cellXfs > xf")];
  const indexesByStyle = new Map<number, number[]>();
  let numberFormatIds: string[] | undefined;
  let nextIndex = formats.length;
  for (const [index, format] of formats.slice(0, styleCount).entries()) {
    // A check box is the only cell control that Excel stores this way.
    if (!format.querySelector("xfComplement")) continue;
    numberFormatIds ??= FORMAT_CODES.map((code) =>
      appendNumberFormat(styleSheet, code),
    );
    const copyIndexes = numberFormatIds.map((id) => {
      const copy = format.cloneNode(true) as Element;
      copy.setAttribute("numFmtId", id);
      copy.setAttribute("applyNumberFormat", "1");
      format.parentElement?.append(copy);
      return nextIndex++;
    });
    indexesByStyle.set(index, copyIndexes);
  }
  return indexesByStyle;
}
