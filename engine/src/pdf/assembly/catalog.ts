import {
  createKeyedTree,
  readKeyedTree,
  type TreeEntries,
} from "../syntax/keyedTrees";
import { decodeText, encodeText } from "../syntax/textStrings";
import {
  ByteString,
  createDictionary,
  toIndirectObject,
  type Dictionary,
  type DictionaryEntries,
} from "../syntax/values";
import { copyAction, copyDestination } from "./actions";
import { createDestinationTree } from "./destinations";
import type { Excerpt } from "./Excerpt";
import { createAcroForm } from "./form";
import { NameScope } from "./NameScope";
import { createOptionalContent } from "./optionalContent";
import { createOutline } from "./outline";
import type { Source } from "./Source";

const SETTING_KEYS = [
  "Lang",
  "ViewerPreferences",
  "PageLayout",
  "PageMode",
  "OutputIntents",
  "Extensions",
  "Version",
  "URI",
  "AA",
];

/** Whether the source's pages are only a placeholder for a form that the viewer lays out from XFA. */
export function isDynamicForm({ catalog }: Source): boolean {
  return catalog.getResolved("NeedsRendering") === true;
}

function mergeNameTrees(
  sources: readonly Source[],
  treeKey: string,
): Dictionary | undefined {
  const scope = new NameScope();
  const merged: TreeEntries = new Map();
  for (const { catalog } of sources) {
    const entries = [
      ...readKeyedTree(
        catalog.getDictionary("Names")?.getDictionary(treeKey),
        "Names",
      ),
    ].map(([key, value]) => ({
      key,
      value,
      name: decodeText(new ByteString(String(key))),
    }));
    const renames = scope.reserveNames(entries.map(({ name }) => name));
    for (const { key, value, name } of entries) {
      const newName = renames.get(name);
      merged.set(newName ? encodeText(newName).binary : key, value);
    }
  }
  return createKeyedTree(merged, "Names");
}

function pickEntries({ catalog }: Source, keys: string[]): DictionaryEntries {
  return Object.fromEntries(keys.map((key) => [key, catalog.get(key)]));
}

/** Returns the catalog entries that one source decides for the whole output. */
export function copyDocumentSettings(excerpt: Excerpt): DictionaryEntries {
  const openAction = excerpt.source.catalog.getResolved("OpenAction");
  return {
    ...pickEntries(excerpt.source, SETTING_KEYS),
    OpenAction: Array.isArray(openAction)
      ? copyDestination(excerpt, openAction)
      : copyAction(excerpt, openAction),
  };
}

/** Returns the catalog entries that every source adds to. */
export function mergeCatalogEntries(
  excerpts: readonly Excerpt[],
  keepsAttachments: boolean,
): DictionaryEntries {
  const firstExcerpts = excerpts.filter(({ isRepeat }) => !isRepeat);
  const sources = firstExcerpts.map(({ source }) => source);
  const attachmentSources = keepsAttachments ? sources : [];
  const form = createAcroForm(excerpts);
  // Beside other pages, a dynamic form would hide them all.
  const soleDynamicForm =
    sources.length === 1 ? sources.find(isDynamicForm) : undefined;
  return {
    Outlines: createOutline(firstExcerpts),
    AcroForm: form && toIndirectObject(form),
    OCProperties: createOptionalContent(firstExcerpts),
    Threads: firstExcerpts.flatMap(({ source, omitsPages }) =>
      omitsPages ? [] : source.catalog.getArray("Threads"),
    ),
    AF: attachmentSources.flatMap(({ catalog }) => catalog.getArray("AF")),
    Names: createDictionary({
      Dests: createDestinationTree(firstExcerpts),
      EmbeddedFiles: mergeNameTrees(attachmentSources, "EmbeddedFiles"),
      JavaScript: mergeNameTrees(sources, "JavaScript"),
    }),
    ...(soleDynamicForm &&
      pickEntries(soleDynamicForm, ["AcroForm", "NeedsRendering"])),
  };
}
