import { DocumentSearch, MAX_MATCH_COUNT } from "./DocumentSearch";

const flushPromises = () => new Promise(setImmediate);

/** Searches one page per batch. A page has one match per character that equals the term. */
function createSearch(pageTexts, currentPageIndex = 0) {
  return new DocumentSearch({
    pageCount: pageTexts.length,
    getCurrentPageIndex: () => currentPageIndex,
    searchPages: async ({ searchTerm, startPageIndex: pageIndex }) => ({
      matches: [...pageTexts[pageIndex]]
        .filter((text) => text === searchTerm)
        .map(() => ({ pageIndex })),
      scannedPageIndexes: [],
      hasText: true,
      nextPageIndex: pageIndex + 1,
    }),
  });
}

async function searchFor(search, searchTerm) {
  search.setSearchTerm(searchTerm);
  await flushPromises();
  return search.store.getState();
}

test("the current match is the first from the page in view, and the list is in document order", async () => {
  const { matches, currentMatch } = await searchFor(
    createSearch(["a", "a", "b", "a"], 2),
    "a",
  );

  expect(matches.map(({ pageIndex }) => pageIndex)).toEqual([0, 1, 3]);
  expect(currentMatch).toBe(matches[2]);
});

test("matches are published before the search ends", async () => {
  const search = createSearch(["a", "a", "a"]);
  const partialCounts = [];
  search.store.subscribe(
    ({ matches, isSearching }) =>
      isSearching && partialCounts.push(matches.length),
  );

  await searchFor(search, "a");

  expect(partialCounts).toEqual([0, 1, 2, 3]);
});

test("a batch for an earlier term is discarded", async () => {
  const search = createSearch(["a", "b"]);
  search.setSearchTerm("a");
  await Promise.resolve();

  expect((await searchFor(search, "b")).matches).toEqual([{ pageIndex: 1 }]);
});

test("stepping back from the first match selects the last", async () => {
  const search = createSearch(["a", "a", "a"]);
  await searchFor(search, "a");

  search.stepMatch(-1);

  expect(search.store.getState().currentMatch).toEqual({ pageIndex: 2 });
});

test("the search stops at MAX_MATCH_COUNT", async () => {
  const { matches, isSearching } = await searchFor(
    createSearch(["a", "a".repeat(MAX_MATCH_COUNT)]),
    "a",
  );

  expect([matches.length, isSearching]).toEqual([MAX_MATCH_COUNT, false]);
});
