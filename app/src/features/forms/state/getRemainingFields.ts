import type { FormField } from "@sheaf/common/forms/FormField";
import type { Editor } from "../../editor/state/Editor";
import { listRemainingFields } from "../model/listRemainingFields";

export function getRemainingFields(editor: Editor): readonly FormField[] {
  const { fields, history } = editor.store.getState();
  return listRemainingFields(fields, history.objects);
}
