import { rewritePackageParts } from "../../operations/toPdf/office/rewritePackageParts";
import { markFills } from "./fillCharacters";
import { appendCheckBoxFormats } from "./checkBoxFormats";
import { parseXml, readBoolean, readNumber } from "./workbookParts";

const STYLES_PART = /^xl\/styles\.xml$/;
export const DEFAULT_FONT_SIZE = 11;
/** By the value of `readingOrder`. */
const DIRECTIONS = ["auto", "ltr", "rtl"] as const;

export interface CellStyle {
  fontName: string;
  /** In points. */
  fontSize: number;
  direction: (typeof DIRECTIONS)[number];
  hasGeneralFormat: boolean;
  hasGeneralAlignment: boolean;
  wrapsText: boolean;
  /** The style indexes of its copies. */
  shrunkIndex: number;
  rightAlignedIndex: number;
  /** Unchecked, then checked. Undefined unless the style shows a check box. */
  checkBoxIndexes?: number[];
}

function copyWithAlignment(
  format: Element,
  name: string,
  value: string,
): Element {
  const copy = format.cloneNode(true) as Element;
  const alignment =
    copy.querySelector("alignment") ??
    format.ownerDocument.createElementNS(format.namespaceURI, "alignment");
  alignment.setAttribute(name, value);
  copy.setAttribute("applyAlignment", "1");
  copy.prepend(alignment);
  return copy;
}

function appendVariants(styleSheet: Document): CellStyle[] {
  const fonts = styleSheet.querySelectorAll(":root > fonts > font");
  const formats = [...styleSheet.querySelectorAll(":root > cellXfs > xf")];
  return formats.map((format, index) => {
    format.parentElement?.append(
      copyWithAlignment(format, "shrinkToFit", "1"),
      copyWithAlignment(format, "horizontal", "right"),
    );
    const font = fonts[readNumber(format, "fontId", 0)];
    const alignment = format.querySelector("alignment");
    return {
      fontName: font?.querySelector("name")?.getAttribute("val") ?? "",
      fontSize: readNumber(font?.querySelector("sz"), "val", DEFAULT_FONT_SIZE),
      direction: DIRECTIONS[readNumber(alignment, "readingOrder", 0)] ?? "auto",
      hasGeneralFormat: readNumber(format, "numFmtId", 0) === 0,
      hasGeneralAlignment:
        (alignment?.getAttribute("horizontal") ?? "general") === "general",
      wrapsText: readBoolean(alignment, "wrapText"),
      shrunkIndex: formats.length + 2 * index,
      rightAlignedIndex: formats.length + 2 * index + 1,
    };
  });
}

/** The layout library lets a cell take another style, but neither reports nor adds styles. */
export function addStyleVariants(original: Uint8Array<ArrayBuffer>): {
  archive: Uint8Array<ArrayBuffer>;
  styles: CellStyle[];
} {
  let styles: CellStyle[] = [];
  const archive = rewritePackageParts(original, STYLES_PART, (xml) => {
    const styleSheet = parseXml(xml);
    if (styleSheet.querySelector("parsererror")) return xml;
    markFills(styleSheet);
    const variants = appendVariants(styleSheet);
    const checkBoxIndexes = appendCheckBoxFormats(styleSheet, variants.length);
    styles = variants.map((style, index) => ({
      ...style,
      checkBoxIndexes: checkBoxIndexes.get(index),
    }));
    return new XMLSerializer().serializeToString(styleSheet);
  });
  return { archive, styles };
}
