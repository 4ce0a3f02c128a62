import type { OperationOutput } from "@sheaf/common/bridge/protocol";
import { formatPageRange } from "@sheaf/common/pages/formatPageRanges";
import { getPageIndexes, type PageRange } from "@sheaf/common/pages/pageRanges";
import {
  planBookmarkSplit,
  planSizeSplit,
  planSplit,
  type SplitPart,
} from "@sheaf/common/pages/planSplit";
import type {
  SplitOptions,
  SplitReport,
} from "@sheaf/common/tools/assembly/splitTool";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { assemblePages } from "../../pdf/assembly/assemblePages";
import { openSource } from "../../pdf/assembly/openSource";
import { readBookmarks } from "../../pdf/assembly/outline";
import type { Source } from "../../pdf/assembly/Source";
import type { OutputPdf } from "../../pdf/syntax/FileSerializer";
import { measureFile } from "../../pdf/syntax/measureFile";
import { writePdfFile } from "../../pdf/syntax/writePdfFile";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";

// A small part spends most of its time in round trips to the app, which these overlap.
const CONCURRENT_PART_COUNT = 12;

/** The document's attachments go to the part that has its first page. */
function assemblePart(source: Source, range: PageRange): OutputPdf {
  return assemblePages({
    pages: getPageIndexes(range).map((pageIndex) => ({
      page: source.getPage(pageIndex),
    })),
    mainSource: source,
    keepsAttachments: range.startPage === 1,
  });
}

export function planParts(
  source: Source,
  { mode, ...values }: SplitOptions,
): SplitPart[] {
  const pageCount = source.pages.length;
  if (mode === "bookmarks")
    return planBookmarkSplit(readBookmarks(source), pageCount);
  if (mode === "size")
    return planSizeSplit(values.maxPartBytes, pageCount, (range) =>
      measureFile(assemblePart(source, range)),
    );
  return planSplit({ mode, ...values }, pageCount);
}

async function writePart(
  source: Source,
  part: SplitPart,
  context: OperationContext,
): Promise<OperationOutput> {
  return {
    file: await writePdfFile(assemblePart(source, part), context),
    extension: "pdf",
    pageCount: part.endPage - part.startPage + 1,
    label: `${formatPageRange(part)} ${part.title ?? ""}`.trim(),
  };
}

export async function splitFile(
  [input]: OperationInputs,
  options: SplitOptions,
  context: OperationContext,
): Promise<SplitReport | null> {
  const source = await openSource(input, context);
  const parts = planParts(source, options);
  const outputs = await mapConcurrently(
    parts,
    CONCURRENT_PART_COUNT,
    (part, partIndex) => {
      context.reportProgress(partIndex, parts.length);
      return writePart(source, part, context);
    },
  );
  for (const { file, ...properties } of outputs)
    context.addOutput(file, properties);

  const { maxPartBytes } = options;
  const oversizedPageNumbers = parts
    .filter(({ sizeBytes }) => sizeBytes && sizeBytes > maxPartBytes)
    .map(({ startPage }) => startPage);
  return oversizedPageNumbers.length > 0
    ? { maxPartBytes, oversizedPageNumbers }
    : null;
}
