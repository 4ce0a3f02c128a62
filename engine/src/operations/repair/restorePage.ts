import { concatBytes } from "../../bytes/concatBytes";
import { scanContent } from "../../pdf/content/scanContent";
import { INHERITED_PAGE_KEYS } from "../../pdf/pageDefaults";
import { LINE_FEED } from "../../pdf/syntax/ascii";
import { decodeStream } from "../../pdf/syntax/filters";
import {
  createDictionary,
  Dictionary,
  resolveValue,
  Stream,
  type PdfValue,
} from "../../pdf/syntax/values";

const SUBSTITUTE_FONT = createDictionary({
  Type: "Font",
  Subtype: "Type1",
  BaseFont: "Helvetica",
  Encoding: "WinAnsiEncoding",
});

type PageCondition = "intact" | "incomplete" | "lost";

export function tryDecodeStream(value: PdfValue): Uint8Array | null {
  const stream = resolveValue(value);
  try {
    return stream instanceof Stream ? decodeStream(stream) : null;
  } catch {
    return null;
  }
}

function copyInheritedEntries(page: Dictionary): void {
  const ancestors = new Set([page]);
  for (const ancestor of ancestors) {
    for (const key of INHERITED_PAGE_KEYS) {
      if (page.getResolved(key) === null && ancestor.getResolved(key) !== null)
        page.set(key, ancestor.get(key)!);
    }
    ancestors.add(ancestor.getDictionary("Parent") ?? page);
  }
}

function ensureDictionary(owner: Dictionary, key: string): Dictionary {
  if (!owner.getDictionary(key)) owner.set(key, new Dictionary());
  return owner.getDictionary(key)!;
}

/** Whether every object that a page names exists, in which case its content need not be read. */
function isComplete(page: Dictionary, streams: readonly PdfValue[]): boolean {
  const resources = page.getDictionary("Resources");
  if (!resources) return false;
  const named = ["Font", "XObject"]
    .filter((category) => resources.has(category))
    .flatMap((category) => [
      ...(resources.getDictionary(category)?.values() ?? [null]),
    ]);
  return [...streams, ...named].every(
    (value) => resolveValue(value) !== null && value !== SUBSTITUTE_FONT,
  );
}

/** Makes a page independent of its old tree, and replaces the fonts that it has lost. */
export function restorePage(page: Dictionary): PageCondition {
  copyInheritedEntries(page);
  const contents = page.get("Contents") ? [page.get("Contents")!] : [];
  const streams = contents.flatMap((value) => resolveValue(value));
  if (isComplete(page, streams)) return "intact";
  const parts = streams.map(tryDecodeStream).filter((part) => part !== null);
  if (parts.length === 0) return streams.length > 0 ? "lost" : "intact";

  const resources = ensureDictionary(page, "Resources");
  const references = scanContent(
    concatBytes(parts.flatMap((part) => [part, Uint8Array.of(LINE_FEED)])),
  ).filter(({ category }) => category === "Font" || category === "XObject");
  const missing = references.filter(({ category, name }) => {
    const resource = resources.getDictionary(category)?.getDictionary(name);
    return !resource || resource === SUBSTITUTE_FONT;
  });
  const missingFonts = missing.filter(({ category }) => category === "Font");
  for (const { name } of missingFonts)
    ensureDictionary(resources, "Font").set(name, SUBSTITUTE_FONT);

  if (missing.length === 0)
    return parts.length === streams.length ? "intact" : "incomplete";
  const drawsNothing =
    missing.length === references.length && missingFonts.length === 0;
  return drawsNothing ? "lost" : "incomplete";
}
