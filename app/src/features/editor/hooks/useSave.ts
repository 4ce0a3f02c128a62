import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { useStartJob } from "../../jobs/hooks/useStartJob";
import { setSelection } from "../state/actions";
import { useEditor } from "../state/Editor";

/** Returns a function that ends any typing and starts the Job. The editor stays open beneath it. */
export function useSave(tool: ToolDefinition): () => void {
  const editor = useEditor();
  const startJob = useStartJob();
  const { store, file, draft } = editor;

  return () => {
    setSelection(editor, null);
    editor.enqueueTask(() => {
      const { history, allowsSignatureInvalidation } = store.getState();
      const editOps = history.objects;
      if (editOps.length === 0) return;
      startJob({
        tool,
        inputs: [file],
        attachments: draft.getAttachments(editOps),
        options: {
          editOps,
          allowSignatureInvalidation: allowsSignatureInvalidation,
        },
        onSuccess: () => store.setState({ savedObjects: editOps }),
      });
    });
  };
}
