import {
  getRangeRectsQuery,
  searchTextQuery,
} from "@sheaf/common/queries/textQueries";

/** Returns every match in `file` with its `rects`, as the Viewer finds them. */
export async function searchText({ engine }, file, searchTerm) {
  const matches = [];
  for (let startPageIndex = 0; startPageIndex < file.pageCount;) {
    const batch = await engine.runQuery(searchTextQuery, file, {
      searchTerm,
      startPageIndex,
    });
    matches.push(...batch.matches);
    startPageIndex = batch.nextPageIndex;
  }
  for (const match of matches) {
    const params = { pageIndex: match.pageIndex, ranges: [match.range] };
    [match.rects] = await engine.runQuery(getRangeRectsQuery, file, params);
  }
  return matches;
}
