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

interface Preview extends PreviewOutcome {
  retry(): void;
}

/** Returns the cached image of a query. Null `params` request nothing; a lower `priority` renders first. */
export function usePreviewImage<Params>(
  query: QueryDefinition<Params, PreviewImage>,
  file: InputFile,
  params: Params | null,
  priority = 0,
): Preview {
  const { engine, previews } = useServices();
  const paramsJson = params === null ? null : JSON.stringify(params);
  const key = `${file.id}/${query.queryName}/${paramsJson}`;

  const latestPriority = useRef(priority);
  useEffect(() => {
    latestPriority.current = priority;
  }, [priority]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      if (paramsJson === null) return () => undefined;
      return previews.requestImage({
        key,
        onChange,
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
  const outcome = useSyncExternalStore(
    subscribe,
    () => previews.getOutcome(key) ?? PENDING_OUTCOME,
  );
  return { ...outcome, retry: () => previews.retryImage(key) };
}

export function usePageImage(
  file: InputFile,
  params: RenderPageParams | null,
  priority?: number,
): Preview {
  return usePreviewImage(renderPageQuery, file, params, priority);
}
