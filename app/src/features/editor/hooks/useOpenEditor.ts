import type { Size } from "@sheaf/common/geometry/types";
import type { ToolId } from "@sheaf/common/tools/toolIds";
import { useEffect, useState } from "react";
import { makeMutable } from "react-native-reanimated";
import { useServices, type AppServices } from "../../../app/ServicesContext";
import { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import { showErrorSnackbar } from "../../../common/snackbar/showErrorSnackbar";
import { TaskQueue } from "../../../common/TaskQueue";
import { loadForm } from "../../forms/state/loadForm";
import type { ToolViewProps } from "../../tools/ToolView";
import { findDraft } from "../drafts/draftsStore";
import { getDraftObjects } from "../drafts/getDraftObjects";
import { OpenDraft } from "../drafts/OpenDraft";
import type { LiveEdit } from "../gestures/LiveEdit";
import type { Editor } from "../state/Editor";
import { createEditorStore, type EditorToolId } from "../state/editorStore";
import { QueryCache } from "../state/QueryCache";

const INITIAL_TOOL_IDS: Partial<Record<ToolId, EditorToolId>> = {
  edit: "text",
  sign: "sign",
};

function createEditor(
  services: AppServices,
  { tool, file, params }: ToolViewProps,
  pageSizes: readonly Size[],
): Editor {
  const record = findDraft(params.draftId);
  // After cancelling a draft's password prompt, the user can choose another file.
  const resumed =
    record?.fileName === file.name && record.sizeBytes === file.sizeBytes
      ? record
      : undefined;
  const canvas = new PageCanvasController(pageSizes);
  canvas.scrollToPage(params.pageIndex ?? 0);
  const lastObject = resumed?.objects.at(-1);
  if (lastObject) canvas.revealRect(lastObject.page - 1, lastObject.rect);

  const taskQueue = new TaskQueue();
  return {
    file,
    canvas,
    store: createEditorStore(
      resumed?.objects ?? [],
      INITIAL_TOOL_IDS[tool.id] ?? null,
    ),
    queries: new QueryCache(services.engine, file),
    draft: new OpenDraft(services, file, tool.id, resumed),
    liveEdit: makeMutable<LiveEdit | null>(null),
    enqueueTask(task) {
      taskQueue.enqueueTask(task).catch(showErrorSnackbar);
    },
  };
}

/** Creates the editor of a screen, and stores its draft after every change. */
export function useOpenEditor(
  props: ToolViewProps,
  pageSizes: readonly Size[],
): Editor {
  const services = useServices();
  const [editor] = useState(() => createEditor(services, props, pageSizes));

  const expectsFields = props.tool.id === "fill-forms";
  useEffect(
    () => editor.enqueueTask(() => loadForm(editor, expectsFields)),
    [editor, expectsFields],
  );

  useEffect(
    () =>
      editor.store.subscribe((state, previous) => {
        const { history, savedObjects } = state;
        if (
          history.objects === previous.history.objects &&
          savedObjects === previous.savedObjects
        )
          return;
        editor.draft
          .storeObjects(getDraftObjects(state))
          .catch(showErrorSnackbar);
      }),
    [editor],
  );

  useEffect(() => {
    // The draft may still be copying the file when the screen releases it.
    services.intake.retainFile(editor.file);
    return () =>
      void editor.draft
        .close()
        .finally(() => services.intake.releaseFile(editor.file));
  }, [editor, services]);

  return editor;
}
