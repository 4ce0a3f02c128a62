import { ToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile } from "@sheaf/common/model/files";
import {
  previewOriginalQuery,
  type OriginalPreview,
} from "@sheaf/common/queries/imageToolQueries";
import { useState } from "react";
import {
  useLivePreview,
  type WithUri,
} from "../../../common/previews/useLivePreview";
import type { ToolViewProps } from "../../tools/ToolView";

/** The input that the image screen shows. */
export interface Picture {
  file: InputFile;
  original: WithUri<OriginalPreview> | undefined;
  error: ToolError | undefined;
  retry(): void;
  showFile(file: InputFile): void;
}

export function usePicture({
  file: firstFile,
  selection,
}: ToolViewProps): Picture {
  const [shownFileId, setShownFileId] = useState(firstFile.id);
  const file =
    selection.inputs.find(({ id }) => id === shownFileId) ?? firstFile;
  const { data, error, retry } = useLivePreview(
    previewOriginalQuery,
    file,
    null,
  );
  return {
    file,
    original: data,
    error,
    retry,
    showFile: ({ id }) => setShownFileId(id),
  };
}
