import { strFromU8 } from "fflate";
import type { Encryption } from "../syntax/encryption";
import type { OutputPdf } from "../syntax/FileSerializer";
import { generateFileId } from "../syntax/generateFileId";
import {
  ByteString,
  createDictionary,
  toIndirectObject,
  type IndirectObject,
  type PdfValue,
} from "../syntax/values";
import { copyDocumentSettings, mergeCatalogEntries } from "./catalog";
import { copyMetadata } from "./copyMetadata";
import { copyPage } from "./copyPage";
import { Excerpt } from "./Excerpt";
import { isPageBound } from "./isPageBound";
import { createPageLabels } from "./pageLabels";
import type { Source, SourcePage } from "./Source";
import { StructureTree } from "./StructureTree";

/** The first version with object streams. */
const MIN_VERSION = 1.5;

export interface OutputPage {
  page: SourcePage;
  /** Clockwise, added to the page's own rotation. */
  degrees?: number;
}

export interface Assembly {
  pages: readonly OutputPage[];
  /** The source whose metadata and viewer settings the output has. */
  mainSource: Source;
  /** Defaults to that of `mainSource`. */
  encryption?: Encryption;
  /** Whether the files attached to the documents, as opposed to pages, are kept. Defaults to true. */
  keepsAttachments?: boolean;
}

/** Assigns the nth occurrence of a page to the nth excerpt of its source. */
function assignExcerpts(
  pages: readonly OutputPage[],
): (OutputPage & { excerpt: Excerpt })[] {
  const excerptsBySource = new Map<Source, Excerpt[]>();
  const occurrenceCounts = new Map<SourcePage, number>();
  return pages.map(({ page, degrees }) => {
    const occurrenceIndex = occurrenceCounts.get(page) ?? 0;
    occurrenceCounts.set(page, occurrenceIndex + 1);
    const excerpts = excerptsBySource.get(page.source) ?? [];
    excerptsBySource.set(page.source, excerpts);
    const excerpt = (excerpts[occurrenceIndex] ??= new Excerpt(
      page.source,
      excerpts[0],
    ));
    excerpt.pages.add(page);
    return { page, degrees, excerpt };
  });
}

function createFileId(): PdfValue {
  const id = new ByteString(strFromU8(generateFileId(), true));
  return [id, id];
}

/** Builds a PDF from a page list, with everything that belongs to those pages and nothing of any other. */
export function assemblePages({
  pages,
  mainSource,
  encryption = mainSource.file.encryption,
  keepsAttachments = true,
}: Assembly): OutputPdf {
  const assignedPages = assignExcerpts(pages);
  const excerpts = [...new Set(assignedPages.map(({ excerpt }) => excerpt))];
  const mainExcerpt =
    excerpts.find(({ source }) => source === mainSource) ??
    new Excerpt(mainSource);

  const pageCopies = assignedPages.map(({ excerpt, page, degrees = 0 }) =>
    copyPage(excerpt, page, degrees),
  );
  const pageTree = toIndirectObject(
    createDictionary({
      Type: "Pages",
      Count: pages.length,
      Kids: pageCopies.map(({ object }) => object),
    }),
  );
  for (const { dictionary } of pageCopies) dictionary.set("Parent", pageTree);

  const structureTree = new StructureTree(excerpts);
  const catalog = toIndirectObject(
    createDictionary({
      Type: "Catalog",
      Pages: pageTree,
      PageLabels: createPageLabels(pages.map(({ page }) => page)),
      ...copyDocumentSettings(mainExcerpt),
      Metadata: copyMetadata(mainExcerpt, excerpts),
      ...mergeCatalogEntries(excerpts, keepsAttachments),
      ...(!structureTree.isEmpty && {
        StructTreeRoot: structureTree.rootObject,
        MarkInfo: createDictionary({ Marked: true }),
      }),
    }),
  );

  const substitutions = new Map<IndirectObject, IndirectObject>(
    [catalog, pageTree, structureTree.rootObject].map((object) => [
      object,
      object,
    ]),
  );
  for (const excerpt of excerpts) excerpt.registerCopies(substitutions);
  const versions = excerpts.map(({ source }) => Number(source.file.version));
  return {
    version: Math.max(
      MIN_VERSION,
      Number(mainSource.file.version),
      ...versions,
    ).toFixed(1),
    trailer: createDictionary({
      Root: catalog,
      Info: mainSource.file.trailer.has("Info")
        ? toIndirectObject(mainSource.file.trailer.getResolved("Info"))
        : undefined,
      ID: encryption?.fileId ?? createFileId(),
    }),
    encryption,
    substituteObject: (object) =>
      substitutions.get(object) ??
      (object.value === null || isPageBound(object.value) ? null : object),
  };
}
