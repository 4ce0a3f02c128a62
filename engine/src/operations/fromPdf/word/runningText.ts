import { PageNumber, Paragraph, TextRun } from "docx";
import {
  isRunningText,
  isTextBlock,
  type ModelPage,
  type TextBlock,
} from "../../../structure/DocumentModel";
import { ensureLegibleColors, getText } from "../../../structure/spans";
import { createRuns, getRunProperties } from "./createRuns";
import { createSpacer } from "./createSpacer";
import { getParagraphProperties } from "./paragraphProperties";

/** Stands for the page number. A PDF's own text has no control character. */
const PAGE_FIELD = "\0";
/** Digits that are not part of a date or a section number. */
const NUMBERS = /(?<!\d|\d[-./])\d+(?!\d|[-.]\d|\/\d+\/)/g;

/** A page's header and footer, with a field in place of its printed number. */
export interface RunningText {
  blocks: TextBlock[];
  pageNumber: number | undefined;
}

function getRunningBlocks(page: ModelPage | undefined): TextBlock[] {
  return page?.blocks.filter(isRunningText).filter(isTextBlock) ?? [];
}

function listNumbers(page: ModelPage | undefined): number[] {
  return getRunningBlocks(page)
    .flatMap(({ spans }) => getText(spans).match(NUMBERS) ?? [])
    .map(Number);
}

/** The page number is the one that counts on from the page before, or to the page after. */
function findPageNumber(
  pages: readonly ModelPage[],
  index: number,
): number | undefined {
  const numbers = listNumbers(pages[index]);
  const countOccurrences = (values: readonly number[], value: number): number =>
    values.filter((other) => other === value).length;
  return numbers.find(
    (number) =>
      number <= (pages[index]?.pageIndex ?? 0) + 1 &&
      [-1, 1].some((step) => {
        const nearby = listNumbers(pages[index + step]);
        return (
          nearby.includes(number + step) &&
          countOccurrences(nearby, number) < countOccurrences(numbers, number)
        );
      }),
  );
}

export function readRunningText(
  pages: readonly ModelPage[],
  index: number,
): RunningText {
  const pageNumber = findPageNumber(pages, index);
  let hasField = false;
  function insertField(digits: string): string {
    if (hasField || Number(digits) !== pageNumber) return digits;
    hasField = true;
    return PAGE_FIELD;
  }
  const blocks = getRunningBlocks(pages[index]).map((block) => ({
    ...block,
    spans: block.spans.map(({ text, style }) => ({
      text: text.replace(NUMBERS, insertField),
      style,
    })),
  }));
  return { blocks, pageNumber };
}

export function isSameRunningText(
  first: RunningText,
  second: RunningText,
): boolean {
  const formatBlocks = ({ blocks }: RunningText): string =>
    blocks.map(({ spans }) => getText(spans)).join("\n");
  return formatBlocks(first) === formatBlocks(second);
}

/** Returns at least one paragraph, or Word would repeat the section before. */
export function createRunningParagraphs(
  { blocks }: RunningText,
  kind: "header" | "footer",
): Paragraph[] {
  const paragraphs = blocks
    .filter((block) => block.kind === kind)
    .map((block) => {
      const children = ensureLegibleColors(block.spans).flatMap(
        ({ text, style }) => {
          const [before = "", after] = text.split(PAGE_FIELD);
          const field = new TextRun({
            ...getRunProperties(style),
            children: [PageNumber.CURRENT],
          });
          const fieldRuns =
            after === undefined
              ? []
              : [field, ...createRuns([{ text: after, style }])];
          return [...createRuns([{ text: before, style }]), ...fieldRuns];
        },
      );
      return new Paragraph({ ...getParagraphProperties(block, 0), children });
    });
  return paragraphs.length > 0 ? paragraphs : [createSpacer(0)];
}
