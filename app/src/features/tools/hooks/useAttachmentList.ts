import { useEffect } from "react";
import {
  useInputList,
  type InputSelection,
} from "../../intake/hooks/useInputList";
import type { ToolViewProps } from "../ToolView";

/** Owns the Job's attachments. The form cannot run while one is being imported. */
export function useAttachmentList(
  { tool, form: { setAttachmentList } }: Pick<ToolViewProps, "tool" | "form">,
  maxCount: number,
): InputSelection {
  const selection = useInputList({
    inputTypes: tool.attachmentTypes,
    maxInputs: maxCount,
    acceptsCorruptPdf: false,
  });
  const { inputs, pendingImport } = selection;
  useEffect(
    () => setAttachmentList({ inputs, pendingImport }),
    [inputs, pendingImport, setAttachmentList],
  );
  return selection;
}
