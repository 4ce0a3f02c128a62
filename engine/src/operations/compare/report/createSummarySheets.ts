import {
  VERSIONS,
  type Change,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { getSum } from "@sheaf/common/math/getSum";
import type { InputInfo } from "@sheaf/common/model/files";
import type { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import type { Sheet } from "../../layout/geometry/imposeSheets";
import type { ReportStrings } from "./reportStrings";
import {
  REPORT_COLORS,
  SHEET_SIZE,
  typesetParagraph,
  type Paragraph,
} from "./reportStyle";

const MARGIN = 48;
const PARAGRAPH_GAP = 3;
const BLOCK_GAP = 9;
const MAX_LISTED_CHANGE_COUNT = 500;
const SIGNS = { original: "−", revised: "+" };

/** Paragraphs that stay on one sheet. */
type Block = Paragraph[];

function describeChange(
  change: Change,
  index: number,
  strings: ReportStrings,
): Block {
  const locations = VERSIONS.filter(
    (version) => change[version].areas.length > 0,
  ).map(
    (version) =>
      `${strings[version]}, ${strings.formatPage(change[version].anchor.pageIndex)}`,
  );
  const heading = `${index + 1}. ${[strings.kinds[change.kind], ...locations].join("  ·  ")}`;
  return [
    { text: heading, fontSize: 10, color: REPORT_COLORS.text, bold: true },
    ...VERSIONS.filter((version) => change[version].text).map((version) => ({
      text: `${SIGNS[version]} ${change[version].text}`,
      fontSize: 10,
      color: REPORT_COLORS[version],
    })),
  ];
}

export function listSummaryBlocks(
  changes: readonly Change[],
  files: Versions<InputInfo>,
  strings: ReportStrings,
): Block[] {
  const createHeading = (text: string, fontSize: number): Block => [
    { text, fontSize, color: REPORT_COLORS.text, bold: true },
  ];
  const createNote = (text: string): Paragraph => ({
    text,
    fontSize: 11,
    color: REPORT_COLORS.secondaryText,
  });
  const omittedCount = changes.length - MAX_LISTED_CHANGE_COUNT;
  return [
    createHeading(strings.title, 24),
    VERSIONS.map((version) =>
      createNote(`${strings[version]}: ${files[version].name}`),
    ),
    createHeading(
      changes.length > 0
        ? strings.formatChangeCount(changes.length)
        : strings.noChanges,
      15,
    ),
    ...changes
      .slice(0, MAX_LISTED_CHANGE_COUNT)
      .map((change, index) => describeChange(change, index, strings)),
    ...(omittedCount > 0
      ? [[createNote(strings.formatOmittedCount(omittedCount))]]
      : []),
  ];
}

export async function createSummarySheets(
  blocks: readonly Block[],
  writer: PdfTextWriter,
): Promise<Sheet[]> {
  const sheetOperators = [""];
  let y = MARGIN;
  for (const block of blocks) {
    const paragraphs = await Promise.all(
      block.map((paragraph) =>
        typesetParagraph(writer, paragraph, SHEET_SIZE.width - 2 * MARGIN),
      ),
    );
    if (
      y + getSum(paragraphs.map(({ height }) => height)) >
      SHEET_SIZE.height - MARGIN
    ) {
      sheetOperators.push("");
      y = MARGIN;
    }
    for (const { height, drawAt } of paragraphs) {
      sheetOperators[sheetOperators.length - 1] += drawAt({ x: MARGIN, y });
      y += height + PARAGRAPH_GAP;
    }
    y += BLOCK_GAP;
  }
  return sheetOperators.map((overlayOperators) => ({
    size: SHEET_SIZE,
    placements: [],
    overlayOperators,
  }));
}
