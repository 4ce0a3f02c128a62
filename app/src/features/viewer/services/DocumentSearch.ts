import type {
  SearchBatch,
  TextMatch,
  SearchParams,
} from "@sheaf/common/queries/textQueries";
import { createStore } from "zustand/vanilla";

/** A single letter can match a million times. */
export const MAX_MATCH_COUNT = 5000;

interface SearchState {
  isOpen: boolean;
  searchTerm: string;
  /** In document order. */
  matches: TextMatch[];
  currentMatch: TextMatch | null;
  isSearching: boolean;
  /** Null until the first pages have been read. */
  hasText: boolean | null;
  hasScannedPages: boolean;
  hasFailed: boolean;
}

interface SearchDependencies {
  pageCount: number;
  getCurrentPageIndex(): number;
  searchPages(params: SearchParams): Promise<SearchBatch<TextMatch>>;
  indexPages(startPageIndex: number, signal: AbortSignal): Promise<void>;
}

/** Searches from the page in view to the end, then from the start, and publishes matches as they arrive. */
export class DocumentSearch {
  readonly store = createStore<SearchState>(() => ({
    isOpen: false,
    searchTerm: "",
    matches: [],
    currentMatch: null,
    isSearching: false,
    hasText: null,
    hasScannedPages: false,
    hasFailed: false,
  }));
  private abortController = new AbortController();
  private indexingController = new AbortController();
  /** Each search waits for the previous one's last batch, so typing queues no work in the engine. */
  private lastSearch = Promise.resolve();

  constructor(private readonly dependencies: SearchDependencies) {}

  /** The blank term indexes the pages while the user types, and shows whether they have text. */
  openSearch(): void {
    if (this.store.getState().isOpen) return;
    const { indexPages, getCurrentPageIndex } = this.dependencies;
    this.indexingController = new AbortController();
    // The search reads every page that indexing fails to.
    indexPages(getCurrentPageIndex(), this.indexingController.signal).catch(
      () => undefined,
    );
    this.store.setState({ isOpen: true });
    this.setSearchTerm("");
  }

  closeSearch(): void {
    this.indexingController.abort();
    this.abortController.abort();
    this.store.setState({ isOpen: false, matches: [], currentMatch: null });
  }

  setSearchTerm(searchTerm: string): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({
      searchTerm,
      matches: [],
      currentMatch: null,
      isSearching: true,
      hasFailed: false,
    });
    this.lastSearch = this.lastSearch
      .then(() => this.searchDocument(searchTerm, signal))
      .catch(() => {
        if (!signal.aborted)
          this.store.setState({ isSearching: false, hasFailed: true });
      });
  }

  selectMatch(currentMatch: TextMatch): void {
    this.store.setState({ currentMatch });
  }

  stepMatch(direction: 1 | -1): void {
    const { matches, currentMatch } = this.store.getState();
    if (!currentMatch) return;
    const index = matches.indexOf(currentMatch) + direction + matches.length;
    this.selectMatch(matches[index % matches.length] ?? currentMatch);
  }

  private async searchDocument(
    searchTerm: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { pageCount, getCurrentPageIndex, searchPages } = this.dependencies;
    const firstPageIndex = getCurrentPageIndex();
    const ranges = [
      { startPageIndex: firstPageIndex, endPageIndex: pageCount },
      { startPageIndex: 0, endPageIndex: firstPageIndex },
    ];
    for (const range of ranges) {
      while (
        range.startPageIndex < range.endPageIndex &&
        !signal.aborted &&
        !this.isFull()
      ) {
        const batch = await searchPages({ searchTerm, ...range });
        if (!signal.aborted) this.addBatch(batch);
        range.startPageIndex = batch.nextPageIndex;
      }
    }
    if (!signal.aborted) this.store.setState({ isSearching: false });
  }

  private isFull(): boolean {
    return this.store.getState().matches.length >= MAX_MATCH_COUNT;
  }

  private addBatch(batch: SearchBatch<TextMatch>): void {
    this.store.setState(
      ({ matches, currentMatch, hasText, hasScannedPages }) => {
        const additions = batch.matches.slice(
          0,
          MAX_MATCH_COUNT - matches.length,
        );
        const isEarlier = ({ pageIndex }: TextMatch): boolean =>
          pageIndex < batch.nextPageIndex;
        return {
          matches: [
            ...matches.filter(isEarlier),
            ...additions,
            ...matches.filter((match) => !isEarlier(match)),
          ],
          currentMatch: currentMatch ?? additions[0] ?? null,
          hasText: hasText || batch.hasText,
          hasScannedPages:
            hasScannedPages || batch.scannedPageIndexes.length > 0,
        };
      },
    );
  }
}
