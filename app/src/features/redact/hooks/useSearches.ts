import type { ToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile } from "@sheaf/common/model/files";
import type { SearchBatch } from "@sheaf/common/queries/textQueries";
import {
  findRedactionsQuery,
  type SearchTarget,
} from "@sheaf/common/tools/privacy/redactTool";
import { useMemo, useState } from "react";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";

export interface Search extends Omit<SearchBatch, "hasText"> {
  key: string;
  target: SearchTarget;
  isDone: boolean;
}

interface Searches {
  searches: Search[];
  error: ToolError | undefined;
  retry(): void;
}

const UNSTARTED = {
  matches: [],
  scannedPageIndexes: [],
  nextPageIndex: 0,
  isDone: false,
};

function appendBatch(
  search: Search,
  batch: SearchBatch,
  pageCount: number,
): Search {
  return {
    ...search,
    matches: search.matches.concat(batch.matches),
    scannedPageIndexes: search.scannedPageIndexes.concat(
      batch.scannedPageIndexes,
    ),
    nextPageIndex: batch.nextPageIndex,
    isDone: batch.nextPageIndex >= pageCount,
  };
}

/** Searches for `targets` in their order, one batch of pages at a time. OCR restarts every search. */
export function useSearches(
  file: InputFile,
  targets: readonly SearchTarget[],
  recognizedPageIndexes: number[],
): Searches {
  const [startedSearches, setStartedSearches] = useState<Search[]>([]);
  const searches = useMemo(
    () =>
      targets.map((target) => {
        const key = JSON.stringify([target, recognizedPageIndexes.length]);
        return (
          startedSearches.find((search) => search.key === key) ?? {
            ...UNSTARTED,
            key,
            target,
          }
        );
      }),
    [targets, startedSearches, recognizedPageIndexes],
  );

  const pending = searches.find(({ isDone }) => !isDone);
  const params = {
    target: pending?.target ?? { term: "" },
    startPageIndex: pending?.nextPageIndex ?? 0,
    recognizedPageIndexes,
  };
  const {
    data: batch,
    isLoading,
    error,
    retry,
  } = useEngineQuery(findRedactionsQuery, file, params, pending !== undefined);
  if (pending && batch && !isLoading) {
    const advanced = appendBatch(pending, batch, file.pageCount ?? 0);
    setStartedSearches(
      searches.map((search) => (search === pending ? advanced : search)),
    );
  }
  return { searches, error, retry };
}
