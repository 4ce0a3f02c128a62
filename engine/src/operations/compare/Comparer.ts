import {
  mapVersions,
  VERSIONS,
  type Change,
  type Comparison,
  type PageArea,
  type Version,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { getSum } from "@sheaf/common/math/getSum";
import { memoize } from "../../memoization/memoize";
import type { PdfDocument } from "../../pdf/PdfDocument";
import {
  joinWords,
  parsePage,
  type ComparedPage,
  type ParsedPage,
} from "./ComparedPage";
import { diffFields, type ComparedField } from "./diffFields";
import { diffAppearance, diffMargins } from "./diffPagePair";
import { diffPageRun } from "./diffPageRun";
import { compareSignatures, readImageSignature } from "./imageSimilarity";
import {
  listGaps,
  matchSequences,
  sliceGap,
  type Gap,
  type Match,
} from "./matchSequences";
import { listIndexes, orderComparison } from "./orderComparison";
import { separateMargins } from "./separateMargins";

/** Rejects to cancel the comparison. */
export type ProgressListener = (
  completedCount: number,
  totalCount: number,
) => unknown;

/** What is read from a file's objects, without parsing its pages. */
export interface FileSummary {
  fingerprints: string[];
  fields: ComparedField[];
}

/** Narrows a comparison in three passes: identical pages, pages with the same text, and the rest. */
export class Comparer {
  private readonly pageMatches: Match[] = [];
  private readonly changeLists: Change[][] = [];
  private fieldChanges: Change[] = [];
  private readonly signatureReaders = mapVersions((version) =>
    memoize((page: ComparedPage) =>
      readImageSignature(this.documents[version], page.pageIndex),
    ),
  );
  /** A page of either file takes two steps: parsing and comparing. */
  private readonly progress = { stepCount: 0, pageCount: 0 };

  constructor(
    private readonly documents: Versions<PdfDocument>,
    private readonly onProgress: ProgressListener,
  ) {}

  async compareDocuments(
    summaries: Versions<FileSummary>,
  ): Promise<Comparison> {
    const fingerprints = mapVersions(
      (version) => summaries[version].fingerprints,
    );
    const identicalPages = matchSequences(fingerprints);
    this.fieldChanges = diffFields(
      mapVersions((version) => {
        const identicalIndexes = new Set(
          identicalPages.map((match) => match[version]),
        );
        return summaries[version].fields.filter(
          ({ areas }) => !identicalIndexes.has(areas[0].pageIndex),
        );
      }),
    );
    const gaps = listGaps(identicalPages, fingerprints);
    const pages = separateMargins(await this.parsePages(gaps));
    for (const gap of gaps) {
      const gapPages = mapVersions((version) =>
        pages[version].splice(0, gap[version].end - gap[version].start),
      );
      await this.compareGap(gapPages, gap);
    }
    return orderComparison(
      [...identicalPages, ...this.pageMatches],
      fingerprints,
      [...this.changeLists.flat(), ...this.fieldChanges],
    );
  }

  private completeSteps(count: number): unknown {
    for (const version of VERSIONS) this.documents[version].trimMemory();
    const { progress } = this;
    progress.stepCount += count;
    return this.onProgress(
      Math.floor(progress.stepCount / 2),
      progress.pageCount,
    );
  }

  private async parsePages(
    gaps: readonly Gap[],
  ): Promise<Versions<ParsedPage[]>> {
    const pageIndexes = mapVersions((version) =>
      gaps.flatMap((gap) => listIndexes(gap[version])),
    );
    this.progress.pageCount = getSum(
      VERSIONS.map((version) => pageIndexes[version].length),
    );
    const pages = mapVersions((): ParsedPage[] => []);
    for (const version of VERSIONS) {
      for (const pageIndex of pageIndexes[version]) {
        pages[version].push(parsePage(this.documents[version], pageIndex));
        await this.completeSteps(1);
      }
    }
    return pages;
  }

  private async compareGap(
    pages: Versions<ComparedPage[]>,
    gap: Gap,
  ): Promise<void> {
    // A page without text gets a key that matches nothing.
    const texts = mapVersions((version) =>
      pages[version].map(
        ({ bodyWords }) => joinWords(bodyWords) || `\0${version}`,
      ),
    );
    const sameTextPages = matchSequences(texts);
    for (const match of sameTextPages)
      await this.comparePair(
        mapVersions((version) => pages[version][match[version]]!),
        false,
      );

    for (const runGap of listGaps(sameTextPages, pages)) {
      const { pairs, changes } = diffPageRun({
        pages: sliceGap(pages, runGap),
        getAnchor: (version, offset) =>
          this.getPageStart(
            version,
            gap[version].start + runGap[version].start + offset,
          ),
        getImageSimilarity: (pair) =>
          compareSignatures(
            mapVersions((version) =>
              this.signatureReaders[version](pair[version]),
            ),
          ),
      });
      this.changeLists.push(changes);
      for (const pair of pairs)
        await this.comparePair(pair, changes.length > 0);
    }
  }

  private async comparePair(
    pair: Versions<ComparedPage>,
    hasTextChanges: boolean,
  ): Promise<void> {
    this.pageMatches.push(mapVersions((version) => pair[version].pageIndex));
    this.changeLists.push(
      diffMargins(pair, this.documents),
      diffAppearance(pair, this.documents, hasTextChanges, this.fieldChanges),
    );
    await this.completeSteps(VERSIONS.length);
  }

  /** Past the last page, returns that page's bottom edge. */
  private getPageStart(version: Version, index: number): PageArea {
    const document = this.documents[version];
    const pageIndex = Math.min(index, document.pageCount - 1);
    const { width, height } = document.getPageSize(pageIndex);
    return {
      pageIndex,
      rect: { x: 0, y: pageIndex < index ? height : 0, w: width, h: 0 },
    };
  }
}
