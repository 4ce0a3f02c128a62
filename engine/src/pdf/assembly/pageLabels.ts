import { memoize } from "../../memoization/memoize";
import {
  createKeyedTree,
  readKeyedTree,
  type TreeEntries,
} from "../syntax/keyedTrees";
import {
  createDictionary,
  toDictionary,
  type ByteString,
  type Dictionary,
} from "../syntax/values";
import type { Source, SourcePage } from "./Source";

const DECIMAL_STYLE = "D";

interface PageLabel {
  style?: string;
  prefix?: ByteString;
  number: number;
}

function isPageNumber(
  { style, prefix, number }: PageLabel,
  pageIndex: number,
): boolean {
  return style === DECIMAL_STYLE && !prefix?.binary && number === pageIndex + 1;
}

/** Returns no labels if they only repeat the page numbers. */
const readPageLabels = memoize((source: Source): PageLabel[] => {
  const ranges = readKeyedTree(
    source.catalog.getDictionary("PageLabels"),
    "Nums",
  );
  let label: PageLabel = { style: DECIMAL_STYLE, number: 0 };
  const labels = source.pages.map(({ index }) => {
    const range = toDictionary(ranges.get(index));
    label = range
      ? {
          style: range.getName("S"),
          prefix: range.getString("P"),
          number: range.getNumber("St") ?? 1,
        }
      : { ...label, number: label.number + 1 };
    return label;
  });
  return labels.every(isPageNumber) ? [] : labels;
});

function continuesRange(
  label: PageLabel,
  previous: PageLabel | undefined,
): boolean {
  return (
    previous?.number === label.number - 1 &&
    previous.style === label.style &&
    previous.prefix === label.prefix
  );
}

/** A page keeps its label, which matches what is printed on it. One without a label gets its new number. */
export function createPageLabels(
  pages: readonly SourcePage[],
): Dictionary | undefined {
  const labels = pages.map(
    ({ source, index }, outputIndex): PageLabel =>
      readPageLabels(source)[index] ?? {
        style: DECIMAL_STYLE,
        number: outputIndex + 1,
      },
  );
  if (labels.every(isPageNumber)) return undefined;
  const ranges: TreeEntries = new Map();
  labels.forEach((label, index) => {
    if (!continuesRange(label, labels[index - 1]))
      ranges.set(
        index,
        createDictionary({ S: label.style, P: label.prefix, St: label.number }),
      );
  });
  return createKeyedTree(ranges, "Nums");
}
