import type { PdfDict } from "@libpdf/core";
import { formatHexColor } from "@sheaf/common/color/formatHexColor";
import { BLACK } from "@sheaf/common/color/namedColors";
import type {
  FieldKind,
  ToggleMark,
  WidgetStyle,
} from "@sheaf/common/forms/FormField";
import { clamp } from "@sheaf/common/math/clamp";
import { TEXT_ALIGNMENTS, type FontStyle } from "@sheaf/common/text/textStyle";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  getResolver,
  readNumbers,
  readObjectText,
} from "../objects/readObjects";
import {
  findAcroForm,
  readInheritedNumber,
  readInheritedText,
} from "./fieldEntries";
import { parseDefaultAppearance } from "./parseDefaultAppearance";

/** By ZapfDingbats character. */
const MARK_BY_CAPTION: Record<string, ToggleMark> = {
  "4": "tick",
  "5": "cross",
  "6": "cross",
  "7": "cross",
  "8": "cross",
  l: "dot",
  n: "square",
};

/** Converts gray, RGB or CMYK components. Any other count means transparent. */
function formatColor(components: number[]): string | null {
  const [first = 0, , , black = 0] = components;
  const channels = {
    1: [first, first, first],
    3: components,
    4: components.slice(0, 3).map((ink) => (1 - ink) * (1 - black)),
  }[components.length];
  if (!channels) return null;
  return formatHexColor(
    channels.map((channel) => Math.round(clamp(channel, 0, 1) * 255)),
  );
}

/** `fontName` is a PostScript name or one of Acrobat's four-letter aliases. */
function matchFont(fontName: string): FontStyle {
  const bold = /bold|black|^(He|Ti|Co)B/i.test(fontName);
  const italic = /Italic|Oblique|^(He|Ti|Co)(It|Ob|BI|BO)$/.test(fontName);
  if (/cour|mono|consol|^Co..$/i.test(fontName))
    return { fontFamily: "mono", bold, italic };
  const isSerif = /times|^(?!.*sans).*serif|georgia|minion|garamond|^Ti..$/i;
  return {
    fontFamily: isSerif.test(fontName) ? "serif" : "sans",
    bold,
    italic,
  };
}

function readTextStyle(
  pdf: ObjectModel,
  widget: PdfDict,
): FontStyle & Pick<WidgetStyle, "fontSize" | "color"> {
  const resolver = getResolver(pdf);
  const acroForm = findAcroForm(pdf);
  const source =
    readInheritedText(pdf, widget, "DA") ||
    readObjectText(pdf, acroForm?.get("DA"));
  const { alias, fontSize, components } = parseDefaultAppearance(source);
  const font = acroForm
    ?.getDict("DR", resolver)
    ?.getDict("Font", resolver)
    ?.getDict(alias, resolver);
  return {
    ...matchFont(readObjectText(pdf, font?.get("BaseFont")) || alias),
    fontSize,
    color: formatColor(components) ?? BLACK,
  };
}

export function readWidgetStyle(
  pdf: ObjectModel,
  widget: PdfDict,
  kind: FieldKind,
): WidgetStyle {
  const resolver = getResolver(pdf);
  const characteristics = widget.getDict("MK", resolver);
  const border = widget.getDict("BS", resolver);
  const quadding =
    readInheritedNumber(pdf, widget, "Q") ??
    findAcroForm(pdf)?.getNumber("Q", resolver)?.value;
  return {
    bold: false,
    italic: false,
    ...readTextStyle(pdf, widget),
    align: TEXT_ALIGNMENTS[quadding ?? 0] ?? "left",
    backgroundColor: formatColor(readNumbers(pdf, characteristics?.get("BG"))),
    borderColor: formatColor(readNumbers(pdf, characteristics?.get("BC"))),
    borderWidth:
      border?.getNumber("W", resolver)?.value ??
      readNumbers(pdf, widget.get("Border"))[2] ??
      1,
    isUnderlined: readObjectText(pdf, border?.get("S")) === "U",
    mark:
      MARK_BY_CAPTION[
        readObjectText(pdf, characteristics?.get("CA")).charAt(0)
      ] ?? (kind === "radioGroup" ? "dot" : "tick"),
  };
}
