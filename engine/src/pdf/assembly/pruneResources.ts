import { SLASH } from "../syntax/ascii";
import { decodeStream } from "../syntax/filters";
import { Lexer } from "../syntax/Lexer";
import {
  Dictionary,
  resolveValue,
  Stream,
  toDictionary,
  type PdfValue,
} from "../syntax/values";

const CATEGORIES = [
  "XObject",
  "Font",
  "Pattern",
  "ExtGState",
  "Shading",
  "ColorSpace",
  "Properties",
];
/** Content uses these without naming them. */
const IMPLICIT_NAMES = ["DefaultGray", "DefaultRGB", "DefaultCMYK"];

/** By pruned owner: the names that it does not define, which viewers look up in its parent. */
const inheritedNames = new WeakMap<Dictionary, string[]>();

/** `owner` is a page, a form, a tiling pattern or a Type 3 font. Any other object has no content. */
function getContentStreams(owner: PdfValue, dictionary: Dictionary): Stream[] {
  const isContent =
    dictionary.getName("Subtype") === "Form" ||
    dictionary.has("PatternType") ||
    dictionary.has("BBox");
  const values = [
    ...(isContent ? [owner] : []),
    ...dictionary.getArray("Contents"),
    ...(dictionary.getDictionary("CharProcs")?.values() ?? []),
  ];
  return values.map(resolveValue).filter((value) => value instanceof Stream);
}

/** Returns every name token. A slash in a string adds a false one, which at worst keeps a resource. */
function scanNames(streams: Stream[]): Set<string> {
  const names = new Set(IMPLICIT_NAMES);
  for (const stream of streams) {
    const lexer = new Lexer(decodeStream(stream));
    while ((lexer.position = lexer.bytes.indexOf(SLASH, lexer.position)) >= 0)
      names.add(lexer.readName());
  }
  return names;
}

function findUsedNames(
  streams: Stream[],
  resources: Dictionary | undefined,
): Set<string> {
  try {
    return scanNames(streams);
  } catch {
    // A viewer draws the readable part of a damaged stream, which may use any resource.
    return new Set(
      CATEGORIES.flatMap((category) => [
        ...(resources?.getDictionary(category)?.keys() ?? []),
      ]),
    );
  }
}

/**
 * Reduces the resources of `owner`, and of what it draws, to those that its
 * content names. The source changes in place, since the result suits every output.
 */
function pruneResources(owner: PdfValue): string[] {
  const dictionary = toDictionary(owner);
  if (!dictionary) return [];
  const knownNames = inheritedNames.get(dictionary);
  if (knownNames) return knownNames;
  const undefinedNames: string[] = [];
  inheritedNames.set(dictionary, undefinedNames);

  const resources = dictionary.getDictionary("Resources");
  const pruned = new Dictionary();
  const names = findUsedNames(getContentStreams(owner, dictionary), resources);
  for (const name of names) {
    const categories = CATEGORIES.filter((category) =>
      resources?.getDictionary(category)?.has(name),
    );
    if (categories.length === 0) undefinedNames.push(name);
    for (const category of categories) {
      const resource = resources?.getDictionary(category)?.get(name) ?? null;
      pruned.set(
        category,
        (pruned.getDictionary(category) ?? new Dictionary()).set(
          name,
          resource,
        ),
      );
      const softMaskGroup = toDictionary(resource)
        ?.getDictionary("SMask")
        ?.get("G");
      for (const inheritedName of pruneResources(softMaskGroup ?? resource))
        names.add(inheritedName);
    }
  }
  if (resources) dictionary.set("Resources", pruned);
  return undefinedNames;
}

function listAppearanceStreams(annotation: Dictionary | undefined): Stream[] {
  return ["AP", "MK"]
    .flatMap((key) =>
      [...(annotation?.getDictionary(key)?.values() ?? [])].map(resolveValue),
    )
    .flatMap((value) =>
      value instanceof Dictionary
        ? [...value.values()].map(resolveValue)
        : [value],
    )
    .filter((value) => value instanceof Stream);
}

function listResources(page: Dictionary): PdfValue[] {
  const resources = page.getDictionary("Resources");
  return CATEGORIES.flatMap((category) => [
    ...(resources?.getDictionary(category)?.values() ?? []),
  ]);
}

/**
 * Pages often share one resource dictionary, which would bring the other pages' images along.
 * A page whose resources are all among `usedResources` adds nothing to the output, so it is not decoded.
 */
export function prunePageResources(
  page: Dictionary,
  usedResources: Set<PdfValue>,
): void {
  if (!listResources(page).every((resource) => usedResources.has(resource))) {
    pruneResources(page);
    for (const resource of listResources(page)) usedResources.add(resource);
  }
  page
    .getArray("Annots")
    .map(toDictionary)
    .flatMap(listAppearanceStreams)
    .forEach(pruneResources);
}
