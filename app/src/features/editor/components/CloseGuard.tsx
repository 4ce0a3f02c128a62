import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { useDisabledSwipeBack } from "../../../common/hooks/useDisabledSwipeBack";
import { Dialog } from "../../../common/components/Dialog";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { getDraftObjects } from "../drafts/getDraftObjects";
import { setSelection } from "../state/actions";
import { useEditor, useEditorState } from "../state/Editor";
import { hasUnsavedEdits } from "../state/editorStore";

/** Asks what to do with unsaved edits, however the user leaves the editor. */
export function CloseGuard(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  useDisabledSwipeBack();

  usePreventRemove(useEditorState(hasUnsavedEdits), ({ data }) => {
    setSelection(editor, null);
    setBlockedAction(data.action);
  });

  // If the draft cannot be stored, the editor stays open and shows why.
  const closeAction = useAsyncAction(async (keepsDraft: boolean) => {
    setBlockedAction(null);
    await editor.draft.storeObjects(
      keepsDraft ? getDraftObjects(editor.store.getState()) : null,
    );
    if (blockedAction) navigation.dispatch(blockedAction);
  });

  if (!blockedAction) return null;
  return (
    <Dialog
      title={t("editor.close.title")}
      message={t("editor.close.message")}
      confirmButton={{
        label: t("editor.close.keepDraft"),
        onPress: () => closeAction.run(true),
      }}
      secondaryButton={{
        label: t("editor.close.discard"),
        onPress: () => closeAction.run(false),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
