import type { InputFile } from "@sheaf/common/model/files";
import {
  renderPageQuery,
  type PreviewImage,
  type RenderPageParams,
} from "@sheaf/common/queries/documentQueries";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { useCallback, useEffect, useRef, useSyncExternalStore } from "react";
import { useServices } from "../../app/ServicesContext";
import type { PreviewOutcome } from "./PreviewCache";

const PENDING_OUTCOME: PreviewOutcome = {};

/** Returns the cached image of a query. Null `params` request nothing; a lower `priority` renders first. */
export function usePreviewImage<Params>(
  query: QueryDefinition<Params, PreviewImage>,
  file: InputFile,
  params: Params | null,
  priority = 0,
): PreviewOutcome {
  const { engine, previews } = useServices();
  const paramsJson = params === null ? null : JSON.stringify(params);
  const key = `${file.id}/${query.queryName}/${paramsJson}`;

  const latestPriority = useRef(priority);
  useEffect(() => {
    latestPriority.current = priority;
  }, [priority]);

  const subscribe = useCallback(
    (onSettled: () => void) => {
      if (paramsJson === null) return () => undefined;
      return previews.requestImage({
        key,
        onSettled,
        getPriority: () => latestPriority.current,
        async renderImage() {
          const { fileId, width, height } = await engine.runQuery(
            query,
            file,
            JSON.parse(paramsJson) as Params,
          );
          return { uri: engine.getPreviewUri(file, fileId), width, height };
        },
      });
    },
    [engine, previews, query, file, key, paramsJson],
  );
  return useSyncExternalStore(
    subscribe,
    () => previews.getOutcome(key) ?? PENDING_OUTCOME,
  );
}

export function usePageImage(
  file: InputFile,
  params: RenderPageParams | null,
  priority?: number,
): PreviewOutcome {
  return usePreviewImage(renderPageQuery, file, params, priority);
}
