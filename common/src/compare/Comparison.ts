import { appendToGroup } from "../collections/appendToGroup";
import type { Rect } from "../geometry/types";

export const VERSIONS = ["original", "revised"] as const;

export type Version = (typeof VERSIONS)[number];

/** One value for each of the two compared files. */
export type Versions<Value> = Record<Version, Value>;

export interface PageArea {
  pageIndex: number;
  rect: Rect;
}

/** What one file has of a change. An insertion has no text and no areas in the original. */
export interface ChangeSide {
  /** Shortened if it is long. */
  text: string;
  areas: PageArea[];
  /** Where the change starts, or where it would be. */
  anchor: PageArea;
}

export interface Change extends Versions<ChangeSide> {
  kind:
    | "textAdded"
    | "textRemoved"
    | "textReplaced"
    | "pageAdded"
    | "pageRemoved"
    | "visual";
}

export interface Comparison {
  /** Every page of both files, in order. Null stands for no counterpart. */
  pagePairs: Versions<number | null>[];
  /** In page order. */
  changes: Change[];
}

export function mapVersions<Value>(
  getValue: (version: Version) => Value,
): Versions<Value> {
  return { original: getValue("original"), revised: getValue("revised") };
}

/** Returns the changed areas of one file by page index. */
export function groupAreasByPage(
  changes: readonly Change[],
  version: Version,
): Map<number, { rect: Rect; changeIndex: number }[]> {
  const areasByPage = new Map<number, { rect: Rect; changeIndex: number }[]>();
  changes.forEach((change, changeIndex) => {
    for (const { pageIndex, rect } of change[version].areas)
      appendToGroup(areasByPage, pageIndex, { rect, changeIndex });
  });
  return areasByPage;
}
