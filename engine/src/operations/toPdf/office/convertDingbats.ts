import { DINGBAT_FAMILY, findDingbat, isDingbatFont } from "./dingbatFonts";
import {
  formatRun,
  formatRunSplit,
  formatText,
  readRunProperties,
  rewriteRuns,
} from "./wordRuns";

const FONTS = /<w:rFonts\b[^>]*>/;
const TEXT_OR_SYMBOL = /<w:t(?: [^>]*)?>([^<]*)<\/w:t>|<w:sym [^>]*\/>/g;
const CHARACTER_OR_REFERENCE = /&#?(\w+);|./gsu;
const ENTITY_CHARACTERS = new Map(
  Object.entries({ amp: "&", lt: "<", gt: ">", quot: '"', apos: "'" }),
);
const DINGBAT_FONTS = `<w:rFonts w:ascii="${DINGBAT_FAMILY}" w:hAnsi="${DINGBAT_FAMILY}" w:eastAsia="${DINGBAT_FAMILY}" w:cs="${DINGBAT_FAMILY}"/>`;

function readAttribute(tag: string, name: string): string {
  return new RegExp(`${name}="([^"]*)"`).exec(tag)?.[1] ?? "";
}

function convertText(xmlText: string, fontName: string): string {
  return xmlText.replace(CHARACTER_OR_REFERENCE, (token, name?: string) => {
    const character = name ? ENTITY_CHARACTERS.get(name) : token;
    // With a leading zero, both "65" and "x41" are number literals.
    const code = character?.codePointAt(0) ?? Number(`0${name}`);
    return findDingbat(fontName, code) ?? token;
  });
}

function convertSymbol(tag: string): string | undefined {
  return findDingbat(
    readAttribute(tag, "w:font"),
    parseInt(readAttribute(tag, "w:char"), 16),
  );
}

function convertRun(run: string): string {
  const properties = readRunProperties(run);
  const fontName = readAttribute(FONTS.exec(properties)?.[0] ?? "", "w:ascii");
  const dingbatProperties = DINGBAT_FONTS + properties.replace(FONTS, "");
  return run.replace(TEXT_OR_SYMBOL, (element, text?: string) => {
    if (text !== undefined && !isDingbatFont(fontName)) return element;
    const dingbats =
      text === undefined ? convertSymbol(element) : convertText(text, fontName);
    return dingbats
      ? formatRunSplit(
          formatRun(formatText(dingbats), dingbatProperties),
          properties,
        )
      : element;
  });
}

/** The library measures Wingdings and Webdings with the system's fonts, which lack many of their symbols. */
export function convertDingbats(xml: string): string {
  return /(?:wing|web)dings/i.test(xml) ? rewriteRuns(xml, convertRun) : xml;
}
