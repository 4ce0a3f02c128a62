import type { PageOptions } from "@sheaf/common/tools/fromPdf/documentTools";
import type { ExtractionReport } from "@sheaf/common/tools/fromPdf/extractionReport";
import {
  Document,
  Footer,
  Header,
  Packer,
  SectionType,
  type ISectionOptions,
  type IStylesOptions,
} from "docx";
import { isTextBlock, type ModelPage } from "../../../structure/DocumentModel";
import { getMainStyle } from "../../../structure/spans";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { getTitle } from "../getTitle";
import { assertHasOutput, readModel } from "../readModel";
import { createPageBody } from "./createPageBody";
import { fitFixedPage, getPageScale } from "./fitFixedPage";
import { ListNumbering } from "./ListNumbering";
import { planSections, type PlannedPage, type Section } from "./planSections";
import { createRunningParagraphs } from "./runningText";
import { COLUMN_GAP } from "./textColumns";
import { toHalfPoints, toTwips } from "../units";

function getSectionProperties({
  size,
  textArea,
  startsNewPage,
  runningText,
  columnCount,
}: PlannedPage): ISectionOptions["properties"] {
  const { width, height } = size;
  const scale = getPageScale(size);
  const toLength = (points: number): number =>
    toTwips(Math.max(0, points) * scale);
  const [top, bottom] = [
    toLength(textArea.y),
    toLength(height - textArea.y - textArea.h),
  ];
  const [left, right] = [
    toLength(textArea.x),
    toLength(width - textArea.x - textArea.w),
  ];
  return {
    type: startsNewPage ? SectionType.NEXT_PAGE : SectionType.CONTINUOUS,
    column: { count: columnCount, space: toTwips(COLUMN_GAP) },
    page: {
      // The library swaps the two sides of a landscape page.
      size: {
        width: toLength(Math.min(width, height)),
        height: toLength(Math.max(width, height)),
        orientation: width > height ? "landscape" : "portrait",
      },
      margin: {
        top,
        bottom,
        left,
        right,
        header: Math.round(top / 2),
        footer: Math.round(bottom / 2),
      },
      pageNumbers: {
        start: startsNewPage ? runningText.pageNumber : undefined,
      },
    },
  };
}

function createSection(
  pages: Section,
  numbering: ListNumbering,
): ISectionOptions {
  const { runningText } = pages[0];
  return {
    properties: getSectionProperties(pages[0]),
    headers: {
      default: new Header({
        children: createRunningParagraphs(runningText, "header"),
      }),
    },
    footers: {
      default: new Footer({
        children: createRunningParagraphs(runningText, "footer"),
      }),
    },
    children: pages.flatMap((page, index) =>
      createPageBody(page, index > 0 && page.startsNewPage, numbering),
    ),
  };
}

/** Text that the user adds looks like the body. */
function createStyles(pages: readonly ModelPage[]): IStylesOptions {
  const spans = pages
    .flatMap(({ blocks }) => blocks.filter(isTextBlock))
    .flatMap((block) => block.spans);
  if (spans.length === 0) return {};
  const { fontFamily, fontSize } = getMainStyle(spans);
  return {
    default: {
      document: { run: { font: fontFamily, size: toHalfPoints(fontSize) } },
      // The library's own style for this level is italic.
      heading4: { run: { italics: false } },
    },
  };
}

export async function convertToWord(
  [input]: OperationInputs,
  { pageRanges }: PageOptions,
  context: OperationContext,
): Promise<ExtractionReport> {
  const { pages, report } = await readModel(
    input,
    { pageRanges, includesPictures: true, allowsFixedLayout: true },
    context,
  );
  assertHasOutput(pages);
  const numbering = new ListNumbering();
  const sections = planSections(pages.map(fitFixedPage)).map((section) =>
    createSection(section, numbering),
  );
  const document = new Document({
    title: getTitle(input),
    creator: "",
    lastModifiedBy: "",
    styles: createStyles(pages),
    numbering,
    sections,
  });
  await context.writeOutput(
    new Uint8Array(await Packer.toArrayBuffer(document)),
    { extension: "docx" },
  );
  return report;
}
