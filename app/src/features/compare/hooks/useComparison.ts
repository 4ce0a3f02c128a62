import type { Comparison, Versions } from "@sheaf/common/compare/Comparison";
import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import type { Size } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import type { StepProgress } from "@sheaf/common/model/job";
import { getPageSizesQuery } from "@sheaf/common/queries/documentQueries";
import { compareQuery } from "@sheaf/common/queries/layoutQueries";
import { useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";

export interface LoadedComparison extends Comparison {
  pageSizes: Versions<Size[]>;
}

interface ComparisonState {
  percent: number;
  comparison?: LoadedComparison;
  error?: ToolError;
}

/** Compares two files, and stops when the screen closes. Give the component a new `key` for other files. */
export function useComparison({
  original,
  revised,
}: Versions<InputFile>): ComparisonState & { retryComparison(): void } {
  const { engine } = useServices();
  const [state, setState] = useState<ComparisonState>({ percent: 0 });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function updateState(nextState: ComparisonState): void {
      if (!signal.aborted) setState(nextState);
    }
    function onProgress({
      step,
      completedCount,
      totalCount,
    }: StepProgress): void {
      if (step === "processing")
        updateState({
          percent: Math.floor((100 * completedCount) / totalCount),
        });
    }
    Promise.all([
      engine.runQuery(compareQuery, original, null, {
        attachments: [revised],
        signal,
        onProgress,
      }),
      engine.runQuery(getPageSizesQuery, original, null),
      engine.runQuery(getPageSizesQuery, revised, null),
    ]).then(
      ([comparison, originalSizes, revisedSizes]) =>
        updateState({
          percent: 100,
          comparison: {
            ...comparison,
            pageSizes: { original: originalSizes, revised: revisedSizes },
          },
        }),
      (error: unknown) =>
        updateState({ percent: 0, error: toToolError(error) }),
    );
    return () => controller.abort();
  }, [engine, original, revised, retryCount]);

  function retryComparison(): void {
    setState({ percent: 0 });
    setRetryCount(retryCount + 1);
  }

  return { ...state, retryComparison };
}
