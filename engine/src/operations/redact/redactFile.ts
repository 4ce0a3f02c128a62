import { PdfStream } from "@libpdf/core";
import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { getDisplayToPdfMatrix } from "@sheaf/common/geometry/pageTransform";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type {
  RedactOptions,
  RedactReport,
} from "@sheaf/common/tools/privacy/redactTool";
import { dropUnusedResources } from "../../pdf/content/dropUnusedResources";
import { isImage } from "../../pdf/content/objectGraph";
import { listUsesByPage } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { PageContentWriter } from "../../pdf/objects/PageContentWriter";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import { assertSamePageSizes } from "../../pdf/removal/assertSamePageSizes";
import type { ContentRemoval } from "../../pdf/removal/ContentRemoval";
import { removeContent } from "../../pdf/removal/removeContent";
import { spareGrazedLetters } from "../../pdf/removal/spareGrazedLetters";
import {
  formatOperator,
  transformOperators,
} from "../../pdf/writing/operators";
import type { OperationInputs } from "../../worker/bindings";
import { releaseAfterWriting } from "../../worker/fileParts";
import type { OperationContext } from "../../worker/OperationContext";
import { eraseNestedMatches } from "./eraseNestedMatches";
import { eraseZeroSizeMatches } from "./eraseZeroSizeMatches";
import { extendOverInk } from "./extendOverInk";
import { findHiddenPatternMatches } from "./findHiddenPatternMatches";
import {
  createSearchFinder,
  findAreaMarks,
  findMatchMarks,
  type Mark,
} from "./findMarks";
import { getRedactionSource } from "./RedactionSource";
import { removeUnsearchedData } from "./removeUnsearchedData";
import { scrubStrings } from "./scrubStrings";

/** Glyph boxes are rounded, and those of an OCR layer can have no area. */
const ROUNDING_MARGIN = 0.02;
/** Everything on a page lies outside this, including what its crop box hides. */
const OFF_PAGE_RECT: Rect = { x: -20_000, y: -20_000, w: 1, h: 1 };
/** Shorter text under a box, such as "the", identifies nothing elsewhere in the file. */
const MIN_COPY_LENGTH = 4;

function toRemovals({
  pageIndex,
  rects,
  isWholePage,
  isWatermark,
}: Mark): ContentRemoval[] {
  const removals = rects.map((rect): ContentRemoval => ({
    pageIndex,
    rect: inflateRect(rect, ROUNDING_MARGIN),
    scope: isWatermark ? "diagonalText" : "all",
  }));
  if (isWholePage)
    removals.push({ pageIndex, rect: OFF_PAGE_RECT, scope: "outside" });
  return removals;
}

function paintMarks(pdf: ObjectModel, marks: readonly Mark[]): void {
  const pathsByPage = new Map<number, string[]>();
  for (const { pageIndex, rects } of marks) {
    for (const { x, y, w, h } of rects)
      appendToGroup(
        pathsByPage,
        pageIndex,
        formatOperator([x, y, w, h], "re f"),
      );
  }
  const writer = new PageContentWriter(pdf);
  for (const [pageIndex, paths] of pathsByPage) {
    const page = pdf.getPage(pageIndex)!.dict;
    const matrix = getDisplayToPdfMatrix(readPageGeometry(pdf, page));
    writer.appendContent(
      page,
      transformOperators(matrix, `0 g\n${paths.join("")}`),
    );
  }
}

export async function redactFile(
  [input]: OperationInputs,
  options: RedactOptions,
  context: OperationContext,
): Promise<RedactReport> {
  const source = await getRedactionSource(input, context);
  const { marks: matchMarks, unsearchedPageIndexes } = await findMatchMarks(
    source,
    options,
    context,
  );
  const marks = [
    ...extendOverInk(source, matchMarks),
    ...findAreaMarks(source.document, options),
  ];
  const { pdf } = source;
  assertSamePageSizes(pdf, source.document, marks);
  const rasterizedPageIndexes = await removeContent(
    pdf,
    spareGrazedLetters(source.document, marks.flatMap(toRemovals)),
    {
      context,
      onProgress: (index, count) => context.reportProgress(index, count),
    },
  );

  const removedAttachmentCount = removeUnsearchedData(pdf);
  const usesByPage = listUsesByPage(pdf);
  const findRanges = createSearchFinder(options);
  const hiddenCount =
    (await eraseZeroSizeMatches(pdf, usesByPage, findRanges)) +
    (await eraseNestedMatches(pdf, usesByPage.flat(), findRanges));
  const uses = (hiddenCount > 0 ? listUsesByPage(pdf) : usesByPage).flat();
  const markCount = marks.length + hiddenCount;
  dropUnusedResources(pdf, uses);
  const coveredTexts = marks
    .flatMap(({ texts }) => texts)
    .filter(({ length }) => length >= MIN_COPY_LENGTH);
  const hadCopies = scrubStrings(
    pdf,
    uses,
    new Set([
      ...options.searchTerms,
      ...coveredTexts,
      ...findHiddenPatternMatches(pdf, options.searchPatterns),
    ]),
  );
  if (markCount === 0 && !hadCopies) {
    const code =
      unsearchedPageIndexes.length > 0 ? "SCANS_NOT_SEARCHED" : "NO_MATCHES";
    throw new ToolError(code, "searchTerms and searchPatterns match no text");
  }

  paintMarks(
    pdf,
    marks.filter(({ isWatermark }) => !isWatermark),
  );
  // The edited images of a scan can be as large as the file.
  for (const { resource } of uses)
    if (resource instanceof PdfStream && isImage(pdf, resource))
      releaseAfterWriting(resource.data);
  await writeRewrittenOutput(pdf, context);
  return {
    markCount,
    removedAttachmentCount,
    rasterizedPageIndexes,
    unsearchedPageIndexes,
  };
}
