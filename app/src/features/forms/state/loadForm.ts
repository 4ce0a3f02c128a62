import { getFormQuery } from "@sheaf/common/queries/formQueries";
import { t } from "i18next";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { setActiveTool } from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";

/** Loads the editable fields. If `expectsFields` and there are none, says so and readies the Text tool. */
export async function loadForm(
  editor: Editor,
  expectsFields: boolean,
): Promise<void> {
  const form = await editor.queries.fetchResult(getFormQuery, null);
  const fields = form.fields.filter(({ isReadOnly }) => !isReadOnly);
  editor.store.setState({ fields, showsXfaNotice: form.isXfaOnly });
  if (!expectsFields || form.isXfaOnly || fields.length > 0) return;
  showSnackbar({ text: t("forms.noFields") });
  if (!editor.store.getState().activeToolId) setActiveTool(editor, "text");
}
