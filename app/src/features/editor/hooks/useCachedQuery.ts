import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { useEffect, useState } from "react";
import { useEditor } from "../state/Editor";

/** Returns a result about the open document. The previous result stays while new `params` load. */
export function useCachedQuery<Params, Result>(
  query: QueryDefinition<Params, Result>,
  params: Params,
): Result | undefined {
  const { queries, enqueueTask } = useEditor();
  const cachedResult = queries.getResult(query, params);
  const [latestResult, setLatestResult] = useState(cachedResult);
  const paramsJson = JSON.stringify(params);

  useEffect(() => {
    let isCurrent = true;
    queries.fetchResult(query, JSON.parse(paramsJson) as Params).then(
      (result) => isCurrent && setLatestResult(result),
      (error: unknown) => isCurrent && enqueueTask(() => Promise.reject(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [queries, enqueueTask, query, paramsJson]);

  return cachedResult ?? latestResult;
}
