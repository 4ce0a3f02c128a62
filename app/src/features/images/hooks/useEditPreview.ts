import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import { previewEditQuery } from "@sheaf/common/queries/imageToolQueries";
import type { QueryState } from "../../../common/hooks/useEngineQuery";
import {
  useLivePreview,
  type WithUri,
} from "../../../common/previews/useLivePreview";
import type { ToolViewProps } from "../../tools/ToolView";

/** Previews a one-picture tool with the options of its form. */
export function useEditPreview({
  tool,
  file,
  form,
}: ToolViewProps): QueryState<WithUri<PreviewImage>> {
  return useLivePreview(
    previewEditQuery,
    file,
    { toolId: tool.id, options: form.values },
    form.canRun,
    form.attachments,
  );
}
