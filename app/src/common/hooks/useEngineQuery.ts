import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile } from "@sheaf/common/model/files";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../app/ServicesContext";

export interface QueryState<Result> {
  /** The latest result for this file. It stays while newer params load. */
  data: Result | undefined;
  error: ToolError | undefined;
  isLoading: boolean;
  retry(): void;
}

interface Outcome<Result> {
  requestKey: string;
  fileId: string;
  data?: Result;
  error?: ToolError;
}

/**
 * Runs a query whenever `params` change by value. One request is in flight at a
 * time and superseded ones are skipped, so a slider can drive it directly.
 */
export function useEngineQuery<Params, Result>(
  query: QueryDefinition<Params, Result>,
  file: InputFile,
  params: Params,
  isEnabled = true,
  attachments?: readonly InputFile[],
): QueryState<Result> {
  const { engine } = useServices();
  const [outcome, setOutcome] = useState<Outcome<Result>>();
  const [retryCount, setRetryCount] = useState(0);
  const lastRequest = useRef(Promise.resolve());
  const paramsJson = JSON.stringify(params);
  const requestKey = `${file.id}/${attachments?.map(({ id }) => id)}/${retryCount}/${paramsJson}`;

  useEffect(() => {
    let isSuperseded = !isEnabled;
    lastRequest.current = lastRequest.current.then(async () => {
      if (isSuperseded) return;
      const result = await engine
        .runQuery(query, file, JSON.parse(paramsJson) as Params, {
          attachments,
        })
        .then(
          (data) => ({ data }),
          (error: unknown) => ({ error: toToolError(error) }),
        );
      setOutcome({ requestKey, fileId: file.id, ...result });
    });
    return () => {
      isSuperseded = true;
    };
  }, [engine, query, file, paramsJson, requestKey, isEnabled, attachments]);

  const isCurrent = outcome?.requestKey === requestKey;
  return {
    data: outcome?.fileId === file.id ? outcome.data : undefined,
    error: isCurrent ? outcome.error : undefined,
    isLoading: isEnabled && !isCurrent,
    retry: () => setRetryCount(retryCount + 1),
  };
}
