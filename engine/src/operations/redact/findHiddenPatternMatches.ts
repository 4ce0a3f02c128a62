import { PdfDict } from "@libpdf/core";
import type { SensitivePattern } from "@sheaf/common/tools/privacy/redactTool";
import { listContainersWithNames } from "../../pdf/content/listContainersWithNames";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { getResolver } from "../../pdf/objects/readObjects";
import { PATTERN_FINDERS } from "./patterns/patternFinders";

/** Other strings hold identifiers, which can have the shape of a phone or card number. */
const PROSE_KEYS = ["Title", "Author", "Subject", "Keywords", "Alt"];
const CONTACT_URI = /^(mailto|tel|sms):/i;

function listSearchedTexts(pdf: ObjectModel, dict: PdfDict): string[] {
  const readText = (key: string): string =>
    dict.getString(key, getResolver(pdf))?.asString() ?? "";
  const uri = readText("URI");
  return [...PROSE_KEYS.map(readText), CONTACT_URI.test(uri) ? uri : ""];
}

/** Returns the matches of `patterns` in properties, bookmarks, tags and links. */
export function findHiddenPatternMatches(
  pdf: ObjectModel,
  patterns: readonly SensitivePattern[],
): string[] {
  if (patterns.length === 0) return [];
  const text = listContainersWithNames(pdf, new Set([...PROSE_KEYS, "URI"]))
    .filter((container) => container instanceof PdfDict)
    .flatMap((dict) => listSearchedTexts(pdf, dict).filter(Boolean))
    .join("\0");
  return patterns
    .flatMap((pattern) => PATTERN_FINDERS[pattern](text))
    .map(({ start, end }) => text.slice(start, end));
}
