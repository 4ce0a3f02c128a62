import type { FormField } from "@sheaf/common/forms/FormField";
import type {
  MarkupAnnotation,
  ReplaceableText,
} from "@sheaf/common/queries/editorQueries";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import type { FieldTarget } from "../../forms/model/fieldTargets";
import type { SignatureTarget } from "../../signatures/model/signaturePlacement";
import type { EditorObject } from "../model/EditorObject";
import { areObjectsEqual, createHistory, type History } from "../model/history";
import type { FitArea } from "../text/textPlacement";

export type EditorToolId =
  "text" | "image" | "pen" | "highlight" | "whiteout" | "check" | "sign";

export interface TypingSelection {
  kind: "typing";
  /** As typed. Its box follows once the engine has measured it. */
  object: EditorObject<"text">;
  /** Makes the whole typing session one undo step. */
  mergeKey: string;
  initialCaretIndex: number;
  /** A replacement as it began: if it ends the same, the page keeps its own text. */
  untouchedReplacement: EditorObject<"text"> | null;
  isInBlank: boolean;
  /** The line or box to which the text shrinks, until the user sets its size. */
  fitArea: FitArea | null;
}

export interface FieldSelection extends FieldTarget {
  kind: "field";
  /** Makes all changes during one focus one undo step. */
  mergeKey: string;
  showsOptions: boolean;
}

/** What the user is working on. There is at most one at a time. */
export type Selection =
  | { kind: "object"; id: string }
  | TypingSelection
  | FieldSelection
  | { kind: "annotation"; annotation: MarkupAnnotation; pageIndex: number }
  | { kind: "pageText"; line: ReplaceableText; tap: PagePoint };

export interface EditorState {
  history: History;
  /** The objects of the last successful save. */
  savedObjects: readonly EditorObject[];
  activeToolId: EditorToolId | null;
  selection: Selection | null;
  /** The object that a finger is dragging, which its page does not draw meanwhile. */
  draggedId: string | null;
  isErasing: boolean;
  allowsSignatureInvalidation: boolean;
  /** An edit that waits for the user to accept that it breaks the digital signature. */
  unconfirmedRemoval: (() => void) | null;
  /** The file's editable form fields, in reading order. */
  fields: readonly FormField[];
  showsXfaNotice: boolean;
  /** Where the signature from the pad goes. The pad is open while there is one. */
  signaturePadTarget: SignatureTarget | null;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(
  objects: readonly EditorObject[],
  activeToolId: EditorToolId | null,
): EditorStore {
  return createStore<EditorState>(() => ({
    history: createHistory(objects),
    savedObjects: [],
    activeToolId,
    selection: null,
    draggedId: null,
    isErasing: false,
    allowsSignatureInvalidation: false,
    unconfirmedRemoval: null,
    fields: [],
    showsXfaNotice: false,
    signaturePadTarget: null,
  }));
}

export function getSelectedObject({
  selection,
  history,
}: EditorState): EditorObject | undefined {
  if (selection?.kind !== "object") return undefined;
  return history.objects.find(({ id }) => id === selection.id);
}

/** With every object deleted, the document is the original again. */
export function hasUnsavedEdits({
  history,
  savedObjects,
}: EditorState): boolean {
  return (
    history.objects.length > 0 &&
    !areObjectsEqual(history.objects, savedObjects)
  );
}
