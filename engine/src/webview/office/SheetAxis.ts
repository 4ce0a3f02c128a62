import { getSum } from "@sheaf/common/math/getSum";
import { splitByCapacity } from "../../operations/toPdf/splitByCapacity";

/** Inclusive row or column numbers. */
export type Span = [first: number, last: number];

/** The rows or columns of one page. */
export interface PageSpans {
  /** Repeated before `body`. */
  titles: Span | null;
  body: Span;
}

/** The rows or columns between two manual page breaks. */
interface Section {
  first: number;
  sizes: number[];
}

/** The rows, or the columns, of a print area. Sizes are in CSS pixels. */
export class SheetAxis {
  /** Reserved on every page, so the titles themselves have no size in `sections`. */
  private readonly titleSize: number;
  private readonly sections: Section[];
  /** By row or column number: 1 if a page should not start there. */
  private readonly isInsideSpan: Uint8Array;

  constructor(
    [first, last]: Span,
    measureSpan: (first: number, last: number) => number,
    breaks: readonly number[],
    unbreakableSpans: readonly Span[],
    private readonly titles: Span | null,
  ) {
    this.titleSize = titles ? measureSpan(...titles) : 0;
    const measureItem = (number: number): number =>
      titles && number >= titles[0] && number <= titles[1]
        ? 0
        : measureSpan(number, number);
    const ends = [...breaks.filter((end) => end >= first && end < last), last];
    this.sections = ends.map((end, index) => {
      const start = (ends[index - 1] ?? first - 1) + 1;
      return {
        first: start,
        sizes: Array.from({ length: end - start + 1 }, (_, offset) =>
          measureItem(start + offset),
        ),
      };
    });
    this.isInsideSpan = new Uint8Array(last + 1);
    for (const [start, end] of unbreakableSpans)
      this.isInsideSpan.fill(1, start + 1, end + 1);
  }

  getMaxSectionSize(): number {
    return (
      this.titleSize +
      Math.max(...this.sections.map(({ sizes }) => getSum(sizes)))
    );
  }

  getMaxItemSize(): number {
    return (
      this.titleSize +
      this.sections
        .flatMap(({ sizes }) => sizes)
        .reduce((max, size) => Math.max(max, size), 0)
    );
  }

  splitIntoPages(capacity: number): PageSpans[] {
    const { titles } = this;
    return this.sections.flatMap(({ first, sizes }) =>
      splitByCapacity(
        sizes,
        capacity - this.titleSize,
        (index) => !this.isInsideSpan[first + index],
      ).map(({ start, end }): PageSpans => ({
        titles: titles && first + start > titles[1] ? titles : null,
        body: [first + start, first + end - 1],
      })),
    );
  }
}
