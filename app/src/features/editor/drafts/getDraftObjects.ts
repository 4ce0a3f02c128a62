import type { EditorObject } from "../model/EditorObject";
import { hasUnsavedEdits, type EditorState } from "../state/editorStore";

/** Returns the objects that a draft stores, or null if there are none. The value of a password field is never stored. */
export function getDraftObjects(state: EditorState): EditorObject[] | null {
  if (!hasUnsavedEdits(state)) return null;
  const passwordFieldNames = state.fields
    .filter(({ isPassword }) => isPassword)
    .map(({ name }) => name);
  const objects = state.history.objects.filter(
    ({ type, payload }) =>
      type !== "formValue" || !passwordFieldNames.includes(payload.fieldName),
  );
  return objects.length > 0 ? objects : null;
}
