import type { InputFile } from "@sheaf/common/model/files";
import { createContext, use } from "react";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import type { OpenDraft } from "../drafts/OpenDraft";
import type { LiveEdit } from "../gestures/LiveEdit";
import type { EditorState, EditorStore } from "./editorStore";
import type { QueryCache } from "./QueryCache";

/** One open document with its edits. */
export interface Editor {
  file: InputFile;
  store: EditorStore;
  canvas: PageCanvasController;
  queries: QueryCache;
  draft: OpenDraft;
  liveEdit: SharedValue<LiveEdit | null>;
  /**
   * Runs `task` after all earlier ones, and shows its failure. Edits that wait
   * for the engine thus apply in the order in which the user made them.
   */
  enqueueTask(task: () => Promise<void> | void): void;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error("useEditor needs an EditorContext");
  return editor;
}

export function useEditorState<Value>(
  select: (state: EditorState) => Value,
): Value {
  return useStore(useEditor().store, select);
}
