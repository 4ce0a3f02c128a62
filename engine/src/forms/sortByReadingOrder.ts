import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";

/** A tall field is read at its first line, so it does not join every row beside it. */
const MAX_ROW_HEIGHT = 24;

function getFirstLine(rect: Rect): Rect {
  return { ...rect, h: Math.min(rect.h, MAX_ROW_HEIGHT) };
}

export function isOnSameRow(first: Rect, second: Rect): boolean {
  const overlap =
    Math.min(first.y + first.h, second.y + second.h) -
    Math.max(first.y, second.y);
  return overlap >= Math.min(first.h, second.h) / 2;
}

/** Whether a reader reaches `next` from `previous`: along a row, down, or up to a new column. */
function isForwardStep(previous: Rect, next: Rect): boolean {
  if (isOnSameRow(getFirstLine(previous), getFirstLine(next)))
    return next.x > previous.x;
  return next.y > previous.y || next.x >= previous.x + previous.w;
}

export function sortByRows<Item extends { rect: Rect }>(items: Item[]): Item[] {
  const getLineY = ({ rect }: Item): number =>
    getRectCenter(getFirstLine(rect)).y;
  const rows: [Item, ...Item[]][] = [];
  for (const item of [...items].sort(
    (first, second) => getLineY(first) - getLineY(second),
  )) {
    const row = rows.at(-1);
    if (row && isOnSameRow(getFirstLine(row[0].rect), getFirstLine(item.rect)))
      row.push(item);
    else rows.push([item]);
  }
  return rows.flatMap((row) =>
    row.sort((first, second) => first.rect.x - second.rect.x),
  );
}

/**
 * Sorts the items of one page. The author's order is kept if it never steps
 * backwards, since only the author knows whether a form is read by columns.
 */
export function sortByReadingOrder<Item extends { rect: Rect }>(
  items: Item[],
): Item[] {
  const isReadable = items.every(({ rect }, index) => {
    const previous = items[index - 1];
    return !previous || isForwardStep(previous.rect, rect);
  });
  return isReadable ? items : sortByRows(items);
}
