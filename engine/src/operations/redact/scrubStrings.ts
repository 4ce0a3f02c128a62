import { PdfArray, PdfDict, PdfString } from "@libpdf/core";
import { createTextFinder, type TextFinder } from "@sheaf/common/text/findText";
import {
  getChild,
  listContainers,
  replaceValues,
  type PdfContainer,
} from "../../pdf/content/objectGraph";
import type { ResourceUse } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { resolveObject } from "../../pdf/objects/readObjects";
import { inlineDestinations, listDestinationNames } from "./inlineDestinations";
import { listInlineStrings, replaceInlineStrings } from "./inlineStrings";

/** Strings that readers interpret. A short term would otherwise corrupt them. */
const TECHNICAL_KEYS = new Set(
  "CharSet CreationDate DA FontFamily ID Lang M ModDate Ordering Panose Registry".split(
    " ",
  ),
);
const STANDARD_INFO_KEY =
  /^(Author|CreationDate|Creator|Keywords|ModDate|Producer|Subject|Title|Trapped)$/;
/** Links and identifiers join a name's words with these. The substitute keeps each offset. */
const WORD_SEPARATOR = /%20|[-_+.]/g;
const REPLACEMENT = "█";

function listTextStrings(
  pdf: ObjectModel,
  container: PdfContainer,
): PdfString[] {
  const isColorSpace =
    container instanceof PdfArray && container.at(0)?.type === "name";
  if (isColorSpace) return [];
  const values =
    container instanceof PdfDict
      ? [...container].flatMap(([key, value]) =>
          TECHNICAL_KEYS.has(key.value) ? [] : [value],
        )
      : container.toArray();
  return values
    .map((value) => resolveObject(pdf, value))
    .filter((value) => value instanceof PdfString);
}

function createCopyFinder(term: string): TextFinder {
  const findTerm = createTextFinder(term);
  const findEscapedTerm = createTextFinder(
    new URLSearchParams({ "": term }).toString().slice(1),
  );
  return (text) => [
    ...findTerm(text),
    ...findTerm(
      text.replace(WORD_SEPARATOR, ({ length }) => " ".repeat(length)),
    ),
    ...findEscapedTerm(text),
  ];
}

function scrubText(text: string, finders: readonly TextFinder[]): string {
  const units = text.split("");
  const ranges = finders.flatMap((findRanges) => findRanges(text));
  for (const { start, end } of ranges) units.fill("", start, end);
  for (const { start } of ranges) units[start] = REPLACEMENT;
  return units.join("");
}

/**
 * Removes `terms` from properties, bookmarks, tags, links and every other
 * string that no page displays. Returns whether there were any.
 */
export function scrubStrings(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
  terms: Iterable<string>,
): boolean {
  const containers = listContainers(pdf);
  const texts = new Map(
    containers
      .flatMap((container) => listTextStrings(pdf, container))
      .map((string) => [string, string.asString()]),
  );
  const inlineStrings = listInlineStrings(pdf, uses);
  const info = getChild(pdf, pdf.trailer, "Info");
  const customKeys = Array.from(
    info?.keys() ?? [],
    ({ value }) => value,
  ).filter((key) => !STANDARD_INFO_KEY.test(key));
  const allText = [
    ...texts.values(),
    ...listDestinationNames(pdf),
    ...customKeys,
    ...inlineStrings.flatMap(({ strings }) => strings.map(({ text }) => text)),
  ].join("\0");
  const finders = [...terms]
    .map(createCopyFinder)
    .filter((findRanges) => findRanges(allText).length > 0);
  if (finders.length === 0) return false;

  const hasTerm = (text: string): boolean => scrubText(text, finders) !== text;
  inlineDestinations(pdf, containers, hasTerm);
  replaceValues(containers, (value) => {
    const string = resolveObject(pdf, value);
    const text = string instanceof PdfString && texts.get(string);
    if (!text) return undefined;
    const scrubbed = scrubText(text, finders);
    return scrubbed === text ? undefined : PdfString.fromString(scrubbed);
  });
  for (const entry of inlineStrings)
    replaceInlineStrings(pdf, entry, (text) => scrubText(text, finders));
  for (const key of customKeys.filter(hasTerm)) info?.delete(key);
  return true;
}
