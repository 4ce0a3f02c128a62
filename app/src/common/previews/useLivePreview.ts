import type { InputFile } from "@sheaf/common/model/files";
import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { useEffect, useRef } from "react";
import { useServices } from "../../app/ServicesContext";
import { useEngineQuery, type QueryState } from "../hooks/useEngineQuery";

export type WithUri<Image> = Image & { uri: string };

/** Runs a query that writes an image. Each image is deleted once it is replaced, since a slider makes hundreds. */
export function useLivePreview<Params, Image extends PreviewImage>(
  query: QueryDefinition<Params, Image>,
  file: InputFile,
  params: Params,
  isEnabled = true,
  attachments?: readonly InputFile[],
): QueryState<WithUri<Image>> {
  const { engine, files } = useServices();
  const { data, ...state } = useEngineQuery(
    query,
    file,
    params,
    isEnabled,
    attachments,
  );
  const uri = data && engine.getPreviewUri(file, data.fileId);
  const lastUri = useRef<string>(undefined);

  useEffect(() => {
    if (!uri || uri === lastUri.current) return;
    // The file is also deleted when its picture closes.
    if (lastUri.current)
      files.deleteEntry(lastUri.current).catch(() => undefined);
    lastUri.current = uri;
  }, [files, uri]);

  return {
    ...state,
    data: isEnabled && data && uri ? { ...data, uri } : undefined,
  };
}
