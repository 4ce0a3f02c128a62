import { findOptionIssues } from "../validateOptions";
import { splitTool } from "./splitTool";

const TEN_PAGES = { pageCount: 10, hasOutline: false };

test.each([
  [{ mode: "ranges", partRanges: "2-15" }, "PAGE_OUT_OF_RANGE", "partRanges"],
  [
    { mode: "everyN", pagesPerPart: 10 },
    "PAGES_PER_PART_INVALID",
    "pagesPerPart",
  ],
  [
    { mode: "everyN", pagesPerPart: NaN },
    "PAGES_PER_PART_INVALID",
    "pagesPerPart",
  ],
  [
    { mode: "size", maxPartBytes: 99_999 },
    "PART_SIZE_TOO_SMALL",
    "maxPartBytes",
  ],
  [{ mode: "bookmarks" }, "NO_BOOKMARKS", "mode"],
])("%j is refused with %s", (options, code, optionName) => {
  expect(findOptionIssues(splitTool, options, [TEN_PAGES])).toMatchObject([
    { code, optionName },
  ]);
});

test("an invalid value of another mode is ignored", () => {
  expect(
    findOptionIssues(
      splitTool,
      { mode: "half", pagesPerPart: NaN, partRanges: "x" },
      [TEN_PAGES],
    ),
  ).toEqual([]);
});

test("a file of one page cannot be split", () => {
  expect(findOptionIssues(splitTool, {}, [{ pageCount: 1 }])).toMatchObject([
    { code: "SINGLE_PAGE" },
  ]);
});
