import type { Rect } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/getSum";
import { groupConsecutive } from "@sheaf/common/groupConsecutive";
import {
  HeadingLevel,
  ImageRun,
  Paragraph,
  type FileChild,
  type IParagraphOptions,
} from "docx";
import {
  getBodyBlocks,
  type Block,
  type Picture,
  type TextBlock,
} from "../../../structure/DocumentModel";
import {
  getBounds,
  getHorizontalGap,
  getVerticalGap,
} from "../../../structure/intervals";
import { createRuns } from "./createRuns";
import { createTable } from "./createTable";
import type { ListNumbering } from "./ListNumbering";
import { getParagraphProperties } from "./paragraphProperties";
import type { PlannedPage } from "./planSections";
import { toPixels, toTwips } from "./units";

/** In points. `afterBreak` applies at the top of a column, where the PDF shows no gap. */
const GAPS = { afterBreak: 8, max: 144 };
const PICTURE_LINE_SLACK = 8;
const HEADING_STYLES = [
  HeadingLevel.HEADING_1,
  HeadingLevel.HEADING_2,
  HeadingLevel.HEADING_3,
  HeadingLevel.HEADING_4,
  HeadingLevel.HEADING_5,
  HeadingLevel.HEADING_6,
];

function areSideBySidePictures(left: Block, right: Block): boolean {
  return (
    left.kind === "picture" &&
    right.kind === "picture" &&
    getVerticalGap(left.rect, right.rect) < 0 &&
    getHorizontalGap(left.rect, right.rect) >= 0
  );
}

function describePictures(
  pictures: readonly Picture[],
  { frame, textArea }: PlannedPage,
  gap: number,
): IParagraphOptions {
  const bounds = getBounds(pictures);
  const width = getSum(pictures.map(({ rect }) => rect.w));
  const scale = Math.min(
    1,
    textArea.w / width,
    Math.max(1, textArea.h - gap - PICTURE_LINE_SLACK) / bounds.h,
  );
  const children = pictures.flatMap(({ encoded, rect, text }) =>
    encoded
      ? new ImageRun({
          type: encoded.extension,
          data: encoded.bytes,
          transformation: {
            width: toPixels(scale * rect.w),
            height: toPixels(scale * rect.h),
          },
          altText: { name: "", description: text },
        })
      : [],
  );
  const indent = Math.max(
    0,
    Math.min(bounds.x - frame.start, textArea.w - scale * width),
  );
  return {
    children,
    indent: { left: toTwips(indent) },
    spacing: { before: toTwips(gap) },
  };
}

function describeText(
  block: TextBlock,
  gap: number,
  numbering: ListNumbering,
): IParagraphOptions {
  const options = {
    ...getParagraphProperties(block, gap),
    children: createRuns(block.spans),
  };
  if (block.kind === "heading")
    return {
      ...options,
      heading: HEADING_STYLES[block.level - 1],
      outlineLevel: block.level - 1,
      keepNext: true,
    };
  if (block.kind !== "listItem") return options;
  return {
    ...options,
    indent: undefined,
    alignment: options.alignment === "both" ? "both" : undefined,
    numbering: numbering.addItem(block),
  };
}

function measureGap(
  above: Rect | undefined,
  { y }: Rect,
  page: PlannedPage,
): number {
  if (!above)
    return page.startsNewPage
      ? Math.max(0, y - page.textArea.y)
      : GAPS.afterBreak;
  return y < above.y
    ? GAPS.afterBreak
    : Math.min(Math.max(0, y - above.y - above.h), GAPS.max);
}

export function createPageBody(
  page: PlannedPage,
  hasPageBreak: boolean,
  numbering: ListNumbering,
): FileChild[] {
  const rows = groupConsecutive(getBodyBlocks(page), areSideBySidePictures);
  const rects = rows.map(getBounds);
  return rows.flatMap((row, index) => {
    const [block] = row;
    const gap =
      block.kind === "aside"
        ? 0
        : measureGap(rects[index - 1], getBounds(row), page);
    const pageBreakBefore = (hasPageBreak && index === 0) || undefined;
    if (block.kind === "table") {
      // A table has no spacing of its own, and Word joins two tables that touch.
      const spacer = new Paragraph({
        pageBreakBefore,
        keepNext: true,
        spacing: { line: toTwips(Math.max(1, gap)), lineRule: "exact" },
      });
      return [
        spacer,
        createTable(block, block.rect.x - page.frame.start, page.textArea.w),
      ];
    }
    const options =
      block.kind === "picture"
        ? describePictures(
            row.filter((item) => item.kind === "picture"),
            page,
            gap,
          )
        : describeText(block, gap, numbering);
    return [new Paragraph({ ...options, pageBreakBefore })];
  });
}
