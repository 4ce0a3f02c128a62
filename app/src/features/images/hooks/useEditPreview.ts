import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import { previewEditQuery } from "@sheaf/common/queries/imageToolQueries";
import type { QueryState } from "../../../common/hooks/useEngineQuery";
import {
  useLivePreview,
  type WithUri,
} from "../../../common/previews/useLivePreview";
import type { ToolViewProps } from "../../tools/ToolView";
import { useIsSettled } from "./useIsSettled";

/** Previews a one-picture tool with the options of its form, as a draft while they keep changing. */
export function useEditPreview({
  tool,
  file,
  form,
}: ToolViewProps): QueryState<WithUri<PreviewImage>> {
  const resolution = useIsSettled(JSON.stringify(form.values))
    ? "screen"
    : "draft";
  return useLivePreview(
    previewEditQuery,
    file,
    { toolId: tool.id, options: form.values, resolution },
    form.canRun,
    form.attachments,
  );
}
